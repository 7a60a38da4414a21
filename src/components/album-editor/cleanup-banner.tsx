import { router } from "expo-router";

import { Banner } from "@/components/ui/banner";
import { useServices } from "@/hooks/use-services";
import type { AlbumView } from "@/services/sync/types";
import { formatExpiry } from "@/utils/album-text";

export function CleanupBanner({ album }: { album: AlbumView }) {
  const { getCurrentTime } = useServices();
  if (album.isReadOnly) {
    return (
      <Banner
        icon="lock"
        color="premium"
        message="This album is archived. Premium lets you edit it again."
        action={{ label: "Unlock", onPress: () => router.push("/premium?feature=editing") }}
      />
    );
  }
  return (
    album.expiresAt && (
      <Banner
        icon="clock"
        color="warning"
        message={formatExpiry(album.expiresAt, getCurrentTime())}
        action={{ label: "Keep it", onPress: () => router.push(`/expiry/${album.id}`) }}
      />
    )
  );
}
