import type { Unsubscribe } from "./network";

/** Times are milliseconds since the Unix epoch, as the system reports them: they can be missing or implausible. */
export interface LibraryAsset {
  id: string;
  creationTime: number | null;
  modificationTime: number | null;
  isScreenshot: boolean;
}

export interface LibraryQuery {
  /** The order is descending, with missing values last. */
  orderBy: "creationTime" | "modificationTime";
  offset: number;
  limit: number;
}

/** `missing` covers a deleted photo and one that limited access no longer includes. */
export type AssetAvailability = "local" | "cloud" | "missing";

/** The photos, never the videos, that the app may read. Only `getOriginalUri` downloads an original. */
export interface PhotoLibrary {
  getAssets(query: LibraryQuery): Promise<LibraryAsset[]>;
  /** A URI from which an image view loads a rendition of its own size. */
  getDisplayUri(assetId: string): string;
  getAvailability(assetId: string): Promise<AssetAvailability>;
  /** A URI for the image converter. The system reports no progress for a cloud download and cannot abort it. */
  getOriginalUri(assetId: string): Promise<string>;
  /** `deletedAssetIds` can be incomplete, and a change made while the app is suspended may raise no event. */
  subscribeToChanges(listener: (deletedAssetIds: readonly string[]) => void): Unsubscribe;
  /** With limited access, opens the system sheet in which the user changes the granted photos. */
  selectMorePhotos(): Promise<void>;
}
