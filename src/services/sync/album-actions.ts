import { countGraphemes } from "unicode-segmenter/grapheme";

import { AppError, getErrorCode, isRefusal } from "@/services/api/errors";
import { joinAlbum } from "@/services/api/generated";
import type { Album, ExportFormat, ExportResolution } from "@/services/api/types";

import { putCurrentAlbums } from "./changes";
import type { SyncContext } from "./context";
import { getHeldPhotoIds, getPendingImages } from "./operations";
import { enqueueOperations } from "./outbox";
import type { JoinResult } from "./types";

const MAX_TITLE_LENGTH = 40;

export interface AlbumActions {
  /** Resolves with the album's ID. */
  createAlbum(title: string): Promise<string>;
  /** Also takes a link or a sentence with the code. Rejects with the server's refusal. Without a response, the join is queued. */
  joinAlbum(inviteCode: string): Promise<JoinResult>;
  renameAlbum(albumId: string, title: string): Promise<void>;
  deleteAlbum(albumId: string): Promise<void>;
  /** The album's queued operations are sent first. */
  leaveAlbum(albumId: string): Promise<void>;
  /** Stores an album that an online request returned. */
  saveAlbum(album: Album): Promise<void>;
  /** `bytes` is a JPEG file. Resolves with the export's ID. */
  uploadExport(options: {
    albumId: string;
    format: ExportFormat;
    resolution: ExportResolution;
    bytes: Uint8Array;
  }): Promise<string>;
}

export function createAlbumActions(context: SyncContext): AlbumActions {
  const { services, store, views, pendingFiles } = context;
  const saveAlbum = (album: Album) => store.commit((state) => [putCurrentAlbums(state, [album])]);

  /** A leave that is still queued would be sent after the join, and undo it. */
  function cancelQueuedLeave(inviteText: string): Promise<void> {
    const { outbox, albums } = store.getState();
    const normalizedText = inviteText.toUpperCase().replaceAll(/[\s-]/g, "");
    const entries = outbox.filter((entry) => {
      const album = entry.kind === "leaveAlbum" ? albums.get(entry.albumId) : undefined;
      return album !== undefined && normalizedText.includes(album.inviteCode);
    });
    return enqueueOperations(context, [], entries);
  }

  return {
    saveAlbum,
    async createAlbum(title) {
      const albumId = services.createUuid();
      await enqueueOperations(context, [{ kind: "createAlbum", albumId, title: normalizeTitle(title) }]);
      return albumId;
    },
    async joinAlbum(inviteCode) {
      await cancelQueuedLeave(inviteCode);
      if (!store.getState().isOffline) {
        try {
          const { data } = await joinAlbum({ client: context.api, body: { inviteCode } });
          await saveAlbum(data);
          return { status: "joined", albumId: data.id };
        } catch (error) {
          if (isRefusal(error) || getErrorCode(error) === "too_many_invite_attempts") {
            throw error;
          }
        }
      }
      if (!views.getStatus().pendingJoinCodes.includes(inviteCode)) {
        await enqueueOperations(context, [{ kind: "joinAlbum", albumId: null, inviteCode }]);
      }
      return { status: "queued" };
    },
    renameAlbum: async (albumId, title) =>
      enqueueOperations(context, [{ kind: "renameAlbum", albumId, title: normalizeTitle(title) }]),
    async deleteAlbum(albumId) {
      const { outbox } = store.getState();
      // A refused photo never reached the album, and the user can still move it to another one.
      const heldPhotoIds = getHeldPhotoIds(outbox);
      const obsoleteEntries = outbox.filter(
        (entry) => entry.albumId === albumId && !("photoId" in entry && heldPhotoIds.has(entry.photoId)),
      );
      await enqueueOperations(context, [{ kind: "deleteAlbum", albumId }], obsoleteEntries);
      await pendingFiles.deleteImages(obsoleteEntries.flatMap(getPendingImages));
    },
    leaveAlbum: (albumId) => enqueueOperations(context, [{ kind: "leaveAlbum", albumId }]),
    async uploadExport({ bytes, ...fields }) {
      const exportId = services.createUuid();
      const image = await pendingFiles.saveImage(`${exportId}-export`, bytes);
      await enqueueOperations(context, [{ kind: "uploadExport", exportId, image, ...fields }]);
      return exportId;
    },
  };
}

function normalizeTitle(title: string): string {
  const trimmedTitle = title.trim();
  const length = countGraphemes(trimmedTitle);
  if (length === 0 || length > MAX_TITLE_LENGTH) {
    throw new AppError("invalid_title", `title has length=${length}, expected 1 to ${MAX_TITLE_LENGTH}`);
  }
  return trimmedTitle;
}
