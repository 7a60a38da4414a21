import hash from "@emotion/hash";

import type { ScenePhoto } from "@/rendering/render-scene";
import type { DoodleData } from "@/services/api/types";

/** An item keeps its `data` object until it changes, so a new stroke costs one hash and not one for each item. */
const fingerprintsByData = new WeakMap<DoodleData, string>();

/** A short string, safe in a file name, that changes when `value` does. */
export function createFingerprint(value: unknown): string {
  return hash(JSON.stringify(value));
}

/** Covers all that decides the pixels of `photo`, and not its signed URLs or upload state. */
export function createPhotoFingerprint({ id, cropOffset, items }: ScenePhoto): string {
  return createFingerprint([id, cropOffset, items.map(({ data }) => data && createDataFingerprint(data))]);
}

export function createDataFingerprint(data: DoodleData): string {
  const fingerprint = fingerprintsByData.get(data) ?? createFingerprint(data);
  fingerprintsByData.set(data, fingerprint);
  return fingerprint;
}
