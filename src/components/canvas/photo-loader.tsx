import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import type { OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import { navigateBack } from "@/hooks/navigate-back";
import { usePhoto } from "@/hooks/use-photo";
import { useAnnouncePresence } from "@/hooks/use-presence";
import { useRenderResources } from "@/hooks/use-render-resources";
import type { RenderResources } from "@/rendering/resources";
import { getErrorMessage } from "@/services/api/error-messages";

interface PhotoLoaderProps {
  photoId: string;
  children: (openPhoto: OpenPhoto, resources: RenderResources) => ReactNode;
}

/** Opens the photo, and shows the loading, error and unavailable states in place of `children`. */
export function PhotoLoader({ photoId, children }: PhotoLoaderProps) {
  const { photo, ...state } = usePhoto(photoId);
  const { data: resources, error, refetch } = useRenderResources();
  useAnnouncePresence(state.scope, photoId);

  if (photo && resources) {
    return children({ ...state, photo }, resources);
  }
  return (
    <Screen>
      <NavigationBar />
      {!photo ? (
        <EmptyState
          icon="photosOff"
          title="This photo is gone"
          message="It was removed, or is no longer shared with you."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      ) : error ? (
        <ErrorState title="Couldn't open the canvas" message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <Skeleton className="mx-2 mb-42 flex-1" />
      )}
    </Screen>
  );
}
