import { AppError, isAccessLost } from "@/services/api/errors";
import {
  createAlbum,
  deleteAlbum,
  type ExportResponse,
  getAlbum,
  joinAlbum,
  removeMember,
  removePhoto,
  renameAlbum,
  restorePhoto,
  swapPhotos,
  updatePhoto,
  type UploadResponse,
} from "@/services/api/generated";
import type { Album } from "@/services/api/types";

import { toPhotoView } from "./album-view";
import { dropScope, putAlbums, putCurrentAlbums } from "./changes";
import type { SyncContext } from "./context";
import type { Change } from "./local-store";
import { getPendingImages, type OutboxEntry, type RequestKind } from "./operations";
import { applyPhotoChange } from "./photo-change";
import { getAlbumScope } from "./scope";
import type { SyncState } from "./state";

type GetChanges = (state: SyncState) => Change[];
type OnProgress = (fraction: number) => void;

/** Sends one operation, which is safe to repeat. Resolves with the changes that replace it in the view. */
export async function sendRequest(
  context: SyncContext,
  entry: OutboxEntry<RequestKind>,
  onProgress: OnProgress,
): Promise<GetChanges> {
  const client = context.api;
  for (const { path } of getPendingImages(entry)) {
    if (!(await context.services.files.hasFile(path))) {
      throw new AppError("missing_file", `No file exists at path=${path}`);
    }
  }

  switch (entry.kind) {
    case "createAlbum":
      return storeAlbum(createAlbum({ client, body: { id: entry.albumId, title: entry.title } }));
    case "joinAlbum":
      return storeAlbum(joinAlbum({ client, body: { inviteCode: entry.inviteCode } }));
    case "renameAlbum":
      return storeAlbum(renameAlbum({ client, path: { albumId: entry.albumId }, body: { title: entry.title } }));
    case "deleteAlbum":
      return dropAlbum(entry.albumId, deleteAlbum({ client, path: { albumId: entry.albumId } }));
    case "leaveAlbum": {
      const path = { albumId: entry.albumId, userId: context.store.getState().user.id };
      return dropAlbum(entry.albumId, removeMember({ client, path }));
    }
    case "setCropOffset":
      await updatePhoto({ client, path: { photoId: entry.photoId }, body: { cropOffset: entry.cropOffset } });
      return storeAlbum(getAlbum({ client, path: { albumId: requireAlbumId(entry) } }));
    case "swapPhotos": {
      const { albumId, photoId, cellIndex, otherPhotoId, otherCellIndex } = entry;
      const body = { photoId, cellIndex, otherPhotoId, otherCellIndex };
      return storeAlbum(swapPhotos({ client, path: { albumId }, body }));
    }
    case "removePhoto":
      // The server does not know a photo that was removed before its upload.
      return storeAlbum(removePhoto({ client, path: { photoId: entry.photoId } })).catch(ignoreLostAccess);
    case "restorePhoto":
      return storeAlbum(restorePhoto({ client, path: { photoId: entry.photoId } }));
    case "addPhoto":
      return storeUpload(context, requireAlbumId(entry), await uploadPreview(context, entry, onProgress));
    case "uploadOriginal":
      return storeUpload(context, requireAlbumId(entry), await uploadOriginal(context, entry));
    case "uploadExport":
      await uploadExport(context, entry, onProgress);
      return () => [];
  }
}

function requireAlbumId({ id, albumId }: OutboxEntry): string {
  if (albumId === null) {
    throw new Error(`Outbox entry id=${id} belongs to a draft and must not be sent`);
  }
  return albumId;
}

async function storeAlbum(request: Promise<{ data: Album }>): Promise<GetChanges> {
  const { data } = await request;
  return (state) => [putCurrentAlbums(state, [data])];
}

/** The album is fetched only if there is no `change`, or the stored album may lack an earlier one. */
async function storeUpload(
  { api, store }: SyncContext,
  albumId: string,
  { change, ...photo }: UploadResponse,
): Promise<GetChanges> {
  const storedSequence = store.getState().albums.get(albumId)?.sequence ?? -1;
  if (change === null || storedSequence < change.sequence - 1) {
    return storeAlbum(getAlbum({ client: api, path: { albumId } }));
  }
  return ({ albums }) => {
    const album = albums.get(albumId);
    return album && album.sequence < change.sequence ? [putAlbums([applyPhotoChange(album, photo, change)])] : [];
  };
}

async function dropAlbum(albumId: string, request: Promise<unknown>): Promise<GetChanges> {
  // A repeated request finds the album already gone.
  await request.catch(ignoreLostAccess);
  return () => dropScope(getAlbumScope(albumId));
}

function ignoreLostAccess(error: unknown): GetChanges {
  if (!isAccessLost(error)) {
    throw error;
  }
  return () => [];
}

async function uploadPreview(
  { uploadFile, images }: SyncContext,
  entry: OutboxEntry<"addPhoto">,
  onProgress: OnProgress,
): Promise<UploadResponse> {
  onProgress(0);
  const response = await uploadFile<UploadResponse>({
    method: "POST",
    url: "/photos",
    fields: {
      id: entry.photoId,
      albumId: requireAlbumId(entry),
      source: entry.source,
      addedAt: new Date(entry.createdAt).toISOString(),
      ...(entry.cellIndex !== undefined && { cellIndex: String(entry.cellIndex) }),
    },
    fileFieldName: "preview",
    path: entry.preview.path,
    onProgress,
  });
  await images.adoptImage(entry.preview, { key: response.previewKey, url: response.previewUrl });
  await images.adoptImage(entry.thumbnail, { key: response.thumbnailKey, url: response.thumbnailUrl });
  return response;
}

/** The server also accepts the original of a removed photo, which anyone's Undo can bring back. */
async function uploadOriginal(
  { uploadFile, images }: SyncContext,
  entry: OutboxEntry<"uploadOriginal">,
): Promise<UploadResponse> {
  const response = await uploadFile<UploadResponse>({
    method: "PUT",
    url: `/photos/${entry.photoId}/original`,
    fields: {},
    fileFieldName: "original",
    path: entry.original.path,
  });
  const { original } = toPhotoView(response);
  if (original && "url" in original) {
    await images.adoptImage(entry.original, original);
  }
  return response;
}

async function uploadExport(
  { uploadFile, images }: SyncContext,
  { exportId, albumId, format, resolution, image }: OutboxEntry<"uploadExport">,
  onProgress: OnProgress,
): Promise<void> {
  onProgress(0);
  const { imageKey, imageUrl } = await uploadFile<ExportResponse>({
    method: "POST",
    url: "/exports",
    fields: { id: exportId, albumId, format, resolution },
    fileFieldName: "image",
    path: image.path,
    onProgress,
  });
  await images.adoptImage(image, { key: imageKey, url: imageUrl });
}
