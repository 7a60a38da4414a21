import { AppError } from "@/services/api/errors";
import type { PhotoSource } from "@/services/api/types";
import type { PendingPhotoFiles } from "@/services/images/pending-files";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";

import { editOutbox, updateEntries } from "./changes";
import type { SyncContext } from "./context";
import { isDoodleEntry, isHeldPhoto, type Operation } from "./operations";
import { createEntries, discardEntries, enqueueOperations, getEntryIds, getPhotoEntries } from "./outbox";
import type { PhotoContext, PhotoView } from "./types";

interface PhotoImport {
  sourceUri: string;
  source: PhotoSource;
  /** A preference: if the cell is occupied, the photo takes the next free one. */
  cellIndex?: number;
}

/** A photo whose files are on the phone. Unless it is added, the next launch deletes them. */
export type ConvertedPhoto = Omit<PhotoImport, "sourceUri"> & PendingPhotoFiles & { photoId: string };

export interface PhotoActions {
  /** Resolves with the photo's ID. */
  addPhoto(photo: PhotoImport & { albumId: string }): Promise<string>;
  /** For a photo that exists nowhere else: lists it as refused if its album cannot take it. Resolves with its ID. */
  addCapturedPhoto(photo: PhotoImport & { albumId: string }): Promise<string>;
  /** The first step of an import whose caller has to act between the conversion and the outbox write. */
  convertPhoto(photo: PhotoImport): Promise<ConvertedPhoto>;
  /** With `albumId` null, the photo is a draft: it and its doodles cause no request until `moveToAlbum`. */
  addConvertedPhoto(photo: ConvertedPhoto, albumId: string | null): Promise<void>;
  /** Queues a draft or a refused photo, with its doodles. Does nothing for a photo that is already in an album. */
  moveToAlbum(photoId: string, albumId: string): Promise<void>;
  /** Does nothing for a photo that is already in an album. */
  discardDraft(photoId: string): Promise<void>;
  setCropOffset(photoId: string, cropOffset: number): Promise<void>;
  swapPhotos(albumId: string, photoId: string, otherPhotoId: string): Promise<void>;
  /** A photo that still waits for its upload is not uploaded, unless it is restored. */
  removePhoto(photoId: string): Promise<void>;
  restorePhoto(albumId: string, photo: PhotoView): Promise<void>;
}

export function requirePhoto({ views }: SyncContext, photoId: string): PhotoContext {
  const photoContext = views.findPhoto(photoId);
  if (!photoContext) {
    throw new AppError("photo_not_found", `No local photo has id=${photoId}`);
  }
  return photoContext;
}

