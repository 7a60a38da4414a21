import { createPicture, type SkPicture } from "@shopify/react-native-skia";
import { useState } from "react";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";

import { drawFrame, type Frame } from "@/rendering/doodles/frame";
import { type CachedStroke, cacheOpenStrokes, type OpenStroke } from "@/rendering/doodles/open-strokes";
import type { Scene } from "@/rendering/doodles/scene";
import type { LiveStroke } from "@/services/canvas/live-strokes";
import type { TouchState } from "@/utils/canvas/touch-state";

interface FrameInputs extends Pick<Frame, "layout" | "photo" | "crop"> {
  scene: SharedValue<Scene>;
  progress: SharedValue<number>;
  liveStrokes: SharedValue<LiveStroke[]>;
  touch: SharedValue<TouchState>;
}

function getOwnStrokes({ finishedStrokes, stroke }: TouchState): OpenStroke[] {
  "worklet";
  return [...finishedStrokes, ...(stroke ? [stroke] : [])].map((ownStroke) => ({
    ...ownStroke,
    id: `own-${ownStroke.serial}`,
  }));
}

/** Records a frame on the UI thread whenever an input changes. */
export function useFramePicture({
  layout,
  photo,
  crop,
  scene,
  progress,
  liveStrokes,
  touch,
}: FrameInputs): SharedValue<SkPicture> {
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  const cachedStrokes = useSharedValue<CachedStroke[]>([]);
  const recentPictures = useSharedValue<SkPicture[]>([]);

  // A picture keeps megabytes of tiles alive, so it cannot wait for the garbage collector. The previous one stays
  // valid, because the Skia view may be reading it on the JS thread.
  const showPicture = (nextPicture: SkPicture) => {
    "worklet";
    const [previousPicture, expiredPicture] = recentPictures.get();
    picture.set(nextPicture);
    recentPictures.set(previousPicture ? [nextPicture, previousPicture] : [nextPicture]);
    expiredPicture?.dispose();
  };

  useAnimatedReaction(
    () => ({
      layout,
      photo,
      crop,
      scene: scene.get(),
      progress: progress.get(),
      liveStrokes: liveStrokes.get(),
      touch: touch.get(),
    }),
    (inputs) => {
      const { space, viewport } = inputs.layout;
      const openStrokes = cacheOpenStrokes(
        cachedStrokes.get(),
        [...inputs.liveStrokes, ...getOwnStrokes(inputs.touch)],
        space,
      );
      cachedStrokes.set(openStrokes);
      showPicture(
        createPicture((canvas) => drawFrame(canvas, { ...inputs, openStrokes }), { x: 0, y: 0, ...viewport }),
      );
    },
  );

  return picture;
}
