import type { KeyValues } from "@/services/database/key-values";
import type { Services } from "@/services/interfaces/services";

import type { LibraryIndex } from "./library-index";

const PAGE_SIZE = 500;
const PAGES_PER_REPORT = 10;
/** A partial scan misses an old photo that was swapped for another old one. A full scan corrects that. */
const FULL_SCAN_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
const CHECKPOINT_KEY = "replay.scanCheckpoint";

/** Written when a scan ends. */
interface Checkpoint {
  scannedAt: number;
  fullyScannedAt: number;
  timezone: string;
}

interface ScanOptions {
  /** With limited access, old photos are added and removed without being modified. */
  isFullScanRequired: boolean;
  signal: AbortSignal;
  /** Called when the index has new content. The scan waits for it, so that the screen's reads go before more writes. */
  onProgress: () => Promise<void>;
}

/** Keeps the index equal to the system library, reading the most recently modified photos first. */
export class LibraryScanner {
  private isStale = false;

  constructor(
    private readonly index: LibraryIndex,
    private readonly keyValues: KeyValues,
    private readonly services: Pick<Services, "photoLibrary" | "getCurrentTime" | "getTimezone">,
  ) {}

  /** False until the first scan has reached the end of the library. */
  async isIndexComplete(): Promise<boolean> {
    return (await this.keyValues.getValue(CHECKPOINT_KEY)) !== null;
  }

  /** Makes a running `updateIndex` scan once more. Restarting it on each change could keep it from ever ending. */
  markStale(): void {
    this.isStale = true;
  }

  /** Returns without further writes once `signal` is aborted. */
  async updateIndex(options: ScanOptions): Promise<void> {
    do {
      this.isStale = false;
      await this.scanLibrary(options);
    } while (this.isStale && !options.signal.aborted);
  }

  private async scanLibrary({ isFullScanRequired, signal, onProgress }: ScanOptions): Promise<void> {
    const { photoLibrary, getCurrentTime, getTimezone } = this.services;
    const photoCount = await this.index.getPhotoCount();
    const context = { scanId: await this.index.createScanId(), now: getCurrentTime(), timezone: getTimezone() };
    const checkpoint = await this.keyValues.getValue<Checkpoint>(CHECKPOINT_KEY);
    // Null when a full scan is required.
    let baseline = !isFullScanRequired && photoCount > 0 && isCheckpointUsable(checkpoint, context) ? checkpoint : null;

    if (photoCount === 0) {
      // The dial opens on the newest month, which the most recently modified photos need not belong to.
      const newestAssets = await photoLibrary.getAssets({ orderBy: "creationTime", offset: 0, limit: PAGE_SIZE });
      if (signal.aborted) {
        return;
      }
      await this.index.saveAssets(newestAssets, { ...context, scanId: context.scanId - 1 });
      await onProgress();
    }

    for (let pageIndex = 0; ; pageIndex++) {
      const offset = pageIndex * PAGE_SIZE;
      const assets = await photoLibrary.getAssets({ orderBy: "modificationTime", offset, limit: PAGE_SIZE });
      if (signal.aborted) {
        return;
      }
      await this.index.saveAssets(assets, context);
      if (assets.length < PAGE_SIZE) {
        await this.index.deleteUnscannedPhotos(context.scanId);
        baseline = null;
        break;
      }
      const oldestModificationTime = assets.at(-1)?.modificationTime ?? 0;
      if (baseline && oldestModificationTime < baseline.scannedAt) {
        await this.index.deleteUnscannedPhotos(context.scanId, oldestModificationTime);
        if (await this.isPhotoCountCorrect()) {
          break;
        }
        baseline = null;
      }
      if (pageIndex % PAGES_PER_REPORT === 0) {
        await onProgress();
      }
    }

    if (signal.aborted) {
      return;
    }
    await this.keyValues.setValue(CHECKPOINT_KEY, {
      scannedAt: context.now,
      fullyScannedAt: baseline?.fullyScannedAt ?? context.now,
      timezone: context.timezone,
    } satisfies Checkpoint);
    await onProgress();
  }

  /** The library has no count method, but it has N photos exactly when one photo follows the first N - 1. */
  private async isPhotoCountCorrect(): Promise<boolean> {
    const photoCount = await this.index.getPhotoCount();
    const query = { orderBy: "modificationTime", offset: photoCount - 1, limit: 2 } as const;
    return (await this.services.photoLibrary.getAssets(query)).length === 1;
  }
}

function isCheckpointUsable(
  checkpoint: Checkpoint | null,
  { now, timezone }: { now: number; timezone: string },
): boolean {
  return checkpoint?.timezone === timezone && now - checkpoint.fullyScannedAt < FULL_SCAN_INTERVAL_MS;
}
