import { router } from "expo-router";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useDeleteAlbum, useLeaveAlbum } from "@/hooks/use-album-actions";
import type { AlbumView } from "@/services/sync/types";

export function AlbumMenuSheet({ album }: { album: AlbumView }) {
  const isOwner = album.ownerId === useAccount().userId;
  const deleteAlbum = useDeleteAlbum(album);
  const leaveAlbum = useLeaveAlbum(album);

  return (
    <Sheet title={album.title}>
      <ListGroup isRaised>
        <ListRow
          icon="members"
          iconColor="info"
          title="Members"
          hasChevron
          onPress={() => router.replace(`/members/${album.id}`)}
        />
        <ListRow
          icon="photos"
          iconColor="success"
          title="Past exports"
          hasChevron
          onPress={() => router.replace(`/albums/${album.id}/exports`)}
        />
        {isOwner && !album.isReadOnly && (
          <ListRow icon="edit" title="Rename" hasChevron onPress={() => router.replace(`/rename/${album.id}`)} />
        )}
        {!isOwner && (
          <ListRow
            icon="report"
            iconColor="warning"
            title="Report album"
            hasChevron
            onPress={() => router.replace({ pathname: "/report", params: { albumId: album.id } })}
          />
        )}
      </ListGroup>
      <ListGroup isRaised>
        {album.members.length > 1 && (
          <ListRow icon="signOut" isDestructive title="Leave album" onPress={() => leaveAlbum.mutate()} />
        )}
        {isOwner && <ListRow icon="delete" isDestructive title="Delete album" onPress={() => deleteAlbum.mutate()} />}
      </ListGroup>
    </Sheet>
  );
}
