import type { Album, Person, SharedPhoto, User, Viewer } from "@/services/api/types";

import type { OutboxEntry } from "./operations";
import type { Scope } from "./scope";
import type { DoodleView, UploadState } from "./types";

export type ItemsByPhotoId = ReadonlyMap<string, readonly DoodleView[]>;

export interface ConfirmedDoodles {
  /** The sequence number of the last stored change, or null before the first load. */
  cursor: number | null;
  itemsByPhotoId: ItemsByPhotoId;
}

export type ConnectionStatus = "connecting" | "live" | "failed" | "unavailable";

/** Immutable. `albums`, `sharedPhotos` and `doodles` hold only what the server has confirmed. */
export interface SyncState {
  user: User;
  albums: ReadonlyMap<string, Album>;
  /** By photo ID. */
  sharedPhotos: ReadonlyMap<string, SharedPhoto>;
  /** Only scopes with a connection are in memory. */
  doodles: ReadonlyMap<Scope, ConfirmedDoodles>;
  blockedPeople: Person[];
  outbox: readonly OutboxEntry[];
  /** By entry ID. An entry that is absent is queued. */
  uploads: ReadonlyMap<number, UploadState>;
  connectionStatuses: ReadonlyMap<Scope, ConnectionStatus>;
  viewers: ReadonlyMap<Scope, Viewer[]>;
  isOffline: boolean;
}

/** Returns a copy of `map` with `key` set, or without it when `value` is undefined. */
export function replaceEntry<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key, value?: Value): Map<Key, Value> {
  const copy = new Map(map);
  if (value === undefined) {
    copy.delete(key);
  } else {
    copy.set(key, value);
  }
  return copy;
}

export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
