import { groupBy } from "./maps";
import {
  type DoodleKind,
  getDoodleScope,
  getPendingEntries,
  getPhotoIds,
  isDoodleEntry,
  type OutboxEntry,
  type RequestKind,
} from "./operations";
import type { Scope } from "./scope";

export interface OutboxPlan {
  pendingEntries: OutboxEntry[];
  /** The next HTTP request of each queue. A queue sends one request at a time, and queues do not wait for each other. */
  requestsByQueue: Map<string, OutboxEntry<RequestKind>>;
  /** The doodle operations that can be pipelined now, in order. */
  doodlesByScope: Map<Scope, OutboxEntry<DoodleKind>[]>;
}

/** Decides what can be sent now. An entry waits only for the earlier entries that it depends on. */
export function planOutbox(outbox: readonly OutboxEntry[]): OutboxPlan {
  const pendingEntries = getPendingEntries(outbox);
  const albumIdsWithPreviews = new Set(
    pendingEntries.filter(({ kind }) => kind === "addPhoto").map(({ albumId }) => albumId),
  );
  const earlierEntries = new EarlierEntries();
  const occupiedQueues = new Set<string>();
  const requestsByQueue: OutboxPlan["requestsByQueue"] = new Map();
  const doodleEntries: OutboxEntry<DoodleKind>[] = [];
  for (const entry of pendingEntries) {
    // Previews go first, because other members and doodle operations depend on them, and nothing depends on an original.
    const isReady =
      !earlierEntries.blocksEntry(entry) &&
      !(entry.kind === "uploadOriginal" && albumIdsWithPreviews.has(entry.albumId));
    earlierEntries.addEntry(entry);
    if (isDoodleEntry(entry)) {
      if (isReady) {
        doodleEntries.push(entry);
      }
    } else if (!occupiedQueues.has(getQueueKey(entry))) {
      occupiedQueues.add(getQueueKey(entry));
      if (isReady) {
        requestsByQueue.set(getQueueKey(entry), entry);
      }
    }
  }
  return { pendingEntries, requestsByQueue, doodlesByScope: groupBy(doodleEntries, getDoodleScope) };
}

function getQueueKey(entry: OutboxEntry): string {
  switch (entry.kind) {
    case "joinAlbum":
      return `join/${entry.inviteCode}`;
    case "uploadOriginal":
    case "uploadExport":
      return `${entry.kind}/${entry.albumId}`;
    default:
      return `album/${entry.albumId}`;
  }
}

/** The dependencies between queues. Order inside a queue needs no rule. */
class EarlierEntries {
  private readonly albumIds = new Set<string | null>();
  private readonly uncreatedAlbumIds = new Set<string | null>();
  private readonly absentPhotoIds = new Set<string>();
  private readonly doodledPhotoIds = new Set<string>();

  addEntry(entry: OutboxEntry): void {
    this.albumIds.add(entry.albumId);
    if (entry.kind === "createAlbum") {
      this.uncreatedAlbumIds.add(entry.albumId);
    } else if (entry.kind === "addPhoto" || entry.kind === "restorePhoto") {
      this.absentPhotoIds.add(entry.photoId);
    } else if (isDoodleEntry(entry)) {
      this.doodledPhotoIds.add(entry.photoId);
    }
  }

  blocksEntry(entry: OutboxEntry): boolean {
    return (
      this.uncreatedAlbumIds.has(entry.albumId) ||
      getPhotoIds(entry).some((photoId) => this.absentPhotoIds.has(photoId)) ||
      (entry.kind === "removePhoto" && this.doodledPhotoIds.has(entry.photoId)) ||
      (entry.kind === "leaveAlbum" && this.albumIds.has(entry.albumId))
    );
  }
}
