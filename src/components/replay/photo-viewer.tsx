import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useElementSize } from "@/hooks/use-element-size";
import { useImport } from "@/hooks/use-import";
import { useIsInCloud, useLibraryPhotos } from "@/hooks/use-library";
import { useServices } from "@/hooks/use-services";
import type { LibraryPhoto } from "@/services/replay/library-index";
import { ensureReplayAlbum } from "@/services/replay/replay-album";
import { formatDay, getLocalDay, type Month } from "@/utils/local-dates";

import { LibraryImage } from "./library-image";
import { LoaderStatus } from "./loader-status";

/** One month's photos at full screen, swiped sideways. */
export function PhotoViewer({ month, initialIndex }: { month: Month; initialIndex: number }) {
  const account = useAccount();
  const { page, loadMore } = useLibraryPhotos(month);
  const { loader, importAsset, retryImport } = useImport();
  const { size, onLayout } = useElementSize();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const photos = page?.photos ?? [];
  const index = Math.max(Math.min(scrolledIndex, photos.length - 1), 0);
  const photo = photos[index];
  const isInCloud = useIsInCloud(photo?.id);

  if (page && !photo) {
    return (
      <Screen>
        <NavigationBar dismissIcon="close" />
        <EmptyState icon="photosOff" title="This photo is gone" message="It's no longer in your photo library.">
          <Button label="Back to Replay" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar dismissIcon="close" center={photo && <PhotoDate photo={photo} />} />
      <View className="flex-1" onLayout={onLayout}>
        {photo && size ? (
          <FlashList
            // A new width, as when a phone unfolds, would leave the scroll offset between two photos.
            key={size.width}
            horizontal
            pagingEnabled
            scrollEnabled={!loader.isBusy}
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            data={photos}
            initialScrollIndex={index}
            keyExtractor={({ id }) => id}
            onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))}
            onScrollBeginDrag={loader.cancelLoad}
            onEndReached={loadMore}
            renderItem={({ item }) => (
              <View accessible role="img" aria-label="Photo" style={size}>
                <LibraryImage assetId={item.id} contentFit="contain" />
              </View>
            )}
          />
        ) : (
          <Skeleton className="m-4 flex-1" />
        )}
        <View className="absolute inset-x-4 bottom-0 rounded-2xl bg-background">
          <LoaderStatus loader={loader} onRetry={retryImport} />
        </View>
      </View>
      <View className="gap-3 px-4 pt-3">
        <SyncBanner />
        <AppText variant="caption" className="text-center text-muted" maxFontSizeMultiplier={1.4}>
          {isInCloud ? "Import downloads it from iCloud first." : "Imports go to your private Replay album."}
        </AppText>
        <View className="flex-row gap-2">
          <Button
            label="Choose album"
            variant="secondary"
            className="shrink grow"
            disabled={!photo || loader.isBusy}
            onPress={() => photo && router.push({ pathname: "/import-photo", params: { assetId: photo.id } })}
          />
          <Button
            label="Import"
            icon="pen"
            className="shrink grow"
            disabled={!photo}
            isLoading={loader.isBusy}
            onPress={() => photo && importAsset(photo.id, () => ensureReplayAlbum(account))}
          />
        </View>
      </View>
    </Screen>
  );
}

function PhotoDate({ photo }: { photo: LibraryPhoto }) {
  const day = getLocalDay(photo.takenAt, useServices().getTimezone());
  return (
    <>
      <AppText variant="label" role="heading" maxFontSizeMultiplier={1.2}>
        {formatDay(day)}
      </AppText>
      <AppText variant="caption" className="text-muted" maxFontSizeMultiplier={1.2}>
        {formatDay(day, "dddd")}
      </AppText>
    </>
  );
}
