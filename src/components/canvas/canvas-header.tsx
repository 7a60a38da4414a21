import { router } from "expo-router";

import { AvatarStack } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import type { OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import type { DoodleEdits } from "@/hooks/canvas/use-doodle-edits";
import { useAccount } from "@/hooks/use-account";
import { usePresence } from "@/hooks/use-presence";

/** Shows who is on this photo right now. */
export function CanvasHeader({
  openPhoto: { photo, scope, people, isReadOnly },
  edits,
}: {
  openPhoto: OpenPhoto;
  edits: DoodleEdits;
}) {
  const { userId } = useAccount();
  const viewers = usePresence(scope);
  const presentPeople = people.filter(
    ({ id }) => id === userId || viewers.some((viewer) => viewer.userId === id && viewer.photoId === photo.id),
  );
  return (
    <NavigationBar
      center={presentPeople.length > 0 && <AvatarStack people={presentPeople} maxCount={3} />}
      actions={
        <>
          {!isReadOnly && (
            <>
              <IconButton
                icon="undo"
                label="Undo"
                disabled={!edits.canUndo}
                onPress={() => edits.stepHistory("undo")}
              />
              <IconButton
                icon="redo"
                label="Redo"
                disabled={!edits.canRedo}
                onPress={() => edits.stepHistory("redo")}
              />
            </>
          )}
          <IconButton
            icon="share"
            label="Share photo"
            onPress={() => router.push({ pathname: "/share-photo/[photoId]", params: { photoId: photo.id } })}
          />
        </>
      }
    />
  );
}
