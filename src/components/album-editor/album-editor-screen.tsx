import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { MissingAlbumState } from "@/components/albums/missing-album-state";
import { SyncBanner } from "@/components/sync/sync-banner";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { useIsShortScreen } from "@/components/ui/screen-size";
import { Skeleton } from "@/components/ui/skeleton";
import { useAlbum } from "@/hooks/use-albums";
import { usePresence } from "@/hooks/use-presence";
import { getAlbumScope } from "@/services/sync/scope";
import type { AlbumView } from "@/services/sync/types";

import { ActivityRow } from "./activity-row";
import { CleanupBanner } from "./cleanup-banner";
import { EditorToolbar } from "./editor-toolbar";
import { GridProgress } from "./grid-progress";
import { PhotoGrid } from "./photo-grid";
import { UploadBanner } from "./upload-banner";

export function AlbumEditorScreen({ albumId }: { albumId: string }) {
  const { album, status, retry } = useAlbum(albumId);
  const isTitleInBar = useIsShortScreen();
  return (
    <Screen>
      <NavigationBar
        title={isTitleInBar ? album?.title : undefined}
        actions={
          album && (
            <IconButton icon="more" label="Album options" onPress={() => router.push(`/album-menu/${albumId}`)} />
          )
        }
      />
      {album && <AlbumEditor album={album} hasTitle={!isTitleInBar} />}
      {status === "loading" && <AlbumEditorSkeleton />}
      {(status === "error" || status === "unavailable") && <MissingAlbumState status={status} onRetry={retry} />}
    </Screen>
  );
}

function AlbumEditor({ album, hasTitle }: { album: AlbumView; hasTitle: boolean }) {
  const viewers = usePresence(getAlbumScope(album.id));
  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-3">
        <View className="-mb-1">
          {hasTitle && <AppText variant="title">{album.title}</AppText>}
          <ActivityRow album={album} viewers={viewers} />
        </View>
        <SyncBanner />
        <UploadBanner photos={album.photos} />
        <CleanupBanner album={album} />
        <PhotoGrid album={album} viewers={viewers} />
        <GridProgress album={album} />
      </ScrollView>
      <EditorToolbar album={album} />
    </>
  );
}

function AlbumEditorSkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading album" className="flex-1 gap-3 overflow-hidden px-4">
      <Skeleton className="h-8 w-52 rounded-lg" />
      <Skeleton className="h-8 w-36 rounded-full" />
      <Skeleton className="aspect-square" />
      <Skeleton className="h-16" />
    </View>
  );
}
