import { useEffect } from "react";
import { ActivityIndicator } from "react-native";

import { AlbumsButton } from "@/components/navigation/albums-button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { useJoin } from "@/hooks/use-join";
import { getErrorMessage } from "@/services/api/error-messages";
import { isRefusal } from "@/services/api/errors";
import { colors } from "@/utils/colors";

/** Opens the invite or doodle link with which the app was opened. */
export function LinkScreen({ link }: { link: string }) {
  const { mutate: openLink, error } = useJoin();

  useEffect(() => openLink(link), [openLink, link]);

  return (
    <Screen>
      <NavigationBar dismissIcon="close" />
      {!error && (
        <EmptyState icon="link" title="Opening your friend's link">
          <ActivityIndicator color={colors.muted} />
        </EmptyState>
      )}
      {error && !isRefusal(error) && (
        <ErrorState title="Couldn't open this link" message={getErrorMessage(error)} onRetry={() => openLink(link)} />
      )}
      {error && isRefusal(error) && (
        <EmptyState icon="linkOff" title={getErrorMessage(error)} message="Ask your friend for a new one.">
          <AlbumsButton />
        </EmptyState>
      )}
    </Screen>
  );
}
