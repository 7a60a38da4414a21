import type { LibraryAsset, LibraryQuery, PhotoLibrary } from "@/services/interfaces/photo-library";

export interface FakeAsset extends Partial<LibraryAsset> {
  id: string;
  isInCloud?: boolean;
}

export interface FakePhotoLibraryOptions {
  /** The assets cycle through these images. */
  imageUris: () => Promise<string[]>;
  /** Replaces the generated assets. */
  assets?: FakeAsset[];
  photoCount?: number;
  yearCount?: number;
  /** The creation time of the newest generated asset. */
  newestTime?: number;
  /** Makes every generated asset cloud-only. */
  isInCloud?: boolean;
  /** Simulates limited access to this many assets. `selectMorePhotos` grants a few more. */
  grantedCount?: number;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  queries: (LibraryQuery & { resultCount: number })[];
  /** The cloud-only assets whose download was requested. */
  downloadedAssetIds: string[];
  /** Awaited by each query and each cloud download. Replace them to delay or fail the call. */
  interceptQuery: (query: LibraryQuery) => Promise<void>;
  interceptDownload: (assetId: string) => Promise<void>;
  /** Changes the library without an event, as happens while the app is suspended. */
  setAssets(assets: FakeAsset[]): void;
  getAllAssets(): FakeAsset[];
  emitChange(deletedAssetIds?: string[]): void;
}

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;
const SELECT_MORE_COUNT = 6;

/** Spreads the assets unevenly, newest first, so that months differ in size. */
function generateAssets(options: FakePhotoLibraryOptions): FakeAsset[] {
  const { photoCount = 3000, yearCount = 10, newestTime = Date.now(), isInCloud } = options;
  return Array.from({ length: photoCount }, (_, index) => {
    const fraction = index / photoCount;
    const age = (fraction + Math.sin(fraction * 90) / 130) * yearCount * YEAR_MS;
    return { id: `asset-${index}`, creationTime: Math.round(newestTime - age), isInCloud };
  });
}

function completeAsset(asset: FakeAsset): LibraryAsset {
  const { id, creationTime = null, modificationTime = creationTime, isScreenshot = false } = asset;
  return { id, creationTime, modificationTime, isScreenshot };
}

export function createFakePhotoLibrary(options: FakePhotoLibraryOptions): FakePhotoLibrary {
  const listeners = new Set<(deletedAssetIds: readonly string[]) => void>();
  const sortedAssets = new Map<LibraryQuery["orderBy"], LibraryAsset[]>();
  let assets = options.assets ?? generateAssets(options);
  let grantedCount = options.grantedCount ?? Infinity;
  let imageUris: string[] = [];

  async function loadImageUris(): Promise<void> {
    if (imageUris.length === 0) {
      imageUris = await options.imageUris();
    }
  }
  // A cached index is shown before the first query. After a failure here, that query loads the URIs again.
  void Promise.allSettled([loadImageUris()]);

  function getSortedAssets(orderBy: LibraryQuery["orderBy"]): LibraryAsset[] {
    const sorted =
      sortedAssets.get(orderBy) ??
      assets
        .slice(0, grantedCount)
        .map(completeAsset)
        .sort((first, second) => (second[orderBy] ?? -1) - (first[orderBy] ?? -1));
    sortedAssets.set(orderBy, sorted);
    return sorted;
  }

  const findAsset = (assetId: string) => assets.slice(0, grantedCount).find(({ id }) => id === assetId);

  const library: FakePhotoLibrary = {
    queries: [],
    downloadedAssetIds: [],
    interceptQuery: async () => {},
    interceptDownload: async () => {},
    async getAssets(query) {
      await loadImageUris();
      // A native call returns in a later task, which lets the screen render between two pages of a scan.
      await new Promise((resolve) => setTimeout(resolve));
      await library.interceptQuery(query);
      const page = getSortedAssets(query.orderBy).slice(query.offset, query.offset + query.limit);
      library.queries.push({ ...query, resultCount: page.length });
      return page;
    },
    getDisplayUri: (assetId) => imageUris[Number(assetId.replaceAll(/\D/g, "")) % imageUris.length] ?? "",
    async getAvailability(assetId) {
      const asset = findAsset(assetId);
      if (!asset) {
        return "missing";
      }
      return asset.isInCloud ? "cloud" : "local";
    },
    async getOriginalUri(assetId) {
      const asset = findAsset(assetId);
      if (!asset) {
        throw new Error(`No asset has assetId=${assetId}`);
      }
      if (asset.isInCloud) {
        library.downloadedAssetIds.push(assetId);
        await library.interceptDownload(assetId);
        asset.isInCloud = false;
      }
      await loadImageUris();
      return library.getDisplayUri(assetId);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async selectMorePhotos() {
      grantedCount += SELECT_MORE_COUNT;
      sortedAssets.clear();
      library.emitChange();
    },
    setAssets(newAssets) {
      assets = newAssets;
      sortedAssets.clear();
    },
    getAllAssets: () => assets,
    emitChange: (deletedAssetIds = []) => listeners.forEach((listener) => listener(deletedAssetIds)),
  };
  return library;
}
