import { View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import type { MonthSummary } from "@/services/replay/library-index";
import { colors } from "@/utils/colors";
import { type DialGeometry, MONTH_ANGLE_DEGREES } from "@/utils/dial";
import { formatMonth, type Month } from "@/utils/local-dates";

/** Only this many months are drawn on each side of the top, however long the library is. */
const SIDE_MONTH_COUNT = 6;
const TICKS_PER_MONTH = 4;
const RIM_INSET = 12;
const LABEL_INSET = 35;
const LABEL_WIDTH = 60;

interface DialFaceProps {
  geometry: DialGeometry;
  months: readonly MonthSummary[];
  position: SharedValue<number>;
  centerIndex: number;
}

function getTickPathData(radius: number, ticksPerMonth: number, length: number): string {
  const sideTickCount = SIDE_MONTH_COUNT * ticksPerMonth;
  return Array.from({ length: 2 * sideTickCount + 1 }, (_, index) => {
    const angle = (((index - sideTickCount) / ticksPerMonth) * MONTH_ANGLE_DEGREES * Math.PI) / 180;
    const getPoint = (distance: number) =>
      `${radius + distance * Math.sin(angle)} ${radius - distance * Math.cos(angle)}`;
    return `M${getPoint(radius - RIM_INSET)}L${getPoint(radius - RIM_INSET - length)}`;
  }).join("");
}

export function DialFace({ geometry: { centerX, radius }, months, position, centerIndex }: DialFaceProps) {
  // The ticks repeat every month, so turning them by the fraction alone looks like an endless wheel.
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(position.get() % 1) * MONTH_ANGLE_DEGREES}deg` }],
  }));
  const firstIndex = Math.max(centerIndex - SIDE_MONTH_COUNT, 0);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-0 items-center rounded-full bg-card"
      style={{ left: centerX - radius, width: 2 * radius, height: 2 * radius }}
    >
      <View className="absolute inset-0 rounded-full border border-border" />
      <Animated.View className="absolute inset-0" style={tickStyle}>
        <Svg width={2 * radius} height={radius}>
          <Path
            d={getTickPathData(radius, TICKS_PER_MONTH, 9)}
            stroke="#636366"
            strokeWidth={1.5}
            strokeLinecap="round"
          />
          <Path d={getTickPathData(radius, 1, 17)} stroke={colors.secondary} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      {months.slice(firstIndex, centerIndex + SIDE_MONTH_COUNT + 1).map(({ month }, offset) => {
        const index = firstIndex + offset;
        const isFirstOfYear = months[index + 1]?.month.slice(0, 4) !== month.slice(0, 4);
        return (
          <MonthLabel
            key={month}
            month={month}
            isFirstOfYear={isFirstOfYear}
            index={index}
            position={position}
            radius={radius}
          />
        );
      })}
      <View className="mt-2.5 h-6 w-1 rounded-full bg-primary" />
    </View>
  );
}

interface MonthLabelProps {
  index: number;
  position: SharedValue<number>;
  radius: number;
  month: Month;
  isFirstOfYear: boolean;
}

function MonthLabel({ index, position, radius, month, isFirstOfYear }: MonthLabelProps) {
  const style = useAnimatedStyle(() => {
    const offset = position.get() - index;
    return {
      // The month at the top is written out in full below the needle.
      opacity: interpolate(Math.abs(offset), [0.35, 0.9, 3, 5], [0, 1, 1, 0], "clamp"),
      transform: [{ rotate: `${offset * MONTH_ANGLE_DEGREES}deg` }],
    };
  });
  return (
    <Animated.View
      className="absolute top-0 items-center"
      style={[{ width: LABEL_WIDTH, height: 2 * radius, paddingTop: LABEL_INSET }, style]}
    >
      <AppText
        maxFontSizeMultiplier={1}
        className={isFirstOfYear ? "text-[12px] font-semibold" : "text-[13px] text-muted"}
      >
        {formatMonth(month, isFirstOfYear ? "MMM ’YY" : "MMM")}
      </AppText>
    </Animated.View>
  );
}
