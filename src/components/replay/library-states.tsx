import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { PermissionDeniedState } from "@/components/ui/permission-denied-state";
import { useAction } from "@/hooks/use-action";
import type { Library } from "@/hooks/use-library";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";

import { ReplayIllustration } from "./replay-illustration";

/** Shown while photo access is undetermined or denied. */
export function NoAccessState() {
  const { status, requestAccess } = usePermission("photos");
  const accessRequest = useAction(requestAccess);
  if (status === "denied") {
    return (
      <PermissionDeniedState
        icon="photosOff"
        title="Photo access is off"
        message="Turn it on in your phone's settings to see your photos here."
      />
    );
  }
  return (
    <EmptyState
      illustration={<ReplayIllustration />}
      title="Turn back the months"
      message="Dial through your photos, and get one a day to doodle on."
    >
      <Button label="Continue" isLoading={accessRequest.isPending} onPress={() => accessRequest.mutate()} />
    </EmptyState>
  );
}

/** Android raises no change event for a new selection, so the library is scanned again once its sheet closes. */
export function SelectMoreButton({ library, isCompact }: { library: Library; isCompact?: boolean }) {
  const { photoLibrary } = useServices();
  const selectMore = useAction(() => photoLibrary.selectMorePhotos().then(library.rescanLibrary));
  return (
    <Button
      label="Select more"
      variant={isCompact ? "secondary" : "primary"}
      isCompact={isCompact}
      onPress={() => selectMore.mutate()}
    />
  );
}

/** Shown for a library whose status is `empty` or `error`. */
export function NoPhotosState({ library, isAccessLimited }: { library: Library; isAccessLimited: boolean }) {
  if (library.status === "error") {
    return (
      <ErrorState
        title="Couldn't read your photos"
        message="Your photo library didn't respond."
        onRetry={library.rescanLibrary}
      />
    );
  }
  return isAccessLimited ? (
    <EmptyState icon="photos" title="No photos selected" message="Choose what Gridoodle can see.">
      <SelectMoreButton library={library} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={<ReplayIllustration />}
      title="No photos yet"
      message="Photos you take will show up here, month by month."
    >
      <Button label="Check again" variant="secondary" onPress={library.rescanLibrary} />
    </EmptyState>
  );
}
