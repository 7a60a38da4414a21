import type { Album, Person, Photo, User } from "@/services/api/types";
import { getLayoutSize, getMissingPhotoCount } from "@/utils/grid-layout";

import { deletePhoto, insertPhoto, movePhoto, reinsertPhoto } from "./cells";
import { isAlbumRemoval, type OutboxEntry } from "./operations";
import type { SyncState } from "./state";
import type { AlbumView, PhotoView } from "./types";

const CENTERED_CROP_OFFSET = 0.5;

export interface ViewContext {
  user: User;
  isPremium: boolean;
  uploads: SyncState["uploads"];
}

export function toPerson({ id, displayName, avatarUrl }: User): Person {
  return { id, displayName, avatarUrl, colorIndex: 0 };
}

export function toPhotoView(photo: Photo): PhotoView {
  const { thumbnailKey, thumbnailUrl, previewKey, previewUrl, originalKey, originalUrl, ...fields } = photo;
  return {
    ...fields,
    thumbnail: { key: thumbnailKey, url: thumbnailUrl },
    preview: { key: previewKey, url: previewUrl },
    original: originalKey === null || originalUrl === null ? null : { key: originalKey, url: originalUrl },
    upload: { status: "done" },
  };
}

/** Applies the album's `entries` over `confirmedAlbum`. Returns null if the album is unknown or being removed. */
export function buildAlbumView(
  confirmedAlbum: Album | undefined,
  entries: readonly OutboxEntry[],
  context: ViewContext,
): AlbumView | null {
  const creation = entries.find((entry) => entry.kind === "createAlbum");
  const album = confirmedAlbum ?? (creation && buildPendingAlbum(creation, context.user));
  if (!album || entries.some(isAlbumRemoval)) {
    return null;
  }

  const photos = applyPhotoEntries(album.photos.map(toPhotoView), entries, context);
  const isPurged = album.state === "originalsPurged";
  const gridState = getMissingPhotoCount(photos.length) === 0 ? "complete" : "active";
  const lastEntry = entries.at(-1);
  return {
    ...album,
    title: entries.filter((entry) => entry.kind === "renameAlbum").at(-1)?.title ?? album.title,
    photos,
    photoCount: photos.length,
    layout: getLayoutSize(photos.length),
    state: isPurged ? album.state : gridState,
    lastEditAt: lastEntry
      ? new Date(Math.max(lastEntry.createdAt, Date.parse(album.lastEditAt))).toISOString()
      : album.lastEditAt,
    isPending: confirmedAlbum === undefined,
    isReadOnly: isPurged && !context.isPremium,
  };
}

/** Returns `confirmedPhotos` with the photo operations among `entries` applied in order. */
export function applyPhotoEntries(
  confirmedPhotos: PhotoView[],
  entries: readonly OutboxEntry[],
  context: ViewContext,
): PhotoView[] {
  let photos = confirmedPhotos;
  const hasPhoto = (photoId: string) => photos.some(({ id }) => id === photoId);
  const updatePhoto = (photoId: string, fields: Partial<PhotoView>) =>
    photos.map((photo) => (photo.id === photoId ? { ...photo, ...fields } : photo));
  const removedPhotos = new Map<string, PhotoView | undefined>();

  for (const entry of entries) {
    switch (entry.kind) {
      case "addPhoto": {
        const photo = buildPendingPhoto(entry, context);
        // The socket can deliver the photo before the upload's response. Its local files stay in use until then.
        photos = hasPhoto(photo.id)
          ? updatePhoto(photo.id, { thumbnail: photo.thumbnail, preview: photo.preview })
          : insertPhoto(photos, photo);
        break;
      }
      case "uploadOriginal":
        photos = updatePhoto(entry.photoId, { original: entry.original });
        break;
      case "setCropOffset":
        photos = updatePhoto(entry.photoId, { cropOffset: entry.cropOffset });
        break;
      case "swapPhotos":
        photos = movePhoto(movePhoto(photos, entry.photoId, entry.cellIndex), entry.otherPhotoId, entry.otherCellIndex);
        break;
      case "removePhoto":
        removedPhotos.set(
          entry.photoId,
          photos.find(({ id }) => id === entry.photoId),
        );
        photos = deletePhoto(photos, entry.photoId);
        break;
      case "restorePhoto":
        if (!hasPhoto(entry.photoId)) {
          photos = reinsertPhoto(photos, removedPhotos.get(entry.photoId) ?? entry.photo);
        }
        break;
      default:
    }
  }
  return photos;
}

function buildPendingAlbum({ albumId, title, createdAt }: OutboxEntry<"createAlbum">, user: User): Album {
  const timestamp = new Date(createdAt).toISOString();
  return {
    id: albumId,
    title,
    inviteCode: "",
    inviteUrl: "",
    ownerId: user.id,
    photoCount: 0,
    layout: 1,
    state: "active",
    sequence: 0,
    lastEditAt: timestamp,
    createdAt: timestamp,
    warningDueAt: null,
    expiresAt: null,
    members: [{ ...toPerson(user), role: "owner", joinedAt: timestamp }],
    otherAuthors: [],
    photos: [],
  };
}

function buildPendingPhoto(entry: OutboxEntry<"addPhoto">, { user, uploads }: ViewContext): PhotoView {
  const { photoId, cellIndex = 0, source, width, height, thumbnail, preview } = entry;
  return {
    id: photoId,
    cellIndex,
    addedBy: user.id,
    source,
    width,
    height,
    cropOffset: CENTERED_CROP_OFFSET,
    doodleCount: 0,
    addedAt: new Date(entry.createdAt).toISOString(),
    thumbnail,
    preview,
    original: null,
    upload: uploads.get(entry.id) ?? { status: "queued" },
  };
}
