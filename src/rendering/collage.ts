import { getGridLayout, getLayoutSize } from "@/utils/grid-layout";

import { drawPhoto } from "./photo";
import type { Scene, ScenePhoto } from "./render-scene";

const GRID_WIDTH = 1000;

/** `photos` are in `cellIndex` order. */
export function createCollageScene(photos: readonly ScenePhoto[]): Scene {
  // The narrow layouts are scaled down further in the export, so they need a wider gap for the same look.
  const gap = photos.length < 4 ? 24 : 15;
  const margin = gap * 1.5;
  const grid = getGridLayout(getLayoutSize(photos.length), GRID_WIDTH, gap);
  return {
    size: { width: grid.width + 2 * margin, height: grid.height + 2 * margin },
    imageCount: photos.length,
    async draw(context) {
      context.canvas.translate(margin, margin);
      for (const [index, cell] of grid.cells.entries()) {
        if (photos[index]) {
          await drawPhoto(context, photos[index], cell, { isCropped: true, cornerRadius: gap });
        }
      }
    },
  };
}
