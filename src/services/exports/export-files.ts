import { readImageSize } from "@/rendering/image";
import { createPhotoScene } from "@/rendering/photo";
import { type RenderControls, renderScene, type ScenePhoto } from "@/rendering/render-scene";
import { loadRenderResources } from "@/rendering/resources";
import type { Account } from "@/services/account/account";
import type { ExportResolution } from "@/services/api/types";
import type { ImageReference } from "@/services/images/types";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";
import { createFingerprint, createPhotoFingerprint } from "@/services/rendered-images/fingerprint";
import { ImageReader, isPreviewSufficient } from "@/services/rendered-images/image-reader";
import { writeRenderedFile } from "@/services/rendered-images/rendered-files";

import { downsampleLargeImage } from "./downsample-image";
import type { Keepsake } from "./keepsake";

export const EXPORT_LONG_EDGES: Record<ExportResolution, number> = { standard: 2048, high: 4096 };

const PREVIEW_LONG_EDGE = 1280;
/** From this many photos on, a photo in a preview is about as large as its thumbnail. */
const MIN_THUMBNAIL_IMAGE_COUNT = 4;
const MAX_PREVIEW_COUNT = 24;
/** The app that receives a share may read its file much later. */
const MAX_EXPORT_COUNT = 6;
/** The decoded original and the surface take 4 bytes a pixel each. This covers a phone's 24 MP photos. */
const MAX_FULL_RESOLUTION_PIXEL_COUNT = 25_000_000;

interface ExportContext {
  services: Pick<Services, "files" | "imageConverter" | "createUuid" | "readAsset" | "readFallbackFonts">;
  account: Pick<Account, "images" | "cacheDirectory"> & { sync: Pick<Account["sync"], "uploadExport"> };
}

export interface ExportFile {
  path: FilePath;
  /** True when a photo could not be downloaded and a smaller copy on the phone was used. */
  hasUsedFallback?: boolean;
}

/** Renders the same scene as the export, at the size of a screen. */
export async function createPreviewFile(
  { services, account }: ExportContext,
  { scene, fingerprint }: Keepsake,
  signal?: AbortSignal,
): Promise<FilePath> {
  const directory: FilePath = `${account.cacheDirectory}/previews`;
  const path: FilePath = `${directory}/${fingerprint}.jpg`;
  if (await services.files.hasFile(path)) {
    return path;
  }
  const reader = new ImageReader(
    account.images,
    scene.imageCount >= MIN_THUMBNAIL_IMAGE_COUNT ? "thumbnail" : "preview",
  );
  const resources = await loadRenderResources(services);
  const content = await renderScene(scene, {
    longEdge: PREVIEW_LONG_EDGE,
    resources,
    readImage: reader.readImage,
    signal,
  });
  const name = `${markFallback(fingerprint, reader)}.jpg`;
  return writeRenderedFile(services.files, { directory, name, maxFileCount: MAX_PREVIEW_COUNT }, content);
}

/** With an `albumId`, also queues the file for that album's past exports. Save and then Share render and upload once. */
export async function createExportFile(
  context: ExportContext,
  { keepsake, resolution, albumId }: { keepsake: Keepsake; resolution: ExportResolution; albumId: string | null },
  controls: RenderControls = {},
): Promise<ExportFile> {
  const { services, account } = context;
  const fingerprint = createFingerprint([keepsake.fingerprint, resolution, albumId]);
  const path: FilePath = `${getExportDirectory(account)}/${getExportName(fingerprint)}`;
  if (await services.files.hasFile(path)) {
    return { path };
  }
  const reader = new ImageReader(account.images, resolution === "high" ? "original" : "preview");
  const bytes = await renderScene(keepsake.scene, {
    ...controls,
    longEdge: EXPORT_LONG_EDGES[resolution],
    resources: await loadRenderResources(services),
    async readImage(photo, drawnLongEdge) {
      const content = await reader.readImage(photo, drawnLongEdge);
      return isPreviewSufficient(photo, drawnLongEdge)
        ? content
        : downsampleLargeImage(context, content, drawnLongEdge);
    },
  });
  if (albumId !== null) {
    await account.sync.uploadExport({ albumId, format: keepsake.format, resolution, bytes });
  }
  const savedPath = await writeExportFile(context, markFallback(fingerprint, reader), bytes);
  return { path: savedPath, hasUsedFallback: reader.hasUsedFallback };
}

/** The photo with its doodles at the size of `original`. Without doodles, the original file itself. */
export async function createFullResolutionFile(
  context: ExportContext,
  photo: ScenePhoto,
  original: ImageReference,
  controls: RenderControls = {},
): Promise<ExportFile> {
  const fingerprint = `${createPhotoFingerprint(photo)}-full`;
  const originalContent = await context.account.images.readImage(original);
  if (photo.items.length === 0) {
    return { path: await writeExportFile(context, fingerprint, originalContent) };
  }
  const size = readImageSize(originalContent);
  const scale = Math.min(Math.sqrt(MAX_FULL_RESOLUTION_PIXEL_COUNT / (size.width * size.height)), 1);
  const content = await renderScene(createPhotoScene({ ...photo, ...size }, { isCropped: false }), {
    ...controls,
    longEdge: Math.floor(Math.max(size.width, size.height) * scale),
    resources: await loadRenderResources(context.services),
    readImage: (_photo, drawnLongEdge) => downsampleLargeImage(context, originalContent, drawnLongEdge),
  });
  return { path: await writeExportFile(context, fingerprint, content) };
}

/** A render from smaller copies gets its own name, so that the next attempt does not reuse it as the full-quality file. */
function markFallback(fingerprint: string, { hasUsedFallback }: ImageReader): string {
  return hasUsedFallback ? `${fingerprint}-reduced` : fingerprint;
}

function getExportDirectory({ cacheDirectory }: ExportContext["account"]): FilePath {
  return `${cacheDirectory}/exports`;
}

/** The share sheet shows this name. */
function getExportName(fingerprint: string): string {
  return `Gridoodle-${fingerprint}.jpg`;
}

function writeExportFile(
  { services, account }: ExportContext,
  fingerprint: string,
  content: Uint8Array,
): Promise<FilePath> {
  const file = {
    directory: getExportDirectory(account),
    name: getExportName(fingerprint),
    maxFileCount: MAX_EXPORT_COUNT,
  };
  return writeRenderedFile(services.files, file, content);
}
