import { router } from "expo-router";

import { Banner } from "@/components/ui/banner";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatCount } from "@/utils/text";

/** Shows refused changes, otherwise the offline state. Nothing while the phone is in sync. */
export function SyncBanner({ className }: { className?: string }) {
  const { isOffline, pendingCount, refusedOperations } = useSyncStatus();
  if (refusedOperations.length > 0) {
    return (
      <Banner
        className={className}
        icon="error"
        color="destructive"
        message={`${formatCount(refusedOperations.length, "change")} couldn't sync.`}
        action={{ label: "Review", onPress: () => router.push("/unsent") }}
      />
    );
  }
  const changes = pendingCount > 0 ? formatCount(pendingCount, "change") : "Changes";
  return (
    isOffline && (
      <Banner
        className={className}
        icon="offline"
        color="warning"
        message={`You're offline. ${changes} will sync later.`}
      />
    )
  );
}
