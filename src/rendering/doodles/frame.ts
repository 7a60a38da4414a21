import { ClipOp, FilterMode, MipmapMode, type SkCanvas, type SkPicture } from "@shopify/react-native-skia";

import type { ItemDrag } from "@/utils/canvas/item-transform";
import { isEditingByTouch, type TouchState } from "@/utils/canvas/touch-state";
import { type CanvasLayout, getPhotoRect, getViewScale } from "@/utils/canvas/view";
import type { DoodleTransform } from "@/utils/doodle-geometry";
import type { Rect, Size } from "@/utils/grid-layout";

import { drawArtwork } from "./artwork";
import { drawCropMarks, drawSelection, drawSnapLines } from "./guides";
import { type CachedStroke, drawCachedStroke } from "./open-strokes";
import type { RasterTile } from "./raster";
import type { FloatingItem, Scene } from "./scene";
import { drawStroke } from "./stroke";

export interface Frame {
  layout: CanvasLayout;
  /** In length units, like `crop`. */
  photo: SkPicture;
  crop: Rect | null;
  scene: Scene;
  /** Of `scene.animation`, from 0 to 1. */
  progress: number;
  openStrokes: readonly CachedStroke[];
  touch: TouchState;
}

const PHOTO_CORNER_RADIUS = 16;
const DELETE_PREVIEW_SCALE = 0.5;

function drawTile(canvas: SkCanvas, { image, region }: RasterTile): void {
  "worklet";
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, source, region, FilterMode.Linear, MipmapMode.None);
}

function drawTiles(canvas: SkCanvas, { baseTile, detailTile }: Scene): void {
  "worklet";
  canvas.save();
  if (detailTile) {
    drawTile(canvas, detailTile);
    canvas.clipRect(detailTile.region, ClipOp.Difference, false);
  }
  if (baseTile) {
    drawTile(canvas, baseTile);
  }
  canvas.restore();
}

function getDraggedTransform(itemId: string, drag: ItemDrag | null): DoodleTransform | null {
  "worklet";
  if (drag?.itemId !== itemId) {
    return null;
  }
  const { transform, isOverDeleteTarget } = drag;
  return isOverDeleteTarget ? { ...transform, scale: transform.scale * DELETE_PREVIEW_SCALE } : transform;
}

function drawFloatingItem(
  canvas: SkCanvas,
  item: FloatingItem,
  drag: ItemDrag | null,
  space: Size,
  progress: number,
): void {
  "worklet";
  if ("stroke" in item) {
    const { points } = item.stroke;
    drawStroke(canvas, { ...item.stroke, points: points.slice(0, Math.ceil(points.length * progress)) }, space);
    return;
  }
  const transform = getDraggedTransform(item.id, drag) ?? item.transform;
  if (item.isTraced) {
    drawArtwork(canvas, item.artwork, transform, space, progress);
  } else if (progress > 0) {
    drawArtwork(canvas, item.artwork, { ...transform, scale: transform.scale * (1 - (1 - progress) ** 4) }, space);
  }
}

/** Draws the canvas screen in points. Its cost does not depend on the number of finished items. */
export function drawFrame(canvas: SkCanvas, { layout, photo, crop, scene, progress, openStrokes, touch }: Frame): void {
  "worklet";
  const { space } = layout;
  const photoRect = getPhotoRect(layout, touch.zoom);
  const viewScale = getViewScale(layout, touch.zoom);
  const radius = Math.min(PHOTO_CORNER_RADIUS, photoRect.width / 8, photoRect.height / 8);
  canvas.save();
  canvas.clipRRect({ rect: photoRect, rx: radius, ry: radius }, ClipOp.Intersect, true);
  canvas.translate(photoRect.x, photoRect.y);
  canvas.scale(viewScale, viewScale);

  canvas.drawPicture(photo);
  drawTiles(canvas, scene);
  for (const item of scene.floatingItems) {
    drawFloatingItem(canvas, item, touch.drag, space, item.id === scene.animation?.itemId ? progress : 1);
  }
  for (const stroke of openStrokes) {
    drawCachedStroke(canvas, stroke, space);
  }

  if (crop) {
    drawCropMarks(canvas, crop, 1 / viewScale);
  }
  if (touch.mode === "drag" && touch.drag && isEditingByTouch(touch)) {
    drawSnapLines(canvas, touch.drag, space, 1 / viewScale);
  } else if (scene.selection) {
    const transform = getDraggedTransform(scene.selection.itemId, touch.drag) ?? scene.selection.transform;
    drawSelection(canvas, scene.selection, transform, space, 1 / viewScale);
  }
  canvas.restore();
}
