import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { runInBackground } from "@/services/background-task";
import { type LibraryPhoto, type MonthSummary, PHOTO_PAGE_SIZE } from "@/services/replay/library-index";
import type { Month } from "@/utils/local-dates";

import { REPLAY_QUERY_KEY, useReplayStorage } from "./use-replay-storage";
import { useServices } from "./use-services";

const VISIT_DWELL_MS = 1000;

export interface Library {
  status: "loading" | "ready" | "empty" | "error";
  months: MonthSummary[];
  /** False while the first scan is still finding months. */
  isComplete: boolean;
  /** True when the last scan failed, even if earlier results are shown. */
  hasScanFailed: boolean;
  rescanLibrary: () => void;
}

/** The months of the camera roll. While mounted, it keeps the index current. Requires photo access. */
export function useLibrary(isAccessLimited: boolean): Library {
  const { photoLibrary, lifecycle } = useServices();
  const { getStorage, invalidateQueries } = useReplayStorage();

  const scan = useQuery({
    queryKey: ["libraryScan", isAccessLimited],
    async queryFn({ signal }) {
      const { scanner } = await getStorage();
      await scanner.updateIndex({
        isFullScanRequired: isAccessLimited,
        signal,
        onProgress: invalidateQueries,
      });
      return null;
    },
    retry: false,
  });

  const summary = useQuery({
    queryKey: [REPLAY_QUERY_KEY, "months"],
    async queryFn() {
      const { index, scanner } = await getStorage();
      return { isComplete: await scanner.isIndexComplete(), months: await index.getMonths() };
    },
    staleTime: Infinity,
  });

  async function applyChange(deletedAssetIds: readonly string[]): Promise<void> {
    const { index, scanner } = await getStorage();
    await index.deletePhotos(deletedAssetIds);
    scanner.markStale();
    await scan.refetch({ cancelRefetch: false });
  }

  const handleChange = useEffectEvent((deletedAssetIds: readonly string[]) =>
    runInBackground(applyChange(deletedAssetIds)),
  );
  useEffect(() => photoLibrary.subscribeToChanges((deletedAssetIds) => handleChange(deletedAssetIds)), [photoLibrary]);
  useEffect(() => lifecycle.subscribeToForeground(() => handleChange([])), [lifecycle]);

  const { months = [], isComplete = false } = summary.data ?? {};

  function getStatus(): Library["status"] {
    if (months.length > 0) {
      return "ready";
    }
    if (scan.isError || summary.isError) {
      return "error";
    }
    return isComplete ? "empty" : "loading";
  }

  return {
    status: getStatus(),
    months,
    isComplete,
    hasScanFailed: scan.isError,
    rescanLibrary: () => runInBackground(applyChange([])),
  };
}

export interface LibraryPhotos {
  /** Undefined until the first page is read. While another month loads, these are the previous month's photos. */
  page: { month: Month | null; photos: LibraryPhoto[] } | undefined;
  loadMore: () => void;
}

/** The photos of `month`, or of all months for null, newest first. */
export function useLibraryPhotos(month: Month | null): LibraryPhotos {
  const { getStorage } = useReplayStorage();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [REPLAY_QUERY_KEY, "photos", month],
    async queryFn({ pageParam }) {
      const { index } = await getStorage();
      return { month, photos: await index.getPhotos(month, pageParam, PHOTO_PAGE_SIZE) };
    },
    initialPageParam: 0,
    getNextPageParam: ({ photos }, _pages, offset) =>
      photos.length === PHOTO_PAGE_SIZE ? offset + PHOTO_PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // A month is dropped as soon as the dial leaves it, so memory does not grow with the distance scrubbed.
    gcTime: 0,
  });
  return {
    page: data && { month: data.pages[0]?.month ?? null, photos: data.pages.flatMap(({ photos }) => photos) },
    loadMore() {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}

/** Counts a visit once `month` has stayed on screen for a second. */
export function useMonthVisit(month: Month): void {
  const { getStorage } = useReplayStorage();
  const isFocused = useIsFocused();
  const recordVisit = useEffectEvent((visitedMonth: Month) =>
    runInBackground(getStorage().then(({ index }) => index.recordVisit(visitedMonth))),
  );
  useEffect(() => {
    const timeout = isFocused ? setTimeout(() => recordVisit(month), VISIT_DWELL_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [month, isFocused]);
}

export function useIsInCloud(assetId: string | undefined): boolean {
  const { photoLibrary } = useServices();
  const { data } = useQuery({
    queryKey: ["assetAvailability", assetId],
    queryFn: assetId === undefined ? skipToken : () => photoLibrary.getAvailability(assetId),
    gcTime: 0,
  });
  return data === "cloud";
}
