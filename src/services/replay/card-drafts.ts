import type { Account } from "@/services/account/account";

import type { DailyCard, DailyCards } from "./daily-cards";

type Sync = Account["sync"];

/** Null unless the photo is a draft. A kept photo that the server refused is not one: it waits among the unsent work. */
export function countDraftDoodles(sync: Sync, photoId: string | null): number | null {
  if (photoId === null || sync.findPhoto(photoId)?.kind !== "draft") {
    return null;
  }
  const isRefused = sync.getStatus().refusedOperations.some(({ photo }) => photo?.id === photoId);
  return isRefused ? null : sync.getPhotoItems(null, photoId).length;
}

/** Copies the card's photo into a local draft, and discards the drafts of earlier cards that have no doodles. */
export async function createCardDraft(
  sync: Sync,
  cards: DailyCards,
  card: DailyCard,
  sourceUri: string,
): Promise<string> {
  for (const { day, photoId } of await cards.getCopiedCards()) {
    if (photoId && countDraftDoodles(sync, photoId) === 0) {
      await sync.discardDraft(photoId);
      await cards.setPhotoId(day, null);
    }
  }
  const photoId = await sync.createDraftPhoto({ sourceUri, source: "card" });
  await cards.setPhotoId(card.day, photoId);
  return photoId;
}
