import { AppError } from "@/services/api/errors";
import type { FilePath } from "@/services/interfaces/files";
import type { ConvertedImage } from "@/services/interfaces/image-converter";
import type { Services } from "@/services/interfaces/services";

import type { PendingImage } from "./types";

const PREVIEW_LONG_EDGE = 2048;
const THUMBNAIL_SHORT_EDGE = 512;
const JPEG_QUALITIES = { thumbnail: 0.8, preview: 0.85, original: 0.92 };
const MAX_PIXEL_COUNT = 64_000_000;
/** The server's 60 MB, less an allowance for the rest of the multipart body. */
const MAX_BYTE_COUNT = 59_000_000;
/** The longest edge that Android and iOS decode reliably. */
const MAX_LONG_EDGE = 16_384;

export interface PendingPhotoFiles {
  width: number;
  height: number;
  thumbnail: PendingImage;
  preview: PendingImage;
  original: PendingImage;
}

/** Files that wait for their upload. `directory` is outside the cache, so neither the app nor the system evicts them. */
export class PendingFiles {
  constructor(
    private readonly services: Pick<Services, "files" | "imageConverter">,
    private readonly directory: FilePath,
  ) {}

  /** Converts any image that the phone can read into the three JPEG files of a photo. */
  async importPhoto(photoId: string, sourceUri: string): Promise<PendingPhotoFiles> {
    const images = {
      thumbnail: this.getImage(`${photoId}-thumbnail`),
      preview: this.getImage(`${photoId}-preview`),
      original: this.getImage(`${photoId}-original`),
    };
    try {
      const { width, height } = await this.convertImage(
        sourceUri,
        images.preview,
        PREVIEW_LONG_EDGE,
        JPEG_QUALITIES.preview,
      );
      const longEdge = Math.max(width, height);
      const shortEdge = Math.min(width, height);
      const previewUri = this.services.files.getUri(images.preview.path);
      await this.convertImage(
        previewUri,
        images.thumbnail,
        (THUMBNAIL_SHORT_EDGE * longEdge) / shortEdge,
        JPEG_QUALITIES.thumbnail,
      );
      // The preview's short edge is rounded, so adding 1 gives an aspect ratio that cannot overshoot the limit.
      await this.convertOriginal(sourceUri, images.original, Math.sqrt((MAX_PIXEL_COUNT * longEdge) / (shortEdge + 1)));
      return { width, height, ...images };
    } catch (error) {
      await this.deleteImages(Object.values(images));
      throw error;
    }
  }

  async saveImage(name: string, content: Uint8Array): Promise<PendingImage> {
    const image = this.getImage(name);
    await this.services.files.writeFile(image.path, content);
    return image;
  }

  async deleteImages(images: readonly { path: FilePath }[]): Promise<void> {
    await Promise.all(images.map(({ path }) => this.services.files.deletePath(path)));
  }

  /** Deletes the files that a crash left without an operation. */
  async deleteAllExcept(images: readonly PendingImage[]): Promise<void> {
    const keptPaths = new Set(images.map(({ path }) => path));
    const entries = await this.services.files.listFiles(this.directory);
    await this.deleteImages(entries.filter(({ path }) => !keptPaths.has(path)));
  }

  private getImage(name: string): PendingImage {
    return { key: `pending/${name}`, path: `${this.directory}/${name}.jpg` };
  }

  private async convertOriginal(sourceUri: string, image: PendingImage, maxLongEdge: number): Promise<void> {
    const { width, height } = await this.convertImage(
      sourceUri,
      image,
      Math.min(maxLongEdge, MAX_LONG_EDGE),
      JPEG_QUALITIES.original,
    );
    const entries = await this.services.files.listFiles(this.directory);
    if (entries.some(({ path, byteCount }) => path === image.path && byteCount > MAX_BYTE_COUNT)) {
      await this.convertOriginal(sourceUri, image, Math.max(width, height) * 0.75);
    }
  }

  private async convertImage(
    sourceUri: string,
    image: PendingImage,
    maxLongEdge: number,
    quality: number,
  ): Promise<ConvertedImage> {
    const converted = await this.services.imageConverter
      .convertToJpeg(sourceUri, { maxLongEdge: Math.floor(maxLongEdge), quality })
      .catch((cause: unknown) => {
        throw new AppError("unreadable_image", `Conversion to path=${image.path} failed`, { cause });
      });
    await this.services.files.moveFile(converted.uri, image.path);
    return converted;
  }
}
