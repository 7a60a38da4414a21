import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  Skia,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { DoodleData } from "@/services/api/types";
import { areRectsIntersecting, expandRect } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";

import type { DoodleBounds } from "./bounds";
import { drawDoodle } from "./draw-doodles";
import { findChangedItems, hasPrefix } from "./item-changes";
import { createRasterSurface } from "./surface";

/** Finished items as pixels. `region` is the part of the photo that `image` covers, in length units. */
export interface RasterTile {
  image: SkImage;
  region: Rect;
}

/** `region` is in length units, and `pixelScale` in pixels for each of them. */
export interface RasterView {
  region: Rect;
  pixelScale: number;
}

/** The pixels of a photo's first `items` alone. */
export interface Checkpoint {
  image: SkImage;
  items: readonly DoodleData[];
}

/** Keeps checkpoints after their photo is closed. Neither method rejects. */
export interface CheckpointStore {
  /** The checkpoint of the longest prefix of `items`. The caller disposes of its image. */
  readCheckpoint(view: RasterView, items: readonly DoodleData[]): Promise<Checkpoint | null>;
  writeCheckpoint(view: RasterView, checkpoint: Checkpoint): Promise<void>;
}

const TIME_SLICE_MS = 12;
const STEP_ITEM_COUNT = 500;
/** More changed items than this cover most of a photo, so the raster is drawn again in steps. */
const MAX_REPAINT_ITEM_COUNT = 100;
/** A checkpoint takes as much memory as a tile, so a new one must hold this many more items than the last. */
const MIN_CHECKPOINT_GROWTH = 150;
/** The newest items stay out of a checkpoint, because they are the ones that an undo removes. */
const RECENT_ITEM_COUNT = 50;

/** Pauses after every time slice, so that thousands of items do not block touches and network events. */
async function forEachInSlices<Item>(items: readonly Item[], visitItem: (item: Item) => void): Promise<void> {
  let sliceEndTime = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() > sliceEndTime) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
  }
}

function clipToRects(canvas: SkCanvas, rects: readonly Rect[]): void {
  const builder = Skia.PathBuilder.Make();
  rects.forEach((rect) => builder.addRect(rect));
  const path = builder.detach();
  // Without antialiasing, the clip follows pixel edges and leaves no seam.
  canvas.clipPath(path, ClipOp.Intersect, false);
  path.dispose();
  builder.dispose();
}

/** Keeps the pixels of a list of items current. It draws only appended items, or repaints only the changed areas. */
export class DoodleRaster {
  /** `view.region`, extended to whole pixels. */
  private readonly region: Rect;
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private drawnItems: readonly DoodleData[] = [];
  private tile: RasterTile | null = null;
  private checkpoint: Checkpoint | null = null;

  constructor(
    private readonly bounds: DoodleBounds,
    readonly view: RasterView,
    private readonly checkpointStore?: CheckpointStore,
  ) {
    const { region, pixelScale } = view;
    const width = Math.max(1, Math.ceil(region.width * pixelScale));
    const height = Math.max(1, Math.ceil(region.height * pixelScale));
    this.region = { ...region, width: width / pixelScale, height: height / pixelScale };
    this.surface = createRasterSurface(width, height);
    this.canvas = this.surface.getCanvas();
    this.canvas.scale(pixelScale, pixelScale);
    this.canvas.translate(-region.x, -region.y);
  }

  /** Does a part of the work, and resolves with true once the pixels show all of `items`. Calls must not overlap. */
  async renderStep(items: readonly DoodleData[]): Promise<boolean> {
    if (!hasPrefix(items, this.drawnItems)) {
      const changedItems = findChangedItems(this.drawnItems, items);
      if (changedItems.length <= MAX_REPAINT_ITEM_COUNT) {
        await this.repaintItems(items, changedItems);
        return true;
      }
      this.restoreCheckpoint(null);
    }
    const checkpoint = await this.loadCheckpoint(items);
    if (checkpoint && checkpoint.items.length > this.drawnItems.length) {
      this.restoreCheckpoint(checkpoint);
    }
    const endIndex = Math.min(this.drawnItems.length + STEP_ITEM_COUNT, items.length);
    const checkpointIndex = items.length - RECENT_ITEM_COUNT;
    if (checkpointIndex > this.drawnItems.length && checkpointIndex <= endIndex && this.isCheckpointDue(items)) {
      await this.appendItems(items, checkpointIndex);
      await this.saveCheckpoint();
    }
    await this.appendItems(items, endIndex);
    return endIndex === items.length;
  }

