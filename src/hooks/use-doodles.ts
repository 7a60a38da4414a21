import { getAlbumScope, type Scope } from "@/services/sync/scope";
import type { ItemsByPhotoId, SyncState } from "@/services/sync/state";

import { useSyncValue } from "./use-account";
import { useOpenScope } from "./use-scope";

export function useAlbumDoodles(albumId: string): { itemsByPhotoId: ItemsByPhotoId; isLoaded: boolean } {
  const scope = getAlbumScope(albumId);
  useOpenScope(scope);
  return {
    itemsByPhotoId: useSyncValue((sync) => sync.getAlbumItems(albumId)),
    isLoaded: useSyncValue((sync) => areDoodlesLoaded(sync.getState(), scope)),
  };
}

/** True once the stored doodles are in memory, and a first download has ended or cannot happen now. */
export function areDoodlesLoaded({ doodles, connectionStatuses, isOffline, outbox }: SyncState, scope: Scope): boolean {
  const cursor = doodles.get(scope)?.cursor;
  if (cursor !== null) {
    return cursor !== undefined;
  }
  const status = connectionStatuses.get(scope);
  const isUncreated = outbox.some((entry) => entry.kind === "createAlbum" && getAlbumScope(entry.albumId) === scope);
  return isOffline || isUncreated || status === "failed" || status === "unavailable";
}
