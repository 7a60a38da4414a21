import type { CancelStrokeMessage, LiveStrokeMessage } from "@/services/api/generated";
import type { StrokeEvent } from "@/services/api/types";
import { ignoreFailure, runInBackground } from "@/services/background-task";
import type { Unsubscribe } from "@/services/interfaces/network";

import { type AlbumActions, createAlbumActions } from "./album-actions";
import { ConnectionPool } from "./connection-pool";
import type { SyncContext } from "./context";
import { createDoodleActions, type DoodleActions } from "./doodle-actions";
import { getPendingImages, isHeldWithPhoto, isRemovedPhoto } from "./operations";
import { enqueueOperations } from "./outbox";
import { createOutboxActions, type OutboxActions } from "./outbox-actions";
import { createPeopleActions, type PeopleActions } from "./people-actions";
import { createPhotoActions, type PhotoActions } from "./photo-actions";
import { refreshAlbums, refreshBlockedPeople, refreshRecentAlbums, refreshSharedPhotos } from "./refresh";
import { RequestQueues } from "./request-queues";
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
  /** Reads only the pages with albums edited since the last refresh, and every page once a day. */
  refreshRecentAlbums(): Promise<void>;
  refreshSharedPhotos(): Promise<void>;
  refreshBlockedPeople(): Promise<void>;
  /** Stops all network activity. The outbox stays in SQLite. */
  close(): void;
}

export async function startSyncClient(context: SyncContext): Promise<SyncClient> {
  const { services, store, views, connectivity } = context;
  await ignoreFailure(deleteUnreferencedData(context));

  const queues = new RequestQueues(context);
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
          queues.startQueues();
          pool.updateConnections();
        }
      });
    }
  }

  store.subscribe(scheduleUpdate);
  connectivity.addResumeListener(() => {
    queues.skipBackoffs();
    pool.resume();
  });
  // Repeats a failed outbox write, because the user may have left the app to free up space.
  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground(() =>
    runInBackground(store.commitOptimistically([])),
  );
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
    refreshRecentAlbums: () => refreshRecentAlbums(context),
    refreshSharedPhotos: () => refreshSharedPhotos(context),
    refreshBlockedPeople: () => refreshBlockedPeople(context),
    close() {
      isClosed = true;
      unsubscribeFromForeground();
      connectivity.close();
      queues.skipBackoffs();
      pool.close();
    },
  };
}

/** Deletes the unsent photos that were removed, whose Undo ended with the last launch, and files without an entry. */
async function deleteUnreferencedData(context: SyncContext): Promise<void> {
  const { outbox } = context.store.getState();
  const removedPhotoIds = new Set(outbox.filter(isRemovedPhoto).map(({ photoId }) => photoId));
  const removedEntries = outbox.filter((entry) => isHeldWithPhoto(entry, removedPhotoIds));
  await enqueueOperations(context, [], removedEntries);
  await context.pendingFiles.deleteAllExcept(context.store.getState().outbox.flatMap(getPendingImages));
}
