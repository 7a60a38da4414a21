import type { AlbumView } from "@/services/sync/types";

import { MAX_PHOTO_COUNT } from "./grid-layout";

const TITLE_PATTERN = /^Replay(?: (\d{1,3}))?$/;

type Candidate = Pick<AlbumView, "title" | "ownerId" | "members" | "photoCount" | "isReadOnly">;

/** 1 for "Replay", 2 for "Replay 2", and 0 for any other title, such as "Replay 2026". */
function getSeriesNumber({ title }: Candidate): number {
  const match = TITLE_PATTERN.exec(title);
  return match ? Number(match[1] ?? 1) : 0;
}

/** The latest Replay album that only `userId` can see and that can take a photo. */
export function findReplayAlbum<Album extends Candidate>(albums: readonly Album[], userId: string): Album | undefined {
  return albums
    .filter((album) => getSeriesNumber(album) > 0 && album.members.length <= 1 && album.ownerId === userId)
    .filter((album) => !album.isReadOnly && album.photoCount < MAX_PHOTO_COUNT)
    .sort((first, second) => getSeriesNumber(second) - getSeriesNumber(first))[0];
}

export function getNextReplayTitle(albums: readonly Candidate[], userId: string): string {
  const lastNumber = Math.max(0, ...albums.filter((album) => album.ownerId === userId).map(getSeriesNumber));
  return lastNumber === 0 ? "Replay" : `Replay ${lastNumber + 1}`;
}
