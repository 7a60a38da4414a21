import type { FilePath } from "@/services/interfaces/files";

import type { MemoryFile } from "../files.fake";

const CACHE_NAME = "files";

/** The fake file system's content. It is mirrored to the browser's Cache Storage, so a reload acts as a restart. */
export const storedFiles = new Map<FilePath, MemoryFile>();

export async function loadStoredFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1)) as FilePath;
      storedFiles.set(path, { blob: await response.blob(), modifiedAt: Date.now() });
    }
  }
}

export async function persistFile(path: FilePath, blob: Blob | null): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const url = `/${encodeURIComponent(path)}`;
  await (blob ? cache.put(url, new Response(blob)) : cache.delete(url));
}