  /** Returns the previous tile when nothing was drawn since. The caller owns each image. */
  getTile(): RasterTile {
    this.tile ??= { image: this.surface.makeImageSnapshot(), region: this.region };
    return this.tile;
  }

  dispose(): void {
    this.checkpoint?.image.dispose();
    this.surface.dispose();
  }

  private isCheckpointDue(items: readonly DoodleData[]): boolean {
    return items.length - RECENT_ITEM_COUNT >= (this.checkpoint?.items.length ?? 0) + MIN_CHECKPOINT_GROWTH;
  }

  private findCheckpoint(items: readonly DoodleData[]): Checkpoint | null {
    return this.checkpoint && hasPrefix(items, this.checkpoint.items) ? this.checkpoint : null;
  }

  private async loadCheckpoint(items: readonly DoodleData[]): Promise<Checkpoint | null> {
    if (this.checkpointStore && this.drawnItems.length === 0 && this.isCheckpointDue(items)) {
      this.checkpoint ??= await this.checkpointStore.readCheckpoint(this.view, items);
    }
    return this.findCheckpoint(items);
  }

  private async saveCheckpoint(): Promise<void> {
    this.checkpoint?.image.dispose();
    this.checkpoint = { image: this.surface.makeImageSnapshot(), items: this.drawnItems };
    await this.checkpointStore?.writeCheckpoint(this.view, this.checkpoint);
  }

  /** Replaces the pixels inside the clip with those of `checkpoint`, or with transparent ones. */
  private restoreCheckpoint(checkpoint: Checkpoint | null): void {
    this.canvas.clear(Skia.Color("transparent"));
    if (checkpoint) {
      const { image } = checkpoint;
      const source = { x: 0, y: 0, width: image.width(), height: image.height() };
      this.canvas.drawImageRectOptions(image, source, this.region, FilterMode.Nearest, MipmapMode.None);
    }
    this.drawnItems = checkpoint?.items ?? [];
    this.tile = null;
  }

  private async repaintItems(items: readonly DoodleData[], changedItems: readonly DoodleData[]): Promise<void> {
    const margin = 2 / this.view.pixelScale;
    const areas = changedItems.map((data) => expandRect(this.bounds.getPaintBounds(data), margin));
    this.canvas.save();
    clipToRects(this.canvas, areas);
    this.restoreCheckpoint(this.findCheckpoint(items));
    await this.drawItems(items, (data) => {
      const paintBounds = expandRect(this.bounds.getPaintBounds(data), margin);
      return areas.some((area) => areRectsIntersecting(paintBounds, area));
    });
    this.canvas.restore();
  }

  private appendItems(items: readonly DoodleData[], endIndex: number): Promise<void> {
    const { region, bounds } = this;
    // Measuring an item takes a second decoding or text layout, which only a zoomed view repays.
    const isWholePhoto = this.view.region.width >= bounds.space.width && this.view.region.height >= bounds.space.height;
    const isVisible = (data: DoodleData) => isWholePhoto || areRectsIntersecting(bounds.getPaintBounds(data), region);
    return this.drawItems(items.slice(0, endIndex), isVisible);
  }

  /** Draws those of `items` that follow `drawnItems`, which must be their prefix. */
  private async drawItems(items: readonly DoodleData[], isVisible: (data: DoodleData) => boolean): Promise<void> {
    await forEachInSlices(items.slice(this.drawnItems.length), (data) => {
      if (isVisible(data)) {
        this.tile = null;
        drawDoodle(this.canvas, data, this.bounds.space, this.bounds.resources);
      }
    });
    this.drawnItems = items;
  }
}
