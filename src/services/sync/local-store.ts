import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { AppError } from "@/services/api/errors";
import type { Album, Person, SharedPhoto, User } from "@/services/api/types";
import { type Database, getJsonRows, type SqlStatement } from "@/services/database/database";

import { groupBy, replaceEntry } from "./maps";
import type { OutboxEntry } from "./operations";
import type { Scope } from "./scope";
import type { SyncState } from "./state";
import type { DoodleView } from "./types";

const MIGRATIONS = [
  "CREATE TABLE albums (id TEXT PRIMARY KEY, json TEXT NOT NULL)",
  "CREATE TABLE shared_photos (id TEXT PRIMARY KEY, json TEXT NOT NULL)",
  "CREATE TABLE blocked_people (json TEXT NOT NULL)",
  `CREATE TABLE doodles (
     scope TEXT NOT NULL, photo_id TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (scope, photo_id, id))`,
  "CREATE TABLE cursors (scope TEXT PRIMARY KEY, sequence INTEGER NOT NULL)",
  "CREATE TABLE outbox (id INTEGER PRIMARY KEY, json TEXT NOT NULL)",
];

/** One change, stated for SQLite and for memory. */
export interface Change {
  statements: SqlStatement[];
  apply(state: SyncState): Partial<SyncState>;
}

/** The account's state in memory, and its copy in SQLite. Writes reach SQLite in the order of the calls. */
export interface LocalStore extends StoreApi<SyncState> {
  /** For confirmed state: one transaction, then memory. `getChanges` sees every earlier commit. */
  commit(getChanges: (state: SyncState) => Change[]): Promise<void>;
  /** For the outbox: memory at once, then one transaction. If that fails, every later transaction repeats it first. */
  commitOptimistically(changes: Change[]): Promise<void>;
  loadDoodles(scope: Scope): Promise<void>;
  unloadDoodles(scope: Scope): Promise<void>;
  createEntryId(): number;
  /** Resolves once `predicate` holds. */
  waitForState(predicate: (state: SyncState) => boolean): Promise<void>;
}

export async function openLocalStore(database: Database, user: User): Promise<LocalStore> {
  await database.migrate("sync", MIGRATIONS);
  const albums = await getJsonRows<Album>(database, "SELECT json FROM albums");
  const sharedPhotos = await getJsonRows<SharedPhoto>(database, "SELECT json FROM shared_photos");
  const blockedPeople = await getJsonRows<Person>(database, "SELECT json FROM blocked_people");
  const outbox = await getJsonRows<OutboxEntry>(database, "SELECT json FROM outbox ORDER BY id");
  const store = createStore<SyncState>(() => ({
    user,
    albums: new Map(albums.map((album) => [album.id, album])),
    sharedPhotos: new Map(sharedPhotos.map((sharedPhoto) => [sharedPhoto.photo.id, sharedPhoto])),
    doodles: new Map(),
    blockedPeople,
    outbox,
    uploads: new Map(),
    connectionStatuses: new Map(),
    viewers: new Map(),
    isOffline: false,
  }));
  const runInOrder = pLimit(1);
  let lastEntryId = outbox.at(-1)?.id ?? 0;
  let unsavedStatements: SqlStatement[] = [];

  async function writeStatements(statements: SqlStatement[]): Promise<void> {
    await database.runTransaction([...unsavedStatements, ...statements]);
    unsavedStatements = [];
  }

  function applyChanges(changes: Change[]): void {
    store.setState((state) => changes.reduce((next, change) => ({ ...next, ...change.apply(next) }), state));
  }

  return {
    ...store,
    commit: (getChanges) =>
      runInOrder(async () => {
        const changes = getChanges(store.getState());
        await writeStatements(changes.flatMap((change) => change.statements));
        applyChanges(changes);
      }),
    commitOptimistically(changes) {
      const statements = changes.flatMap((change) => change.statements);
      const write = runInOrder(() =>
        writeStatements(statements).catch((cause: unknown) => {
          unsavedStatements.push(...statements);
          throw new AppError("local_write_failed", "The outbox transaction failed", { cause });
        }),
      );
      applyChanges(changes);
      return write;
    },
    loadDoodles: (scope) =>
      runInOrder(async () => {
        const [row] = await database.getRows<{ sequence: number }>("SELECT sequence FROM cursors WHERE scope = ?", [
          scope,
        ]);
        const items = await getJsonRows<DoodleView>(database, "SELECT json FROM doodles WHERE scope = ?", [scope]);
        items.sort((a, b) => a.z - b.z);
        const doodles = { cursor: row?.sequence ?? null, itemsByPhotoId: groupBy(items, (item) => item.photoId) };
        store.setState((state) => ({ doodles: replaceEntry(state.doodles, scope, doodles) }));
      }),
    unloadDoodles: (scope) =>
      runInOrder(() => store.setState((state) => ({ doodles: replaceEntry(state.doodles, scope) }))),
    createEntryId: () => ++lastEntryId,
    waitForState: (predicate) =>
      new Promise((resolve) => {
        function checkState(): void {
          if (predicate(store.getState())) {
            unsubscribe();
            resolve();
          }
        }
        const unsubscribe = store.subscribe(checkState);
        checkState();
      }),
  };
}
