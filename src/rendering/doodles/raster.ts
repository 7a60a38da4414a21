import { ClipOp, FilterMode, MipmapMode, type SkImage, Skia, type SkSurface } from "@shopify/react-native-skia";

import type { DoodleData } from "@/services/api/types";
import { areRectsIntersecting, expandRect, getBoundingRect, getCorners } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";

import type { DoodleBounds } from "./bounds";
import { drawDoodle } from "./draw-doodles";
import { createRasterSurface } from "./surface";

/** Finished items as pixels. `region` is the part of the photo that `image` covers, in length units. */
export interface RasterTile {
  image: SkImage;
  region: Rect;
}

/** The pixels of the first items alone. */
interface Checkpoint {
  image: SkImage;
  items: readonly DoodleData[];
}

const TIME_SLICE_MS = 12;
/** A checkpoint takes as much memory as a tile, so only this many items added at once are worth one. */
const MIN_CHECKPOINT_BATCH_SIZE = 200;
/** The newest items stay out of a checkpoint, because they are the ones that an undo removes. */
const RECENT_ITEM_COUNT = 50;

/** Pauses after every time slice, so that thousands of items do not block touches and network events. */
async function forEachInSlices<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  let sliceEnd = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() > sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = performance.now() + TIME_SLICE_MS;
    }
  }
}

function countCommonPrefix<Item>(first: readonly Item[], second: readonly Item[]): number {
  const index = first.findIndex((item, itemIndex) => item !== second[itemIndex]);
  return index === -1 ? first.length : index;
}

/** Keeps the pixels of a list of items current. It draws only appended items, or repaints only a changed area. */
export class DoodleRaster {
  private readonly bounds: DoodleBounds;
  private readonly pixelScale: number;
  private readonly region: Rect;
  private readonly surface: SkSurface;
  private items: readonly DoodleData[] = [];
  private tile: RasterTile | null = null;
  private checkpoint: Checkpoint | null = null;

  /** `pixelScale` is in pixels for each length unit. */
  constructor(bounds: DoodleBounds, region: Rect, pixelScale: number) {
    const width = Math.max(1, Math.ceil(region.width * pixelScale));
    const height = Math.max(1, Math.ceil(region.height * pixelScale));
    this.bounds = bounds;
    this.pixelScale = pixelScale;
    this.region = { ...region, width: width / pixelScale, height: height / pixelScale };
    this.surface = createRasterSurface(width, height);
    this.surface.getCanvas().scale(pixelScale, pixelScale);
    this.surface.getCanvas().translate(-region.x, -region.y);
  }

  /** Returns the previous tile when nothing changed. The caller owns each image, and never overlaps two calls. */
  async renderItems(items: readonly DoodleData[]): Promise<RasterTile> {
    const prefixLength = countCommonPrefix(this.items, items);
    const removedItems = this.items.slice(prefixLength);
    const addedItems = items.slice(prefixLength);
    if (this.tile && removedItems.length === 0 && addedItems.length === 0) {
      return this.tile;
    }
    if (removedItems.length === 0) {
      await this.appendItems(items, addedItems);
    } else {
      const suffixLength = countCommonPrefix([...removedItems].reverse(), [...addedItems].reverse());
      const changedItems = [removedItems, addedItems].flatMap((list) => list.slice(0, list.length - suffixLength));
      await this.repaintArea(items, changedItems);
    }
    this.items = items;
    this.tile = { image: this.surface.makeImageSnapshot(), region: this.region };
    return this.tile;
  }

  dispose(): void {
    this.checkpoint?.image.dispose();
    this.surface.dispose();
  }

  private async appendItems(items: readonly DoodleData[], addedItems: readonly DoodleData[]): Promise<void> {
    await this.drawItems(addedItems.slice(0, -RECENT_ITEM_COUNT), this.region);
    if (addedItems.length >= MIN_CHECKPOINT_BATCH_SIZE) {
      this.checkpoint?.image.dispose();
      this.checkpoint = { image: this.surface.makeImageSnapshot(), items: items.slice(0, -RECENT_ITEM_COUNT) };
    }
    await this.drawItems(addedItems.slice(-RECENT_ITEM_COUNT), this.region);
  }

  /** Draws the checkpoint if `items` still start with its items, and returns those that remain to be drawn. */
  private drawCheckpoint(items: readonly DoodleData[]): readonly DoodleData[] {
    if (!this.checkpoint?.items.every((data, index) => data === items[index])) {
      return items;
    }
    const { image } = this.checkpoint;
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    this.surface.getCanvas().drawImageRectOptions(image, source, this.region, FilterMode.Nearest, MipmapMode.None);
    return items.slice(this.checkpoint.items.length);
  }

  private async repaintArea(items: readonly DoodleData[], changedItems: readonly DoodleData[]): Promise<void> {
    const pixelMargin = 2 / this.pixelScale;
    const corners = changedItems.flatMap((data) => getCorners(this.bounds.getPaintBounds(data)));
    const area = expandRect(getBoundingRect(corners), pixelMargin);
    const canvas = this.surface.getCanvas();
    canvas.save();
    // Without antialiasing, the clip follows pixel edges and leaves no seam.
    canvas.clipRect(area, ClipOp.Intersect, false);
    canvas.clear(Skia.Color("transparent"));
    await this.drawItems(this.drawCheckpoint(items), expandRect(area, pixelMargin));
    canvas.restore();
  }

  private drawItems(items: readonly DoodleData[], area: Rect): Promise<void> {
    const canvas = this.surface.getCanvas();
    return forEachInSlices(items, (data) => {
      if (areRectsIntersecting(this.bounds.getPaintBounds(data), area)) {
        drawDoodle(canvas, data, this.bounds.space, this.bounds.resources);
      }
    });
  }
}
