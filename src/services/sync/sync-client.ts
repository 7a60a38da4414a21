import type { CancelStrokeMessage, LiveStrokeMessage } from "@/services/api/generated";
import type { StrokeEvent } from "@/services/api/types";
import type { Unsubscribe } from "@/services/interfaces/network";

import { type AlbumActions, createAlbumActions } from "./album-actions";
import { ConnectionPool } from "./connection-pool";
import type { SyncContext } from "./context";
import { createDoodleActions, type DoodleActions } from "./doodle-actions";
import { getPendingImages } from "./operations";
import { enqueueOperations } from "./outbox";
import { createOutboxActions, type OutboxActions } from "./outbox-actions";
import { isOriginalOfAbsentPhoto } from "./outbox-plan";
import { createPeopleActions, type PeopleActions } from "./people-actions";
import { createPhotoActions, type PhotoActions } from "./photo-actions";
import { refreshAlbums, refreshBlockedPeople, refreshSharedPhotos } from "./refresh";
import { RequestLanes } from "./request-lanes";
import type { Scope } from "./scope";
import type { SyncState } from "./state";
import type { Views } from "./views";

/** One account's albums, photos and doodles. docs/offline.md describes the design. */
export interface SyncClient extends Views, AlbumActions, PhotoActions, DoodleActions, OutboxActions, PeopleActions {
  getState(): SyncState;
  subscribe(listener: () => void): Unsubscribe;
  /** Keeps the scope's doodles loaded and its socket open. With `photoId`, others see the user on that photo. */
  openScope(scope: Scope, photoId?: string): Unsubscribe;
  subscribeToLiveStrokes(scope: Scope, listener: (event: StrokeEvent) => void): Unsubscribe;
  sendLiveStroke(scope: Scope, message: LiveStrokeMessage | CancelStrokeMessage): void;
  refreshAlbums(): Promise<void>;
  refreshSharedPhotos(): Promise<void>;
  refreshBlockedPeople(): Promise<void>;
  /** Stops all network activity. The outbox stays in SQLite. */
  close(): void;
}

export async function startSyncClient(context: SyncContext): Promise<SyncClient> {
  const { store, views, connectivity } = context;
  await deleteOrphans(context);

  const lanes = new RequestLanes(context);
  const pool = new ConnectionPool(context, scheduleUpdate);
  let isUpdateScheduled = false;
  let isClosed = false;

  // One update for all changes of a tick, so that an effect that unsubscribes and resubscribes keeps its socket.
  function scheduleUpdate(): void {
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      void Promise.resolve().then(() => {
        isUpdateScheduled = false;
        if (!isClosed) {
          lanes.startLanes();
          pool.updateConnections();
        }
      });
    }
  }

  store.subscribe(scheduleUpdate);
  connectivity.addResumeListener(() => {
    lanes.skipBackoffs();
    pool.resume();
  });
  scheduleUpdate();

  return {
    ...views,
    ...createAlbumActions(context),
    ...createPhotoActions(context),
    ...createDoodleActions(context),
    ...createOutboxActions(context),
    ...createPeopleActions(context),
    getState: store.getState,
    subscribe: store.subscribe,
    openScope: (scope, photoId) => pool.addSubscription({ scope, photoId }),
    subscribeToLiveStrokes: (scope, onStrokeEvent) => pool.addSubscription({ scope, onStrokeEvent }),
    sendLiveStroke: (scope, message) => pool.sendLiveStroke(scope, message),
    refreshAlbums: () => refreshAlbums(context),
    refreshSharedPhotos: () => refreshSharedPhotos(context),
    refreshBlockedPeople: () => refreshBlockedPeople(context),
    close() {
      isClosed = true;
      connectivity.close();
      lanes.skipBackoffs();
      pool.close();
    },
  };
}

/** Deletes the originals of removed photos, whose Undo ended with the last launch, and files without an entry. */
async function deleteOrphans(context: SyncContext): Promise<void> {
  const { outbox, albums } = context.store.getState();
  const orphans = outbox.filter((entry) => isOriginalOfAbsentPhoto(entry, outbox, albums));
  await enqueueOperations(context, [], orphans);
  await context.pendingFiles.deleteAllExcept(context.store.getState().outbox.flatMap(getPendingImages));
}
