import { createPosterScene } from "@/rendering/poster";
import { renderScene } from "@/rendering/render-scene";
import { loadRenderResources } from "@/rendering/resources";
import type { Account } from "@/services/account/account";
import { getErrorCode } from "@/services/api/errors";
import type { PosterResponse } from "@/services/api/generated";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";
import { writeRenderedFile } from "@/services/rendered-images/rendered-files";
import { POSTER_SIZE } from "@/utils/poster-layout";

const MAX_POSTER_FILE_COUNT = 8;

/** The poster's 1080x1920 JPEG: this phone's render of its revision, otherwise the uploaded image, otherwise a new render. */
export async function ensurePosterFile(
  services: Pick<Services, "files" | "readAsset" | "readFallbackFonts">,
  { images, cacheDirectory }: Pick<Account, "images" | "cacheDirectory">,
  poster: PosterResponse,
  signal?: AbortSignal,
): Promise<FilePath> {
  const directory: FilePath = `${cacheDirectory}/posters`;
  const name = `Gridoodle-week-${poster.id}-${poster.revision}.jpg`;
  const path: FilePath = `${directory}/${name}`;
  if (await services.files.hasFile(path)) {
    return path;
  }
  if (poster.image) {
    return images.getFile(poster.image);
  }
  images.prefetchImages(poster.photos.map(({ previewKey, previewUrl }) => ({ key: previewKey, url: previewUrl })));
  const content = await renderScene(createPosterScene(poster), {
    longEdge: POSTER_SIZE.height,
    resources: await loadRenderResources(services),
    // No fallback to thumbnails, because the first render of a revision is the one that is kept.
    readImage: (photo) => images.readImage(photo.preview),
    signal,
  });
  return writeRenderedFile(services.files, { directory, name, maxFileCount: MAX_POSTER_FILE_COUNT }, content);
}

/** Resolves with "stale" when the server has revised or deleted the poster since it was rendered. */
export async function uploadPosterFile(
  account: Pick<Account, "uploadFile">,
  { id, revision }: Pick<PosterResponse, "id" | "revision">,
  path: FilePath,
): Promise<"uploaded" | "stale"> {
  try {
    const fields = { revision: String(revision) };
    await account.uploadFile({ method: "PUT", url: `/posters/${id}/image`, fields, fileFieldName: "image", path });
    return "uploaded";
  } catch (error) {
    if (["stale_poster_revision", "poster_not_found"].includes(getErrorCode(error))) {
      return "stale";
    }
    throw error;
  }
}
