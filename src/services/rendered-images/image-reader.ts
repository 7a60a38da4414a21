import type { ScenePhoto } from "@/rendering/render-scene";
import { getErrorCode } from "@/services/api/errors";
import type { ImageCache } from "@/services/images/image-cache";
import type { ImageReference } from "@/services/images/types";

const QUALITIES = ["original", "preview", "thumbnail"] as const;

export type ImageQuality = (typeof QUALITIES)[number];

/** True when the preview has at least `drawnLongEdge` pixels, so that the original would add no detail. */
export function isPreviewSufficient(photo: ScenePhoto, drawnLongEdge: number): boolean {
  return drawnLongEdge <= Math.max(photo.width, photo.height);
}

/**
 * Reads each photo in `quality`, or in the best lower quality on the phone when the download fails. An original is read
 * only where it adds detail.
 */
export class ImageReader {
  /** True once a photo was read in a lower quality than it has on the server. */
  hasUsedFallback = false;

  constructor(
    private readonly images: Pick<ImageCache, "readImage" | "isAvailableOffline">,
    private readonly quality: ImageQuality,
  ) {}

  readonly readImage = async (photo: ScenePhoto, drawnLongEdge = Infinity): Promise<Uint8Array> => {
    const bestQuality =
      this.quality === "original" && isPreviewSufficient(photo, drawnLongEdge) ? "preview" : this.quality;
    const [preferredImage = photo.thumbnail, ...smallerImages] = QUALITIES.slice(QUALITIES.indexOf(bestQuality))
      .map((quality) => photo[quality])
      .filter((image) => image !== null);
    // After one failed download the rest would each wait for the same timeout.
    const cachedImage = this.hasUsedFallback ? await this.findCachedImage([preferredImage, ...smallerImages]) : null;
    try {
      return await this.images.readImage(cachedImage ?? preferredImage);
    } catch (error) {
      const fallbackImage = getErrorCode(error) === "unknown" ? null : await this.findCachedImage(smallerImages);
      if (!fallbackImage) {
        throw error;
      }
      this.hasUsedFallback = true;
      return this.images.readImage(fallbackImage);
    }
  };

  private async findCachedImage(candidates: readonly ImageReference[]): Promise<ImageReference | null> {
    for (const image of candidates) {
      if (await this.images.isAvailableOffline(image)) {
        return image;
      }
    }
    return null;
  }
}
