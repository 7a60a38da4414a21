import { router } from "expo-router";

import { Banner } from "@/components/ui/banner";
import { openPremium } from "@/hooks/open-premium";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { AlbumView } from "@/services/sync/types";
import { formatExpiry } from "@/utils/album-text";

export function CleanupBanner({ album }: { album: AlbumView }) {
  const currentTime = useCurrentTime();
  if (album.isReadOnly) {
    return (
      <Banner
        icon="lock"
        color="premium"
        message="This album is archived."
        action={{ label: "Unlock", onPress: () => openPremium("editing") }}
      />
    );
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
