import { getLayoutSize } from "@/utils/grid-layout";

import type { PhotoView } from "./types";

// These predict the server's choice of cells, so that a photo does not jump when its operation is confirmed.

/** Adds `photo` in the first free cell from its `cellIndex` on, wrapping around. */
export function insertPhoto(photos: readonly PhotoView[], photo: PhotoView): PhotoView[] {
  const freeIndexes = Array.from({ length: getLayoutSize(photos.length + 1) }, (_, index) => index).filter(
    (index) => !photos.some(({ cellIndex }) => cellIndex === index),
  );
  const cellIndex = freeIndexes.find((index) => index >= photo.cellIndex) ?? freeIndexes[0];
  return cellIndex === undefined ? [...photos] : sortByCellIndex([...photos, { ...photo, cellIndex }]);
}

/** Like `insertPhoto`, but in a full grid the later photos shift, which undoes the compaction after the removal. */
export function reinsertPhoto(photos: readonly PhotoView[], photo: PhotoView): PhotoView[] {
  const isShifting = getLayoutSize(photos.length) === photos.length && getLayoutSize(photos.length + 1) > photos.length;
  const shiftedPhotos = photos.map((other) =>
    isShifting && other.cellIndex >= photo.cellIndex ? { ...other, cellIndex: other.cellIndex + 1 } : other,
  );
  return insertPhoto(shiftedPhotos, photo);
}

export function deletePhoto(photos: readonly PhotoView[], photoId: string): PhotoView[] {
  const remainingPhotos = photos.filter(({ id }) => id !== photoId);
  const isOutsideLayout = remainingPhotos.some(({ cellIndex }) => cellIndex >= getLayoutSize(remainingPhotos.length));
  return isOutsideLayout ? remainingPhotos.map((photo, cellIndex) => ({ ...photo, cellIndex })) : remainingPhotos;
}

/** A photo that is already in `cellIndex` takes the vacated cell. */
export function movePhoto(photos: readonly PhotoView[], photoId: string, cellIndex: number): PhotoView[] {
  const vacatedIndex = photos.find(({ id }) => id === photoId)?.cellIndex;
  if (vacatedIndex === undefined || cellIndex >= getLayoutSize(photos.length)) {
    return [...photos];
  }
  return sortByCellIndex(
    photos.map((photo) => {
      if (photo.id === photoId) {
        return { ...photo, cellIndex };
      }
      return photo.cellIndex === cellIndex ? { ...photo, cellIndex: vacatedIndex } : photo;
    }),
  );
}

export function sortByCellIndex<T extends { cellIndex: number }>(photos: T[]): T[] {
  return photos.sort((a, b) => a.cellIndex - b.cellIndex);
}
