import type { PropsWithChildren } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/hooks/use-services";
import type { Rect } from "@/utils/grid-layout";

export const HOLD_MILLISECONDS = 350;
const MIN_DRAG_DISTANCE = 12;

interface DraggableCellProps extends PropsWithChildren {
  cell: Rect;
  /** Receives the finger's position in the grid. */
  onDrop: (x: number, y: number) => void;
  /** The cell was held and released without being dragged. */
  onHold: () => void;
}

/** Lifts after a hold and follows the finger. It also glides to a new `cell` after a swap or a layout change. */
export function DraggableCell({ cell, onDrop, onHold, children }: DraggableCellProps) {
  const { playHaptic } = useServices().feedback;
  const grabPoint = useSharedValue({ x: 0, y: 0 });
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const lift = useSharedValue(0);

  const gesture = usePanGesture({
    activateAfterLongPress: HOLD_MILLISECONDS,
    onActivate: ({ x, y }) => {
      "worklet";
      grabPoint.set({ x: cell.x + x, y: cell.y + y });
      lift.set(withTiming(1));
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
          scheduleOnRN(onHold);
        } else {
          scheduleOnRN(onDrop, grabPoint.get().x + event.translationX, grabPoint.get().y + event.translationY);
        }
      }
      translationX.set(withTiming(0));
      translationY.set(withTiming(0));
      lift.set(withTiming(0));
    },
  });

  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(cell.x),
    top: withTiming(cell.y),
    width: withTiming(cell.width),
  }));
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: lift.get() > 0 ? 1 : 0,
    opacity: 1 - 0.1 * lift.get(),
    transform: [
      { translateX: translationX.get() },
      { translateY: translationY.get() },
      { scale: 1 + 0.06 * lift.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: "absolute" }, frameStyle, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
