import { Canvas, Picture, type SkPicture } from "@shopify/react-native-skia";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import type { OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import { useFramePicture } from "@/hooks/canvas/use-frame-picture";
import { usePhotoPicture } from "@/hooks/canvas/use-photo-picture";
import { useScene } from "@/hooks/canvas/use-scene";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useElementSize } from "@/hooks/use-element-size";
import { DoodleBounds } from "@/rendering/doodles/bounds";
import type { RenderResources } from "@/rendering/resources";
import type { LiveStroke } from "@/services/canvas/live-strokes";
import type { DoodleView } from "@/services/sync/types";
import { INITIAL_TOUCH_STATE } from "@/utils/canvas/touch-state";
import { NO_ZOOM } from "@/utils/canvas/view";
import { clampValue, getSpaceSize } from "@/utils/doodle-geometry";
import { fitSize, type Size } from "@/utils/grid-layout";

import { CropFrame } from "./crop-frame";
import { PhotoLoader } from "./photo-loader";
import { PhotoPlaceholder } from "./photo-placeholder";

const OFFSET_STEP = 0.25;

interface DoodledPhotoProps {
  photoPicture: SkPicture;
  items: readonly DoodleView[];
  size: Size;
  resources: RenderResources;
}

function DoodledPhoto({ photoPicture, items, size, resources }: DoodledPhotoProps) {
  const [bounds] = useState(() => new DoodleBounds(getSpaceSize(size), resources));
  const pixelRatio = useWindowDimensions().scale;
  const touch = useSharedValue(INITIAL_TOUCH_STATE);
  const liveStrokes = useSharedValue<LiveStroke[]>([]);
  const layout = { viewport: size, space: bounds.space, fit: { x: 0, y: 0, ...size } };
  const request = { items, selection: null, animation: null, layout, zoom: NO_ZOOM, pixelRatio, touchSerial: 0 };
  const { scene, progress } = useScene(bounds, request, touch);
  const picture = useFramePicture({ layout, photo: photoPicture, crop: null, scene, progress, liveStrokes, touch });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}

function CropEditor({ openPhoto: { photo, items }, resources }: { openPhoto: OpenPhoto; resources: RenderResources }) {
  const { sync } = useAccount();
  const { size: availableSize, onLayout } = useElementSize();
  const { picture, error, retry } = usePhotoPicture(photo, getSpaceSize(photo));
  const offset = useSharedValue(photo.cropOffset);
  const size = availableSize && fitSize(photo, availableSize);
  const [backwardLabel, forwardLabel] = photo.width > photo.height ? ["Left", "Right"] : ["Up", "Down"];
  const stepOffset = (step: 1 | -1) => offset.set(clampValue(offset.get() + step * OFFSET_STEP, 0, 1));
  const saveCrop = useAction(async () => {
    if (offset.get() !== photo.cropOffset) {
      await sync.setCropOffset(photo.id, offset.get());
    }
    navigateBack();
  });

  return (
    <Screen>
      <NavigationBar title="Move the crop" dismissIcon="close" />
      <View className="mx-4 flex-1 items-center justify-center" testID="photo-area" onLayout={onLayout}>
        {size && !picture && <PhotoPlaceholder size={size} error={error} onRetry={retry} />}
        {size && picture && (
          <View className="overflow-hidden" style={size}>
            <DoodledPhoto photoPicture={picture} items={items} size={size} resources={resources} />
            <CropFrame size={size} offset={offset} onStep={stepOffset} />
          </View>
        )}
      </View>
      <View className="gap-3 px-4 pt-4">
        <AppText variant="detail" className="text-center text-secondary">
          Drag to choose what the grid shows.
        </AppText>
        <View className="flex-row gap-2">
          <Button label={backwardLabel} variant="secondary" className="flex-1" onPress={() => stepOffset(-1)} />
          <Button label={forwardLabel} variant="secondary" className="flex-1" onPress={() => stepOffset(1)} />
          <Button label="Save" className="flex-1" isLoading={saveCrop.isPending} onPress={() => saveCrop.mutate()} />
        </View>
      </View>
    </Screen>
  );
}

export function CropScreen({ photoId }: { photoId: string }) {
  return (
    <PhotoLoader photoId={photoId}>
      {(openPhoto, resources) => <CropEditor openPhoto={openPhoto} resources={resources} />}
    </PhotoLoader>
  );
}
