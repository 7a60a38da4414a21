import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen, useBottomPadding } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { navigateBack } from "@/hooks/navigate-back";
import { usePastExports } from "@/hooks/use-exports";
import { getErrorMessage } from "@/services/api/error-messages";

import { PastExportTile } from "./past-export-tile";

export function PastExportsScreen({ albumId }: { albumId: string }) {
  return (
    <Screen extendsToBottom>
      <NavigationBar title="Past exports" />
      <SyncBanner className="mx-4 mb-2" />
      <PastExportList albumId={albumId} />
    </Screen>
  );
}

function PastExportList({ albumId }: { albumId: string }) {
  const { pastExports, isLoading, error, retry } = usePastExports(albumId);
  const paddingBottom = useBottomPadding();
  if (pastExports.length > 0) {
    return (
      <FlashList
        data={pastExports}
        numColumns={2}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastExportTile albumId={albumId} pastExport={item} />}
        contentContainerStyle={{ paddingHorizontal: 10, paddingBottom }}
      />
    );
  }
  if (error) {
    return <ErrorState title="Couldn't load the exports" message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (isLoading) {
    return (
      <View className="flex-row gap-3 px-4 pt-1.5">
        <Skeleton className="aspect-4/5 flex-1" />
        <Skeleton className="aspect-4/5 flex-1" />
      </View>
    );
  }
  return (
    <EmptyState icon="photos" title="No exports yet" message="Everything saved or shared from this album is kept here.">
      <Button label="Go back" variant="secondary" onPress={navigateBack} />
    </EmptyState>
  );
}
