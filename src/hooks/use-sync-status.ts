import type { PendingExport, SyncStatus } from "@/services/sync/types";

import { useSyncValue } from "./use-account";

export function useSyncStatus(): SyncStatus {
  return useSyncValue((sync) => sync.getStatus());
}

export function usePendingExports(albumId: string): PendingExport[] {
  return useSyncValue((sync) => sync.getPendingExports(albumId));
}
