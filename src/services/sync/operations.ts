import type { DoodleData, ExportFormat, ExportResolution, PhotoSource } from "@/services/api/types";
import type { PendingPhotoFiles } from "@/services/images/pending-files";
import type { PendingImage } from "@/services/images/types";

import { getAlbumScope, getSharedPhotoScope, type Scope } from "./scope";
import type { PhotoView } from "./types";

interface AlbumTarget {
  albumId: string;
}

interface PhotoTarget {
  /** Null for a draft, and for the doodles of a link guest. */
  albumId: string | null;
  photoId: string;
}

type DoodleTarget = PhotoTarget & { itemId: string };

/** Operations are stored as JSON and outlive app updates, so change these shapes only with a migration. */
interface Payloads {
  createAlbum: AlbumTarget & { title: string };
  joinAlbum: { albumId: null; inviteCode: string };
  renameAlbum: AlbumTarget & { title: string };
  deleteAlbum: AlbumTarget;
  leaveAlbum: AlbumTarget;
  addPhoto: PhotoTarget &
    Omit<PendingPhotoFiles, "original"> & {
      source: PhotoSource;
      cellIndex?: number;
      /** The user removed the photo before its upload was confirmed. It is sent only after Undo. */
      isRemoved?: boolean;
    };
  uploadOriginal: PhotoTarget & { original: PendingImage };
  setCropOffset: PhotoTarget & { cropOffset: number };
  swapPhotos: AlbumTarget & { photoId: string; cellIndex: number; otherPhotoId: string; otherCellIndex: number };
  removePhoto: AlbumTarget & { photoId: string };
  restorePhoto: AlbumTarget & { photoId: string; photo: PhotoView };
  uploadExport: AlbumTarget & {
    exportId: string;
    format: ExportFormat;
    resolution: ExportResolution;
    image: PendingImage;
  };
  addDoodle: DoodleTarget & { data: DoodleData };
  updateDoodle: DoodleTarget & { data: DoodleData };
  deleteDoodle: DoodleTarget;
}

export type OperationKind = keyof Payloads;
export type Operation<Kind extends OperationKind = OperationKind> = { [K in Kind]: { kind: K } & Payloads[K] }[Kind];

export type DoodleKind = "addDoodle" | "updateDoodle" | "deleteDoodle";
export type RequestKind = Exclude<OperationKind, DoodleKind>;

/** An operation in the outbox. An entry depends only on entries with a lower `id`. */
export type OutboxEntry<Kind extends OperationKind = OperationKind> = Operation<Kind> & {
  id: number;
  createdAt: number;
  refusalCode: string | null;
};

export function isDoodleEntry(entry: OutboxEntry): entry is OutboxEntry<DoodleKind> {
  return "itemId" in entry;
}

export function isAlbumRemoval({ kind }: Operation): boolean {
  return kind === "deleteAlbum" || kind === "leaveAlbum";
}

export function getPhotoIds(operation: Operation): string[] {
  if (operation.kind === "swapPhotos") {
    return [operation.photoId, operation.otherPhotoId];
  }
  return "photoId" in operation ? [operation.photoId] : [];
}

export function getDoodleScope({ albumId, photoId }: PhotoTarget): Scope {
  return albumId === null ? getSharedPhotoScope(photoId) : getAlbumScope(albumId);
}

export function getPendingImages(operation: Operation): PendingImage[] {
  switch (operation.kind) {
    case "addPhoto":
      return [operation.preview, operation.thumbnail];
    case "uploadOriginal":
      return [operation.original];
    case "uploadExport":
      return [operation.image];
    default:
      return [];
  }
}

export function isRemovedPhoto(entry: OutboxEntry): entry is OutboxEntry<"addPhoto"> & { isRemoved: true } {
  return entry.kind === "addPhoto" && entry.isRemoved === true;
}

/** A draft, refused or removed photo. It stays on the phone with everything that depends on it until the user decides. */
export function isHeldPhoto(entry: OutboxEntry): entry is OutboxEntry<"addPhoto"> {
  return entry.kind === "addPhoto" && (entry.albumId === null || entry.refusalCode !== null || isRemovedPhoto(entry));
}

/** A removal is never held, because an upload whose response was lost may have put the photo on the server. */
export function isHeldWithPhoto(entry: OutboxEntry, heldPhotoIds: ReadonlySet<string>): boolean {
  return entry.kind !== "removePhoto" && getPhotoIds(entry).some((photoId) => heldPhotoIds.has(photoId));
}

export function getHeldPhotoIds(entries: readonly OutboxEntry[]): Set<string> {
  return new Set(entries.filter(isHeldPhoto).map(({ photoId }) => photoId));
}

/** The entries that will be sent without a decision by the user. */
export function getPendingEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const heldPhotoIds = getHeldPhotoIds(entries);
  return entries.filter((entry) => entry.refusalCode === null && !isHeldWithPhoto(entry, heldPhotoIds));
}
