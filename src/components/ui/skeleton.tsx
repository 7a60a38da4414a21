import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { mergeClassNames } from "@/utils/class-names";

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function Skeleton({ className, style }: { className?: string; style?: StyleProp<ViewStyle> }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      className={mergeClassNames("rounded-2xl bg-card", className)}
      style={[!isMotionReduced && PULSE, style]}
    />
  );
}
