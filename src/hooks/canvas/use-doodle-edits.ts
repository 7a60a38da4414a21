import { openPremium } from "@/hooks/open-premium";
import { useAccount, useCurrentUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import type { DoodleData } from "@/services/api/types";
import type { Scope } from "@/services/sync/scope";
import { setHistory, useCanvasStore } from "@/store/canvas-store";
import { getRequiredFeature } from "@/utils/canvas/doodle-rules";
import {
  type DoodleChange,
  EMPTY_HISTORY,
  removeItemChanges,
  type HistoryDirection,
  recordChange,
  takeChange,
} from "@/utils/canvas/history";

export interface DoodleEdits {
  /** Resolves with true once the item is stored on the phone. */
  addItem: (itemId: string, data: DoodleData) => Promise<boolean>;
  /** Null deletes the item. Does nothing to an item of another author. */
  changeItem: (itemId: string, data: DoodleData | null) => void;
  stepHistory: (direction: HistoryDirection) => void;
  canUndo: boolean;
  canRedo: boolean;
}

/** The user's own changes to one photo's doodles, with undo and redo. A failed save is shown as an alert. */
export function useDoodleEdits(photoId: string, scope: Scope | null): DoodleEdits {
  const { feedback, createUuid } = useServices();
  const { sync, userId } = useAccount();
  const { isPremium } = useCurrentUser();
  const historyKey = `${userId}:${photoId}`;
  const { undo, redo } = useCanvasStore(({ histories }) => histories[historyKey] ?? EMPTY_HISTORY);

  // These read the stores, because several edits can happen between two renders.
  const getHistory = () => useCanvasStore.getState().histories[historyKey] ?? EMPTY_HISTORY;
  const findOwnItem = (itemId: string) =>
    sync.getPhotoItems(scope, photoId).find(({ id, authorId }) => id === itemId && authorId === userId);

  function saveChange({ itemId, before, after: data }: DoodleChange): Promise<boolean> {
    const saving =
      data === null
        ? sync.deleteDoodle({ photoId, itemId })
        : (before === null ? sync.addDoodle : sync.updateDoodle)({ photoId, itemId, data });
    return saving.then(
      () => true,
      (error: unknown) => {
        feedback.showAlert(getErrorMessage(error));
        return false;
      },
    );
  }

  function recordAndSaveChange(change: DoodleChange): Promise<boolean> {
    setHistory(historyKey, recordChange(getHistory(), change));
    return saveChange(change);
  }

  return {
    canUndo: undo.length > 0,
    canRedo: redo.length > 0,
    addItem: (itemId, data) => recordAndSaveChange({ itemId, before: null, after: data }),
    changeItem(itemId, data) {
      const item = findOwnItem(itemId);
      if (item) {
        void recordAndSaveChange({ itemId, before: item.data, after: data });
      }
    },
    stepHistory(direction) {
      const { change, history } = takeChange(
        getHistory(),
        direction,
        (id) => findOwnItem(id) !== undefined,
        createUuid(),
      );
      const lockedFeature = change && !isPremium ? getRequiredFeature(change) : null;
      setHistory(historyKey, change && lockedFeature ? removeItemChanges(history, change.itemId) : history);
      if (lockedFeature) {
        openPremium(lockedFeature);
      } else if (change) {
        void saveChange(change);
      }
    },
  };
}
