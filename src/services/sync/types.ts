import type {
  Album,
  DoodleData,
  DoodleItem,
  ExportFormat,
  ExportResolution,
  Person,
  Photo,
  SharedPhoto,
} from "@/services/api/types";
import type { ImageReference, PendingImage } from "@/services/images/types";

import type { Scope } from "./scope";

/** `failed` means that the last attempt failed and another one is scheduled. */
export type UploadState = { status: "queued" | "failed" | "done" } | { status: "uploading"; progress: number };

export interface PhotoView extends Omit<Photo, `${"thumbnail" | "preview" | "original"}${"Key" | "Url"}`> {
  thumbnail: ImageReference;
  preview: ImageReference;
  original: ImageReference | null;
  upload: UploadState;
}

/** The server's album with the outbox applied. `photos` is ordered by `cellIndex`. */
export interface AlbumView extends Omit<Album, "photos"> {
  photos: PhotoView[];
  /** True until the server has created the album. `inviteCode` and `inviteUrl` are empty until then. */
  isPending: boolean;
  /** True for a free user once the originals are purged. */
  isReadOnly: boolean;
}

export interface SharedPhotoView extends Omit<SharedPhoto, "photo"> {
  photo: PhotoView;
}

/** An item that is not deleted. An unacknowledged item has a provisional `z` above all others. */
export interface DoodleView extends DoodleItem {
  data: DoodleData;
}

export interface PhotoContext {
  kind: "album" | "shared" | "draft";
  photo: PhotoView;
  album: AlbumView | null;
  /** Everyone who can be the author of an item on the photo. */
  people: Person[];
  isReadOnly: boolean;
  scope: Scope | null;
}

export interface PendingExport {
  id: string;
  albumId: string;
  format: ExportFormat;
  resolution: ExportResolution;
  createdAt: string;
  image: PendingImage;
  upload: UploadState;
}

/** One refusal as the user sees it. A photo's refused doodle operations are grouped under the first one's `code`. */
export interface RefusedOperation {
  id: number;
  subject: "album" | "join" | "photo" | "original" | "doodle" | "edit" | "export";
  code: string;
  operationCount: number;
  albumId: string | null;
  photoId: string | null;
  /** For the subject `photo`: the kept photo, which `moveToAlbum` accepts. */
  photo: PhotoView | null;
}

export interface SyncStatus {
  isOffline: boolean;
  /** Operations that wait to be sent. Drafts and refused operations are not counted. */
  pendingCount: number;
  refusedOperations: RefusedOperation[];
  pendingJoinCodes: string[];
}

export type JoinResult = { status: "joined"; albumId: string } | { status: "queued" };
