import type { Person } from "@/services/api/types";

import type { DoodleKind, OutboxEntry } from "./operations";
import type { DoodleView } from "./types";

/** Far above any `z` that the server assigns. */
const PROVISIONAL_Z = 2 ** 40;

const pendingItems = new WeakMap<OutboxEntry, DoodleView>();

/** Applies one photo's `entries` over its confirmed items. An item that has not changed keeps its identity. */
export function buildDoodleViews(
  confirmedItems: readonly DoodleView[],
  entries: readonly OutboxEntry<DoodleKind>[],
  userId: string,
  blockedPeople: readonly Person[],
): readonly DoodleView[] {
  if (entries.length === 0 && blockedPeople.length === 0) {
    return confirmedItems;
  }
  const blockedIds = new Set(blockedPeople.map(({ id }) => id));
  const items = new Map(
    confirmedItems.filter(({ authorId }) => !blockedIds.has(authorId)).map((item) => [item.id, item]),
  );
  for (const entry of entries) {
    const current = items.get(entry.itemId);
    if (entry.kind === "deleteDoodle") {
      items.delete(entry.itemId);
    } else if (entry.kind === "addDoodle" ? !current : current) {
      const z = current?.z ?? PROVISIONAL_Z + entry.id;
      const cachedItem = pendingItems.get(entry);
      const item =
        cachedItem?.z === z
          ? cachedItem
          : { id: entry.itemId, photoId: entry.photoId, authorId: userId, z, data: entry.data };
      pendingItems.set(entry, item);
      items.set(item.id, item);
    }
  }
  return [...items.values()];
}
