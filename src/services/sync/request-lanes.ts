import { getErrorCode, isRefusal } from "@/services/api/errors";
import { runInBackground } from "@/services/background-task";

import { Backoff } from "./backoff";
import { editOutbox, updateEntries } from "./changes";
import type { SyncContext } from "./context";
import { getPendingImages, type OutboxEntry, type RequestKind } from "./operations";
import { replacePhotoId } from "./outbox";
import { sendRequest } from "./requests";
import { replaceEntry } from "./state";
import type { UploadState } from "./types";

/** Upload progress is stored in steps, because each one renders the grid. */
const PROGRESS_STEP_COUNT = 20;

/** Sends the outbox's HTTP operations. Each lane has its own backoff, so a failing one delays no other. */
export class RequestLanes {
  private readonly runningLanes = new Map<string, Backoff>();

  constructor(private readonly context: SyncContext) {}

  startLanes(): void {
    for (const lane of this.context.views.getOutboxPlan().requestsByLane.keys()) {
      if (!this.runningLanes.has(lane) && this.getNextEntry(lane)) {
        const backoff = new Backoff();
        this.runningLanes.set(lane, backoff);
        runInBackground(this.drainLane(lane, backoff));
      }
    }
  }

  skipBackoffs(): void {
    this.runningLanes.forEach((backoff) => backoff.reset());
  }

  private getNextEntry(lane: string): OutboxEntry<RequestKind> | undefined {
    const { store, views } = this.context;
    return store.getState().isOffline ? undefined : views.getOutboxPlan().requestsByLane.get(lane);
  }

  private async drainLane(lane: string, backoff: Backoff): Promise<void> {
    for (let entry = this.getNextEntry(lane); entry; entry = this.getNextEntry(lane)) {
      const attempt = this.sendEntry(entry);
      runInBackground(attempt);
      try {
        await attempt;
        this.setUploadState(entry, undefined);
        backoff.reset();
      } catch {
        const { isOffline } = this.context.store.getState();
        this.setUploadState(entry, isOffline ? undefined : { status: "failed" });
        if (!isOffline) {
          await backoff.waitForRetry();
        }
      }
    }
    this.runningLanes.delete(lane);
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
