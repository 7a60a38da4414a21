import { isAccessLost } from "@/services/api/errors";
import { type ClientMessage, getAlbumDoodles, getPhotoDoodles } from "@/services/api/generated";
import type { Album, ServerEvent, StrokeEvent, Viewer } from "@/services/api/types";
import { attemptTask, runInBackground } from "@/services/background-task";
import { Backoff } from "@/services/backoff";

import { dropScope, keepDoodlesOfPhotos, putDoodles, setCursor, updateEntries } from "./changes";
import type { SyncContext } from "./context";
import { getEventChanges, toDoodleMessage } from "./events";
import { replaceEntry } from "./maps";
import type { DoodleKind, OutboxEntry } from "./operations";
import { parseScope, type Scope } from "./scope";
import { CloseCode, Socket } from "./socket";
import type { ConnectionStatus, SyncState } from "./state";

const MAX_UNACKNOWLEDGED_COUNT = 200;
const RESUME_PING_TIMEOUT_MS = 4_000;
const FIRST_LOAD_TIMEOUT_MS = 120_000;

/** The scope changed between the download and the first `sync`. The next socket catches up from the download. */
class StaleDownloadError extends Error {}

function ensureDownloadIsCurrent(downloadedSequence: number, [firstEvent]: ServerEvent[]): void {
  if (firstEvent?.type === "sync" && firstEvent.sequence > downloadedSequence) {
    throw new StaleDownloadError(`sequence=${firstEvent.sequence} is past downloadedSequence=${downloadedSequence}`);
  }
}

