import { AppError } from "@/services/api/errors";
import type { PhotoLibrary } from "@/services/interfaces/photo-library";

/** Calls `onDownloadStart` if the original must first come from the cloud. */
export async function loadOriginalUri(
  photoLibrary: PhotoLibrary,
  assetId: string,
  onDownloadStart: () => void,
): Promise<string> {
  const availability = await photoLibrary.getAvailability(assetId);
  if (availability === "missing") {
    throw new AppError("asset_missing", `The library has no asset with assetId=${assetId}`);
  }
  if (availability === "cloud") {
    onDownloadStart();
  }
  try {
    return await photoLibrary.getOriginalUri(assetId);
  } catch (error) {
    const code = availability === "cloud" ? "cloud_download_failed" : "unreadable_image";
    throw new AppError(code, `Cannot read the original of assetId=${assetId}`, { cause: error });
  }
}
