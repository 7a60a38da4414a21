import { Image } from "expo-image";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { type PastExport, useExportImage, usePastExport } from "@/hooks/use-exports";
import { useImageOutput } from "@/hooks/use-image-output";
import { getErrorMessage } from "@/services/api/error-messages";
import { FORMAT_LABELS } from "@/services/exports/keepsake";

import { OutputButtons } from "./output-buttons";
import { formatExportDetails } from "./past-export-tile";

export function PastExportScreen({ albumId, exportId }: { albumId: string; exportId: string }) {
  const { pastExport, isLoading } = usePastExport(albumId, exportId);
  return (
    <Screen>
      <NavigationBar title={pastExport ? FORMAT_LABELS[pastExport.format] : "Export"} dismissIcon="close" />
      {pastExport && <PastExportViewer pastExport={pastExport} />}
      {!pastExport && isLoading && <Skeleton className="mx-4 flex-1" />}
      {!pastExport && !isLoading && (
        <EmptyState icon="photosOff" title="This export isn't available">
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function PastExportViewer({ pastExport }: { pastExport: PastExport }) {
  const { images } = useAccount();
  const output = useImageOutput();
  const { uri, error, retry } = useExportImage(pastExport);
  if (error) {
    return <ErrorState title="Couldn't load the image" message={getErrorMessage(error)} onRetry={retry} />;
  }
  return (
    <View className="flex-1 gap-3 px-4">
      {uri ? (
        <Image
          accessible
          source={uri}
          accessibilityLabel="Exported image"
          cachePolicy="none"
          contentFit="contain"
          style={{ flex: 1 }}
        />
      ) : (
        <Skeleton className="flex-1" />
      )}
      <AppText variant="detail" className="text-center text-muted">
        {formatExportDetails(pastExport)}
      </AppText>
      <OutputButtons
        output={output}
        disabled={!uri}
        onPress={(target) => output.outputImage(target, async () => ({ path: await images.getFile(pastExport.image) }))}
      />
    </View>
  );
}
