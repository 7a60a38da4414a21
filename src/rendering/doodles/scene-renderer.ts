import type { DoodleData } from "@/services/api/types";
import { type CanvasLayout, getViewScale, getVisibleRect, NO_ZOOM, type Zoom } from "@/utils/canvas/view";
import { decodePoints } from "@/utils/point-codec";

import type { Artwork } from "./artwork";
import type { DoodleBounds } from "./bounds";
import { createArtwork } from "./create-artwork";
import { type CheckpointStore, DoodleRaster, type RasterTile, type RasterView } from "./raster";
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
  /** `request` is null when `scene` lacks some of its items, and for the empty scene that follows `dispose`. */
  onScene(scene: Scene, retiredObjects: RetiredObjects, request: SceneRequest | null): void;
  onError(error: unknown): void;
}

function isFloatingItem({ id }: SceneItem, { selection, animation }: SceneContent): boolean {
  return id === animation?.itemId || (id === selection?.itemId && selection.isMovable);
}

function getRasterView({ layout, pixelRatio }: SceneRequest, zoom: Zoom): RasterView {
  return {
    region: zoom === NO_ZOOM ? { x: 0, y: 0, ...layout.space } : getVisibleRect(layout, zoom),
    pixelScale: getViewScale(layout, zoom) * pixelRatio,
  };
}

/** Turns requests into scenes, one at a time. A new request interrupts the previous one after its current step. */
export class SceneRenderer {
  private baseRaster: DoodleRaster | null = null;
  private detailRaster: DoodleRaster | null = null;
  private artworksByData = new Map<DoodleData, Artwork>();
  private scene = EMPTY_SCENE;
  private latestRequest: SceneRequest | null = null;
  private queue = Promise.resolve();

  constructor(
    private readonly bounds: DoodleBounds,
    private readonly listener: SceneListener,
    private readonly checkpointStore?: CheckpointStore,
  ) {}

  /** Resolves once `request` has been published or superseded. */
  requestScene(request: SceneRequest): Promise<void> {
    this.latestRequest = request;
    return this.enqueueTask(() => this.renderScene(request));
  }

  dispose(): Promise<void> {
    this.latestRequest = null;
    return this.enqueueTask(() => {
      this.baseRaster?.dispose();
      this.baseRaster = null;
      this.disposeDetailRaster();
      this.publishScene(EMPTY_SCENE, new Map(), null);
    });
  }

  private enqueueTask(task: () => Promise<void> | void): Promise<void> {
    this.queue = this.queue.then(task).catch((error: unknown) => this.listener.onError(error));
    return this.queue;
  }

  private async renderScene(request: SceneRequest): Promise<void> {
    const tileItems = request.items.filter((item) => !isFloatingItem(item, request)).map(({ data }) => data);
    while (request === this.latestRequest) {
      this.baseRaster = this.ensureRaster(this.baseRaster, getRasterView(request, NO_ZOOM), this.checkpointStore);
      const isBaseComplete = await this.baseRaster.renderStep(tileItems);
      if (isBaseComplete && request.zoom.scale > 1) {
        this.detailRaster = this.ensureRaster(this.detailRaster, getRasterView(request, request.zoom));
        // An incomplete detail tile would hide ink of the base tile.
        if (!(await this.detailRaster.renderStep(tileItems))) {
          continue;
        }
      } else {
        this.disposeDetailRaster();
      }
      this.publishTiles(request, this.baseRaster.getTile(), this.detailRaster?.getTile() ?? null, isBaseComplete);
      if (isBaseComplete) {
        return;
      }
    }
  }

  private ensureRaster(raster: DoodleRaster | null, view: RasterView, store?: CheckpointStore): DoodleRaster {
    if (raster && JSON.stringify(raster.view) === JSON.stringify(view)) {
      return raster;
    }
    const nextRaster = new DoodleRaster(this.bounds, view, store);
    raster?.dispose();
    return nextRaster;
  }

  private disposeDetailRaster(): void {
    this.detailRaster?.dispose();
    this.detailRaster = null;
  }

  private publishTiles(
    request: SceneRequest,
    baseTile: RasterTile,
    detailTile: RasterTile | null,
    isComplete: boolean,
  ): void {
    const artworks = new Map<DoodleData, Artwork>();
    const floatingItems = request.items
      .filter((item) => isFloatingItem(item, request))
      .map(({ id, data }): FloatingItem => {
        if (data.type === "stroke") {
          return { id, stroke: { ...data, points: decodePoints(data.points) } };
        }
        const artwork = this.artworksByData.get(data) ?? createArtwork(data, this.bounds.space, this.bounds.resources);
        artworks.set(data, artwork);
        return { id, artwork, transform: data.transform, isTraced: data.type === "ai" };
      });
    this.publishScene(
      { baseTile, detailTile, floatingItems, animation: request.animation, selection: this.getSelection(request) },
      artworks,
      isComplete ? request : null,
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
