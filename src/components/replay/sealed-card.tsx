import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/app-text";
import { useServices } from "@/hooks/use-services";
import { colors } from "@/utils/colors";
import type { Size } from "@/utils/grid-layout";
import type { Day } from "@/utils/local-dates";
import type { Point } from "@/utils/point-codec";
import {
  countCoveredTenths,
  createTracePath,
  extendCoverage,
  getCoveredPathData,
  getResumePoint,
  isTraceComplete,
} from "@/utils/trace-path";

import { Sparkle } from "./sparkle";
import { WrapperHalf } from "./wrapper-half";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TEAR_MS = 750;
const KNOB_SIZE = 22;
const POINTS_PER_DOT = 3;

interface SealedCardProps {
  day: Day;
  title: string;
  size: Size;
  isCompact: boolean;
  /** Called once, when the two halves have parted. */
  onOpen: () => void;
}

/** The wrapper over the daily card. It tears in two along the dotted line once most of the line is traced. */
export function SealedCard({ day, title, size, isCompact, onOpen }: SealedCardProps) {
  const { feedback } = useServices();
  const [pathTop, pathBottom] = isCompact ? [48, 18] : [68, 34];
  const bounds = { x: 26, y: pathTop, width: size.width - 52, height: size.height - pathTop - pathBottom };
  const path = createTracePath(day, bounds);
  const coverage = useSharedValue<boolean[]>([]);
  const lastTouch = useSharedValue<Point>({ x: 0, y: 0 });
  const isTorn = useSharedValue(false);
  const tearProgress = useSharedValue(0);
  const { playHaptic } = feedback;

  function tearCard(): void {
    "worklet";
    if (isTorn.get()) {
      return;
    }
    isTorn.set(true);
    scheduleOnRN(playHaptic, "success");
    const config = { duration: TEAR_MS, easing: Easing.inOut(Easing.cubic) };
    tearProgress.set(withTiming(1, config, (isFinished) => isFinished && scheduleOnRN(onOpen)));
  }

  const gesture = usePanGesture({
    testID: "card-trace",
    minDistance: 1,
    maxPointers: 1,
    onBegin({ x, y }) {
      "worklet";
      lastTouch.set({ x, y });
    },
    onUpdate({ x, y }) {
      "worklet";
      const newCoverage = extendCoverage(path, coverage.get(), lastTouch.get(), { x, y });
      if (isTraceComplete(newCoverage)) {
        tearCard();
      } else if (countCoveredTenths(newCoverage) > countCoveredTenths(coverage.get())) {
        scheduleOnRN(playHaptic, "tick");
      }
      coverage.set(newCoverage);
      lastTouch.set({ x, y });
    },
  });

  const inkProps = useAnimatedProps(() => ({ d: getCoveredPathData(path, coverage.get()) }));
  const lineStyle = useAnimatedStyle(() => ({ opacity: interpolate(tearProgress.get(), [0, 0.1], [1, 0], "clamp") }));
  const knobStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0 } = getResumePoint(path, coverage.get()) ?? {};
    return { transform: [{ translateX: x - KNOB_SIZE / 2 }, { translateY: y - KNOB_SIZE / 2 }] };
  });
  const dots = path.filter((_, index) => index % POINTS_PER_DOT === 0);
  const stroke = { fill: "none", stroke: colors.foreground, strokeLinecap: "round", strokeLinejoin: "round" } as const;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`Today's card: ${title}`}
        accessibilityHint="Opens the card"
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => tearCard()}
        onAccessibilityTap={() => tearCard()}
        collapsable={false}
        className="absolute inset-0"
      >
        <WrapperHalf side="bottom" path={path} size={size} tearProgress={tearProgress}>
          {!isCompact && <TraceHint className="right-4 bottom-2" />}
        </WrapperHalf>
        <WrapperHalf side="top" path={path} size={size} tearProgress={tearProgress}>
          <View className={isCompact ? "px-4 pt-2.5" : "gap-0.5 px-4 pt-3"}>
            {!isCompact && (
              <AppText variant="overline" maxFontSizeMultiplier={1} className="text-[11px] tracking-widest text-white">
                Today’s card
              </AppText>
            )}
            <AppText
              maxFontSizeMultiplier={1}
              className={isCompact ? "font-display text-[17px]" : "font-display text-heading"}
            >
              {title}
            </AppText>
          </View>
          {isCompact ? (
            <TraceHint className="top-3 right-3" label="Trace to open" />
          ) : (
            <>
              <Sparkle size={24} color={colors.foreground} className="top-4 right-4" />
              <Sparkle size={13} color={colors.highlight} className="top-9 right-11" />
            </>
          )}
        </WrapperHalf>
        <Animated.View className="pointer-events-none absolute inset-0" style={lineStyle}>
          <Svg {...size}>
            <Path
              testID="trace-dots"
              {...stroke}
              d={dots.map(({ x, y }) => `M${x} ${y}h0.01`).join("")}
              strokeWidth={4}
              opacity={0.75}
            />
            <AnimatedPath {...stroke} animatedProps={inkProps} strokeWidth={5} />
          </Svg>
          <Animated.View
            className="absolute top-0 left-0 rounded-full bg-white"
            style={[{ width: KNOB_SIZE, height: KNOB_SIZE, boxShadow: "0 0 0 6px #FFFFFF40" }, knobStyle]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function TraceHint({ label = "Trace the line to open", className }: { label?: string; className: string }) {
  return (
    <AppText maxFontSizeMultiplier={1} className={`absolute text-[13px] font-medium ${className}`}>
      {label}
    </AppText>
  );
}
