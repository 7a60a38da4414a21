import { router } from "expo-router";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatCount } from "@/utils/text";

interface SyncBannerProps {
  className?: string;
  /** Shrinks the offline state to a badge, for a banner that lies over a photo. */
  isCompact?: boolean;
}

/** Shows refused changes, otherwise the offline state. Nothing while the phone is in sync. */
export function SyncBanner({ className, isCompact }: SyncBannerProps) {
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
  if (!isOffline) {
    return null;
  }
  const changesText = `${pendingCount > 0 ? formatCount(pendingCount, "change") : "Changes"} will sync later`;
  return isCompact ? (
    <View role="status" aria-live="polite" className="pointer-events-none mt-1 self-center rounded-full bg-background">
      <Badge icon="offline" color="warning" label={changesText} />
    </View>
  ) : (
    <Banner className={className} icon="offline" color="warning" message={`You're offline. ${changesText}.`} />
  );
}
