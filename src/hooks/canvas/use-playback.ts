import { useEffect, useState } from "react";

import type { SceneContent, SceneItem } from "@/rendering/doodles/scene-renderer";
import { getPlaybackStep } from "@/utils/canvas/playback";

export interface Playback {
  /** Null unless the doodles are playing. */
  content: SceneContent | null;
  startPlayback: () => void;
  stopPlayback: () => void;
}

/** Shows `items` appearing in the order in which they were drawn. */
export function usePlayback(items: readonly SceneItem[]): Playback {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const step = stepIndex === null ? null : getPlaybackStep(items, stepIndex);
  const duration = step?.duration;

  useEffect(() => {
    if (stepIndex === null) {
      return undefined;
    }
    const timer = setTimeout(() => setStepIndex(duration === undefined ? null : stepIndex + 1), duration ?? 0);
    return () => clearTimeout(timer);
  }, [stepIndex, duration]);

  return {
    content: step && {
      items: items.slice(0, step.itemCount),
      selection: null,
      animation: { itemId: step.itemId, duration: step.duration },
    },
    startPlayback: () => setStepIndex(0),
    stopPlayback: () => setStepIndex(null),
  };
}
