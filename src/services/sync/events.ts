import type { AddOperation, DeleteOperation, SyncEvent, UpdateOperation } from "@/services/api/generated";
import type { Album, DoodleItem, ServerEvent } from "@/services/api/types";

import {
  editOutbox,
  keepDoodlesOfPhotos,
  putAlbums,
  putDoodles,
  putSharedPhoto,
  setCursor,
  updateEntries,
} from "./changes";
import type { Change } from "./local-store";
import { groupBy } from "./maps";
import type { DoodleKind, OutboxEntry } from "./operations";
import { applyPhotoChange } from "./photo-change";
import { parseScope, type Scope } from "./scope";
import type { SyncState } from "./state";

export function toDoodleMessage(entry: OutboxEntry<DoodleKind>): AddOperation | UpdateOperation | DeleteOperation {
  const fields = { operationId: entry.id, id: entry.itemId, createdAt: Math.round(entry.createdAt) };
  switch (entry.kind) {
    case "addDoodle":
      return { type: "doodle.add", ...fields, photoId: entry.photoId, data: entry.data };
    case "updateDoodle":
      return { type: "doodle.update", ...fields, data: entry.data };
    case "deleteDoodle":
      return { type: "doodle.delete", ...fields };
  }
}

/**
 * Turns events into the changes of one transaction, so that items, cursor and outbox never disagree.
 * `albumAtConnect` is the stored album from before the socket opened.
 */
export function getEventChanges(
  state: SyncState,
  scope: Scope,
  events: readonly ServerEvent[],
  albumAtConnect: Album | undefined,
): Change[] {
  const changes: Change[] = [];
  const acknowledgedIds: number[] = [];
  const refusals: { operationId: number; code: string }[] = [];
  const storedAlbum = state.albums.get(parseScope(scope).id);
  let album = storedAlbum;
  let items: DoodleItem[] = [];
  let cursor: number | null | undefined;

  function flushItems(): void {
    if (items.length > 0) {
      changes.push(putDoodles(scope, items));
      items = [];
    }
  }

  for (const event of events) {
    if (event.type === "sync") {
      items.push(...event.items);
      flushItems();
      changes.push(...getSnapshotChanges(scope, event));
      // A snapshot is newer than `albumAtConnect` even with a lower sequence number, as after the server was restored.
      if (event.album && (album === albumAtConnect || event.sequence >= (album?.sequence ?? 0))) {
        album = event.album;
      }
      cursor = event.isReset ? null : event.sequence;
    } else if (event.type === "photo") {
      album &&= applyPhotoChange(album, event.photo, event);
      cursor = event.sequence;
    } else if ("item" in event) {
      items.push(event.item);
      cursor = event.sequence;
    } else if (event.type === "ack") {
      acknowledgedIds.push(event.operationId);
    } else if (event.type === "error" && event.operationId !== null && !event.isRetryable) {
      refusals.push({ operationId: event.operationId, code: event.code });
    }
  }

  flushItems();
  if (album && album !== storedAlbum) {
    changes.push(putAlbums([album]));
  }
  if (cursor !== undefined) {
    changes.push(setCursor(scope, cursor));
  }
  if (acknowledgedIds.length > 0) {
    changes.push(editOutbox(acknowledgedIds));
  }
  for (const [refusalCode, group] of groupBy(refusals, ({ code }) => code)) {
    const entryIds = group.map(({ operationId }) => operationId);
    changes.push(updateEntries(entryIds, { refusalCode }));
  }
  return changes;
}

function getSnapshotChanges(scope: Scope, { album, sharedPhoto }: SyncEvent): Change[] {
  if (album) {
    const photoIds = album.photos.map(({ id }) => id);
    return [keepDoodlesOfPhotos(scope, photoIds)];
  }
  return sharedPhoto ? [putSharedPhoto(sharedPhoto)] : [];
}
