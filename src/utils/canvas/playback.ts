import type { DoodleData } from "@/services/api/types";
import { clampValue } from "@/utils/doodle-geometry";

export const AI_DRAWING_DURATION_MS = 1600;

const TOTAL_DURATION_MS = 9000;
const MIN_STEP_DURATION_MS = 120;
const MAX_STEP_DURATION_MS = 650;

/** A step shows the first `itemCount` items, and the last of them draws itself for `duration` milliseconds. */
interface PlaybackStep {
  itemCount: number;
  itemId: string;
  duration: number;
}

/** Null after the last step. A crowded photo adds several items in each step, so that playback stays short. */
export function getPlaybackStep(
  items: readonly { id: string; data: DoodleData }[],
  stepIndex: number,
): PlaybackStep | null {
  const stepCount = Math.min(items.length, TOTAL_DURATION_MS / MIN_STEP_DURATION_MS);
  const itemCount = Math.ceil(((stepIndex + 1) * items.length) / stepCount);
  const item = items[itemCount - 1];
  if (!item) {
    return null;
  }
  const duration = clampValue(TOTAL_DURATION_MS / stepCount, MIN_STEP_DURATION_MS, MAX_STEP_DURATION_MS);
  return { itemCount, itemId: item.id, duration: item.data.type === "ai" ? duration * 2.5 : duration };
}
