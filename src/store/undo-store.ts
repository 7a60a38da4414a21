import { create } from "zustand";

interface UndoOffer {
  message: string;
  onUndo: () => void;
}

/** The latest undoable action. It outlives the sheet or screen on which the action was taken. */
export const useUndoStore = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

export function offerUndo(offer: UndoOffer): void {
  useUndoStore.setState({ offer });
}

export function dismissUndo(): void {
  useUndoStore.setState({ offer: null });
}
