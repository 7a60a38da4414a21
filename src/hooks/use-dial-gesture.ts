import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  type DialGeometry,
  getMonthsPerSecond,
  getSnapIndex,
  getSpinDuration,
  getTouchOffset,
  limitPosition,
} from "@/utils/dial";

export type DialPhase = "resting" | "dragging" | "spinning";

interface DialGestureOptions {
  geometry: DialGeometry;
  monthCount: number;
  initialIndex: number;
  /** Called whenever another month reaches the top. */
  onIndexChange: (index: number, phase: DialPhase) => void;
  onRelease: () => void;
  onSettle: (index: number) => void;
}

interface DialGesture {
  gesture: PanGesture;
  position: SharedValue<number>;
  phase: SharedValue<DialPhase>;
}

/** Drag, inertia and snapping, all on the UI thread. A tap on a resting dial turns to the month under the finger. */
export function useDialGesture(options: DialGestureOptions): DialGesture {
  const { geometry, monthCount, initialIndex, onIndexChange, onRelease, onSettle } = options;
  const position = useSharedValue(initialIndex);
  const phase = useSharedValue<DialPhase>("resting");
  /** The position at which the touched point of the dial would be at the top. */
  const touchedPosition = useSharedValue(0);
  /** Where the dial goes if the finger lifts without dragging. Null once it has dragged. */
  const tapPosition = useSharedValue<number | null>(null);

  function spinTo(index: number): void {
    "worklet";
    phase.set("spinning");
    scheduleOnRN(onRelease);
    const config = { duration: getSpinDuration(index - position.get()), easing: Easing.out(Easing.cubic) };
    position.set(
      withTiming(index, config, (isFinished) => {
        if (isFinished) {
          phase.set("resting");
          scheduleOnRN(onSettle, index);
        }
      }),
    );
  }

  const gesture = usePanGesture({
    testID: "month-dial",
    minDistance: 4,
    maxPointers: 1,
    onBegin({ x, y }) {
      "worklet";
      cancelAnimation(position);
      touchedPosition.set(position.get() - getTouchOffset(x, y, geometry));
      tapPosition.set(phase.get() === "spinning" ? position.get() : touchedPosition.get());
      phase.set("dragging");
    },
    onUpdate({ x, y }) {
      "worklet";
      position.set(limitPosition(touchedPosition.get() + getTouchOffset(x, y, geometry), monthCount));
    },
    onDeactivate({ velocityX }) {
      "worklet";
      tapPosition.set(null);
      spinTo(getSnapIndex(position.get(), getMonthsPerSecond(velocityX, geometry), monthCount));
    },
    onFinalize() {
      "worklet";
      const targetPosition = tapPosition.get();
      if (targetPosition !== null) {
        spinTo(getSnapIndex(targetPosition, 0, monthCount));
      }
    },
  });

  useAnimatedReaction(
    () => Math.abs(Math.round(position.get())),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(onIndexChange, index, phase.get());
      }
    },
  );

  return { gesture, position, phase };
}
