import { useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/hooks/use-services";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element: it shrinks while pressed and plays a light haptic. */
export function PressableScale({ onPress, style, role = "button", ...props }: PressableScaleProps) {
  const { feedback } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? { opacity: 0.7 } : { transform: [{ scale: 0.97 }] };
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={(event) => {
        feedback.playHaptic("tap");
        onPress?.(event);
      }}
      style={[
        { borderCurve: "continuous", transitionProperty: "transform", transitionDuration: 100 },
        style,
        isPressed && pressedStyle,
      ]}
      {...props}
    />
  );
}
