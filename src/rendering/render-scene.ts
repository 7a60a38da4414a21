import { ImageFormat, Skia, type SkCanvas } from "@shopify/react-native-skia";

import type { DoodleData } from "@/services/api/types";
import type { ImageReference } from "@/services/images/types";
import { fitSize, type Size } from "@/utils/grid-layout";

import { createRasterSurface } from "./doodles/surface";
import type { RenderResources } from "./resources";

export const JPEG_QUALITY = 92;

/** The size is that of `preview`. */
export interface ScenePhoto extends Size {
  id: string;
  cropOffset: number;
  items: readonly { data: DoodleData | null }[];
  thumbnail: ImageReference;
  preview: ImageReference;
  original: ImageReference | null;
}

export interface SceneContext {
  canvas: SkCanvas;
  resources: RenderResources;
  /** Resolves with a JPEG file of `photo`. `drawnSize` is that of the uncropped photo, in the scene's units. */
  readImage: (photo: ScenePhoto, drawnSize: Size) => Promise<Uint8Array>;
  /** Lets the app handle input. Rejects when the render has been cancelled. */
  yieldToEventLoop: () => Promise<void>;
}

/** A picture in its own units, which `renderScene` scales to any pixel size. */
export interface Scene {
  size: Size;
  /** The number of times that `draw` calls `readImage`. */
  imageCount: number;
  draw: (context: SceneContext) => Promise<void>;
}

export interface RenderControls {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface RenderOptions extends RenderControls {
  longEdge: number;
  resources: RenderResources;
  /** `drawnLongEdge` is that of the uncropped photo, in pixels of the result. */
  readImage: (photo: ScenePhoto, drawnLongEdge: number) => Promise<Uint8Array>;
}

/**
 * Returns `scene` as a JPEG file whose long edge is exactly `longEdge` pixels.
 *
 * The surface is on the CPU. Each draw then completes at once and its source can be freed, whereas a GPU surface keeps
 * every source as a texture, has a device-specific size limit and fails while the app is in the background.
 */
export async function renderScene(scene: Scene, options: RenderOptions): Promise<Uint8Array> {
  const { longEdge, resources, signal, onProgress } = options;
  const size = fitSize(scene.size, { width: longEdge, height: longEdge });
  const width = Math.max(Math.round(size.width), 1);
  const height = Math.max(Math.round(size.height), 1);
  const surface = createRasterSurface(width, height);

  // Each image is one step, and the encoding is the last.
  const stepCount = scene.imageCount + 1;
  let stepIndex = 0;

  async function yieldToEventLoop(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    signal?.throwIfAborted();
  }

  async function readImage(photo: ScenePhoto, drawnSize: Size): Promise<Uint8Array> {
    onProgress?.(stepIndex++ / stepCount);
    const pixelScale = size.width / scene.size.width;
    const drawnLongEdge = Math.round(Math.max(drawnSize.width, drawnSize.height) * pixelScale);
    const content = await options.readImage(photo, drawnLongEdge);
    await yieldToEventLoop();
    return content;
  }

  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color("white"));
    canvas.scale(width / scene.size.width, height / scene.size.height);
    await scene.draw({ canvas, resources, readImage, yieldToEventLoop });
    onProgress?.(stepIndex / stepCount);
    await yieldToEventLoop();
    const snapshot = surface.makeImageSnapshot();
    const content = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    // A cancel that was tapped during the encoding is only handled now.
    await yieldToEventLoop();
    return content;
  } finally {
    // On a phone the canvas also references the surface, so its pixels are freed by the next garbage collection.
    surface.dispose();
  }
}
