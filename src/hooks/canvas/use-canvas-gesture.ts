import { useEffect } from "react";
import { AppState } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { reduceTouch } from "@/utils/canvas/touch-reducer";
import type { TouchContext, TouchEffect, TouchInput, TouchState } from "@/utils/canvas/touch-state";

import { useStableCallback } from "./use-stable-callback";

const CANCEL_INPUT: TouchInput = { phase: "cancel", pointers: [] };

/** Runs `reduceTouch` on the UI thread, and calls `onEffect` on the JS thread for each of its effects. */
export function useCanvasGesture(
  touch: SharedValue<TouchState>,
  context: TouchContext,
  onEffect: (effect: TouchEffect) => void,
) {
  const handleEffect = useStableCallback(onEffect);
  const sharedContext = useSharedValue(context);
  useEffect(() => sharedContext.set(context), [sharedContext, context]);

  const dispatchInput = (input: TouchInput) => {
    "worklet";
    const { state, effects } = reduceTouch(touch.get(), input, sharedContext.get());
    touch.set(state);
    for (const effect of effects) {
      scheduleOnRN(handleEffect, effect);
    }
  };

  const interruptTouch = useStableCallback(() => scheduleOnUI(dispatchInput, CANCEL_INPUT));
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state !== "active" && interruptTouch());
    return () => subscription.remove();
  }, [interruptTouch]);

  // The pan only claims the touches and ends with the last finger. The reducer reads the fingers themselves.
  return usePanGesture({
    testID: "canvas",
    minDistance: 0,
    onTouchesDown({ changedTouches }) {
      "worklet";
      dispatchInput({ phase: "down", pointers: changedTouches });
    },
    onTouchesMove({ changedTouches }) {
      "worklet";
      dispatchInput({ phase: "move", pointers: changedTouches });
    },
    onTouchesUp({ changedTouches }) {
      "worklet";
      dispatchInput({ phase: "up", pointers: changedTouches });
    },
    onTouchesCancel() {
      "worklet";
      dispatchInput(CANCEL_INPUT);
    },
  });
}
