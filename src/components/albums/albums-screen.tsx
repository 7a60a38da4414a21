import { router } from "expo-router";

import { SyncBanner } from "@/components/sync/sync-banner";
import { ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";
import { useAlbums, useListPolling, useSharedPhotos } from "@/hooks/use-albums";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { getErrorMessage } from "@/services/api/error-messages";

import { AlbumList } from "./album-list";
import { AlbumListSkeleton } from "./album-list-skeleton";
import { AlbumsEmptyState } from "./albums-empty-state";
import { SharedPhotoStrip } from "./shared-photo-strip";

export function AlbumsScreen() {
  const { albums, status, error, refresh } = useAlbums();
  const { sharedPhotos, refresh: refreshSharedPhotos } = useSharedPhotos();
  const { isOffline } = useSyncStatus();
  useListPolling();
  const sharedPhotoStrip = sharedPhotos.length > 0 ? <SharedPhotoStrip sharedPhotos={sharedPhotos} /> : null;

  function renderContent() {
    if (albums.length > 0) {
      return (
        <AlbumList
          albums={albums}
          header={sharedPhotoStrip}
          onRefresh={() => Promise.allSettled([refresh(), refreshSharedPhotos()])}
        />
      );
    }
    if (status === "loading") {
      return <AlbumListSkeleton />;
    }
    if (status === "error" && !isOffline) {
      return (
        <ErrorState title="Couldn't load your albums" message={getErrorMessage(error)} onRetry={() => void refresh()} />
      );
    }
    return (
      <>
        {sharedPhotoStrip}
        <AlbumsEmptyState />
      </>
    );
  }

  return (
    <Screen extendsToBottom={albums.length > 0 || status === "loading"}>
      <TabHeader title="Albums" subtitle="Fill a grid with your friends">
        <IconButton icon="scan" label="Join an album" onPress={() => router.push("/join")} />
        <IconButton icon="add" label="Create an album" variant="primary" onPress={() => router.push("/new-album")} />
      </TabHeader>
      <SyncBanner className="mx-4 mb-2" />
      {renderContent()}
    </Screen>
  );
}
