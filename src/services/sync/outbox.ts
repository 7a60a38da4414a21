import { editOutbox } from "./changes";
import type { SyncContext } from "./context";
import { getPendingImages, getPhotoIds, type Operation, type OutboxEntry } from "./operations";

/** Appends `operations` and deletes `replacedEntries`. The view changes at once; resolves after the transaction. */
export function enqueueOperations(
  { store, services }: SyncContext,
  operations: readonly Operation[],
  replacedEntries: readonly OutboxEntry[] = [],
): Promise<void> {
  const createdAt = services.getCurrentTime();
  const entries = operations.map((operation) => ({
    ...operation,
    id: store.createEntryId(),
    createdAt,
    refusalCode: null,
  }));
  return store.commitOptimistically(editOutbox(getEntryIds(replacedEntries), entries));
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
