import type { DoodleData } from "@/services/api/types";
import { type CanvasLayout, getViewScale, getVisibleRect, NO_ZOOM, type Zoom } from "@/utils/canvas/view";
import { decodePoints } from "@/utils/point-codec";

import type { Artwork } from "./artwork";
import type { DoodleBounds } from "./bounds";
import { createArtwork } from "./create-artwork";
import { DoodleRaster, type RasterTile } from "./raster";
import { EMPTY_SCENE, type FloatingItem, type RetiredObjects, type Scene } from "./scene";

export interface SceneItem {
  id: string;
  data: DoodleData;
}

export interface SceneContent {
  /** Everything to show, bottom first. */
  items: readonly SceneItem[];
  /** `isMovable` lifts the item out of the tiles, so that it can follow a finger. */
  selection: { itemId: string; color: string; isMovable: boolean } | null;
  animation: Scene["animation"];
}

export interface SceneRequest extends SceneContent {
  layout: CanvasLayout;
  zoom: Zoom;
  pixelRatio: number;
  /** The last stroke or drag whose result is in `items`. */
  touchSerial: number;
}

interface SceneListener {
  /** `request` is null for the empty scene that follows `dispose`. */
  onScene(scene: Scene, retiredObjects: RetiredObjects, request: SceneRequest | null): void;
  onError(error: unknown): void;
}

/** Turns requests into scenes, one at a time. Of the requests that arrive meanwhile, only the latest is rendered. */
export class SceneRenderer {
  private readonly bounds: DoodleBounds;
  private readonly listener: SceneListener;
  private rastersByView = new Map<string, DoodleRaster>();
  private artworksByData = new Map<DoodleData, Artwork>();
  private scene = EMPTY_SCENE;
  private nextRequest: SceneRequest | null = null;
  private queue = Promise.resolve();

  constructor(bounds: DoodleBounds, listener: SceneListener) {
    this.bounds = bounds;
    this.listener = listener;
  }

  /** Resolves once `request`, or a later one, has been published. */
  requestScene(request: SceneRequest): Promise<void> {
    this.nextRequest = request;
    return this.enqueueTask(async () => {
      const latestRequest = this.nextRequest;
      this.nextRequest = null;
      if (latestRequest) {
        await this.renderScene(latestRequest);
      }
    });
  }

  dispose(): Promise<void> {
    this.nextRequest = null;
    return this.enqueueTask(() => {
      this.keepRasters(new Map());
      this.publishScene(EMPTY_SCENE, new Map(), null);
    });
  }

  private enqueueTask(task: () => Promise<void> | void): Promise<void> {
    this.queue = this.queue.then(task).catch((error: unknown) => this.listener.onError(error));
    return this.queue;
  }

  private async renderScene(request: SceneRequest): Promise<void> {
    const { items, selection, animation, zoom } = request;
    const isFloating = ({ id }: SceneItem) =>
      id === animation?.itemId || (selection?.isMovable && id === selection.itemId);
    const tileItems = items.filter((item) => !isFloating(item)).map(({ data }) => data);

    const rasters = new Map(
      (zoom.scale > 1 ? [NO_ZOOM, zoom] : [NO_ZOOM]).map((view) => this.getRasterEntry(request, view)),
    );
    this.keepRasters(rasters);
    const tiles: RasterTile[] = [];
    for (const raster of rasters.values()) {
      tiles.push(await raster.renderItems(tileItems));
    }

    const artworks = new Map<DoodleData, Artwork>();
    const floatingItems = items.filter(isFloating).map(({ id, data }): FloatingItem => {
      if (data.type === "stroke") {
        return { id, stroke: { ...data, points: decodePoints(data.points) } };
      }
      const artwork = this.artworksByData.get(data) ?? createArtwork(data, this.bounds.space, this.bounds.resources);
      artworks.set(data, artwork);
      return { id, artwork, transform: data.transform, isTraced: data.type === "ai" };
    });
    const [baseTile = null, detailTile = null] = tiles;
    this.publishScene(
      { baseTile, detailTile, floatingItems, animation, selection: this.getSelection(request) },
      artworks,
      request,
    );
  }

  private getSelection({ items, selection }: SceneRequest): Scene["selection"] {
    const data = items.find(({ id }) => id === selection?.itemId)?.data;
    if (!selection || !data) {
      return null;
    }
    const transform = data.type === "stroke" ? null : data.transform;
    return { itemId: selection.itemId, color: selection.color, bounds: this.bounds.getOwnBounds(data), transform };
  }

  private getRasterEntry({ layout, pixelRatio }: SceneRequest, zoom: Zoom): [string, DoodleRaster] {
    const region = zoom === NO_ZOOM ? { x: 0, y: 0, ...layout.space } : getVisibleRect(layout, zoom);
    const pixelScale = getViewScale(layout, zoom) * pixelRatio;
    const view = JSON.stringify([region, pixelScale]);
    return [view, this.rastersByView.get(view) ?? new DoodleRaster(this.bounds, region, pixelScale)];
  }

  private keepRasters(rastersByView: Map<string, DoodleRaster>): void {
    for (const [view, raster] of this.rastersByView) {
      if (!rastersByView.has(view)) {
        raster.dispose();
      }
    }
    this.rastersByView = rastersByView;
  }

  private publishScene(scene: Scene, artworksByData: Map<DoodleData, Artwork>, request: SceneRequest | null): void {
    const tiles = [this.scene.baseTile, this.scene.detailTile]
      .filter((tile) => tile !== null)
      .filter((tile) => tile !== scene.baseTile && tile !== scene.detailTile);
    const artworks = [...this.artworksByData]
      .filter(([data]) => !artworksByData.has(data))
      .map(([, artwork]) => artwork);
    this.scene = scene;
    this.artworksByData = artworksByData;
    this.listener.onScene(scene, { tiles, artworks }, request);
  }
}
