import { router } from "expo-router";
import { useState } from "react";

import type { CanvasTool, OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import { useCurrentUser } from "@/hooks/use-account";

import { PhotoEditor } from "./photo-editor";
import { PhotoLoader } from "./photo-loader";

/** Steps from the last photo to the first. */
function stepPhoto({ album, photo }: OpenPhoto, step: 1 | -1): void {
  const photos = album?.photos ?? [];
  const nextPhoto = photos.at((photos.findIndex(({ id }) => id === photo.id) + step) % photos.length);
  if (nextPhoto) {
    router.setParams({ photoId: nextPhoto.id });
  }
}

export function CanvasScreen({ photoId }: { photoId: string }) {
  const { isPremium } = useCurrentUser();
  const [chosenTool, setChosenTool] = useState<CanvasTool>("pen");
  const tool = chosenTool === "ai" && !isPremium ? "pen" : chosenTool;

  return (
    <PhotoLoader photoId={photoId}>
      {(openPhoto, resources) => (
        <PhotoEditor
          key={photoId}
          openPhoto={openPhoto}
          resources={resources}
          tool={openPhoto.isReadOnly ? "select" : tool}
          onToolChange={setChosenTool}
          onStepPhoto={(step) => stepPhoto(openPhoto, step)}
        />
      )}
    </PhotoLoader>
  );
}
