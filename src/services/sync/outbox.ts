import { editOutbox } from "./changes";
import type { SyncContext } from "./context";
import { getPendingImages, getPhotoIds, type Operation, type OutboxEntry } from "./operations";

export function createEntries({ store, services }: SyncContext, operations: readonly Operation[]): OutboxEntry[] {
  const createdAt = services.getCurrentTime();
  return operations.map((operation) => ({ ...operation, id: store.createEntryId(), createdAt, refusalCode: null }));
}

/** Appends `operations` and deletes `replacedEntries`. The view changes at once; resolves after the transaction. */
export function enqueueOperations(
  context: SyncContext,
  operations: readonly Operation[],
  replacedEntries: readonly OutboxEntry[] = [],
): Promise<void> {
  const change = editOutbox(getEntryIds(replacedEntries), createEntries(context, operations));
  return context.store.commitOptimistically([change]);
}

/** Gives an unsent photo a new ID in all its entries, which keep their positions. */
export function replacePhotoId(context: SyncContext, photoId: string): Promise<void> {
  const newPhotoId = context.services.createUuid();
  const entries = getPhotoEntries(context, photoId).map((entry) =>
    entry.kind === "swapPhotos" && entry.otherPhotoId === photoId
      ? { ...entry, otherPhotoId: newPhotoId }
      : { ...entry, photoId: newPhotoId },
  );
  return context.store.commitOptimistically([editOutbox(getEntryIds(entries), entries)]);
}

/** Deletes `entries` with their files. */
export async function discardEntries(context: SyncContext, entries: readonly OutboxEntry[]): Promise<void> {
  await enqueueOperations(context, [], entries);
  await context.pendingFiles.deleteImages(entries.flatMap(getPendingImages));
}

export function getPhotoEntries({ store }: SyncContext, photoId: string): OutboxEntry[] {
  return store.getState().outbox.filter((entry) => getPhotoIds(entry).includes(photoId));
}

export function getEntryIds(entries: readonly OutboxEntry[]): number[] {
  return entries.map(({ id }) => id);
}
