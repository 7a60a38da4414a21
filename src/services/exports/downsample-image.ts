import { readImageSize } from "@/rendering/image";
import type { Account } from "@/services/account/account";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";

/** Covers a 12 MP photo, which takes 49 MB once decoded. One of 48 MP takes 195 MB, and a third more with mipmaps. */
const MAX_DIRECT_PIXEL_COUNT = 13_000_000;
const JPEG_QUALITY = 0.97;

interface DownsampleContext {
  services: Pick<Services, "files" | "imageConverter" | "createUuid">;
  account: Pick<Account, "cacheDirectory">;
}

/**
 * Reduces a large JPEG to `drawnLongEdge` pixels, and returns any other unchanged. Skia decodes every pixel of a file,
 * whereas the converter downsamples while it decodes.
 */
export async function downsampleLargeImage(
  { services: { files, imageConverter, createUuid }, account }: DownsampleContext,
  content: Uint8Array,
  drawnLongEdge: number,
): Promise<Uint8Array> {
  const { width, height } = readImageSize(content);
  if (width * height <= MAX_DIRECT_PIXEL_COUNT || Math.max(width, height) <= drawnLongEdge) {
    return content;
  }
  const path: FilePath = `${account.cacheDirectory}/downsampled/${createUuid()}.jpg`;
  try {
    await files.writeFile(path, content);
    const options = { maxLongEdge: drawnLongEdge, quality: JPEG_QUALITY };
    const { uri } = await imageConverter.convertToJpeg(files.getUri(path), options);
    await files.moveFile(uri, path);
    return await files.readFile(path);
  } finally {
    await files.deletePath(path);
  }
}
