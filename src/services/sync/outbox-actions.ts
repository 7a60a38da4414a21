import { AppError } from "@/services/api/errors";

import { editOutbox } from "./changes";
import type { SyncContext } from "./context";
import { isDoodleEntry, type OutboxEntry } from "./operations";
import { discardEntries, getEntryIds, getPhotoEntries } from "./outbox";
import { groupRefusedEntries } from "./status-view";

export interface OutboxActions {
  /** `id` is that of a `RefusedOperation`. */
  retryOperation(id: number): Promise<void>;
  discardOperation(id: number): Promise<void>;
  /** Skips every backoff. */
  retryNow(): void;
  /** Resolves once the server has the photo and its doodles. Rejects when offline, or with the photo's refusal. */
  waitUntilSynced(photoId: string): Promise<void>;
}

export function createOutboxActions(context: SyncContext): OutboxActions {
  const { store, views, connectivity } = context;

  /** For a refused photo, returns every entry that depends on it. */
  function getRefusedEntries(id: number): OutboxEntry[] {
    const entries = groupRefusedEntries(store.getState().outbox).find(([entry]) => entry?.id === id) ?? [];
    return entries[0]?.kind === "addPhoto" ? getPhotoEntries(context, entries[0].photoId) : entries;
  }

  function isPhotoPending(photoId: string): boolean {
    return views
      .getOutboxPlan()
      .pendingEntries.some(
        (entry) => entry.kind !== "uploadOriginal" && "photoId" in entry && entry.photoId === photoId,
      );
  }

  return {
    retryOperation(id) {
      const entries = getRefusedEntries(id);
      const photoAlbumId = entries.find(({ kind }) => kind === "addPhoto")?.albumId;
      const retriedEntries = entries.map((entry): OutboxEntry => {
        if (!isDoodleEntry(entry) && entry.kind !== "setCropOffset") {
          return { ...entry, refusalCode: null };
        }
        // An edit of a refused photo names no album, and a link guest may have joined the photo's album since.
        const albumId = photoAlbumId ?? views.findPhoto(entry.photoId)?.album?.id ?? entry.albumId;
        return { ...entry, albumId, refusalCode: null };
      });
      return store.commitOptimistically([editOutbox(getEntryIds(entries), retriedEntries)]);
    },
    discardOperation: (id) => discardEntries(context, getRefusedEntries(id)),
    retryNow: () => connectivity.resumeWork(),
    async waitUntilSynced(photoId) {
      connectivity.resumeWork();
      await store.waitForState(({ isOffline }) => isOffline || !isPhotoPending(photoId));
      if (isPhotoPending(photoId)) {
        throw new AppError("network", `Photo id=${photoId} cannot sync while offline`);
      }
      const heldPhoto = getPhotoEntries(context, photoId).find(({ kind }) => kind === "addPhoto");
      if (heldPhoto) {
        throw new AppError(heldPhoto.refusalCode ?? "draft_photo", `Photo id=${photoId} is not on the server`);
      }
    },
  };
}