/** Keeps one scope in sync until `close`: loads its doodles, holds its socket and reconnects. */
export class Connection {
  private readonly backoff = new Backoff();
  private readonly sentEntryIds = new Set<number>();
  private socket: Socket | null = null;
  private isLive = false;
  private isClosed = false;
  /** Undefined while the socket only drains the outbox, which others do not see. */
  private presencePhotoId: string | null | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly scope: Scope,
    private readonly onStrokeEvent: (event: StrokeEvent) => void,
  ) {
    runInBackground(this.keepConnected());
  }

  /** Sends the operations that this socket has not sent, without waiting for acknowledgements. */
  sendReadyEntries(): void {
    for (const entry of this.isLive ? this.getReadyEntries() : []) {
      if (!this.sentEntryIds.has(entry.id) && this.sentEntryIds.size < MAX_UNACKNOWLEDGED_COUNT) {
        this.sentEntryIds.add(entry.id);
        this.sendMessage(toDoodleMessage(entry));
      }
    }
  }

  /** The message is dropped unless the socket is live. */
  sendMessage(message: ClientMessage): void {
    if (this.isLive) {
      this.socket?.sendMessage(message);
    }
  }

  setPresence(photoId: string | null | undefined): void {
    if (photoId !== this.presencePhotoId) {
      this.presencePhotoId = photoId;
      this.sendMessage({ type: "presence", photoId: photoId ?? null });
    }
  }

  /** After a network change or foregrounding: skips the backoff, and replaces a socket that no longer responds. */
  resume(): void {
    this.backoff.reset();
    this.socket?.sendPing(RESUME_PING_TIMEOUT_MS);
  }

  disconnect(): void {
    this.socket?.close();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
    this.backoff.reset();
    this.context.store.setState(({ connectionStatuses, viewers }) => ({
      connectionStatuses: replaceEntry(connectionStatuses, this.scope),
      viewers: replaceEntry(viewers, this.scope),
    }));
    runInBackground(this.context.store.unloadDoodles(this.scope));
  }

  private async keepConnected(): Promise<void> {
    const { store } = this.context;
    await this.loadStoredDoodles();
    while (true) {
      await store.waitForState((state) => this.isClosed || this.canConnect(state));
      if (this.isClosed) {
        return;
      }
      const attempt = this.connectOnce();
      runInBackground(attempt);
      const shouldSkipBackoff = await attempt.catch(() => false);
      if (!shouldSkipBackoff && !this.isClosed) {
        this.setStatus("failed");
        await this.backoff.waitForRetry();
      }
    }
  }

  private async loadStoredDoodles(): Promise<void> {
    while (!this.isClosed && !(await attemptTask(this.context.store.loadDoodles(this.scope)))) {
      await this.backoff.waitForRetry();
    }
  }

  private canConnect({ isOffline, outbox, albums, sharedPhotos, connectionStatuses }: SyncState): boolean {
    const { isAlbum, id } = parseScope(this.scope);
    if (isOffline || outbox.some(({ kind, albumId }) => kind === "createAlbum" && albumId === id)) {
      return false;
    }
    // After lost access, only a new join or a retried operation is a reason to try again.
    return (
      connectionStatuses.get(this.scope) !== "unavailable" ||
      (isAlbum ? albums : sharedPhotos).has(id) ||
      this.getReadyEntries().length > 0
    );
  }

  private getReadyEntries(): OutboxEntry<DoodleKind>[] {
    return this.context.views.getOutboxPlan().doodlesByScope.get(this.scope) ?? [];
  }

  /** Runs one socket until it closes. Resolves with true if the next attempt needs no backoff. */
  private async connectOnce(): Promise<boolean> {
    const { store, tokens, connectivity } = this.context;
    this.setStatus("connecting");
    const accessToken = tokens.getAccessToken();
    let closeCode: number;
    try {
      closeCode = await this.runSocket(accessToken, store.getState().doodles.get(this.scope)?.cursor ?? null);
    } catch (error) {
      if (error instanceof StaleDownloadError) {
        return true;
      }
      if (!isAccessLost(error)) {
        throw error;
      }
      closeCode = CloseCode.noAccess;
    }
    if (this.isClosed) {
      return true;
    }
    switch (closeCode) {
      case CloseCode.noAccess:
        await this.handleLostAccess();
        return true;
      case CloseCode.reset:
        await store.commit(() => [setCursor(this.scope, null)]);
        return true;
      case CloseCode.unauthenticated:
        if (tokens.getAccessToken() !== accessToken) {
          return true;
        }
        await tokens.refreshAccessToken(accessToken);
        return false;
      default:
        connectivity.reportFailure();
        return false;
    }
  }

  private async downloadDoodles(): Promise<number> {
    const { isAlbum, id } = parseScope(this.scope);
    // The response is streamed, so it can end early, and axios would by default return invalid JSON as a string.
    const transitional = { silentJSONParsing: false };
    const options = { client: this.context.api, timeout: FIRST_LOAD_TIMEOUT_MS, transitional };
    const { data } = isAlbum
      ? await getAlbumDoodles({ ...options, path: { albumId: id } })
      : await getPhotoDoodles({ ...options, path: { photoId: id } });
    await this.context.store.commit(() =>
      this.isClosed
        ? []
        : [
            keepDoodlesOfPhotos(this.scope, []),
            putDoodles(this.scope, data.items),
            setCursor(this.scope, data.sequence),
          ],
    );
    return data.sequence;
  }

  /**
   * Resolves with the close code once every received event is stored. Without `lastSequence`, the doodles are
   * downloaded while the socket connects, and its events wait for them.
   */
  private async runSocket(accessToken: string, lastSequence: number | null): Promise<number> {
    const { services, store } = this.context;
    const albumAtConnect = store.getState().albums.get(parseScope(this.scope).id);
    const webSocket = services.network.openSocket(`${services.apiUrl.replace(/^http/, "ws")}/ws?${this.scope}`);
    // Events that arrive during a transaction share the next one.
    const queuedEvents: ServerEvent[] = [];
    let uncheckedDownload = lastSequence === null ? this.downloadDoodles() : null;
    let processing: Promise<unknown> = uncheckedDownload ?? Promise.resolve();
    const socket = new Socket(webSocket, { type: "auth", accessToken, lastSequence }, (events) => {
      if (uncheckedDownload) {
        processing = uncheckedDownload.then((sequence) => ensureDownloadIsCurrent(sequence, events));
        uncheckedDownload = null;
      }
      queuedEvents.push(...events);
      // After a failed transaction no later one runs, because it would move the cursor past the lost events.
      processing = processing.then(() => this.processEvents(queuedEvents.splice(0), albumAtConnect));
      processing.catch(() => socket.close());
    });
    processing.catch(() => socket.close());
    this.socket = socket;
    try {
      const closeCode = await socket.closed;
      await processing;
      return closeCode;
    } finally {
      this.socket = null;
      this.isLive = false;
      this.sentEntryIds.clear();
      this.setViewers(undefined);
    }
  }

  private async processEvents(events: ServerEvent[], albumAtConnect: Album | undefined): Promise<void> {
    const { store } = this.context;
    if (events.some((event) => "sequence" in event || "operationId" in event)) {
      await store.commit((state) => (this.isClosed ? [] : getEventChanges(state, this.scope, events, albumAtConnect)));
    }
    for (const event of events) {
      if (event.type === "sync" && !event.isReset && !this.isLive) {
        this.startLiveSession();
      } else if (event.type === "ack" || (event.type === "error" && !event.isRetryable)) {
        this.sentEntryIds.delete(event.operationId ?? -1);
        this.backoff.reset();
      } else if (event.type === "presence") {
        this.setViewers(event.viewers);
      } else if (event.type === "stroke.live" || event.type === "stroke.cancel") {
        this.onStrokeEvent(event);
      }
    }
    this.sendReadyEntries();
  }

  private startLiveSession(): void {
    this.isLive = true;
    this.setStatus("live");
    // With operations to send, only an acknowledgement proves that the server works again.
    if (this.getReadyEntries().length === 0) {
      this.backoff.reset();
    }
    if (this.presencePhotoId !== undefined) {
      this.sendMessage({ type: "presence", photoId: this.presencePhotoId });
    }
  }

  private async handleLostAccess(): Promise<void> {
    const { store } = this.context;
    await store.commit(() => {
      const entryIds = this.getReadyEntries().map(({ id }) => id);
      const refusalCode = parseScope(this.scope).isAlbum ? "album_not_found" : "photo_not_found";
      return [...dropScope(this.scope), updateEntries(entryIds, { refusalCode })];
    });
    this.setStatus("unavailable");
  }

  private setStatus(status: ConnectionStatus): void {
    if (!this.isClosed) {
      this.context.store.setState((state) => ({
        connectionStatuses: replaceEntry(state.connectionStatuses, this.scope, status),
      }));
    }
  }

  private setViewers(viewers: Viewer[] | undefined): void {
    if (!this.isClosed) {
      this.context.store.setState((state) => ({ viewers: replaceEntry(state.viewers, this.scope, viewers) }));
    }
  }
}
