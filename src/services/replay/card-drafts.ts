import type { SyncClient } from "@/services/sync/sync-client";

import type { DailyCard, DailyCards } from "./daily-cards";

/** Null unless the photo is a draft. A kept photo that the server refused is not one: it waits among the unsent work. */
export function countDraftDoodles(sync: SyncClient, photoId: string | null): number | null {
  if (photoId === null || sync.findPhoto(photoId)?.kind !== "draft") {
    return null;
  }
  const isRefused = sync.getStatus().refusedOperations.some(({ photo }) => photo?.id === photoId);
  return isRefused ? null : sync.getPhotoItems(null, photoId).length;
}

/** Copies the card's photo into a local draft, and discards the drafts of earlier cards that have no doodles. */
export async function createCardDraft(
  sync: SyncClient,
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
  const photo = await sync.convertPhoto({ sourceUri, source: "card" });
  // Only its card leads to a draft, so the card is written first. A card whose draft is missing creates another.
  await cards.setPhotoId(card.day, photo.photoId);
  await sync.addConvertedPhoto(photo, null);
  return photo.photoId;
}
