import { ImageFormat } from "@shopify/react-native-skia";

import type { Checkpoint, CheckpointStore, RasterView } from "@/rendering/doodles/raster";
import { openImage } from "@/rendering/image";
import type { DoodleData } from "@/services/api/types";
import { ignoreFailure } from "@/services/background-task";
import type { FilePath, FileStore } from "@/services/interfaces/files";

import { createDataFingerprint, createFingerprint } from "./fingerprint";
import { writeRenderedFile } from "./rendered-files";

/** Increase it when existing item data gives other pixels, as after a change to the ink or a new sticker. */
const RENDERER_VERSION = 1;
const MAX_FILE_COUNT = 24;
/** The last bytes of every complete PNG file: the checksum of its IEND chunk. */
const PNG_TRAILER = [0xae, 0x42, 0x60, 0x82];

/** Checkpoints as PNG files. A name derives from all that decides the pixels, so a file is never stale. */
export class CheckpointFiles implements CheckpointStore {
  private readonly directory: FilePath;

  /** After `signal` aborts, no write starts: the account may be gone, and a write would recreate its directory. */
  constructor(
    private readonly files: FileStore,
    cacheDirectory: FilePath,
    private readonly signal?: AbortSignal,
  ) {
    this.directory = `${cacheDirectory}/checkpoints`;
  }

  readCheckpoint(view: RasterView, items: readonly DoodleData[]): Promise<Checkpoint | null> {
    // The system may delete a cached file at any time, and the caller then draws the items.
    return this.readLongestCheckpoint(view, items).catch(() => null);
  }

  async writeCheckpoint(view: RasterView, checkpoint: Checkpoint): Promise<void> {
    if (!this.signal?.aborted) {
      await ignoreFailure(this.writeCheckpointFile(view, checkpoint));
    }
  }

  private async readLongestCheckpoint(view: RasterView, items: readonly DoodleData[]): Promise<Checkpoint | null> {
    const pathPrefix = `${this.directory}/${getNamePrefix(view, items)}`;
    const paths = (await this.files.listFiles(this.directory)).map(({ path }) => path);
    const [match] = paths
      .filter((path) => path.startsWith(pathPrefix))
      .map((path) => ({ path, items: items.slice(0, parseInt(path.slice(pathPrefix.length), 10)) }))
      .filter((candidate) => candidate.path === `${this.directory}/${getFileName(view, candidate.items)}`)
      .sort((first, second) => second.items.length - first.items.length);
    if (!match) {
      return null;
    }
    const content = await this.files.readFile(match.path);
    // On a phone, Skia decodes a truncated file without an error and leaves its last rows empty.
    const isComplete = content.subarray(-PNG_TRAILER.length).join() === PNG_TRAILER.join();
    return isComplete ? { image: openImage(content), items: match.items } : null;
  }

  private async writeCheckpointFile(view: RasterView, { image, items }: Checkpoint): Promise<void> {
    const file = { directory: this.directory, name: getFileName(view, items), maxFileCount: MAX_FILE_COUNT };
    await writeRenderedFile(this.files, file, image.encodeToBytes(ImageFormat.PNG));
  }
}

/** The same for all checkpoints of one photo and view, so that no other photo's files cost a pass over `items`. */
function getNamePrefix(view: RasterView, items: readonly DoodleData[]): string {
  return `${createFingerprint([RENDERER_VERSION, view, items[0]])}_`;
}

function getFileName(view: RasterView, items: readonly DoodleData[]): string {
  return `${getNamePrefix(view, items)}${items.length}_${createFingerprint(items.map(createDataFingerprint))}.png`;
}
