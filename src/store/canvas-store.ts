import { create } from "zustand";

import type { History } from "@/utils/canvas/history";
import { DEFAULT_PEN_COLOR, DEFAULT_PEN_WIDTH } from "@/utils/pen";

interface CanvasState {
  penColor: string;
  penWidth: number;
  /** By user and photo, so that undo still works after a visit to another photo. */
  histories: Record<string, History>;
}

export const useCanvasStore = create<CanvasState>(() => ({
  penColor: DEFAULT_PEN_COLOR,
  penWidth: DEFAULT_PEN_WIDTH,
  histories: {},
}));

export function setPenColor(penColor: string): void {
  useCanvasStore.setState({ penColor });
}

export function setPenWidth(penWidth: number): void {
  useCanvasStore.setState({ penWidth });
}

export function setHistory(key: string, history: History): void {
  useCanvasStore.setState(({ histories }) => ({ histories: { ...histories, [key]: history } }));
}
