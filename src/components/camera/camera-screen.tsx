import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/empty-state";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { PermissionDeniedState } from "@/components/ui/permission-denied-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useChooseFromLibrary } from "@/hooks/use-add-photos";
import { useCameraPermission } from "@/hooks/use-camera-permission";
import type { CellParams } from "@/hooks/use-cell-params";

import { CaptureReview } from "./capture-review";
import { CaptureView } from "./capture-view";

export function CameraScreen(params: CellParams) {
  const permission = useCameraPermission();
  const chooseFromLibrary = useChooseFromLibrary(params);
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function renderContent() {
    if (permission === undefined) {
      return <Skeleton className="mx-2 mb-28 flex-1" />;
    }
    if (permission === "denied") {
      return (
        <PermissionDeniedState
          icon="cameraOff"
          title="Camera access is off"
          message="Turn it on in your phone's settings to take a photo for this album."
        >
          <Button label="Choose from library" variant="secondary" onPress={() => chooseFromLibrary.mutate()} />
        </PermissionDeniedState>
      );
    }
    if (hasCameraFailed) {
      return (
        <ErrorState
          title="The camera didn't respond"
          message="Another app may be using it."
          onRetry={() => setHasCameraFailed(false)}
        />
      );
    }
    return (
      <>
        <CaptureView
          isHidden={capturedUri !== null}
          onCapture={setCapturedUri}
          onError={() => setHasCameraFailed(true)}
          onOpenLibrary={() => chooseFromLibrary.mutate()}
        />
        {capturedUri && <CaptureReview {...params} uri={capturedUri} onRetake={() => setCapturedUri(null)} />}
      </>
    );
  }

  return (
    <Screen>
      <NavigationBar dismissIcon="close" title={permission === "granted" ? "Camera" : undefined} />
      {renderContent()}
    </Screen>
  );
}
