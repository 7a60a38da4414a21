import { isAccessLost } from "@/services/api/errors";
import { getAlbum, listAlbums, listBlockedPeople, listSharedPhotos } from "@/services/api/generated";
import type { Album } from "@/services/api/types";

import { dropScope, putBlockedPeople, putCurrentAlbums, putSharedPhoto } from "./changes";
import type { SyncContext } from "./context";
import { getAlbumScope, getSharedPhotoScope } from "./scope";

const CHECKPOINT_KEY = "sync.albumListCheckpoint";
const FIRST_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
/** A deletion or a change of members is no edit, so only a full refresh finds it in an album that is long idle. */
const FULL_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Written when a refresh ends. */
interface Checkpoint {
  /** The edit time of the first listed album. */
  lastEditTime: number;
  fullyRefreshedAt: number;
}

export async function refreshRecentAlbums(context: SyncContext): Promise<void> {
  const checkpoint = await context.keyValues.getValue<Checkpoint>(CHECKPOINT_KEY);
  const isUsable =
    checkpoint && context.services.getCurrentTime() - checkpoint.fullyRefreshedAt < FULL_REFRESH_INTERVAL_MS;
  await refreshAlbums(context, isUsable ? checkpoint : null);
}

/** Stores the pages down to `checkpoint`, or all of them, then drops the albums that are gone from those pages. */
export async function refreshAlbums(context: SyncContext, checkpoint: Checkpoint | null = null): Promise<void> {
  const { api, store, services, keyValues } = context;
  const initialAlbums = store.getState().albums;
  const listedAlbums: Album[] = [];
  let cursor: string | undefined;
  let oldestEditTime: number;
  do {
    const limit = cursor === undefined ? FIRST_PAGE_SIZE : MAX_PAGE_SIZE;
    const { data } = await listAlbums({ client: api, query: { cursor, limit } });
    await store.commit((state) => {
      // An album that was dropped while the page was in flight must not come back.
      const albums = data.items.filter(({ id }) => state.albums.has(id) || !initialAlbums.has(id));
      return [putCurrentAlbums(state, albums)];
    });
    listedAlbums.push(...data.items);
    cursor = data.nextCursor ?? undefined;
    oldestEditTime = cursor === undefined ? -Infinity : getEditTime(data.items.at(-1));
  } while (cursor !== undefined && (checkpoint === null || oldestEditTime >= checkpoint.lastEditTime));

  // An edit between two pages moves its album to the first page, so only a 404 proves that an album is gone.
  const listedIds = new Set(listedAlbums.map(({ id }) => id));
  for (const album of initialAlbums.values()) {
    if (!listedIds.has(album.id) && getEditTime(album) > oldestEditTime) {
      await refreshAlbum(context, album.id);
    }
  }
  await keyValues.setValue(CHECKPOINT_KEY, {
    lastEditTime: getEditTime(listedAlbums[0]),
    fullyRefreshedAt: checkpoint?.fullyRefreshedAt ?? services.getCurrentTime(),
  } satisfies Checkpoint);
}

function getEditTime(album: Album | undefined): number {
  return album ? Date.parse(album.lastEditAt) : 0;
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
  const initialPhotos = store.getState().sharedPhotos;
  const { data } = await listSharedPhotos({ client: api });
  const unlistedIds = [...initialPhotos.keys()].filter((photoId) => !data.some(({ photo }) => photo.id === photoId));
  await store.commit(({ sharedPhotos }) => [
    // A photo that was stored or dropped while the request was in flight is newer than the response.
    ...data.filter(({ photo }) => sharedPhotos.get(photo.id) === initialPhotos.get(photo.id)).map(putSharedPhoto),
    ...unlistedIds.flatMap((photoId) => dropScope(getSharedPhotoScope(photoId))),
  ]);
}

export async function refreshBlockedPeople({ api, store }: SyncContext): Promise<void> {
  const initialPeople = store.getState().blockedPeople;
  const { data } = await listBlockedPeople({ client: api });
  // A block made while the request was in flight is newer than the response.
  await store.commit((state) => (state.blockedPeople === initialPeople ? [putBlockedPeople(data)] : []));
}
