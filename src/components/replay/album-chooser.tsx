import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AlbumTitleSheet } from "@/components/albums/album-title-sheet";
import { PhotoTile } from "@/components/albums/photo-tile";
import { TintedIcon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useAlbums } from "@/hooks/use-albums";
import { getErrorMessage } from "@/services/api/error-messages";
import { ensureReplayAlbum } from "@/services/replay/replay-album";
import type { AlbumView } from "@/services/sync/types";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";
import type { IconName } from "@/utils/icons";
import { findReplayAlbum, getNextReplayTitle } from "@/utils/replay-album";
import { formatCount } from "@/utils/text";

const THUMBNAIL_SIZE = 40;

interface AlbumChooserProps {
  title: string;
  subtitle: string;
  isBusy: boolean;
  footer?: ReactNode;
  /** Calling `resolveAlbumId` creates the album if it does not exist yet. */
  onChoose: (resolveAlbumId: () => Promise<string>) => void;
}

function getUnavailableReason(album: AlbumView): string | null {
  if (album.isReadOnly) {
    return "Archived";
  }
  return album.photoCount >= MAX_PHOTO_COUNT ? getErrorMessage({ code: "album_full" }) : null;
}

/** Includes the member count, so that the user knows who will see the photo. */
function describeAlbum({ photoCount, members }: Pick<AlbumView, "photoCount" | "members">): string {
  return `${photoCount}/${MAX_PHOTO_COUNT} · ${members.length > 1 ? formatCount(members.length, "member") : "Only you"}`;
}

/** A sheet that offers the Replay album, a new album, and then the user's other albums. */
export function AlbumChooser({ title, subtitle, isBusy, footer, onChoose }: AlbumChooserProps) {
  const account = useAccount();
  const { albums } = useAlbums();
  const [isNamingAlbum, setIsNamingAlbum] = useState(false);
  const replayAlbum = findReplayAlbum(albums, account.userId);
  const otherAlbums = albums.filter((album) => album !== replayAlbum);

  if (isNamingAlbum) {
    return (
      <AlbumTitleSheet
        heading="New album"
        submitLabel="Create"
        onSubmit={async (albumTitle) => {
          setIsNamingAlbum(false);
          onChoose(() => account.sync.createAlbum(albumTitle));
        }}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} footer={footer}>
      <ListGroup isRaised>
        <ListRow
          title={replayAlbum?.title ?? getNextReplayTitle(albums, account.userId)}
          subtitle={describeAlbum(replayAlbum ?? { photoCount: 0, members: [] })}
          leading={<AlbumThumbnail icon="replay" />}
          disabled={isBusy}
          onPress={() => onChoose(() => ensureReplayAlbum(account))}
        />
        <ListRow
          title="New album"
          leading={<AlbumThumbnail icon="add" />}
          disabled={isBusy}
          onPress={() => setIsNamingAlbum(true)}
        />
      </ListGroup>
      {otherAlbums.length > 0 && (
        <ListGroup title="Your albums" isRaised>
          {otherAlbums.map((album) => (
            <ListRow
              key={album.id}
              title={album.title}
              subtitle={getUnavailableReason(album) ?? describeAlbum(album)}
              leading={<AlbumThumbnail icon="albums" album={album} />}
              disabled={isBusy || getUnavailableReason(album) !== null}
              onPress={() => onChoose(async () => album.id)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

function AlbumThumbnail({ icon, album }: { icon: IconName; album?: AlbumView }) {
  const photo = album?.photos[0];
  return photo ? (
    <View className="overflow-hidden rounded-lg" style={{ width: THUMBNAIL_SIZE }}>
      <PhotoTile photo={photo} />
    </View>
  ) : (
    <TintedIcon name={icon} size={THUMBNAIL_SIZE} />
  );
}
