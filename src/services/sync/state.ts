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
