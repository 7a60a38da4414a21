import { isAccessLost } from "@/services/api/errors";
import { getAlbum, listAlbums, listBlockedPeople, listSharedPhotos } from "@/services/api/generated";

import { dropScope, putBlockedPeople, putCurrentAlbums, putSharedPhoto } from "./changes";
import type { SyncContext } from "./context";
import { getAlbumScope, getSharedPhotoScope } from "./scope";

/** Stores each page as it arrives, then drops the albums that are gone. */
export async function refreshAlbums(context: SyncContext): Promise<void> {
  const { api, store } = context;
  const initialAlbums = store.getState().albums;
  const unlistedIds = new Set(initialAlbums.keys());
  let cursor: string | undefined;
  do {
    const { data } = await listAlbums({ client: api, query: { cursor } });
    await store.commit((state) => {
      // An album that was dropped while the page was in flight must not come back.
      const albums = data.items.filter(({ id }) => state.albums.has(id) || !initialAlbums.has(id));
      return [putCurrentAlbums(state, albums)];
    });
    data.items.forEach(({ id }) => unlistedIds.delete(id));
    cursor = data.nextCursor ?? undefined;
  } while (cursor !== undefined);

  // An edit between two pages moves its album to the first page, so only a 404 proves that an album is gone.
  for (const albumId of unlistedIds) {
    await refreshAlbum(context, albumId);
  }
}

export async function refreshAlbum({ api, store }: SyncContext, albumId: string): Promise<void> {
  try {
    const { data } = await getAlbum({ client: api, path: { albumId } });
    await store.commit((state) => [putCurrentAlbums(state, [data])]);
  } catch (error) {
    if (!isAccessLost(error)) {
      throw error;
    }
    await store.commit(() => dropScope(getAlbumScope(albumId)));
  }
}

export async function refreshSharedPhotos({ api, store }: SyncContext): Promise<void> {
  const initialIds = [...store.getState().sharedPhotos.keys()];
  const { data } = await listSharedPhotos({ client: api });
  const unlistedIds = initialIds.filter((photoId) => !data.some(({ photo }) => photo.id === photoId));
  await store.commit(() => [
    ...data.map(putSharedPhoto),
    ...unlistedIds.flatMap((photoId) => dropScope(getSharedPhotoScope(photoId))),
  ]);
}

export async function refreshBlockedPeople({ api, store }: SyncContext): Promise<void> {
  const initialPeople = store.getState().blockedPeople;
  const { data } = await listBlockedPeople({ client: api });
  // A block made while the request was in flight is newer than the response.
  await store.commit((state) => (state.blockedPeople === initialPeople ? [putBlockedPeople(data)] : []));
}
