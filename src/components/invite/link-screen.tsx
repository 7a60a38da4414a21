import { router } from "expo-router";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { useJoin } from "@/hooks/use-join";
import { getErrorMessage } from "@/services/api/error-messages";
import { isRefusal } from "@/services/api/errors";
import { colors } from "@/utils/colors";

/** Opens the invite or doodle link with which the app was opened. */
export function LinkScreen({ link }: { link: string }) {
  const { mutate: join, error } = useJoin();

  useEffect(() => join(link), [join, link]);

  return (
    <Screen>
      <NavigationBar dismissIcon="close" />
      {!error && (
        <EmptyState icon="link" title="Opening your friend's link">
          <ActivityIndicator color={colors.muted} />
        </EmptyState>
      )}
      {error && !isRefusal(error) && (
        <ErrorState title="Couldn't open this link" message={getErrorMessage(error)} onRetry={() => join(link)} />
      )}
      {error && isRefusal(error) && (
        <EmptyState icon="linkOff" title={getErrorMessage(error)} message="Ask your friend for a new one.">
          <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      )}
    </Screen>
  );
}
