import { router } from "expo-router";

import { ArchivedBanner } from "@/components/premium/archived-banner";
import { Banner } from "@/components/ui/banner";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { AlbumView } from "@/services/sync/types";
import { formatExpiry } from "@/utils/album-text";

export function CleanupBanner({ album }: { album: AlbumView }) {
  const currentTime = useCurrentTime();
  if (album.isReadOnly) {
    return <ArchivedBanner />;
  }
  return (
    album.expiresAt && (
      <Banner
        icon="clock"
        color="warning"
        message={formatExpiry(album.expiresAt, currentTime)}
        action={{ label: "Keep it", onPress: () => router.push(`/expiry/${album.id}`) }}
      />
    )
  );
}
