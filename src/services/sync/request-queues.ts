import { getErrorCode, isRefusal } from "@/services/api/errors";
import { attemptTask, runInBackground } from "@/services/background-task";
import { Backoff } from "@/services/backoff";

import { editOutbox, updateEntries } from "./changes";
import type { SyncContext } from "./context";
import { replaceEntry } from "./maps";
import { getPendingImages, type OutboxEntry, type RequestKind } from "./operations";
import { replacePhotoId } from "./outbox";
import { sendRequest } from "./requests";
import type { UploadState } from "./types";

/** Upload progress is stored in steps, because each one renders the grid. */
const PROGRESS_STEP_COUNT = 20;

/** Sends the outbox's HTTP operations. Each queue has its own backoff, so a failing one delays no other. */
export class RequestQueues {
  private readonly runningQueues = new Map<string, Backoff>();

  constructor(private readonly context: SyncContext) {}

  startQueues(): void {
    for (const queueKey of this.context.views.getOutboxPlan().requestsByQueue.keys()) {
      if (!this.runningQueues.has(queueKey) && this.getNextEntry(queueKey)) {
        const backoff = new Backoff();
        this.runningQueues.set(queueKey, backoff);
        runInBackground(this.drainQueue(queueKey, backoff));
      }
    }
  }

  skipBackoffs(): void {
    this.runningQueues.forEach((backoff) => backoff.reset());
  }

  private getNextEntry(queueKey: string): OutboxEntry<RequestKind> | undefined {
    const { store, views } = this.context;
    return store.getState().isOffline ? undefined : views.getOutboxPlan().requestsByQueue.get(queueKey);
  }

  private async drainQueue(queueKey: string, backoff: Backoff): Promise<void> {
    for (let entry = this.getNextEntry(queueKey); entry; entry = this.getNextEntry(queueKey)) {
      if (await attemptTask(this.sendEntry(entry))) {
        this.setUploadState(entry, undefined);
        backoff.reset();
      } else if (this.context.store.getState().isOffline) {
        this.setUploadState(entry, undefined);
      } else {
        this.setUploadState(entry, { status: "failed" });
        await backoff.waitForRetry();
      }
    }
    this.runningQueues.delete(queueKey);
  }

  /** Resolves once the entry is confirmed, refused or ready to be sent with a new photo ID. */
  private async sendEntry(entry: OutboxEntry<RequestKind>): Promise<void> {
    const { store, pendingFiles } = this.context;
    const reportProgress = (fraction: number) => {
      const progress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      const current = store.getState().uploads.get(entry.id);
      if (current?.status !== "uploading" || current.progress !== progress) {
        this.setUploadState(entry, { status: "uploading", progress });
      }
    };

    try {
      const getChanges = await sendRequest(this.context, entry, reportProgress);
      // Deleting an album discards its entries, and a late response to one must not bring the album back.
      await store.commit((state) =>
        state.outbox.some(({ id }) => id === entry.id) ? [...getChanges(state), editOutbox([entry.id])] : [],
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const refusalCode = getErrorCode(error);
      // After a lost response, the ID of a moved photo is in use in the album that the user has since lost.
      return entry.kind === "addPhoto" && refusalCode === "id_conflict"
        ? replacePhotoId(this.context, entry.photoId)
        : store.commit(() => [updateEntries([entry.id], { refusalCode })]);
    }
    runInBackground(pendingFiles.deleteImages(getPendingImages(entry)));
    if (entry.kind === "uploadExport") {
      this.context.onExportUploaded(entry.albumId);
    }
  }

  private setUploadState({ id }: OutboxEntry, upload: UploadState | undefined): void {
    this.context.store.setState(({ uploads }) => ({ uploads: replaceEntry(uploads, id, upload) }));
  }
}
