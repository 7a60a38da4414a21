import type { FilePath, FileStore } from "@/services/interfaces/files";

export interface MemoryFile {
  blob: Blob;
  modifiedAt: number;
}

interface FakeFileStoreOptions {
  fetch: typeof fetch;
  files?: Map<FilePath, MemoryFile>;
  createUri?: (blob: Blob, path: FilePath) => string;
  /** Called after each write and, with null, after each delete. */
  persistFile?: (path: FilePath, blob: Blob | null) => Promise<unknown>;
}

/** An in-memory file system for the browser preview and for tests. */
export function createFakeFileStore({
  fetch,
  files = new Map(),
  createUri = (_blob, path) => `memory://${path}`,
  persistFile,
}: FakeFileStoreOptions): FileStore {
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: FilePath): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`No file exists at path=${path}`);
    }
    return file.blob;
  }

  async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    files.set(path, { blob, modifiedAt: Date.now() });
    await persistFile?.(path, blob);
  }

  async function downloadFile(url: string, path: FilePath, signal?: AbortSignal): Promise<void> {
    const response = await fetch(url, { signal });
    if (!response.ok) {
      throw new Error(`Download to path=${path} failed with status=${response.status}`);
    }
    await writeBlob(path, await response.blob());
  }

  return {
    getUri(path) {
      const blob = files.get(path)?.blob ?? new Blob();
      const uri = uris.get(blob) ?? createUri(blob, path);
      uris.set(blob, uri);
      return uri;
    },
    hasFile: async (path) => files.has(path),
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile: (path, content) => writeBlob(path, new Blob([new Uint8Array(content)], { type: "image/jpeg" })),
    moveFile: async (sourceUri, path) => writeBlob(path, await (await globalThis.fetch(sourceUri)).blob()),
    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
          await persistFile?.(filePath, null);
        }
      }
    },
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf("/")) === directory)
        .map(([path, { blob, modifiedAt }]) => ({ path, byteCount: blob.size, modifiedAt })),
    downloadFile,
    async uploadFile({ url, method, headers, fields, fileFieldName, path, onProgress, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        body.append(name, value);
      }
      body.append(fileFieldName, getBlob(path), "image.jpg");
      // fetch reports no upload progress, so the fake reports the halfway point.
      onProgress?.(0.5);
      const response = await fetch(url, { method, headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
}
