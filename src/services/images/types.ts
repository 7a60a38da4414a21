import type { StoredImage } from "@/services/api/types";
import type { FilePath } from "@/services/interfaces/files";

/** A file that has not been uploaded yet. It is outside the cache, so it is never evicted. */
export interface PendingImage {
  key: string;
  path: FilePath;
}

/** `key` identifies the pixels. A signed `url` changes with every response. */
export type ImageReference = StoredImage | PendingImage;
