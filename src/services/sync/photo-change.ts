import type { PhotoChange } from "@/services/api/generated";
import type { Album, Photo } from "@/services/api/types";

import { sortByCellIndex } from "./cells";

/** Applies an upload's event or response. `album` must include every earlier change other than a doodle. */
export function applyPhotoChange(album: Album, photo: Photo, { sequence, summary }: PhotoChange): Album {
  // The album has this change already, and possibly a later one such as the photo's removal.
  if (album.sequence >= sequence) {
    return album;
  }
  const photos = sortByCellIndex([...album.photos.filter(({ id }) => id !== photo.id), photo]);
  return { ...album, ...summary, sequence, photos };
}
