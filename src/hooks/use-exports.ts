import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { persistedQueryOptions } from "@/services/account/query-client";
import { listExportsOptions } from "@/services/api/generated/@tanstack/react-query.gen";
import type { ExportFormat, ExportResolution } from "@/services/api/types";
import { createPreviewFile } from "@/services/exports/export-files";
import type { Keepsake } from "@/services/exports/keepsake";
import type { ImageReference } from "@/services/images/types";
import { getAlbumScope } from "@/services/sync/scope";
import type { AlbumView } from "@/services/sync/types";

import { useAccount, useSyncValue } from "./use-account";
import { useServices } from "./use-services";
import { usePendingExports } from "./use-sync-status";

export interface PastExport {
  id: string;
  format: ExportFormat;
  resolution: ExportResolution;
  createdAt: string;
  image: ImageReference;
  thumbnail: ImageReference;
  isUploaded: boolean;
}

/** Keeps the previous preview while the next one renders. */
export function useKeepsakePreview(keepsake: Keepsake) {
  const services = useServices();
  const account = useAccount();
  return useQuery({
    queryKey: ["keepsakePreview", keepsake.fingerprint],
    queryFn: async ({ signal }) => ({
      uri: services.files.getUri(await createPreviewFile({ services, account }, keepsake, signal)),
      size: keepsake.scene.size,
    }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** True when the album has doodles that this phone has never downloaded. */
export function useHasMissingDoodles(album: AlbumView): boolean {
  const isNeverLoaded = useSyncValue((sync) => sync.getState().doodles.get(getAlbumScope(album.id))?.cursor === null);
  return isNeverLoaded && album.photos.some(({ doodleCount }) => doodleCount > 0);
}

/** Newest first, with the exports that still wait for their upload. Offline, the list is the last one loaded. */
export function usePastExports(albumId: string) {
  const { api } = useAccount();
  const pendingExports = usePendingExports(albumId);
  const { data, error, isFetching, refetch } = useQuery({
    ...listExportsOptions({ client: api, path: { albumId } }),
    ...persistedQueryOptions,
  });
  const uploadedExports = (data ?? []).map((item) => ({
    ...item,
    image: { key: item.imageKey, url: item.imageUrl },
    thumbnail: { key: item.thumbnailKey, url: item.thumbnailUrl },
    isUploaded: true,
  }));
  const queuedExports = pendingExports
    .filter(({ id }) => !uploadedExports.some((item) => item.id === id))
    .map((item) => ({ ...item, thumbnail: item.image, isUploaded: false }))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const pastExports: PastExport[] = [...queuedExports, ...uploadedExports];
  return { pastExports, isLoading: isFetching, error: data ? null : error, retry: () => void refetch() };
}

export function usePastExport(
  albumId: string,
  exportId: string,
): { pastExport: PastExport | null; isLoading: boolean } {
  const { pastExports, isLoading } = usePastExports(albumId);
  return { pastExport: pastExports.find(({ id }) => id === exportId) ?? null, isLoading };
}

export function useExportImage({ image }: PastExport) {
  const { files } = useServices();
  const { images } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ["exportImage", image.key],
    queryFn: async () => files.getUri(await images.getFile(image)),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { uri: data ?? null, error: data ? null : error, retry: () => void refetch() };
}