export function createPhotoActions(context: SyncContext): PhotoActions {
  const { services, store, views, pendingFiles } = context;

  /** The code with which the server would refuse one more photo. */
  function getRefusalCode(albumId: string): string | null {
    const album = views.getAlbum(albumId);
    if (!album) {
      return "album_not_found";
    }
    if (album.isReadOnly) {
      return "album_read_only";
    }
    return album.photoCount >= MAX_PHOTO_COUNT ? "album_full" : null;
  }

  function ensureAlbumAcceptsPhoto(albumId: string): void {
    const refusalCode = getRefusalCode(albumId);
    if (refusalCode !== null) {
      throw new AppError(refusalCode, `Album id=${albumId} accepts no photo: ${refusalCode}`);
    }
  }

  async function convertPhoto({ sourceUri, source, cellIndex }: PhotoImport): Promise<ConvertedPhoto> {
    const photoId = services.createUuid();
    return { photoId, source, cellIndex, ...(await pendingFiles.importPhoto(photoId, sourceUri)) };
  }

  function enqueuePhoto(
    { original, ...photo }: ConvertedPhoto,
    albumId: string | null,
    refusalCode: string | null = null,
  ): Promise<void> {
    const entries = createEntries(context, [
      { kind: "addPhoto", albumId, ...photo },
      { kind: "uploadOriginal", albumId, photoId: photo.photoId, original },
    ]).map((entry) => (entry.kind === "addPhoto" ? { ...entry, refusalCode } : entry));
    return store.commitOptimistically([editOutbox([], entries)]);
  }

  async function discardDraft(photoId: string): Promise<void> {
    const entries = getPhotoEntries(context, photoId);
    if (entries.some(isHeldPhoto)) {
      await discardEntries(context, entries);
    }
  }

  function enqueueRemovalOrRestoration(operation: Operation<"removePhoto" | "restorePhoto">): Promise<void> {
    const additions = getPhotoEntries(context, operation.photoId).filter(({ kind }) => kind === "addPhoto");
    return store.commitOptimistically([
      updateEntries(getEntryIds(additions), { isRemoved: operation.kind === "removePhoto" }),
      editOutbox([], createEntries(context, [operation])),
    ]);
  }

  return {
    discardDraft,
    convertPhoto,
    async addPhoto({ albumId, ...photoImport }) {
      // If the album fills during the conversion, the server refuses the photo and the outbox keeps it.
      ensureAlbumAcceptsPhoto(albumId);
      const photo = await convertPhoto(photoImport);
      await enqueuePhoto(photo, albumId);
      return photo.photoId;
    },
    async addCapturedPhoto({ albumId, ...photoImport }) {
      const photo = await convertPhoto(photoImport);
      await enqueuePhoto(photo, albumId, getRefusalCode(albumId));
      return photo.photoId;
    },
    async addConvertedPhoto(photo, albumId) {
      if (albumId !== null) {
        ensureAlbumAcceptsPhoto(albumId);
      }
      await enqueuePhoto(photo, albumId);
    },
    async moveToAlbum(photoId, albumId) {
      requirePhoto(context, photoId);
      const entries = getPhotoEntries(context, photoId);
      if (!entries.some(isHeldPhoto)) {
        return;
      }
      ensureAlbumAcceptsPhoto(albumId);
      // None of these doodles has been sent, so one that the user has deleted need never leave the phone.
      const deletedItemIds = new Set(entries.flatMap((entry) => (entry.kind === "deleteDoodle" ? entry.itemId : [])));
      const operations = entries.flatMap((entry): Operation[] => {
        if (entry.kind === "addPhoto") {
          return [{ ...entry, albumId, cellIndex: undefined }];
        }
        if (isDoodleEntry(entry)) {
          return deletedItemIds.has(entry.itemId) ? [] : [{ ...entry, albumId }];
        }
        return entry.kind === "uploadOriginal" || entry.kind === "setCropOffset" ? [{ ...entry, albumId }] : [];
      });
      // Appending puts the photo after the creation of its new album.
      await enqueueOperations(context, operations, entries);
    },
    async setCropOffset(photoId, cropOffset) {
      const { album, kind } = requirePhoto(context, photoId);
      if (kind === "shared" || !(cropOffset >= 0 && cropOffset <= 1)) {
        throw new AppError("invalid_request", `Cannot set cropOffset=${cropOffset} on a photo of kind=${kind}`);
      }
      await enqueueOperations(context, [{ kind: "setCropOffset", albumId: album?.id ?? null, photoId, cropOffset }]);
    },
    async swapPhotos(albumId, photoId, otherPhotoId) {
      const cellIndex = requirePhoto(context, otherPhotoId).photo.cellIndex;
      const otherCellIndex = requirePhoto(context, photoId).photo.cellIndex;
      await enqueueOperations(context, [
        { kind: "swapPhotos", albumId, photoId, cellIndex, otherPhotoId, otherCellIndex },
      ]);
    },
    async removePhoto(photoId) {
      const { album } = requirePhoto(context, photoId);
      await (album
        ? enqueueRemovalOrRestoration({ kind: "removePhoto", albumId: album.id, photoId })
        : discardDraft(photoId));
    },
    async restorePhoto(albumId, photo) {
      ensureAlbumAcceptsPhoto(albumId);
      await enqueueRemovalOrRestoration({ kind: "restorePhoto", albumId, photoId: photo.id, photo });
    },
  };
}
