import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "@/utils/colors";

const RADIUS = 16;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** `fraction` runs from 0 to 1. */
export function ProgressRing({ fraction, label, size = 36 }: { fraction: number; label: string; size?: number }) {
  const circle = { cx: 18, cy: 18, r: RADIUS, fill: "none", stroke: colors.foreground, strokeWidth: 3.5 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="-rotate-90"
    >
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle {...circle} opacity={0.3} />
        <Circle
          {...circle}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * Math.max(fraction, 0.04), CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}
