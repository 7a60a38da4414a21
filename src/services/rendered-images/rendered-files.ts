import type { FilePath, FileStore } from "@/services/interfaces/files";

/** Writes a file and deletes the oldest other files in `directory` beyond `maxFileCount`. */
export async function writeRenderedFile(
  files: FileStore,
  { directory, name, maxFileCount }: { directory: FilePath; name: string; maxFileCount: number },
  content: Uint8Array,
): Promise<FilePath> {
  const entries = await files.listFiles(directory);
  for (const { path } of entries.sort((a, b) => b.modifiedAt - a.modifiedAt).slice(maxFileCount - 1)) {
    await files.deletePath(path);
  }
  await files.writeFile(`${directory}/${name}`, content);
  return `${directory}/${name}`;
}
