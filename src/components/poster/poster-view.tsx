import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/empty-state";
import { FittedImage } from "@/components/ui/fitted-image";
import { useAction } from "@/hooks/use-action";
import { usePosterImage } from "@/hooks/use-posters";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import type { PosterResponse } from "@/services/api/generated";
import { formatWeek } from "@/utils/date-range";
import { POSTER_SIZE } from "@/utils/poster-layout";

export function PosterView({ poster }: { poster: PosterResponse }) {
  const { uri, error, retry } = usePosterImage(poster);
  if (error) {
    return <ErrorState title="Couldn't load the poster" message={getErrorMessage(error)} onRetry={retry} />;
  }
  return (
    <PosterFrame
      uri={uri}
      label={`Poster for ${formatWeek(poster.weekStart)}`}
      loadingMessage="Putting your week together…"
    />
  );
}

/** With `uri` null, this is the skeleton. */
export function PosterFrame({
  uri,
  label,
  loadingMessage,
}: {
  uri: string | null;
  label: string;
  loadingMessage?: string;
}) {
  const { sharing } = useServices();
  const shareImage = useAction((imageUri: string) => sharing.shareImage(imageUri));
  return (
    <View className="flex-1 gap-3 px-4 pb-3">
      <FittedImage uri={uri} size={POSTER_SIZE} label={label}>
        {!uri && loadingMessage !== undefined && (
          <AppText
            variant="caption"
            role="status"
            maxFontSizeMultiplier={1.3}
            className="max-w-28 text-center text-secondary"
          >
            {loadingMessage}
          </AppText>
        )}
      </FittedImage>
      <Button
        label="Share as story"
        icon="share"
        disabled={!uri}
        onPress={() => uri && !shareImage.isPending && shareImage.mutate(uri)}
      />
    </View>
  );
}
