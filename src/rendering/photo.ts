import { ClipOp } from "@shopify/react-native-skia";

import { getCropRect, type Rect } from "@/utils/grid-layout";

import { drawDoodles } from "./doodles/draw-doodles";
import { drawWithImagePaint } from "./image";
import type { Scene, SceneContext, ScenePhoto } from "./render-scene";

/** The number of items that are drawn before the app may handle input again. */
const ITEM_BATCH_SIZE = 40;

interface PhotoOptions {
  /** Shows the square that the photo's cell shows. Otherwise `rect` has the aspect ratio of the photo. */
  isCropped: boolean;
  cornerRadius?: number;
}

/** Fills `rect` with `photo` and its doodles. */
export async function drawPhoto(
  { canvas, resources, readImage, yieldToEventLoop }: SceneContext,
  photo: ScenePhoto,
  rect: Rect,
  { isCropped, cornerRadius = 0 }: PhotoOptions,
): Promise<void> {
  const source = isCropped ? getCropRect(photo) : { x: 0, y: 0, width: photo.width };
  const scale = rect.width / source.width;
  const bounds = {
    x: rect.x - source.x * scale,
    y: rect.y - source.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
  const roundedRect = { rect, rx: cornerRadius, ry: cornerRadius };
  drawWithImagePaint(await readImage(photo, bounds), bounds, (paint) => canvas.drawRRect(roundedRect, paint));

  canvas.save();
  canvas.clipRRect(roundedRect, ClipOp.Intersect, true);
  canvas.translate(bounds.x, bounds.y);
  for (let index = 0; index < photo.items.length; index += ITEM_BATCH_SIZE) {
    await yieldToEventLoop();
    drawDoodles(canvas, photo.items.slice(index, index + ITEM_BATCH_SIZE), bounds, resources);
  }
  canvas.restore();
}

export function createPhotoScene(photo: ScenePhoto, options: PhotoOptions): Scene {
  const { width, height } = options.isCropped ? getCropRect(photo) : photo;
  return {
    size: { width, height },
    imageCount: 1,
    draw: (context) => drawPhoto(context, photo, { x: 0, y: 0, width, height }, options),
  };
}
