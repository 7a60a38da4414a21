import { router } from "expo-router";
import type { PropsWithChildren } from "react";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";
import { useDoodledDrafts } from "@/hooks/use-daily-card";
import { useLibrary } from "@/hooks/use-library";
import { usePermission } from "@/hooks/use-permission";

import { NoAccessState, NoPhotosState, SelectMoreButton } from "./library-states";
import { MonthBrowser } from "./month-browser";

export function ReplayScreen() {
  const { status } = usePermission("photos");
  if (status === "granted" || status === "limited") {
    return <ReplayLibrary isAccessLimited={status === "limited"} />;
  }
  return (
    <Screen>
      <ReplayHeader />
      {status && <NoAccessState />}
    </Screen>
  );
}

function ReplayLibrary({ isAccessLimited }: { isAccessLimited: boolean }) {
  const library = useLibrary(isAccessLimited);
  const isBrowsable = library.status === "ready" || library.status === "loading";
  return (
    <Screen extendsToBottom={library.status === "ready"}>
      <ReplayHeader>{isAccessLimited && isBrowsable && <SelectMoreButton library={library} isCompact />}</ReplayHeader>
      {isBrowsable ? (
        <MonthBrowser library={library} />
      ) : (
        <NoPhotosState library={library} isAccessLimited={isAccessLimited} />
      )}
    </Screen>
  );
}

/** Drafts are the app's own copies, so they stay reachable without photo access. */
function ReplayHeader({ children: selectMoreButton }: PropsWithChildren) {
  const draftCount = useDoodledDrafts().length;
  const openDrafts = () => router.push("/drafts");
  return (
    <TabHeader
      title="Replay"
      subtitle={selectMoreButton ? "Only the photos you selected" : "Your camera roll stays on this phone"}
    >
      {draftCount > 0 &&
        (selectMoreButton ? (
          <IconButton icon="pen" label="Drafts" variant="raised" onPress={openDrafts} />
        ) : (
          <Button
            label={`Drafts · ${draftCount}`}
            aria-label="Drafts"
            icon="pen"
            variant="secondary"
            isCompact
            onPress={openDrafts}
          />
        ))}
      {selectMoreButton}
    </TabHeader>
  );
}
