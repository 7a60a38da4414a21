import { replaceEqualDeep } from "@tanstack/react-query";

import type { Album, DoodleItem, Person, SharedPhoto } from "@/services/api/types";

import type { Change } from "./local-store";
import { groupBy, replaceEntry } from "./maps";
import type { OutboxEntry } from "./operations";
import { parseScope, type Scope } from "./scope";
import type { ItemsByPhotoId, SyncState } from "./state";
import type { DoodleView } from "./types";

// A list is bound as one JSON array, so that a statement crosses to native code once for any number of rows.

export function putAlbums(albums: readonly Album[]): Change {
  return {
    statements: [
      {
        sql: "REPLACE INTO albums SELECT value ->> 'id', value FROM json_each(?)",
        parameters: [JSON.stringify(albums)],
      },
    ],
    apply: (state) => ({ albums: new Map([...state.albums, ...albums.map((album) => [album.id, album] as const)]) }),
  };
}

/** Responses and socket events arrive in any order, so this skips albums with a lower sequence number than stored. */
export function putCurrentAlbums(state: SyncState, albums: readonly Album[]): Change {
  return putAlbums(albums.filter(({ id, sequence }) => sequence >= (state.albums.get(id)?.sequence ?? 0)));
}

export function putSharedPhoto(sharedPhoto: SharedPhoto): Change {
  const { id } = sharedPhoto.photo;
  return {
    statements: [{ sql: "REPLACE INTO shared_photos VALUES (?, ?)", parameters: [id, JSON.stringify(sharedPhoto)] }],
    apply: (state) => ({ sharedPhotos: replaceEntry(state.sharedPhotos, id, sharedPhoto) }),
  };
}

export function putBlockedPeople(blockedPeople: Person[]): Change {
  return {
    statements: [
      { sql: "DELETE FROM blocked_people" },
      { sql: "INSERT INTO blocked_people SELECT value FROM json_each(?)", parameters: [JSON.stringify(blockedPeople)] },
    ],
    apply: (state) => ({ blockedPeople: replaceEqualDeep(state.blockedPeople, blockedPeople) }),
  };
}

/** Removes an album or a shared photo with its doodles. The outbox keeps its entries. */
export function dropScope(scope: Scope): Change[] {
  const { isAlbum, id } = parseScope(scope);
  const dropRecord: Change = {
    statements: [{ sql: `DELETE FROM ${isAlbum ? "albums" : "shared_photos"} WHERE id = ?`, parameters: [id] }],
    apply: (state) =>
      isAlbum ? { albums: replaceEntry(state.albums, id) } : { sharedPhotos: replaceEntry(state.sharedPhotos, id) },
  };
  return [dropRecord, keepDoodlesOfPhotos(scope, []), setCursor(scope, null)];
}

export function keepDoodlesOfPhotos(scope: Scope, photoIds: readonly string[]): Change {
  return {
    statements: [
      {
        sql: "DELETE FROM doodles WHERE scope = ? AND photo_id NOT IN (SELECT value FROM json_each(?))",
        parameters: [scope, JSON.stringify(photoIds)],
      },
    ],
    apply: (state) =>
      updateItems(state, scope, (items) => new Map([...items].filter(([photoId]) => photoIds.includes(photoId)))),
  };
}

/** Upserts `items`, and deletes those that are tombstones. The last state of an ID wins. */
export function putDoodles(scope: Scope, items: readonly DoodleItem[]): Change {
  const latestItems = [...new Map(items.map((item) => [item.id, item])).values()];
  return {
    statements: [
      {
        sql: "REPLACE INTO doodles SELECT ?, value ->> 'photoId', value ->> 'id', value FROM json_each(?)",
        parameters: [scope, JSON.stringify(latestItems.filter(hasData))],
      },
      ...latestItems
        .filter((item) => !hasData(item))
        .map(({ photoId, id }) => ({
          sql: "DELETE FROM doodles WHERE scope = ? AND photo_id = ? AND id = ?",
          parameters: [scope, photoId, id],
        })),
    ],
    apply: (state) => updateItems(state, scope, (current) => mergeItems(current, reusePendingData(state, latestItems))),
  };
}

export function setCursor(scope: Scope, cursor: number | null): Change {
  return {
    statements: [
      cursor === null
        ? { sql: "DELETE FROM cursors WHERE scope = ?", parameters: [scope] }
        : { sql: "REPLACE INTO cursors VALUES (?, ?)", parameters: [scope, cursor] },
    ],
    apply({ doodles }) {
      const current = doodles.get(scope);
      return current ? { doodles: replaceEntry(doodles, scope, { ...current, cursor }) } : {};
    },
  };
}

/** Deletes `removedIds`, then inserts `entries`. An entry whose ID is also removed keeps its position. */
export function editOutbox(removedIds: readonly number[], entries: readonly OutboxEntry[] = []): Change {
  const removedIdSet = new Set(removedIds);
  return {
    statements: [
      {
        sql: "DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))",
        parameters: [JSON.stringify(removedIds)],
      },
      {
        sql: "REPLACE INTO outbox SELECT value ->> 'id', value FROM json_each(?)",
        parameters: [JSON.stringify(entries)],
      },
    ].filter(({ parameters }) => parameters[0] !== "[]"),
    apply: ({ outbox }) => ({
      outbox: [...outbox.filter(({ id }) => !removedIdSet.has(id)), ...entries].sort((a, b) => a.id - b.id),
    }),
  };
}

/** Sets `fields` on those of `entryIds` that are still in the outbox. */
export function updateEntries(
  entryIds: readonly number[],
  fields: { refusalCode: string } | { isRemoved: boolean },
): Change {
  const entryIdSet = new Set(entryIds);
  return {
    statements: [
      {
        sql: "UPDATE outbox SET json = json_patch(json, ?) WHERE id IN (SELECT value FROM json_each(?))",
        parameters: [JSON.stringify(fields), JSON.stringify(entryIds)],
      },
    ],
    apply: ({ outbox }) => ({
      outbox: outbox.map((entry) => (entryIdSet.has(entry.id) ? { ...entry, ...fields } : entry)),
    }),
  };
}

function hasData(item: DoodleItem): item is DoodleView {
  return item.data !== null;
}

function updateItems(
  { doodles }: SyncState,
  scope: Scope,
  update: (items: ItemsByPhotoId) => ItemsByPhotoId,
): Partial<SyncState> {
  const current = doodles.get(scope);
  return current
    ? { doodles: replaceEntry(doodles, scope, { ...current, itemsByPhotoId: update(current.itemsByPhotoId) }) }
    : {};
}

/** The renderer caches by `data`, so an own item keeps the object that it had while it was pending. */
function reusePendingData({ outbox }: SyncState, items: DoodleItem[]): DoodleItem[] {
  const pendingData = new Map(outbox.flatMap((entry) => ("data" in entry ? [[entry.itemId, entry.data]] : [])));
  return items.map((item) => ({ ...item, data: replaceEqualDeep(pendingData.get(item.id), item.data) }));
}

function mergeItems(current: ItemsByPhotoId, changedItems: DoodleItem[]): ItemsByPhotoId {
  const merged = new Map(current);
  for (const [photoId, items] of groupBy(changedItems, (item) => item.photoId)) {
    const changedIds = new Set(items.map(({ id }) => id));
    const unchangedItems = current.get(photoId)?.filter(({ id }) => !changedIds.has(id)) ?? [];
    merged.set(
      photoId,
      [...unchangedItems, ...items.filter(hasData)].sort((a, b) => a.z - b.z),
    );
  }
  return merged;
}
