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
import { groupBy } from "./state";

export interface OutboxPlan {
  pendingEntries: OutboxEntry[];
  /** The next HTTP request of each lane. A lane sends one request at a time, and lanes do not wait for each other. */
  requestsByLane: Map<string, OutboxEntry<RequestKind>>;
  /** The doodle operations that can be pipelined now, in order. */
  doodlesByScope: Map<Scope, OutboxEntry<DoodleKind>[]>;
}

/** Decides what can be sent now. An entry waits only for the earlier entries that it depends on. */
export function planOutbox(outbox: readonly OutboxEntry[]): OutboxPlan {
  const pendingEntries = getPendingEntries(outbox);
  const albumIdsWithPreviews = new Set(pendingEntries.filter(({ kind }) => kind === "addPhoto").map((e) => e.albumId));
  const earlier = new EarlierEntries();
  const occupiedLanes = new Set<string>();
  const requestsByLane: OutboxPlan["requestsByLane"] = new Map();
  const doodleEntries: OutboxEntry<DoodleKind>[] = [];
  for (const entry of pendingEntries) {
    // Previews go first, because friends and doodles wait for them and nobody waits for an original.
    const isReady =
      !earlier.blocksEntry(entry) && !(entry.kind === "uploadOriginal" && albumIdsWithPreviews.has(entry.albumId));
    earlier.addEntry(entry);
    if (isDoodleEntry(entry)) {
      if (isReady) {
        doodleEntries.push(entry);
      }
    } else if (!occupiedLanes.has(getLane(entry))) {
      occupiedLanes.add(getLane(entry));
      if (isReady) {
        requestsByLane.set(getLane(entry), entry);
      }
    }
  }
  return { pendingEntries, requestsByLane, doodlesByScope: groupBy(doodleEntries, getDoodleScope) };
}

function getLane(entry: OutboxEntry): string {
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

/** The dependencies between lanes. Order inside a lane needs no rule. */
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
