import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Screen } from "@/components/ui/screen";
import { type CanvasTool, type OpenPhoto, useCanvasEditor } from "@/hooks/canvas/use-canvas-editor";
import { usePhotoPicture } from "@/hooks/canvas/use-photo-picture";
import { useTextDraftStorage } from "@/hooks/canvas/use-text-draft";
import { useElementSize } from "@/hooks/use-element-size";
import { DoodleBounds } from "@/rendering/doodles/bounds";
import type { RenderResources } from "@/rendering/resources";
import { INITIAL_TOUCH_STATE, isEditingByTouch } from "@/utils/canvas/touch-state";
import { getCanvasLayout } from "@/utils/canvas/view";
import { getSpaceSize } from "@/utils/doodle-geometry";

import { CanvasControls } from "./canvas-controls";
import { CanvasHeader } from "./canvas-header";
import { CanvasOverlay, createEditTextOverlay, type Overlay } from "./canvas-overlay";
import { CanvasSurface } from "./canvas-surface";
import { PhotoPlaceholder } from "./photo-placeholder";

interface PhotoEditorProps {
  openPhoto: OpenPhoto;
  resources: RenderResources;
  tool: CanvasTool;
  onToolChange: (tool: CanvasTool) => void;
  onStepPhoto: (step: 1 | -1) => void;
}

const FADED_OPACITY = 0.15;

/** The canvas of one photo. Give it the photo's ID as its key. */
export function PhotoEditor({ openPhoto, resources, tool, onToolChange, onStepPhoto }: PhotoEditorProps) {
  const { photo, kind, isReadOnly } = openPhoto;
  const [bounds] = useState(() => new DoodleBounds(getSpaceSize(photo), resources));
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const { size, onLayout } = useElementSize();
  const { picture, error, retry } = usePhotoPicture(photo, bounds.space);
  const layout = getCanvasLayout(bounds.space, size ?? photo);
  const editor = useCanvasEditor({
    openPhoto,
    tool,
    bounds,
    layout,
    onEditText: (itemId, data) => setOverlay(createEditTextOverlay(itemId, data)),
    onStepPhoto,
  });
  const draftStorage = useTextDraftStorage(photo.id, (draft) => {
    if (!isReadOnly) {
      setOverlay((current) => current ?? { type: "text", draft });
    }
  });

  const touch = useSharedValue(INITIAL_TOUCH_STATE);
  const isEditing = useDerivedValue(() => isEditingByTouch(touch.get()));
  const isTyping = overlay?.type === "text";
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTyping ? 0 : isEditing.get() ? FADED_OPACITY : 1, { duration: 180 }),
  }));
  const canCrop = kind === "album" && !isReadOnly && photo.width !== photo.height;

  return (
    <View className="flex-1">
      <View aria-hidden={overlay !== null} className="flex-1">
        <Screen>
          <Animated.View style={fadeStyle}>
            <CanvasHeader openPhoto={openPhoto} edits={editor.edits} />
          </Animated.View>
          <View className="flex-1 items-center justify-center overflow-hidden" testID="photo-area" onLayout={onLayout}>
            {size && !picture && <PhotoPlaceholder size={layout.fit} error={error} onRetry={retry} />}
            {size && picture && (
              <CanvasSurface
                openPhoto={openPhoto}
                photoPicture={picture}
                bounds={bounds}
                editor={editor}
                touch={touch}
                hasCropMarks={canCrop}
              />
            )}
            {/* An overlay, because a row of its own would move the photo during a stroke when the connection drops. */}
            <Animated.View className="absolute inset-x-4 top-0" style={[{ pointerEvents: "box-none" }, fadeStyle]}>
              {kind !== "draft" && <SyncBanner isCompact className="rounded-2xl bg-background" />}
            </Animated.View>
          </View>
          <Animated.View className="gap-1 pt-1" style={fadeStyle}>
            <CanvasControls
              openPhoto={openPhoto}
              editor={editor}
              tool={tool}
              canCrop={canCrop}
              onToolChange={onToolChange}
              onOpenOverlay={setOverlay}
              onStepPhoto={onStepPhoto}
            />
          </Animated.View>
        </Screen>
      </View>
      {overlay && (
        <CanvasOverlay overlay={overlay} editor={editor} draftStorage={draftStorage} onClose={() => setOverlay(null)} />
      )}
    </View>
  );
}
