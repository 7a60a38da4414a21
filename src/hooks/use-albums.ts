import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { persistedQueryOptions } from "@/services/account/query-client";
import { isAlbumRemoval } from "@/services/sync/operations";
import { getAlbumScope } from "@/services/sync/scope";
import type { SyncState } from "@/services/sync/state";
import type { AlbumView, SharedPhotoView } from "@/services/sync/types";

import { useAccount, useSyncValue } from "./use-account";
import { useOpenScope } from "./use-scope";

export interface ListState {
  /** `ready` as soon as the phone has anything to show, even if the last refresh failed. */
  status: "loading" | "ready" | "error";
  error: Error | null;
  /** True only during a call of `refresh`, so that a background refresh shows no spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

export interface AlbumState {
  album: AlbumView | null;
  status: "loading" | "ready" | "error" | "unavailable";
  retry(): void;
}

export function useAlbums(): ListState & { albums: AlbumView[] } {
  const albums = useSyncValue((sync) => sync.getAlbums());
  return { albums, ...useListRefresh("refreshAlbums", albums.length) };
}

export function useSharedPhotos(): ListState & { sharedPhotos: SharedPhotoView[] } {
  const sharedPhotos = useSyncValue((sync) => sync.getSharedPhotos());
  return { sharedPhotos, ...useListRefresh("refreshSharedPhotos", sharedPhotos.length) };
}

export function useAlbum(albumId: string): AlbumState {
  const { sync, images } = useAccount();
  const album = useSyncValue(() => sync.getAlbum(albumId));
  const status = useSyncValue(() => (sync.getAlbum(albumId) ? "ready" : getAbsenceStatus(sync.getState(), albumId)));
  const isOffline = useSyncValue(() => sync.getState().isOffline);
  const photos = album?.photos;
  useOpenScope(getAlbumScope(albumId));

  useEffect(() => {
    if (photos && !isOffline) {
      images.prefetchImages([...photos.map(({ thumbnail }) => thumbnail), ...photos.map(({ preview }) => preview)]);
    }
  }, [images, photos, isOffline]);

  return { album, status, retry: sync.retryNow };
}

function getAbsenceStatus({ connectionStatuses, outbox, isOffline }: SyncState, albumId: string): AlbumState["status"] {
  const connectionStatus = connectionStatuses.get(getAlbumScope(albumId));
  const isBeingRemoved = outbox.some((entry) => entry.albumId === albumId && isAlbumRemoval(entry));
  if (isBeingRemoved || connectionStatus === "unavailable" || connectionStatus === "live") {
    return "unavailable";
  }
  return isOffline || connectionStatus === "failed" ? "error" : "loading";
}

/** The rows live in the sync client. The query only tracks the request, and remembers that one has succeeded. */
function useListRefresh(method: "refreshAlbums" | "refreshSharedPhotos", itemCount: number): ListState {
  const { sync } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch } = useQuery({
    ...persistedQueryOptions,
    queryKey: [method],
    queryFn: () => sync[method]().then(() => true),
  });

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    sync.retryNow();
    await refetch({ cancelRefetch: false });
    setIsRefreshing(false);
  }

  const statusWithoutData = error ? "error" : "loading";
  return { status: data || itemCount > 0 ? "ready" : statusWithoutData, error, isRefreshing, refresh };
}
