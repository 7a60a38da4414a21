import { replaceEqualDeep } from "@tanstack/react-query";
import { shallow } from "zustand/vanilla/shallow";

import type { User } from "@/services/api/types";

import { applyPhotoEntries, buildAlbumView, toPerson, toPhotoView, type ViewContext } from "./album-view";
import { buildDoodleViews } from "./doodle-view";
import type { LocalStore } from "./local-store";
import { groupBy } from "./maps";
import { memoizeSelector, MemoTable } from "./memoize";
import { getPendingEntries, getPhotoIds, isDoodleEntry, isHeldPhoto, isRemovedPhoto } from "./operations";
import { type OutboxPlan, planOutbox } from "./outbox-plan";
import { getAlbumScope, getSharedPhotoScope, type Scope } from "./scope";
import type { ItemsByPhotoId } from "./state";
import { buildSyncStatus } from "./status-view";
import type { AlbumView, DoodleView, PendingExport, PhotoContext, SharedPhotoView, SyncStatus } from "./types";

const NO_ITEMS: readonly DoodleView[] = [];

export type CurrentUser = User & { isPremium: boolean };

/** The outbox applied over confirmed state. A result keeps its identity until its content changes. */
export interface Views {
  getCurrentUser(): CurrentUser;
  /** Most recently edited first. */
  getAlbums(): AlbumView[];
  getAlbum(albumId: string): AlbumView | null;
  getSharedPhotos(): SharedPhotoView[];
  findPhoto(photoId: string): PhotoContext | null;
  /** In stacking order. Confirmed items are included only while `scope` is open. */
  getPhotoItems(scope: Scope | null, photoId: string): readonly DoodleView[];
  getAlbumItems(albumId: string): ItemsByPhotoId;
  getPendingExports(albumId: string): PendingExport[];
  getStatus(): SyncStatus;
  getOutboxPlan(): OutboxPlan;
}

