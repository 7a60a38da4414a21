import { createCollageScene } from "@/rendering/collage";
import type { PaperThemeName } from "@/rendering/paper";
import { createPhotoScene } from "@/rendering/photo";
import type { Scene, ScenePhoto } from "@/rendering/render-scene";
import { createScrapbookScene } from "@/rendering/scrapbook";
import type { ExportFormat } from "@/services/api/types";
import { createFingerprint, createPhotoFingerprint } from "@/services/rendered-images/fingerprint";
import type { ItemsByPhotoId } from "@/services/sync/state";
import type { AlbumView } from "@/services/sync/types";
import { getAlbumPeople } from "@/utils/album-people";
import { formatDateRange } from "@/utils/date-range";

const MAX_CONTRIBUTOR_NAME_COUNT = 8;

export const FORMAT_LABELS: Record<ExportFormat, string> = {
  photo: "Photo",
  collage: "Collage",
  scrapbook: "Scrapbook",
};

/** One exportable picture. Two keepsakes with the same `fingerprint` have the same pixels. */
export interface Keepsake {
  format: ExportFormat;
  scene: Scene;
  fingerprint: string;
}

export interface KeepsakeOptions {
  format: ExportFormat;
  /** Applies to the photo format. */
  photoId: string;
  /** Applies to the scrapbook format. */
  themeName: PaperThemeName;
}

export function createPhotoKeepsake(photo: ScenePhoto): Keepsake {
  return {
    format: "photo",
    scene: createPhotoScene(photo, { isCropped: false }),
    fingerprint: createPhotoFingerprint(photo),
  };
}

export function createAlbumKeepsake(
  album: AlbumView,
  itemsByPhotoId: ItemsByPhotoId,
  { format, photoId, themeName }: KeepsakeOptions,
): Keepsake {
  const photos = album.photos.map((photo) => ({ ...photo, items: itemsByPhotoId.get(photo.id) ?? [] }));
  if (format === "photo") {
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) {
      throw new Error(`albumId=${album.id} has no photo with photoId=${photoId}`);
    }
    return createPhotoKeepsake(photo);
  }
  const photoFingerprints = photos.map(createPhotoFingerprint);
  if (format === "collage") {
    return { format, scene: createCollageScene(photos), fingerprint: createFingerprint(photoFingerprints) };
  }

  const namesById = new Map(getAlbumPeople(album).map(({ id, displayName }) => [id, getFirstName(displayName)]));
  const contributorIds = new Set(
    photos.flatMap(({ addedBy, items }) => [addedBy, ...items.map((item) => item.authorId)]),
  );
  const addedTimes = photos.map(({ addedAt }) => Date.parse(addedAt));
  const prints = photos.map((photo) => ({ photo, caption: namesById.get(photo.addedBy) ?? "" }));
  const page = {
    title: album.title,
    contributors: formatContributors([...contributorIds].flatMap((id) => namesById.get(id) ?? [])),
    dates: formatDateRange(Math.min(...addedTimes), Math.max(...addedTimes)),
    themeName,
  };
  return {
    format,
    scene: createScrapbookScene({ ...page, prints }),
    fingerprint: createFingerprint([photoFingerprints, page, prints.map(({ caption }) => caption)]),
  };
}

function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? "";
}

function formatContributors(names: readonly string[]): string {
  const hiddenCount = names.length - MAX_CONTRIBUTOR_NAME_COUNT;
  const nameList = names.slice(0, MAX_CONTRIBUTOR_NAME_COUNT).join(", ");
  return hiddenCount > 0 ? `by ${nameList} and ${hiddenCount} more` : `by ${nameList}`;
}
