import { ActivityIndicator, View } from "react-native";

import { ErrorState } from "@/components/ui/empty-state";
import { useKeepsakePreview } from "@/hooks/use-exports";
import { getErrorMessage } from "@/services/api/error-messages";
import { FORMAT_LABELS, type Keepsake } from "@/services/exports/keepsake";
import { colors } from "@/utils/colors";

import { FittedImage } from "./fitted-image";

export function KeepsakePreview({ keepsake }: { keepsake: Keepsake }) {
  const { data: preview, error, isPlaceholderData, refetch } = useKeepsakePreview(keepsake);
  if (error && !preview) {
    return (
      <ErrorState title="Couldn't load the photos" message={getErrorMessage(error)} onRetry={() => void refetch()} />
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
