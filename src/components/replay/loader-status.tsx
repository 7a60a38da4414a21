import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { OriginalLoader } from "@/hooks/use-original-loader";
import { getErrorMessage } from "@/services/api/error-messages";
import { getErrorCode } from "@/services/api/errors";
import { colors } from "@/utils/colors";

/** The cloud download with its Cancel button, or the failure with Retry where retrying can help. */
export function LoaderStatus({ loader, onRetry }: { loader: OriginalLoader; onRetry: () => void }) {
  const { state, cancelLoad } = loader;
  if (state.status === "downloading") {
    return (
      <View role="status" aria-live="polite" className="flex-row items-center gap-2.5 rounded-2xl bg-raised pl-3.5">
        <ActivityIndicator color={colors.foreground} />
        <AppText variant="detail" className="flex-1 py-2" maxFontSizeMultiplier={1.3}>
          Downloading from iCloud…
        </AppText>
        <Button label="Cancel" variant="link" isCompact onPress={cancelLoad} />
      </View>
    );
  }
  if (state.status === "failed") {
    const isRetryable = ["cloud_download_failed", "unknown"].includes(getErrorCode(state.error));
    return (
      <Banner
        icon="error"
        color="warning"
        message={getErrorMessage(state.error)}
        action={isRetryable ? { label: "Retry", onPress: onRetry } : { label: "OK", onPress: cancelLoad }}
      />
    );
  }
  return null;
}
