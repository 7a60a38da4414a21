import type { PropsWithChildren } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/hooks/use-services";
import type { Rect } from "@/utils/grid-layout";

export const LONG_PRESS_MS = 350;
const MIN_DRAG_DISTANCE = 12;

interface DraggableCellProps extends PropsWithChildren {
  cell: Rect;
  /** Receives the finger's position in the grid. */
  onDrop: (x: number, y: number) => void;
  /** Called when a long press ends without a drag. */
  onLongPress: () => void;
}

/** Follows the finger after a long press. It also animates to a new `cell` after a swap or a layout change. */
export function DraggableCell({ cell, onDrop, onLongPress, children }: DraggableCellProps) {
  const { playHaptic } = useServices().feedback;
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const liftProgress = useSharedValue(0);

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x, y }) => {
      "worklet";
      startPoint.set({ x: cell.x + x, y: cell.y + y });
      liftProgress.set(withTiming(1));
      scheduleOnRN(playHaptic, "tap");
    },
    onUpdate: (event) => {
      "worklet";
      translationX.set(event.translationX);
      translationY.set(event.translationY);
    },
    onDeactivate: (event) => {
      "worklet";
      if (!event.canceled) {
        if (Math.hypot(event.translationX, event.translationY) < MIN_DRAG_DISTANCE) {
          scheduleOnRN(onLongPress);
        } else {
          scheduleOnRN(onDrop, startPoint.get().x + event.translationX, startPoint.get().y + event.translationY);
        }
      }
      translationX.set(withTiming(0));
      translationY.set(withTiming(0));
      liftProgress.set(withTiming(0));
    },
  });

  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(cell.x),
    top: withTiming(cell.y),
    width: withTiming(cell.width),
  }));
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: liftProgress.get() > 0 ? 1 : 0,
    opacity: 1 - 0.1 * liftProgress.get(),
    transform: [
      { translateX: translationX.get() },
      { translateY: translationY.get() },
      { scale: 1 + 0.06 * liftProgress.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: "absolute" }, frameStyle, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
