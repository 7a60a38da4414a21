import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";

import { AvatarStack } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import type { OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import type { DoodleEdits } from "@/hooks/canvas/use-doodle-edits";
import { useAccount } from "@/hooks/use-account";
import { usePresence } from "@/hooks/use-presence";

const MIN_WIDTH_FOR_THREE_AVATARS = 375;

/** The people who have the photo open. */
function ViewerAvatars({ photo, scope, people }: OpenPhoto) {
  const { userId } = useAccount();
  const viewers = usePresence(scope);
  const maxCount = useWindowDimensions().width >= MIN_WIDTH_FOR_THREE_AVATARS ? 3 : 2;
  const viewingPeople = people.filter(
    ({ id }) => id === userId || viewers.some((viewer) => viewer.userId === id && viewer.photoId === photo.id),
  );
  return viewingPeople.length > 0 && <AvatarStack people={viewingPeople} size={24} maxCount={maxCount} />;
}

function HistoryButtons({ canUndo, canRedo, stepHistory }: DoodleEdits) {
  return (
    <View className="flex-row">
      <IconButton icon="undo" label="Undo" variant="plain" disabled={!canUndo} onPress={() => stepHistory("undo")} />
      <IconButton icon="redo" label="Redo" variant="plain" disabled={!canRedo} onPress={() => stepHistory("redo")} />
    </View>
  );
}

export function CanvasHeader({ openPhoto, edits }: { openPhoto: OpenPhoto; edits: DoodleEdits }) {
  const params = { photoId: openPhoto.photo.id };
  return (
    <NavigationBar
      center={!openPhoto.isReadOnly && <HistoryButtons {...edits} />}
      actions={
        <>
          <ViewerAvatars {...openPhoto} />
          <IconButton
            icon="share"
            label="Share photo"
            onPress={() => router.push({ pathname: "/share-photo/[photoId]", params })}
          />
        </>
      }
    />
  );
}
