import type { RenderResources } from "@/rendering/resources";
import type { DoodleData } from "@/services/api/types";
import {
  containsPoint,
  convertGridToSpace,
  type DoodleDataOf,
  expandRect,
  getBoundingRect,
  getDistanceToPolyline,
  getTransformedBounds,
  isInsideItem,
} from "@/utils/doodle-geometry";
import type { Rect, Size } from "@/utils/grid-layout";
import { decodePoints, type Point } from "@/utils/point-codec";

import { disposeArtwork } from "./artwork";
import { createArtwork } from "./create-artwork";
import { drawDoodle } from "./draw-doodles";
import { createRasterSurface } from "./surface";

/** Slanted letters, accents and shadows reach beyond a paragraph's box. In length units. */
const GLYPH_OVERHANG = 240;
const HIT_SAMPLE_SIZE = 8;

/** Measures and hit-tests the items of one photo, in length units. */
export class DoodleBounds {
  private readonly boundsByData = new WeakMap<DoodleData, Rect>();

  constructor(
    readonly space: Size,
    readonly resources: RenderResources,
  ) {}

  /** A stroke's bounds on the photo, or those of another item before its transform. */
  getOwnBounds(data: DoodleData): Rect {
    let bounds = this.boundsByData.get(data);
    if (!bounds) {
      bounds = this.measureItem(data);
      this.boundsByData.set(data, bounds);
    }
    return bounds;
  }

  /** Covers every pixel that the item can paint. */
  getPaintBounds(data: DoodleData): Rect {
    const bounds = this.getOwnBounds(data);
    return data.type === "stroke"
      ? bounds
      : getTransformedBounds(expandRect(bounds, GLYPH_OVERHANG), data.transform, this.space);
  }

  /** The topmost item within `tolerance` of `point`. */
  findItemAt<Item extends { data: DoodleData }>(
    items: readonly Item[],
    point: Point,
    tolerance: number,
  ): Item | undefined {
    return items.findLast(({ data }) => {
      const bounds = this.getOwnBounds(data);
      if (data.type === "stroke") {
        return (
          containsPoint(expandRect(bounds, tolerance), point) &&
          getDistanceToPolyline(point, this.getStrokePoints(data)) <= tolerance + data.width / 2
        );
      }
      // An AI doodle can frame the whole photo, so only its ink counts.
      return (
        isInsideItem({ bounds, transform: data.transform }, point, this.space, tolerance) &&
        (data.type !== "ai" || this.hasInkNear(data, point, tolerance))
      );
    });
  }

  private measureItem(data: DoodleData): Rect {
    if (data.type === "stroke") {
      return expandRect(getBoundingRect(this.getStrokePoints(data)), data.width * 0.6);
    }
    const artwork = createArtwork(data, this.space, this.resources);
    disposeArtwork(artwork);
    return artwork.bounds;
  }

  private getStrokePoints(data: DoodleDataOf<"stroke">): Point[] {
    return decodePoints(data.points).map((point) => convertGridToSpace(point, this.space));
  }

  private hasInkNear(data: DoodleData, point: Point, tolerance: number): boolean {
    const surface = createRasterSurface(HIT_SAMPLE_SIZE, HIT_SAMPLE_SIZE);
    const canvas = surface.getCanvas();
    const scale = HIT_SAMPLE_SIZE / (tolerance * 2);
    canvas.scale(scale, scale);
    canvas.translate(tolerance - point.x, tolerance - point.y);
    drawDoodle(canvas, data, this.space, this.resources);
    const image = surface.makeImageSnapshot();
    const hasInk = image.readPixels()?.some((channel) => channel > 0) ?? false;
    image.dispose();
    surface.dispose();
    return hasInk;
  }
}
