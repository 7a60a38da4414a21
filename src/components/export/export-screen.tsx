import { router } from "expo-router";
import { View } from "react-native";

import { MissingAlbumState } from "@/components/albums/missing-album-state";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { navigateBack } from "@/hooks/navigate-back";
import { useAlbum } from "@/hooks/use-albums";
import { useAlbumDoodles } from "@/hooks/use-doodles";
import { getMissingPhotoCount } from "@/utils/grid-layout";

import { ExportEditor } from "./export-editor";

export function ExportScreen({ albumId }: { albumId: string }) {
  const openPastExports = () => router.push({ pathname: "/albums/[albumId]/exports", params: { albumId } });
  return (
    <Screen>
      <NavigationBar
        title="Export"
        dismissIcon="close"
        actions={<IconButton icon="replay" label="Past exports" onPress={openPastExports} />}
      />
      <ExportContent albumId={albumId} />
    </Screen>
  );
}

function ExportContent({ albumId }: { albumId: string }) {
  const { album, status, retry } = useAlbum(albumId);
  const { itemsByPhotoId, isLoaded } = useAlbumDoodles(albumId);
  if (status === "error" || status === "unavailable") {
    return <MissingAlbumState status={status} onRetry={retry} />;
  }
  if (!album || !isLoaded) {
    return (
      <View accessible aria-busy aria-label="Loading export" className="flex-1 gap-2.5 px-4">
        <Skeleton className="flex-1" />
        <Skeleton className="h-11" />
        <Skeleton className="h-11" />
        <Skeleton className="h-[50px]" />
      </View>
    );
  }
  const missingPhotoCount = getMissingPhotoCount(album.photos.length);
  if (missingPhotoCount > 0) {
    return (
      <EmptyState
        icon="albums"
        title={`${missingPhotoCount} more to fill the grid`}
        message="You can export once every square has a photo."
      >
        <Button label="Back to the album" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return <ExportEditor album={album} itemsByPhotoId={itemsByPhotoId} />;
}
