import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ErrorState } from "@/components/ui/empty-state";
import { FittedImage } from "@/components/ui/fitted-image";
import { useKeepsakePreview } from "@/hooks/use-exports";
import { getErrorMessage } from "@/services/api/error-messages";
import { FORMAT_LABELS, type Keepsake } from "@/services/exports/keepsake";
import { colors } from "@/utils/colors";

/** With `isCompact`, a failure is a banner, which fits a sheet. */
export function KeepsakePreview({ keepsake, isCompact }: { keepsake: Keepsake; isCompact?: boolean }) {
  const { data: preview, error, isPlaceholderData, refetch } = useKeepsakePreview(keepsake);
  if (error && !preview) {
    const reloadPreview = () => void refetch();
    return isCompact ? (
      <View className="flex-1 justify-center">
        <Banner
          icon="error"
          color="warning"
          message="Couldn't load the photo."
          action={{ label: "Retry", onPress: reloadPreview }}
        />
      </View>
    ) : (
      <ErrorState title="Couldn't load the photos" message={getErrorMessage(error)} onRetry={reloadPreview} />
    );
  }
  return (
    <FittedImage
      uri={preview?.uri ?? null}
      size={preview?.size ?? keepsake.scene.size}
      label={isPlaceholderData ? "Previous preview" : `${FORMAT_LABELS[keepsake.format]} preview`}
    >
      {isPlaceholderData && (
        <View className="rounded-full bg-black/60 p-3">
          <ActivityIndicator aria-label="Updating the preview" color={colors.foreground} />
        </View>
      )}
    </FittedImage>
  );
}
