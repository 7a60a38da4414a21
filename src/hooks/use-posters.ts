import { type InfiniteData, skipToken, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { persistedQueryOptions } from "@/services/account/query-client";
import { getErrorCode } from "@/services/api/errors";
import { listPosters, type PosterPage, type PosterResponse } from "@/services/api/generated";
import { ensurePosterFile, uploadPosterFile } from "@/services/posters/poster-image";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

const POSTERS_QUERY_KEY = ["posters"];

/** The poster with `posterId`, or the latest one when it is absent or no longer exists, and its neighbours. */
export function usePosters(posterId: string | undefined) {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...persistedQueryOptions,
    queryKey: POSTERS_QUERY_KEY,
    queryFn: async ({ pageParam, signal }) =>
      (await listPosters({ client: api, query: { cursor: pageParam }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
  const posters = data?.posters ?? [];
  const requestedIndex = posters.findIndex(({ id }) => id === posterId);
  const index = Math.max(requestedIndex, 0);
  const missingPosterId = requestedIndex < 0 ? posterId : undefined;
  const isAtLastPoster = index === posters.length - 1;

  // A tab stays mounted, and a notification names a poster that is newer than the stored list.
  useEffect(() => {
    if (isFocused) {
      void refetch({ cancelRefetch: false });
    }
  }, [isFocused, missingPosterId, refetch]);

  useEffect(() => {
    if (isAtLastPoster && hasNextPage && !isFetching && !error) {
      void fetchNextPage();
    }
  }, [isAtLastPoster, hasNextPage, isFetching, error, fetchNextPage]);

  return {
    isLoading: isPending || (missingPosterId !== undefined && isFetching),
    error: data ? null : error,
    retry: () => void refetch(),
    currentWeekPhotoCount: data?.currentWeekPhotoCount ?? 0,
    poster: posters[index],
    laterPoster: posters[index - 1],
    earlierPoster: posters[index + 1],
  };
}

/** Renders the poster as soon as it is shown, so that sharing it takes one tap, and uploads a first render. */
export function usePosterImage(poster: PosterResponse) {
  const services = useServices();
  const account = useAccount();
  const queryClient = useQueryClient();
  const {
    data: path,
    error,
    refetch,
  } = useQuery({
    queryKey: ["posterFile", poster.id, poster.revision],
    async queryFn({ signal }) {
      try {
        return await ensurePosterFile(services, account, poster, signal);
      } catch (fileError) {
        // A later revision has deleted an image. Loading that revision replaces this query before it rejects.
        if (getErrorCode(fileError) === "image_unavailable") {
          await queryClient.invalidateQueries({ queryKey: POSTERS_QUERY_KEY });
        }
        throw fileError;
      }
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  // A query and not a mutation, because the request is idempotent and a failed query is repeated on reconnect.
  useQuery({
    queryKey: ["posterUpload", poster.id, poster.revision],
    queryFn:
      path && !poster.image
        ? async () => {
            const result = await uploadPosterFile(account, poster, path);
            // After "stale" this loads the new revision, which is rendered next.
            await queryClient.invalidateQueries({ queryKey: POSTERS_QUERY_KEY });
            return result;
          }
        : skipToken,
    staleTime: Infinity,
  });

  return { uri: path ? services.files.getUri(path) : null, error: path ? null : error, retry: () => void refetch() };
}

function flattenPages({ pages }: InfiniteData<PosterPage>): {
  posters: PosterResponse[];
  currentWeekPhotoCount: number;
} {
  return { posters: pages.flatMap(({ items }) => items), currentWeekPhotoCount: pages[0]?.currentWeekPhotoCount ?? 0 };
}
