import type { DoodleView, PhotoContext } from "@/services/sync/types";

import { useSyncValue } from "./use-account";
import { areDoodlesLoaded } from "./use-doodles";
import { useOpenScope } from "./use-scope";

export interface PhotoState extends Omit<PhotoContext, "photo"> {
  /** `loading` while the stored doodles are read from the phone. `photo` is already set then. */
  status: "loading" | "ready" | "unavailable";
  photo: PhotoContext["photo"] | null;
  items: readonly DoodleView[];
  /** False also during the first download of the doodles, when the user can already draw. */
  areItemsLoaded: boolean;
}

const ABSENT_PHOTO: Omit<PhotoContext, "photo"> & { photo: null } = {
  kind: "album",
  photo: null,
  album: null,
  people: [],
  isReadOnly: true,
  scope: null,
};

export function usePhoto(photoId: string): PhotoState {
  const photoContext = useSyncValue((sync) => sync.findPhoto(photoId)) ?? ABSENT_PHOTO;
  const { scope } = photoContext;
  useOpenScope(scope);
  const items = useSyncValue((sync) => sync.getPhotoItems(scope, photoId));
  const areItemsLoaded = useSyncValue((sync) => scope === null || areDoodlesLoaded(sync.getState(), scope));
  const status = useSyncValue((sync) => (scope === null || sync.getState().doodles.has(scope) ? "ready" : "loading"));
  return { ...photoContext, items, areItemsLoaded, status: photoContext.photo ? status : "unavailable" };
}