export function createViews(store: LocalStore, getCurrentTime: () => number): Views {
  const { getState } = store;
  const albumViews = new MemoTable<AlbumView | null>();
  const photoContexts = new MemoTable<PhotoContext | null>();
  const photoItems = new MemoTable<readonly DoodleView[]>();
  const albumItems = new MemoTable<ItemsByPhotoId>();
  const pendingExports = new MemoTable<PendingExport[]>();

  // Without this, the cached views would keep the doodles of every album that was ever open in memory.
  store.subscribe((state, previousState) => {
    for (const [scope, { itemsByPhotoId }] of previousState.doodles) {
      if (!state.doodles.has(scope)) {
        albumItems.deleteResult(scope);
        itemsByPhotoId.forEach((_, photoId) => photoItems.deleteResult(`${scope}/${photoId}`));
      }
    }
  });

  function isPremium(): boolean {
    const { tier, premiumUntil } = getState().user;
    return tier === "premium" && premiumUntil !== null && Date.parse(premiumUntil) > getCurrentTime();
  }

  const getCurrentUser = memoizeSelector<CurrentUser>(
    () => [getState().user, isPremium()],
    (previous) => replaceEqualDeep(previous, { ...getState().user, isPremium: isPremium() }),
  );

  const getEntries = memoizeSelector(
    () => [getState().outbox],
    () => {
      const { outbox } = getState();
      const doodleEntries = outbox.filter(isDoodleEntry).filter(({ refusalCode }) => refusalCode === null);
      return {
        requestEntries: outbox.filter((entry) => !isDoodleEntry(entry)),
        doodlesByPhotoId: groupBy(doodleEntries, ({ photoId }) => photoId),
      };
    },
  );

  function getViewContext(): ViewContext {
    const user = getCurrentUser();
    return { user, isPremium: user.isPremium, uploads: getState().uploads };
  }

  const getHeldPhotos = memoizeSelector(
    () => [getEntries().requestEntries, getCurrentUser()],
    () => {
      const { requestEntries } = getEntries();
      const additions = requestEntries.filter(isHeldPhoto).filter((entry) => !isRemovedPhoto(entry));
      const photos = additions.flatMap(({ photoId }) => {
        const entries = requestEntries.filter((entry) => getPhotoIds(entry).includes(photoId));
        return applyPhotoEntries([], entries, getViewContext());
      });
      return new Map(photos.map((photo) => [photo.id, photo]));
    },
  );

  const getAlbums = memoizeSelector<AlbumView[]>(
    () => [getState().albums, getEntries().requestEntries, getState().uploads, getCurrentUser()],
    (previous) => {
      const { albums, uploads } = getState();
      const entriesByAlbumId = groupBy(getPendingEntries(getEntries().requestEntries), ({ albumId }) => albumId);
      const views = [...new Set([...albums.keys(), ...entriesByAlbumId.keys()])]
        .filter((albumId) => albumId !== null)
        .flatMap((albumId) => {
          const album = albums.get(albumId);
          const entries = entriesByAlbumId.get(albumId) ?? [];
          const inputs = [album, entries, entries.map(({ id }) => uploads.get(id)), getCurrentUser()];
          const view = albumViews.getResult(albumId, inputs, (previousView) =>
            replaceEqualDeep(previousView, buildAlbumView(album, entries, getViewContext())),
          );
          return view ? { view, editedAt: Date.parse(view.lastEditAt) } : [];
        })
        .sort((a, b) => b.editedAt - a.editedAt)
        .map(({ view }) => view);
      return previous && shallow(previous, views) ? previous : views;
    },
  );

  const getAlbum: Views["getAlbum"] = (albumId) => getAlbums().find(({ id }) => id === albumId) ?? null;

  const getSharedPhotos = memoizeSelector<SharedPhotoView[]>(
    () => [getState().sharedPhotos],
    (previous) =>
      replaceEqualDeep(
        previous,
        [...getState().sharedPhotos.values()]
          .map((sharedPhoto) => ({ ...sharedPhoto, photo: toPhotoView(sharedPhoto.photo) }))
          .sort((a, b) => Date.parse(b.photo.addedAt) - Date.parse(a.photo.addedAt)),
      ),
  );

  function buildPhotoContext(photoId: string): PhotoContext | null {
    for (const album of getAlbums()) {
      const photo = album.photos.find(({ id }) => id === photoId);
      if (photo) {
        const people = [...album.members, ...album.otherAuthors];
        return { kind: "album", photo, album, people, isReadOnly: album.isReadOnly, scope: getAlbumScope(album.id) };
      }
    }
    const currentPerson = toPerson(getCurrentUser());
    const shared = getSharedPhotos().find(({ photo }) => photo.id === photoId);
    if (shared) {
      const people = [
        ...new Map([currentPerson, shared.sharedBy, ...shared.authors].map((person) => [person.id, person])).values(),
      ];
      const { photo, isReadOnly } = shared;
      return { kind: "shared", photo, album: null, people, isReadOnly, scope: getSharedPhotoScope(photoId) };
    }
    const photo = getHeldPhotos().get(photoId);
    return photo
      ? { kind: "draft", photo, album: null, people: [currentPerson], isReadOnly: false, scope: null }
      : null;
  }

  const getPhotoItems: Views["getPhotoItems"] = (scope, photoId) => {
    const { doodles, user, blockedPeople } = getState();
    const confirmedItems = (scope && doodles.get(scope)?.itemsByPhotoId.get(photoId)) ?? NO_ITEMS;
    const entries = getEntries().doodlesByPhotoId.get(photoId) ?? [];
    return photoItems.getResult(`${scope}/${photoId}`, [confirmedItems, entries, blockedPeople], () =>
      buildDoodleViews(confirmedItems, entries, user.id, blockedPeople),
    );
  };

  const getOutboxPlan = memoizeSelector(
    () => [getState().outbox],
    () => planOutbox(getState().outbox),
  );

  return {
    getCurrentUser,
    getAlbums,
    getAlbum,
    getSharedPhotos,
    getPhotoItems,
    getOutboxPlan,
    findPhoto: (photoId) =>
      photoContexts.getResult(photoId, [getAlbums(), getSharedPhotos(), getHeldPhotos()], (previous) =>
        replaceEqualDeep(previous, buildPhotoContext(photoId)),
      ),
    getAlbumItems(albumId) {
      const scope = getAlbumScope(albumId);
      const photoIds = getAlbum(albumId)?.photos.map(({ id }) => id) ?? [];
      const itemLists = photoIds.map((photoId) => getPhotoItems(scope, photoId));
      return albumItems.getResult(
        scope,
        [photoIds, itemLists],
        () => new Map(photoIds.map((photoId) => [photoId, getPhotoItems(scope, photoId)])),
      );
    },
    getPendingExports(albumId) {
      const { uploads } = getState();
      const entries = getEntries().requestEntries.filter((entry) => entry.kind === "uploadExport");
      return pendingExports.getResult(albumId, [entries, uploads], (previous) =>
        replaceEqualDeep(
          previous,
          entries
            .filter((entry) => entry.albumId === albumId)
            .map(({ id, exportId, format, resolution, image, createdAt, refusalCode }): PendingExport => {
              const upload = uploads.get(id) ?? { status: refusalCode === null ? "queued" : "failed" };
              const timestamp = new Date(createdAt).toISOString();
              return { id: exportId, albumId, format, resolution, image, upload, createdAt: timestamp };
            }),
        ),
      );
    },
    getStatus: memoizeSelector<SyncStatus>(
      () => [getOutboxPlan(), getState().isOffline],
      (previous) => replaceEqualDeep(previous, buildSyncStatus(getState(), getOutboxPlan(), getHeldPhotos())),
    ),
  };
}
