import type { DoodleData } from "@/services/api/types";

/** Null stands for an item that does not exist: `before` of an add, and `after` of a delete. */
export interface DoodleChange {
  itemId: string;
  before: DoodleData | null;
  after: DoodleData | null;
}

export type HistoryDirection = "undo" | "redo";

/** Each stack holds the changes to apply, the next one last. */
export type History = Record<HistoryDirection, readonly DoodleChange[]>;

export const EMPTY_HISTORY: History = { undo: [], redo: [] };

const MAX_UNDO_COUNT = 200;

function invertChange({ itemId, before, after }: DoodleChange): DoodleChange {
  return { itemId, before: after, after: before };
}

export function recordChange(history: History, change: DoodleChange): History {
  return { undo: [...history.undo, invertChange(change)].slice(-MAX_UNDO_COUNT), redo: [] };
}

/**
 * Returns the next change to apply and the history after it. A deleted ID stays deleted, so a restored item
 * takes `newItemId`. Changes to items that no longer exist, such as those deleted on another phone, are dropped.
 */
export function takeChange(
  history: History,
  direction: HistoryDirection,
  hasItem: (itemId: string) => boolean,
  newItemId: string,
): { change: DoodleChange | null; history: History } {
  const index = history[direction].findLastIndex(({ itemId, before }) => before === null || hasItem(itemId));
  const storedChange = history[direction][index];
  if (!storedChange) {
    return { change: null, history: { ...history, [direction]: [] } };
  }
  const replaceId = (change: DoodleChange) =>
    storedChange.before === null && change.itemId === storedChange.itemId ? { ...change, itemId: newItemId } : change;
  const remaining = history[direction].slice(0, index).map(replaceId);
  const reversals = [...history[direction === "undo" ? "redo" : "undo"], invertChange(storedChange)].map(replaceId);
  return {
    change: replaceId(storedChange),
    history: direction === "undo" ? { undo: remaining, redo: reversals } : { undo: reversals, redo: remaining },
  };
}

export function removeItemChanges({ undo, redo }: History, itemId: string): History {
  const isOtherItem = (change: DoodleChange) => change.itemId !== itemId;
  return { undo: undo.filter(isOtherItem), redo: redo.filter(isOtherItem) };
}
