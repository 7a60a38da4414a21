/**
 * A path relative to the app's container. Store these and never URIs: iOS moves the container on every app update.
 * The system may delete anything under `cache/`; it never deletes from `documents/`.
 */
export type FilePath = `${"documents" | "cache"}/${string}`;

export interface FileEntry {
  path: FilePath;
  byteCount: number;
  modifiedAt: number;
}

export interface UploadRequest {
  url: string;
  method: "POST" | "PUT";
  headers: Record<string, string>;
  /** Text fields of the multipart body. */
  fields: Record<string, string>;
  fileFieldName: string;
  /** A JPEG file. */
  path: FilePath;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileStore {
  /** A URI for image views and the share sheet. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): Promise<boolean>;
  readFile(path: FilePath): Promise<Uint8Array>;
  writeFile(path: FilePath, content: Uint8Array): Promise<void>;
  /** Moves a temporary file, such as the image converter's output, to `path`. */
  moveFile(sourceUri: string, path: FilePath): Promise<void>;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deletePath(path: FilePath): Promise<void>;
  /** Lists the files directly inside `directory`. */
  listFiles(directory: FilePath): Promise<FileEntry[]>;
  /** Rejects on a network failure or a status outside 2xx, and then leaves no file at `path`. */
  downloadFile(url: string, path: FilePath, signal?: AbortSignal): Promise<void>;
  /** Resolves with any HTTP response; rejects only when none arrived. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}
