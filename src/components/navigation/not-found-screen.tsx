import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

import { AlbumsButton } from "./albums-button";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="linkOff"
        title="This link leads nowhere"
        message="It may be incomplete. Ask your friend to send it again."
      >
        <AlbumsButton />
      </EmptyState>
    </Screen>
  );
}
