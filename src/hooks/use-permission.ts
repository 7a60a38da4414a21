import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { PermissionKind, PermissionStatus } from "@/services/interfaces/permissions";

import { useServices } from "./use-services";

interface Permission {
  /** Undefined until the first check returns. */
  status: PermissionStatus | undefined;
  requestAccess: () => Promise<PermissionStatus>;
}

/** Checks again on foregrounding, because the user changes permissions in the phone's settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions, lifecycle } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["permission", kind];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(kind),
    networkMode: "always",
    staleTime: 0,
  });

  useEffect(() => lifecycle.subscribeToForeground(() => void refetch()), [lifecycle, refetch]);

  async function requestAccess(): Promise<PermissionStatus> {
    const newStatus = await permissions.requestAccess(kind);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestAccess };
}
