import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorState } from "@/components/ui/empty-state";
import { FittedImage } from "@/components/ui/fitted-image";
import { Icon } from "@/components/ui/icon";
import { useKeepsakePreview } from "@/hooks/use-exports";
import { getErrorMessage } from "@/services/api/error-messages";
import { FORMAT_LABELS, type Keepsake } from "@/services/exports/keepsake";
import { colors } from "@/utils/colors";

/** With `isCompact`, the error state fits the short preview area of a sheet. */
export function KeepsakePreview({ keepsake, isCompact }: { keepsake: Keepsake; isCompact?: boolean }) {
  const { data: preview, error, isPlaceholderData, refetch } = useKeepsakePreview(keepsake);
  if (error && !preview) {
    const reloadPreview = () => void refetch();
    return isCompact ? (
      <Card className="flex-1 items-center justify-center gap-1 bg-raised">
        <Icon name="photosOff" size={28} color="muted" />
        <AppText variant="detail" maxFontSizeMultiplier={1.3} className="text-secondary">
          Couldn't load the photo.
        </AppText>
        <Button label="Retry" variant="link" isCompact onPress={reloadPreview} />
      </Card>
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
