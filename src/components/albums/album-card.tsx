import { router } from "expo-router";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { AvatarStack } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { AlbumView } from "@/services/sync/types";
import { formatExpiry, formatTimeAgo } from "@/utils/album-text";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";

import { PhotoTile } from "./photo-tile";
import { PlaceholderTile } from "./placeholder-tile";

export function AlbumCard({ album }: { album: AlbumView }) {
  const currentTime = useCurrentTime();
  const stripPhotos = Array.from({ length: album.photoCount === 2 ? 2 : 3 }, (_, index) => album.photos[index]);
  const countText = `${album.photoCount}/${MAX_PHOTO_COUNT}`;
  const hasBadge = album.expiresAt !== null || album.isReadOnly || album.isPending;

  return (
    <PressableScale
      onPress={() => router.push(`/albums/${album.id}`)}
      accessibilityHint="Opens the album"
      className="mx-4 mb-3 overflow-hidden rounded-2xl bg-card"
    >
      <View className="flex-row gap-0.5 bg-background">
        {stripPhotos.map((photo, index) => (
          <View key={photo?.id ?? index} className="flex-1">
            {photo ? <PhotoTile photo={photo} /> : <PlaceholderTile />}
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <View className="flex-1 gap-1">
          <AppText variant="label" numberOfLines={2}>
            {album.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="caption" className="shrink text-muted">
              {hasBadge ? countText : `${countText} photos · ${formatTimeAgo(album.lastEditAt, currentTime)}`}
            </AppText>
            {album.expiresAt && (
              <PressableScale
                role="link"
                className="-my-3 min-h-11 justify-center"
                onPress={() => router.push(`/expiry/${album.id}`)}
              >
                <Badge color="warning" label={formatExpiry(album.expiresAt, currentTime)} />
              </PressableScale>
            )}
            {album.isReadOnly && <Badge color="premium" icon="lock" label="Archived" />}
            {album.isPending && <Badge color="info" icon="cloudUpload" label="Not synced yet" />}
          </View>
        </View>
        <AvatarStack people={album.members} surface="card" />
      </View>
    </PressableScale>
  );
}
