import { Canvas, Picture, type SkPicture } from "@shopify/react-native-skia";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { IconButton } from "@/components/ui/icon-button";
import type { CanvasEditor, OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import { useCanvasGesture } from "@/hooks/canvas/use-canvas-gesture";
import { useFramePicture } from "@/hooks/canvas/use-frame-picture";
import { useLiveStrokes } from "@/hooks/canvas/use-live-strokes";
import { useScene } from "@/hooks/canvas/use-scene";
import type { DoodleBounds } from "@/rendering/doodles/bounds";
import type { TouchState } from "@/utils/canvas/touch-state";
import { NO_ZOOM } from "@/utils/canvas/view";
import { getCropRect } from "@/utils/grid-layout";
import { formatCount } from "@/utils/text";

import { DeleteTarget } from "./delete-target";
import { PenTipLabel } from "./pen-tip-label";

interface CanvasSurfaceProps {
  openPhoto: OpenPhoto;
  photoPicture: SkPicture;
  bounds: DoodleBounds;
  editor: CanvasEditor;
  touch: SharedValue<TouchState>;
  hasCropMarks: boolean;
}

const SWIPE_OFFSET_SCALE = 0.4;

function resetTouchZoom(touch: SharedValue<TouchState>): void {
  "worklet";
  touch.set({ ...touch.get(), zoom: NO_ZOOM });
}

/** The photo with its doodles, and the touches on it. */
export function CanvasSurface({ openPhoto, photoPicture, bounds, editor, touch, hasCropMarks }: CanvasSurfaceProps) {
  const { photo, scope, people, items } = openPhoto;
  const { layout, zoom } = editor.sceneRequest;
  const pixelRatio = useWindowDimensions().scale;
  const gesture = useCanvasGesture(touch, editor.touchContext, editor.handleEffect);
  const remoteStrokes = useLiveStrokes(photo.id, scope);
  const { scene, progress } = useScene(
    bounds,
    { ...editor.sceneRequest, pixelRatio },
    touch,
    remoteStrokes.setShownItems,
  );
  const crop = hasCropMarks ? getCropRect({ ...layout.space, cropOffset: photo.cropOffset }) : null;
  const picture = useFramePicture({
    layout,
    photo: photoPicture,
    crop,
    scene,
    progress,
    liveStrokes: remoteStrokes.strokes,
    touch,
  });

  const swipeOffset = useDerivedValue(() => touch.get().swipeOffset * SWIPE_OFFSET_SCALE);
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeOffset.get() === 0 ? withTiming(0, { duration: 160 }) : swipeOffset.get() }],
  }));

  function resetZoom(): void {
    scheduleOnUI(resetTouchZoom, touch);
    editor.handleEffect({ type: "zoomEnd", zoom: NO_ZOOM });
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Photo with ${formatCount(items.length, "doodle")}`}
          style={layout.viewport}
        >
          <Animated.View className="pointer-events-none flex-1" style={swipeStyle}>
            <Canvas style={StyleSheet.absoluteFill}>
              <Picture picture={picture} />
            </Canvas>
          </Animated.View>
        </View>
      </GestureDetector>
      {people
        .filter(({ id }) => remoteStrokes.authorIds.includes(id))
        .map((person) => (
          <PenTipLabel key={person.id} person={person} strokes={remoteStrokes.strokes} layout={layout} touch={touch} />
        ))}
      <DeleteTarget touch={touch} />
      {zoom.scale > 1 && (
        <IconButton
          icon="zoomOut"
          label="Show the whole photo"
          variant="overlay"
          className="absolute top-2 right-4"
          onPress={resetZoom}
        />
      )}
    </>
  );
}
