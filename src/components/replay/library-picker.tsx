import { useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigate-back";
import { useAddPhotos } from "@/hooks/use-add-photos";
import { useAlbum } from "@/hooks/use-albums";
import type { CellParams } from "@/hooks/use-cell-params";
import { useLibrary, useLibraryPhotos } from "@/hooks/use-library";
import { useOriginalLoader } from "@/hooks/use-original-loader";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";
import { formatCount } from "@/utils/text";

import { LibraryGrid, LibraryGridSkeleton } from "./library-grid";
import { NoAccessState, NoPhotosState, SelectMoreButton } from "./library-states";
import { LoaderStatus } from "./loader-status";

const COLUMN_COUNT = 3;

/** Picks from the photos that the app may read. The iOS system picker would list the whole library. */
export function LibraryPicker(props: CellParams) {
  const { status } = usePermission("photos");
  return (
    <Screen>
      <NavigationBar title="Library" dismissIcon="close" />
      {status === "granted" || status === "limited" ? (
        <GrantedPhotos {...props} isAccessLimited={status === "limited"} />
      ) : (
        status && <NoAccessState />
      )}
    </Screen>
  );
}

function GrantedPhotos({ albumId, cellIndex, isAccessLimited }: CellParams & { isAccessLimited: boolean }) {
  const { feedback } = useServices();
  const library = useLibrary(isAccessLimited);
  const { page, loadMore } = useLibraryPhotos(null);
  const { album } = useAlbum(albumId);
  const { addPhotos } = useAddPhotos(albumId);
  const loader = useOriginalLoader();
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  // "Select more" can also take access to a selected photo away.
  const selectedIds = tappedIds.filter((assetId) => page?.photos.some(({ id }) => id === assetId));
  const freeCellCount = MAX_PHOTO_COUNT - (album?.photoCount ?? 0);

  function togglePhoto(assetId: string): void {
    if (selectedIds.includes(assetId)) {
      setTappedIds(selectedIds.filter((id) => id !== assetId));
    } else if (selectedIds.length < freeCellCount) {
      setTappedIds([...selectedIds, assetId]);
    } else {
      feedback.showToast({ kind: "error", title: getErrorMessage({ code: "album_full" }) });
    }
  }

  function addSelection(): void {
    void loader.loadOriginals(
      selectedIds,
      (sourceUris) => addPhotos({ sourceUris, source: "library", cellIndex }),
      navigateBack,
    );
  }

  if (library.status === "empty" || library.status === "error") {
    return <NoPhotosState library={library} isAccessLimited={isAccessLimited} />;
  }
  return (
    <View className="flex-1 gap-3 px-4">
      {isAccessLimited && (
        <View className="flex-row items-center gap-3">
          <AppText variant="detail" className="flex-1 text-secondary" maxFontSizeMultiplier={1.3}>
            Limited access
          </AppText>
          <SelectMoreButton library={library} isCompact />
        </View>
      )}
      <Card className={loader.isBusy ? "pointer-events-none flex-1 bg-background opacity-60" : "flex-1 bg-background"}>
        {page && library.status === "ready" ? (
          <LibraryGrid
            photos={page.photos}
            columnCount={COLUMN_COUNT}
            selectedIds={selectedIds}
            onPressPhoto={({ id }) => togglePhoto(id)}
            onEndReached={loadMore}
          />
        ) : (
          <LibraryGridSkeleton columnCount={COLUMN_COUNT} />
        )}
      </Card>
      <LoaderStatus loader={loader} onRetry={addSelection} />
      <Button
        label={selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, "photo")}` : "Add photos"}
        disabled={selectedIds.length === 0}
        isLoading={loader.isBusy}
        onPress={addSelection}
      />
    </View>
  );
}
