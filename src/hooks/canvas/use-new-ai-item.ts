import { useEffect, useState } from "react";

import type { DoodleView } from "@/services/sync/types";
import { AI_DRAWING_DURATION_MS } from "@/utils/canvas/playback";

/** The ID of an AI doodle that was added while the photo is open, for as long as it draws itself. */
export function useNewAiItemId(items: readonly DoodleView[], areItemsLoaded: boolean): string | null {
  const [previous, setPrevious] = useState({ items, areItemsLoaded });
  const [itemId, setItemId] = useState<string | null>(null);

  // During the render, so that no scene shows the finished doodle before its animation.
  if (previous.items !== items || previous.areItemsLoaded !== areItemsLoaded) {
    setPrevious({ items, areItemsLoaded });
    const newItem = items.findLast(
      ({ id, data }) => data.type === "ai" && previous.items.every((item) => item.id !== id),
    );
    if (newItem && previous.areItemsLoaded) {
      setItemId(newItem.id);
    }
  }

  useEffect(() => {
    const timer = itemId === null ? undefined : setTimeout(() => setItemId(null), AI_DRAWING_DURATION_MS * 1.2);
    return () => clearTimeout(timer);
  }, [itemId]);

  return itemId;
}
