import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { DELETE_TARGET_MARGIN, DELETE_TARGET_SIZE } from "@/utils/canvas/item-transform";
import type { TouchState } from "@/utils/canvas/touch-state";
import { colors } from "@/utils/colors";

const TIMING = { duration: 140 };

/** Shown while one finger drags an item. The selection bar has the equivalent button. */
export function DeleteTarget({ touch }: { touch: SharedValue<TouchState> }) {
  const appearance = useDerivedValue(() => {
    const { mode, hasMoved, pointers, drag } = touch.get();
    if (mode !== "drag" || !hasMoved || pointers.length > 1) {
      return "hidden";
    }
    return drag?.isOverDeleteTarget ? "hovered" : "visible";
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(appearance.get() === "hidden" ? 0 : 1, TIMING),
    backgroundColor: withTiming(appearance.get() === "hovered" ? colors.destructive : `${colors.background}A6`, TIMING),
    transform: [{ scale: withTiming(appearance.get() === "hovered" ? 1.2 : 1, TIMING) }],
  }));

  return (
    <Animated.View
      aria-hidden
      className="pointer-events-none absolute items-center justify-center self-center rounded-full border-2 border-foreground"
      style={[{ bottom: DELETE_TARGET_MARGIN, width: DELETE_TARGET_SIZE, height: DELETE_TARGET_SIZE }, animatedStyle]}
    >
      <Icon name="delete" size={24} />
    </Animated.View>
  );
}
