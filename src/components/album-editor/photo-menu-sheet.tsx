import { router, useLocalSearchParams } from "expo-router";
import { ScrollView, View } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { AppText } from "@/components/ui/app-text";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { NoticeSheet } from "@/components/ui/notice-sheet";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Sheet } from "@/components/ui/sheet";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useRemovePhoto } from "@/hooks/use-album-actions";
import { useAlbumDoodles } from "@/hooks/use-doodles";
import type { AlbumView, PhotoView } from "@/services/sync/types";
import { getAlbumPeople } from "@/utils/album-people";

export function PhotoMenuSheet({ album }: { album: AlbumView }) {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photo = album.photos.find(({ id }) => id === photoId);
  return photo ? <PhotoMenu album={album} photo={photo} /> : <NoticeSheet title="This photo was removed" />;
}

function PhotoMenu({ album, photo }: { album: AlbumView; photo: PhotoView }) {
  const { userId } = useAccount();
  const removePhoto = useRemovePhoto(album, photo, useAlbumDoodles(album.id).itemsByPhotoId.get(photo.id) ?? []);
  const isOwnPhoto = photo.addedBy === userId;
  const contributorName = isOwnPhoto
    ? "you"
    : getAlbumPeople(album).find(({ id }) => id === photo.addedBy)?.displayName;
  const canEdit = !album.isReadOnly;

  return (
    <Sheet title={`Photo ${photo.cellIndex + 1}`} subtitle={contributorName && `Added by ${contributorName}`}>
      {canEdit && album.photoCount > 1 && <SwapPicker album={album} photo={photo} />}
      <ListGroup isRaised>
        {canEdit && photo.width !== photo.height && (
          <ListRow
            icon="crop"
            iconColor="info"
            title="Move the crop"
            hasChevron
            onPress={() => router.replace(`/crop/${photo.id}`)}
          />
        )}
        <ListRow
          icon="share"
          iconColor="success"
          title="Share photo"
          hasChevron
          onPress={() => router.replace(`/share-photo/${photo.id}`)}
        />
        {!isOwnPhoto && (
          <ListRow
            icon="report"
            iconColor="warning"
            title="Report"
            hasChevron
            onPress={() =>
              router.replace({ pathname: "/report", params: { photoId: photo.id, userId: photo.addedBy } })
            }
          />
        )}
        {canEdit && (isOwnPhoto || album.ownerId === userId) && (
          <ListRow icon="delete" isDestructive title="Remove photo" onPress={() => removePhoto.mutate()} />
        )}
      </ListGroup>
    </Sheet>
  );
}

/** The alternative to dragging one cell onto another. */
function SwapPicker({ album, photo }: { album: AlbumView; photo: PhotoView }) {
  const { sync } = useAccount();
  const swapPhotos = useAction((otherPhotoId: string) => {
    navigateBack();
    return sync.swapPhotos(album.id, photo.id, otherPhotoId);
  });
  return (
    <View className="gap-2">
      <AppText variant="overline" className="px-1">
        Swap with
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {album.photos
          .filter(({ id }) => id !== photo.id)
          .map((otherPhoto) => (
            <PressableScale
              key={otherPhoto.id}
              aria-label={`Swap with photo ${otherPhoto.cellIndex + 1}`}
              onPress={() => swapPhotos.mutate(otherPhoto.id)}
              className="w-18 overflow-hidden rounded-xl"
            >
              <PhotoTile photo={otherPhoto} />
            </PressableScale>
          ))}
      </ScrollView>
    </View>
  );
}
