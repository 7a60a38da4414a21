import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="linkOff"
        title="This link leads nowhere"
        message="It may be incomplete. Ask your friend to send it again."
      >
        <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
