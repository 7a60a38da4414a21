import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import type { PermissionStatus } from "@/services/interfaces/permissions";

import { usePermission } from "./use-permission";

/** Asks for the camera once, when a screen that needs it opens. Undefined until the user has answered. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { status, requestAccess } = usePermission("camera");
  const { mutate, isSuccess } = useMutation({ mutationFn: requestAccess });

  useEffect(() => mutate(), [mutate]);

  // After one refusal Android reports "undetermined" again, and the screen must explain instead of asking twice.
  if (status === "undetermined") {
    return isSuccess ? "denied" : undefined;
  }
  return status;
}
