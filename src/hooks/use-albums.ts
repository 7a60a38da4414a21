import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { persistedQueryOptions } from "@/services/account/query-client";
import { ignoreFailure, runInBackground } from "@/services/background-task";
import { isAlbumRemoval } from "@/services/sync/operations";
import { getAlbumScope } from "@/services/sync/scope";
import type { SyncState } from "@/services/sync/state";
import type { AlbumView, SharedPhotoView } from "@/services/sync/types";

import { useAccount, useSyncValue } from "./use-account";
import { useOpenScope } from "./use-scope";

const LIST_QUERY_KEY = "list";
const POLL_INTERVAL_MS = 30_000;

export interface ListState {
  /** `ready` as soon as the phone has anything to show, even if the last refresh failed. */
  status: "loading" | "ready" | "error";
  error: Error | null;
  refresh(): Promise<void>;
}

export interface AlbumState {
  album: AlbumView | null;
  status: "loading" | "ready" | "error" | "unavailable";
  retry(): void;
}

export function useAlbums(): ListState & { albums: AlbumView[] } {
  const { sync } = useAccount();
  const albums = useSyncValue(() => sync.getAlbums());
  const list = useListRefresh("refreshRecentAlbums", albums.length);

  /** A refresh that the user asks for also covers the albums that are long idle. */
  async function refresh(): Promise<void> {
    await Promise.all([list.refresh(), ignoreFailure(sync.refreshAlbums())]);
  }

  return { ...list, albums, refresh };
}

export function useSharedPhotos(): ListState & { sharedPhotos: SharedPhotoView[] } {
  const sharedPhotos = useSyncValue((sync) => sync.getSharedPhotos());
  return { sharedPhotos, ...useListRefresh("refreshSharedPhotos", sharedPhotos.length) };
}

/** The lists have no socket, so their screen refreshes them when it gains focus and polls while it has it. */
export function useListPolling(): void {
  const { sync, queryClient } = useAccount();
  useFocusEffect(
    useCallback(() => {
      function refreshLists(): void {
        if (!sync.getState().isOffline) {
          runInBackground(queryClient.refetchQueries({ queryKey: [LIST_QUERY_KEY] }, { cancelRefetch: false }));
        }
      }
      refreshLists();
      const timer = setInterval(refreshLists, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [sync, queryClient]),
  );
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
function useListRefresh(method: "refreshRecentAlbums" | "refreshSharedPhotos", itemCount: number): ListState {
  const { sync } = useAccount();
  const { data, error, refetch } = useQuery({
    ...persistedQueryOptions,
    queryKey: [LIST_QUERY_KEY, method],
    queryFn: () => sync[method]().then(() => true),
  });

  async function refresh(): Promise<void> {
    sync.retryNow();
    await refetch({ cancelRefetch: false });
  }

  const statusWithoutData = error ? "error" : "loading";
  return { status: data || itemCount > 0 ? "ready" : statusWithoutData, error, refresh };
}
