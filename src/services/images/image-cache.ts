import pLimit from "p-limit";

import { AppError } from "@/services/api/errors";
import { signMediaUrls } from "@/services/api/generated";
import type { Client } from "@/services/api/generated/client";
import type { StoredImage } from "@/services/api/types";
import { ignoreFailure, runInBackground } from "@/services/background-task";
import type { Database } from "@/services/database/database";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";

import type { ImageReference, PendingImage } from "./types";

const DEFAULT_MAX_BYTE_COUNT = 500 * 1024 * 1024;
const MAX_CONCURRENT_DOWNLOAD_COUNT = 6;
const MAX_CONCURRENT_PREFETCH_COUNT = 2;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const IMAGE_CACHE_MIGRATIONS = ["CREATE TABLE image_uses (path TEXT PRIMARY KEY, used_at INTEGER NOT NULL)"];

interface ImageCacheOptions {
  services: Pick<Services, "files" | "getCurrentTime">;
  api: Client;
  database: Database;
  directory: FilePath;
  maxByteCount?: number;
}

/** Files by object key, so that a new signed URL downloads nothing. The least recently used files are evicted. */
export class ImageCache {
  private readonly verifiedPaths = new Set<FilePath>();
  private readonly uploadedImages = new Map<string, StoredImage>();
  private readonly pendingReads = new Map<string, Promise<FilePath>>();
  private readonly limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);
  private readonly limitPrefetches = pLimit(MAX_CONCURRENT_PREFETCH_COUNT);

  constructor(private readonly options: ImageCacheOptions) {}

  /** The file's URI if it is known to exist, which lets a view show it in its first frame. */
  getCachedUri(reference: ImageReference): string | null {
    const image = this.resolveImage(reference);
    const path = this.getPath(image);
    return "path" in image || this.verifiedPaths.has(path) ? this.options.services.files.getUri(path) : null;
  }

  isAvailableOffline(image: ImageReference): Promise<boolean> {
    return this.options.services.files.hasFile(this.getPath(this.resolveImage(image)));
  }

  /** Downloads the image unless it is on the phone. Concurrent callers share one download. */
  async getFile(reference: ImageReference): Promise<FilePath> {
    const image = this.resolveImage(reference);
    if ("path" in image) {
      return image.path;
    }
    const read = this.pendingReads.get(image.key) ?? this.ensureFile(image);
    this.pendingReads.set(image.key, read);
    return read.finally(() => this.pendingReads.delete(image.key));
  }

  async readImage(image: ImageReference): Promise<Uint8Array> {
    return this.options.services.files.readFile(await this.getFile(image));
  }

  prefetchImages(images: readonly ImageReference[]): void {
    for (const image of images.filter((candidate) => this.getCachedUri(candidate) === null)) {
      runInBackground(this.limitPrefetches(() => this.getFile(image)));
    }
  }

  async saveImage(key: string, content: Uint8Array): Promise<void> {
    const { files } = this.options.services;
    const path = this.getPath({ key });
    try {
      await files.writeFile(path, content);
    } catch (error) {
      // A truncated file would count as cached.
      await files.deletePath(path);
      throw error;
    }
    this.recordUse(path);
    await this.evictFiles();
  }

  /**
   * Copies an uploaded file into the cache. References to `pendingImage` stay valid after its file is deleted.
   * A failed copy does not reject, because that would repeat the upload, and the image can be downloaded.
   */
  async adoptImage(pendingImage: PendingImage, storedImage: StoredImage): Promise<void> {
    await ignoreFailure(this.copyFile(pendingImage.path, storedImage.key));
    this.uploadedImages.set(pendingImage.key, storedImage);
  }

  private async copyFile(path: FilePath, key: string): Promise<void> {
    const { files } = this.options.services;
    // The file is gone if its operation left the outbox during the upload, as when the album is deleted.
    if (await files.hasFile(path)) {
      await this.saveImage(key, await files.readFile(path));
    }
  }

  private resolveImage(image: ImageReference): ImageReference {
    return this.uploadedImages.get(image.key) ?? image;
  }

  private getPath(image: { key: string } | PendingImage): FilePath {
    return "path" in image ? image.path : `${this.options.directory}/${image.key.replaceAll("/", "_")}`;
  }

  private async ensureFile(image: StoredImage): Promise<FilePath> {
    const path = this.getPath(image);
    const isCached = await this.options.services.files.hasFile(path);
    if (!isCached) {
      await this.limitDownloads(() => this.downloadImage(image, path));
    }
    this.recordUse(path);
    // Eviction lists the whole directory, so a burst of downloads does it once, at its end.
    if (!isCached && this.limitDownloads.activeCount === 0) {
      await ignoreFailure(this.evictFiles());
    }
    return path;
  }

  private async downloadImage({ key, url }: StoredImage, path: FilePath): Promise<void> {
    try {
      await this.downloadFile(url, path);
    } catch {
      // The URL has probably expired. If the phone is offline, this request reports it.
      const { data } = await signMediaUrls({ client: this.options.api, body: { keys: [key] } });
      if (!data[0]) {
        throw new AppError("image_unavailable", `The server signed no URL for key=${key}`);
      }
      await this.downloadFile(data[0].url, path);
    }
  }

  private async downloadFile(url: string, path: FilePath): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      await this.options.services.files.downloadFile(url, path, controller.signal);
    } catch (cause) {
      throw new AppError("network", `Download to path=${path} failed`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  /** Does not wait for SQLite, so that an image never waits behind a large sync transaction. */
  private recordUse(path: FilePath): void {
    const { database, services } = this.options;
    this.verifiedPaths.add(path);
    const statement = { sql: "REPLACE INTO image_uses VALUES (?, ?)", parameters: [path, services.getCurrentTime()] };
    runInBackground(database.runTransaction([statement]));
  }

  private async evictFiles(): Promise<void> {
    const { database, directory, services, maxByteCount = DEFAULT_MAX_BYTE_COUNT } = this.options;
    const entries = await services.files.listFiles(directory);
    let excessByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0) - maxByteCount;
    if (excessByteCount <= 0) {
      return;
    }
    const uses = await database.getRows<{ path: string; used_at: number }>("SELECT path, used_at FROM image_uses");
    const useTimes = new Map(uses.map((use) => [use.path, use.used_at]));
    entries.sort((a, b) => (useTimes.get(a.path) ?? a.modifiedAt) - (useTimes.get(b.path) ?? b.modifiedAt));
    // The newest file stays, because its caller is about to read it.
    for (const { path, byteCount } of entries.slice(0, -1)) {
      if (excessByteCount <= 0) {
        return;
      }
      excessByteCount -= byteCount;
      this.verifiedPaths.delete(path);
      await services.files.deletePath(path);
      await database.runTransaction([{ sql: "DELETE FROM image_uses WHERE path = ?", parameters: [path] }]);
    }
  }
}
