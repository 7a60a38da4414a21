import { groupBy } from "./maps";
import { isDoodleEntry, isRemovedPhoto, type OperationKind, type OutboxEntry } from "./operations";
import type { OutboxPlan } from "./outbox-plan";
import type { SyncState } from "./state";
import type { PhotoView, RefusedOperation, SyncStatus } from "./types";

const SUBJECTS: Record<OperationKind, RefusedOperation["subject"]> = {
  createAlbum: "album",
  joinAlbum: "join",
  renameAlbum: "edit",
  deleteAlbum: "edit",
  leaveAlbum: "edit",
  addPhoto: "photo",
  uploadOriginal: "original",
  setCropOffset: "edit",
  swapPhotos: "edit",
  removePhoto: "edit",
  restorePhoto: "edit",
  uploadExport: "export",
  addDoodle: "doodle",
  updateDoodle: "doodle",
  deleteDoodle: "doodle",
};

/** A photo's refused doodle operations depend on each other, so they are retried or discarded together. */
export function groupRefusedEntries(outbox: readonly OutboxEntry[]): OutboxEntry[][] {
  const refusedEntries = outbox.filter((entry) => entry.refusalCode !== null && !isRemovedPhoto(entry));
  return [...groupBy(refusedEntries, (entry) => (isDoodleEntry(entry) ? entry.photoId : entry.id)).values()];
}

export function buildSyncStatus(
  { outbox, isOffline }: SyncState,
  { pendingEntries }: OutboxPlan,
  heldPhotos: ReadonlyMap<string, PhotoView>,
): SyncStatus {
  const unsentPhotoIds = new Set(pendingEntries.flatMap((entry) => (entry.kind === "addPhoto" ? entry.photoId : [])));
  return {
    isOffline,
    // To the user, a photo's preview and original are one change.
    pendingCount: pendingEntries.filter(
      (entry) => !(entry.kind === "uploadOriginal" && unsentPhotoIds.has(entry.photoId)),
    ).length,
    pendingJoinCodes: pendingEntries.flatMap((entry) => (entry.kind === "joinAlbum" ? entry.inviteCode : [])),
    refusedOperations: groupRefusedEntries(outbox).flatMap(([entry, ...otherEntries]) => {
      if (!entry?.refusalCode) {
        return [];
      }
      return {
        id: entry.id,
        subject: SUBJECTS[entry.kind],
        code: entry.refusalCode,
        operationCount: otherEntries.length + 1,
        albumId: entry.albumId,
        photoId: "photoId" in entry ? entry.photoId : null,
        photo: (entry.kind === "addPhoto" && heldPhotos.get(entry.photoId)) || null,
      };
    }),
  };
}
