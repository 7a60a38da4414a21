import { router } from "expo-router";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useSharedPhotos } from "@/hooks/use-albums";

export function SharedPhotoMenuSheet({ photoId }: { photoId: string }) {
  const { sync } = useAccount();
  const sharedBy = useSharedPhotos().sharedPhotos.find(({ photo }) => photo.id === photoId)?.sharedBy;
  const removePhoto = useAction(async () => {
    await sync.removeSharedPhoto(photoId);
    navigateBack();
  });

  return (
    <Sheet title="Shared photo" subtitle={sharedBy && `From ${sharedBy.displayName}`}>
      <ListGroup isRaised>
        <ListRow
          icon="report"
          iconColor="warning"
          title="Report or block"
          onPress={() => router.replace({ pathname: "/report", params: { photoId, userId: sharedBy?.id } })}
        />
        <ListRow
          icon="hide"
          isDestructive
          title="Remove from my list"
          subtitle="Your doodles stay on the photo."
          disabled={removePhoto.isPending}
          onPress={() => removePhoto.mutate()}
        />
      </ListGroup>
    </Sheet>
  );
}
