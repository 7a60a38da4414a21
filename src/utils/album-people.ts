import type { Person, Viewer } from "@/services/api/generated";
import type { Album } from "@/services/api/types";

type AlbumPeople = Pick<Album, "members" | "otherAuthors">;

/** Members, then link guests and former members whose photos or doodles are in the album. */
export function getAlbumPeople({ members, otherAuthors }: AlbumPeople): Person[] {
  return [...members, ...otherAuthors];
}

export function getViewingPeople(album: AlbumPeople, viewers: readonly Viewer[]): Person[] {
  return getAlbumPeople(album).filter((person) => viewers.some((viewer) => viewer.userId === person.id));
}
