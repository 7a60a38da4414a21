import { Banner } from "@/components/ui/banner";
import { useAccount } from "@/hooks/use-account";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { PhotoView } from "@/services/sync/types";
import { formatCount } from "@/utils/text";

/** Offers to retry failed uploads before their next automatic attempt. The offline banner covers a lost connection. */
export function UploadBanner({ photos }: { photos: readonly PhotoView[] }) {
  const { sync } = useAccount();
  const { isOffline } = useSyncStatus();
  const failedCount = photos.filter((photo) => photo.upload.status === "failed").length;
  return (
    failedCount > 0 &&
    !isOffline && (
      <Banner
        icon="error"
        color="warning"
        message={`${formatCount(failedCount, "photo")} didn't upload yet.`}
        action={{ label: "Retry", onPress: () => sync.retryNow() }}
      />
    )
  );
}
