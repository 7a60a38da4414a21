import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createPhotoScene } from "@/rendering/photo";
import { renderScene, type ScenePhoto } from "@/rendering/render-scene";
import { loadRenderResources } from "@/rendering/resources";
import type { Account } from "@/services/account/account";
import { runInBackground } from "@/services/background-task";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";
import type { DoodleView } from "@/services/sync/types";

import { createFingerprint, createPhotoFingerprint } from "./fingerprint";
import { ImageReader } from "./image-reader";

const MAX_FILE_COUNT = 500;
const CELL_SIZE = 640;
const LARGE_CELL_SIZE = 1200;

export interface Cell extends ScenePhoto {
  items: readonly DoodleView[];
  isLarge: boolean;
}

/** The file's name holds all other fields, so the directory is its own index after a restart. */
interface CellImage {
  path: FilePath;
  photoId: string;
  itemCount: number;
  itemIdsFingerprint: string;
  fingerprint: string;
}

export function createCellFingerprint(cell: Cell): string {
  return createFingerprint([createPhotoFingerprint(cell), cell.isLarge]);
}

/** False when `image` shows an item that `items` no longer has. It may lack the newest items or their latest edits. */
export function isCellImageValid(image: CellImage, items: Cell["items"]): boolean {
  return image.itemIdsFingerprint === createItemIdsFingerprint(items.slice(0, image.itemCount));
}

/** The latest square render of each photo with its doodles. The least recently rendered files are evicted. */
export class CellImageCache {
  /** By photo ID, oldest first. Null until the directory has been listed. */
  readonly store = createStore<ReadonlyMap<string, CellImage> | null>(() => null);
  private readonly limitRenders = pLimit(1);
  private readonly directory: FilePath;

  constructor(
    private readonly services: Pick<Services, "files" | "readAsset" | "readFallbackFonts">,
    private readonly account: Pick<Account, "images" | "cacheDirectory">,
    private readonly maxFileCount = MAX_FILE_COUNT,
  ) {
    this.directory = `${account.cacheDirectory}/cells`;
    runInBackground(this.limitRenders(() => this.loadImages()));
  }

  async renderCell(cell: Cell, signal?: AbortSignal): Promise<void> {
    const reader = new ImageReader(this.account.images, cell.isLarge ? "preview" : "thumbnail");
    // Outside the queue, so that a slow download delays no other cell.
    const source = await reader.readImage(cell);
    await this.limitRenders(async () => {
      signal?.throwIfAborted();
      const content = await renderScene(createPhotoScene(cell, { isCropped: true }), {
        longEdge: cell.isLarge ? LARGE_CELL_SIZE : CELL_SIZE,
        resources: await loadRenderResources(this.services),
        readImage: async () => source,
        signal,
      });
      const fingerprint = createCellFingerprint({ ...cell, isLarge: cell.isLarge && !reader.hasUsedFallback });
      const name = [cell.id, cell.items.length, createItemIdsFingerprint(cell.items), fingerprint].join("_");
      const path: FilePath = `${this.directory}/${name}.jpg`;
      await this.services.files.writeFile(path, content);
      await this.addImages([parseCellImage(path)]);
    });
  }

  async deleteImage(image: CellImage): Promise<void> {
    const images = new Map(this.store.getState());
    if (images.get(image.photoId) === image) {
      images.delete(image.photoId);
      this.store.setState(images, true);
      await this.services.files.deletePath(image.path);
    }
  }

  private async loadImages(): Promise<void> {
    const entries = await this.services.files.listFiles(this.directory);
    await this.addImages(entries.sort((a, b) => a.modifiedAt - b.modifiedAt).map(({ path }) => parseCellImage(path)));
  }

  private async addImages(newImages: readonly CellImage[]): Promise<void> {
    const candidates = [...(this.store.getState()?.values() ?? []), ...newImages];
    const latestImages = new Map(candidates.map((image) => [image.photoId, image]));
    const keptImages = candidates
      .filter((image) => latestImages.get(image.photoId) === image)
      .slice(-this.maxFileCount);
    this.store.setState(new Map(keptImages.map((image) => [image.photoId, image])), true);
    const keptPaths = new Set(keptImages.map(({ path }) => path));
    for (const { path } of candidates.filter((image) => !keptPaths.has(image.path))) {
      await this.services.files.deletePath(path);
    }
  }
}

const cachesByAccount = new WeakMap<Account, CellImageCache>();

export function getCellImageCache(services: Services, account: Account): CellImageCache {
  const cache = cachesByAccount.get(account) ?? new CellImageCache(services, account);
  cachesByAccount.set(account, cache);
  return cache;
}

function createItemIdsFingerprint(items: Cell["items"]): string {
  return createFingerprint(items.map(({ id }) => id));
}

function parseCellImage(path: FilePath): CellImage {
  const name = path.slice(path.lastIndexOf("/") + 1, path.lastIndexOf("."));
  const [photoId = "", itemCount, itemIdsFingerprint = "", fingerprint = ""] = name.split("_");
  return { path, photoId, itemCount: Number(itemCount), itemIdsFingerprint, fingerprint };
}
