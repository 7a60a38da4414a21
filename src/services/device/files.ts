import { Asset } from "expo-asset";
import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { FilePath, FileStore } from "@/services/interfaces/files";

function getUri(path: FilePath): string {
  const [area, ...segments] = path.split("/");
  return Paths.join(area === "cache" ? Paths.cache : Paths.document, ...segments);
}

/** Creates the parent directories of `path`. */
function prepareFile(path: FilePath): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFiles: FileStore = {
  getUri,
  hasFile: async (path) => new File(getUri(path)).exists,
  readFile: async (path) => new File(getUri(path)).bytes(),
  writeFile: async (path, content) => prepareFile(path).write(content),
  moveFile: async (sourceUri, path) => new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  async deletePath(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) {
      (isDirectory ? new Directory(uri) : new File(uri)).delete();
    }
  },
  async listFiles(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.map((file) => ({
      path: `${directoryPath}/${file.name}`,
      byteCount: file.size,
      modifiedAt: file.lastModified ?? 0,
    }));
  },
  async downloadFile(url, path, signal) {
    // Android streams into the destination, so an interrupted download would look like a complete file.
    const partialFile = await File.downloadFileAsync(url, prepareFile(`${path}.partial`), { idempotent: true, signal });
    await partialFile.move(prepareFile(path), { overwrite: true });
  },
  uploadFile: async ({ url, method, headers, fields, fileFieldName, path, onProgress, signal }) =>
    new File(getUri(path)).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      headers,
      parameters: fields,
      fieldName: fileFieldName,
      mimeType: "image/jpeg",
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      signal,
    }),
};

export async function readDeviceAsset(assetModule: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
