import { useEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useAccount } from "@/hooks/use-account";
import { type LiveStroke, LiveStrokes } from "@/services/canvas/live-strokes";
import type { Scope } from "@/services/sync/scope";

interface RemoteStrokes {
  strokes: SharedValue<LiveStroke[]>;
  /** Changes only when somebody starts or stops drawing. */
  authorIds: string[];
  setShownItems: (items: readonly { id: string }[]) => void;
}

/** The strokes that others are drawing on the photo right now. */
export function useLiveStrokes(photoId: string, scope: Scope | null): RemoteStrokes {
  const { sync } = useAccount();
  const strokes = useSharedValue<LiveStroke[]>([]);
  const [authorIds, setAuthorIds] = useState<string[]>([]);
  const [liveStrokes] = useState(() => {
    let publishedIds = "";
    return new LiveStrokes((nextStrokes) => {
      strokes.set(nextStrokes);
      const nextIds = [...new Set(nextStrokes.map(({ authorId }) => authorId))];
      if (nextIds.join() !== publishedIds) {
        publishedIds = nextIds.join();
        setAuthorIds(nextIds);
      }
    });
  });

  useEffect(() => {
    if (scope === null) {
      return undefined;
    }
    const unsubscribe = sync.subscribeToLiveStrokes(scope, (event) => {
      if (event.photoId === photoId) {
        liveStrokes.applyEvent(event);
      }
    });
    return () => {
      unsubscribe();
      liveStrokes.removeAllStrokes();
    };
  }, [sync, scope, photoId, liveStrokes]);

  return { strokes, authorIds, setShownItems: (items) => liveStrokes.setShownItems(items) };
}
