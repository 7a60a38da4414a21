import hash from "@emotion/hash";

import type { ScenePhoto } from "@/rendering/render-scene";
import type { DoodleData } from "@/services/api/types";

/** An item keeps its `data` object until it changes, so a new stroke costs one hash and not one for each item. */
const dataHashes = new WeakMap<DoodleData, string>();

/** A short string, safe in a file name, that changes when `value` does. */
export function createFingerprint(value: unknown): string {
  return hash(JSON.stringify(value));
}

/** Covers all that decides the pixels of `photo`, and not its signed URLs or upload state. */
export function createPhotoFingerprint({ id, cropOffset, items }: ScenePhoto): string {
  return createFingerprint([id, cropOffset, items.map(({ data }) => data && getDataHash(data))]);
}

function getDataHash(data: DoodleData): string {
  const dataHash = dataHashes.get(data) ?? createFingerprint(data);
  dataHashes.set(data, dataHash);
  return dataHash;
}
