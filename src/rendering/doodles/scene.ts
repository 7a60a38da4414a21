import type { DoodleTransform, Stroke } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";

import { type Artwork, disposeArtwork } from "./artwork";
import type { RasterTile } from "./raster";

/**
 * An item that is drawn as vectors above the tiles, because it moves or animates. In an animation, artwork appears
 * shape by shape when `isTraced`, and otherwise grows.
 */
export type FloatingItem = { id: string } & (
  | { stroke: Stroke }
  | { artwork: Artwork; transform: DoodleTransform; isTraced: boolean }
);

/** `bounds` are before `transform`. A stroke has no transform. */
export interface SceneSelection {
  itemId: string;
  bounds: Rect;
  transform: DoodleTransform | null;
  color: string;
}

/** All that the JS thread prepares for the UI thread. Its size does not depend on the number of items. */
export interface Scene {
  baseTile: RasterTile | null;
  /** The visible part of a zoomed photo, at the screen's resolution. */
  detailTile: RasterTile | null;
  floatingItems: FloatingItem[];
  selection: SceneSelection | null;
  /** The floating item that draws itself. */
  animation: { itemId: string; duration: number } | null;
}

/** The native objects that a new scene no longer uses. */
export interface RetiredObjects {
  tiles: RasterTile[];
  artworks: Artwork[];
}

export const EMPTY_SCENE: Scene = {
  baseTile: null,
  detailTile: null,
  floatingItems: [],
  selection: null,
  animation: null,
};

/** Call on the thread that draws, after it has switched to the new scene. */
export function disposeRetiredObjects({ tiles, artworks }: RetiredObjects): void {
  "worklet";
  for (const tile of tiles) {
    tile.image.dispose();
  }
  for (const artwork of artworks) {
    disposeArtwork(artwork);
  }
}
