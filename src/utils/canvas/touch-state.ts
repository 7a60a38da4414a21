import type { DoodleTransform, Stroke } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";
import type { Point } from "@/utils/point-codec";

import type { ItemDrag } from "./item-transform";
import { type CanvasLayout, NO_ZOOM, type Zoom } from "./view";

/** A finger, in points from the top left of the viewport. */
export interface Pointer extends Point {
  id: number;
}

export interface TouchInput {
  phase: "down" | "move" | "up" | "cancel";
  /** Only the fingers that changed. */
  pointers: readonly Pointer[];
}

interface LocalStroke extends Stroke {
  serial: number;
}

export interface MovableItem {
  id: string;
  bounds: Rect;
  transform: DoodleTransform;
}

/** Sent from the JS thread to the UI thread. */
export interface TouchContext {
  layout: CanvasLayout;
  /** Null when one finger does not draw. `width` is the nominal one; the ink keeps it on the screen at any zoom. */
  pen: { color: string; width: number } | null;
  /** The items that a finger on them drags, topmost first. */
  draggableItems: readonly MovableItem[];
  /** The item that two fingers scale and rotate. Without one, they zoom. */
  pinchableItem: MovableItem | null;
}

/**
 * Lives on the UI thread. Every stroke and drag takes the next `serial`, and stays on the screen after it ends until
 * the JS thread delivers a scene that includes it, so that nothing blinks in between.
 */
export interface TouchState {
  mode: "idle" | "draw" | "pan" | "zoom" | "drag";
  pointers: Pointer[];
  start: Point;
  /** False while the touch can still be a tap. */
  hasMoved: boolean;
  serial: number;
  zoom: Zoom;
  swipeOffset: number;
  stroke: LocalStroke | null;
  finishedStrokes: LocalStroke[];
  drag: ItemDrag | null;
}

/** Sent from the UI thread to the JS thread. */
export type TouchEffect =
  | { type: "strokeStart"; stroke: LocalStroke }
  | { type: "strokePoint"; point: Point }
  | { type: "strokeEnd"; serial: number }
  | { type: "strokeCancel" }
  /** Ends a stroke too, which may become a dot. `point` and `tolerance` are in length units. */
  | { type: "tap"; serial: number; point: Point; tolerance: number }
  | { type: "dragStart"; itemId: string }
  | { type: "dragEnd"; serial: number; itemId: string; transform: DoodleTransform; isDeleted: boolean }
  | { type: "snap" }
  | { type: "zoomEnd"; zoom: Zoom }
  | { type: "swipe"; step: 1 | -1 };

export interface TouchResult {
  state: TouchState;
  effects: TouchEffect[];
}

export const INITIAL_TOUCH_STATE: TouchState = {
  mode: "idle",
  pointers: [],
  start: { x: 0, y: 0 },
  hasMoved: false,
  serial: 0,
  zoom: NO_ZOOM,
  swipeOffset: 0,
  stroke: null,
  finishedStrokes: [],
  drag: null,
};

/** True while ink or an item follows the finger. */
export function isEditingByTouch({ mode, hasMoved }: TouchState): boolean {
  "worklet";
  return hasMoved && (mode === "draw" || mode === "drag");
}
