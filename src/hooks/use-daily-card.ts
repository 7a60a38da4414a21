import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

import { countDraftDoodles, createCardDraft } from "@/services/replay/card-drafts";
import type { DailyCard } from "@/services/replay/daily-cards";

import { useAccount, useSyncValue } from "./use-account";
import { useAction, useConfirmedAction } from "./use-action";
import { useOriginalLoader } from "./use-original-loader";
import { REPLAY_QUERY_KEY, useReplayStorage } from "./use-replay-storage";
import { useServices } from "./use-services";
import { useToday } from "./use-today";

/** Undefined while loading, null when there is no card today. The choice waits for the first scan to end. */
export function useDailyCard(isIndexComplete: boolean): DailyCard | null | undefined {
  const { getTimezone } = useServices();
  const { getStorage } = useReplayStorage();
  const today = useToday();
  const { data, isError } = useQuery({
    queryKey: [REPLAY_QUERY_KEY, "card", today],
    queryFn: async () => (await getStorage()).cards.ensureCard(today, getTimezone()),
    enabled: isIndexComplete,
    staleTime: Infinity,
  });
  return isError ? (data ?? null) : data;
}

/** The cards whose draft has doodles and has not been kept, newest first. */
export function useDoodledDrafts(): (DailyCard & { photoId: string })[] {
  const { getStorage } = useReplayStorage();
  const { data: cards = [] } = useQuery({
    queryKey: [REPLAY_QUERY_KEY, "copiedCards"],
    queryFn: async () => (await getStorage()).cards.getCopiedCards(),
    staleTime: Infinity,
  });
  // A string, because a snapshot must keep its identity while it is unchanged.
  const doodledDays = useSyncValue((sync) =>
    cards.flatMap(({ day, photoId }) => (countDraftDoodles(sync, photoId) ? day : [])).join(),
  );
  return cards.flatMap(({ photoId, ...card }) =>
    photoId && doodledDays.includes(card.day) ? { ...card, photoId } : [],
  );
}

export function useCardActions(card: DailyCard) {
  const { sync } = useAccount();
  const { getStorage, invalidateQueries } = useReplayStorage();
  const loader = useOriginalLoader();
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(isFocused);
  useEffect(() => {
    isFocusedRef.current = isFocused;
  }, [isFocused]);

  function showCanvas(photoId: string): void {
    // A slow download must not navigate away from a screen that the user has opened since.
    if (isFocusedRef.current) {
      router.push(`/photos/${photoId}`);
    }
  }

  async function createDraft([sourceUri = ""]: string[]): Promise<string> {
    const photoId = await createCardDraft(sync, (await getStorage()).cards, card, sourceUri);
    await invalidateQueries();
    return photoId;
  }

  function openCanvas(): void {
    if (card.photoId && sync.findPhoto(card.photoId)) {
      showCanvas(card.photoId);
    } else {
      void loader.loadOriginals([card.assetId], createDraft, showCanvas);
    }
  }

  const unsealCard = useAction(async () => {
    await (await getStorage()).cards.markOpened(card.day);
    await invalidateQueries();
    openCanvas();
  });

  const hideCard = useConfirmedAction(
    () => ({
      title: "Don't show this photo again?",
      message: countDraftDoodles(sync, card.photoId)
        ? "It won't be on a card again. Your doodles stay in Drafts."
        : "It won't be on a card again. It stays in your camera roll.",
      confirmLabel: "Don't show again",
    }),
    async () => {
      await (await getStorage()).cards.hideAsset(card.assetId);
      await invalidateQueries();
    },
  );

  return { loader, openCanvas, unsealCard: () => unsealCard.mutate(), hideCard: () => hideCard.mutate() };
}
