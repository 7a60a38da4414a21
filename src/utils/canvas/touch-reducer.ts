import {
  clampValue,
  containsPoint,
  convertSpaceToGrid,
  expandRect,
  getDistance,
  isInsideItem,
} from "@/utils/doodle-geometry";
import { MAX_POINT_COUNT, type Point } from "@/utils/point-codec";

import { applyMotionToDrag, hasNewSnap, startDrag } from "./item-transform";
import type {
  MovableItem,
  Pointer,
  TouchContext,
  TouchEffect,
  TouchInput,
  TouchResult,
  TouchState,
} from "./touch-state";
import {
  applyMotionToZoom,
  convertGridToScreen,
  convertScreenToSpace,
  getPhotoRect,
  getViewScale,
  getMotion,
  NOMINAL_VIEW_SCALE,
} from "./view";

// Distances are in points on the screen.
const TAP_SLOP = 5;
const TAP_TOLERANCE = 10;
const MIN_POINT_SPACING = 1;
const SWIPE_DISTANCE = 60;

/** The server's limit, in length units. */
const MAX_STROKE_WIDTH = 512;

function getGridPoint(point: Point, { zoom }: TouchState, { layout }: TouchContext): Point {
  "worklet";
  return convertSpaceToGrid(convertScreenToSpace(point, layout, zoom), layout.space);
}

function beginStroke(state: TouchState, color: string, width: number, point: Point): TouchResult {
  "worklet";
  const stroke = { serial: state.serial + 1, color, width, points: [point] };
  return {
    state: { ...state, mode: "draw", serial: stroke.serial, stroke },
    effects: [{ type: "strokeStart", stroke }],
  };
}

function finishStroke(state: TouchState): TouchState {
  "worklet";
  return state.stroke ? { ...state, stroke: null, finishedStrokes: [...state.finishedStrokes, state.stroke] } : state;
}

function extendStroke(state: TouchState, pointer: Point, context: TouchContext): TouchResult {
  "worklet";
  const { stroke, zoom } = state;
  const lastPoint = stroke?.points[stroke.points.length - 1];
  if (!stroke || !lastPoint) {
    return { state, effects: [] };
  }
  const point = getGridPoint(pointer, state, context);
  const { layout } = context;
  if (
    getDistance(convertGridToScreen(lastPoint, layout, zoom), convertGridToScreen(point, layout, zoom)) <
    MIN_POINT_SPACING
  ) {
    return { state, effects: [] };
  }
  const extendedState = { ...state, stroke: { ...stroke, points: [...stroke.points, point] } };
  const effects: TouchEffect[] = [{ type: "strokePoint", point }];
  if (extendedState.stroke.points.length < MAX_POINT_COUNT) {
    return { state: extendedState, effects };
  }
  const next = beginStroke(finishStroke(extendedState), stroke.color, stroke.width, point);
  return { state: next.state, effects: [...effects, { type: "strokeEnd", serial: stroke.serial }, ...next.effects] };
}

function beginDrag(state: TouchState, item: MovableItem, { layout }: TouchContext): TouchState {
  "worklet";
  // The JS thread may not have applied the previous drag of this item yet.
  const transform = state.drag?.itemId === item.id ? state.drag.transform : item.transform;
  const serial = state.serial + 1;
  return { ...state, mode: "drag", serial, drag: startDrag(serial, item.id, transform, layout.space) };
}

function addFirstPointer(previousState: TouchState, pointer: Pointer, context: TouchContext): TouchResult {
  "worklet";
  const state = { ...previousState, pointers: [pointer], start: pointer, hasMoved: false };
  const { layout, pen, draggableItems } = context;
  const viewScale = getViewScale(layout, state.zoom);
  const point = convertScreenToSpace(pointer, layout, state.zoom);
  const item = draggableItems.find((candidate) =>
    isInsideItem(candidate, point, layout.space, TAP_TOLERANCE / viewScale),
  );
  if (item) {
    return { state: beginDrag(state, item, context), effects: [] };
  }
  if (pen && containsPoint(expandRect(getPhotoRect(layout, state.zoom), TAP_TOLERANCE), pointer)) {
    const width = clampValue(Math.round((pen.width * NOMINAL_VIEW_SCALE) / viewScale), 1, MAX_STROKE_WIDTH);
    return beginStroke(state, pen.color, width, getGridPoint(pointer, state, context));
  }
  return { state: { ...state, mode: "pan" }, effects: [] };
}

function addSecondPointer(previous: TouchState, pointer: Pointer, context: TouchContext): TouchResult {
  "worklet";
  const state = {
    ...previous,
    pointers: [...previous.pointers, pointer],
    hasMoved: true,
    stroke: null,
    swipeOffset: 0,
  };
  const effects: TouchEffect[] = previous.stroke ? [{ type: "strokeCancel" }] : [];
  if (state.mode === "drag" && state.drag) {
    return { state, effects: [{ type: "dragStart", itemId: state.drag.itemId }] };
  }
  if (context.pinchableItem) {
    return { state: beginDrag(state, context.pinchableItem, context), effects };
  }
  return { state: { ...state, mode: "zoom" }, effects };
}

function addPointers(state: TouchState, pointers: readonly Pointer[], context: TouchContext): TouchResult {
  "worklet";
  let result: TouchResult = { state, effects: [] };
  for (const pointer of pointers.slice(0, 2 - state.pointers.length)) {
    const addPointer = result.state.pointers.length === 0 ? addFirstPointer : addSecondPointer;
    const next = addPointer(result.state, pointer, context);
    result = { state: next.state, effects: [...result.effects, ...next.effects] };
  }
  return result;
}

function movePointers(previous: TouchState, changedPointers: readonly Pointer[], context: TouchContext): TouchResult {
  "worklet";
  const pointers = previous.pointers.map((pointer) => changedPointers.find(({ id }) => id === pointer.id) ?? pointer);
  const [firstPointer] = pointers;
  if (!firstPointer) {
    return { state: previous, effects: [] };
  }
  const hasMoved = previous.hasMoved || getDistance(previous.start, firstPointer) > TAP_SLOP;
  const state = { ...previous, pointers, hasMoved };
  if (state.mode === "draw") {
    return extendStroke(state, firstPointer, context);
  }
  if (!hasMoved) {
    return { state: previous, effects: [] };
  }
  const motion = getMotion(previous.pointers, pointers);
  if (state.mode === "drag" && state.drag) {
    const drag = applyMotionToDrag(state.drag, motion, pointers.length > 1, context.layout, state.zoom);
    const effects: TouchEffect[] = previous.hasMoved ? [] : [{ type: "dragStart", itemId: drag.itemId }];
    return {
      state: { ...state, drag },
      effects: hasNewSnap(state.drag, drag) ? [...effects, { type: "snap" }] : effects,
    };
  }
  if (state.mode === "pan" && state.zoom.scale === 1) {
    return { state: { ...state, swipeOffset: firstPointer.x - state.start.x }, effects: [] };
  }
  return { state: { ...state, zoom: applyMotionToZoom(state.zoom, motion, context.layout) }, effects: [] };
}

/** An interruption, such as a call, keeps the ink and the item's position, but never taps, deletes or swipes. */
function getFinalEffect(state: TouchState, isInterrupted: boolean, { layout }: TouchContext): TouchEffect {
  "worklet";
  const { mode, hasMoved, serial, zoom, drag, swipeOffset } = state;
  if (!hasMoved && !isInterrupted) {
    const point = convertScreenToSpace(state.start, layout, zoom);
    return { type: "tap", serial, point, tolerance: TAP_TOLERANCE / getViewScale(layout, zoom) };
  }
  if (mode === "draw") {
    return { type: "strokeEnd", serial };
  }
  if (mode === "drag" && drag) {
    const { itemId, transform, isOverDeleteTarget } = drag;
    return { type: "dragEnd", serial, itemId, transform, isDeleted: isOverDeleteTarget && !isInterrupted };
  }
  if (Math.abs(swipeOffset) > SWIPE_DISTANCE && !isInterrupted) {
    return { type: "swipe", step: swipeOffset < 0 ? 1 : -1 };
  }
  return { type: "zoomEnd", zoom };
}

function removePointers(
  state: TouchState,
  { phase, pointers: endedPointers }: TouchInput,
  context: TouchContext,
): TouchResult {
  "worklet";
  const pointers =
    phase === "cancel" ? [] : state.pointers.filter((pointer) => endedPointers.every(({ id }) => id !== pointer.id));
  if (pointers.length > 0 || state.mode === "idle") {
    return { state: { ...state, pointers }, effects: [] };
  }
  return {
    state: { ...finishStroke(state), mode: "idle", pointers, hasMoved: false, swipeOffset: 0 },
    effects: [getFinalEffect(state, phase === "cancel", context)],
  };
}

/** One finger draws, drags an item, pans or swipes. Two fingers zoom, or scale and rotate an item. */
export function reduceTouch(state: TouchState, input: TouchInput, context: TouchContext): TouchResult {
  "worklet";
  switch (input.phase) {
    case "down":
      return addPointers(state, input.pointers, context);
    case "move":
      return movePointers(state, input.pointers, context);
    default:
      return removePointers(state, input, context);
  }
}

/** Removes the strokes and the drag up to `serial`, once a scene shows them. */
export function releaseTouchResults(state: TouchState, serial: number): TouchState {
  "worklet";
  return {
    ...state,
    finishedStrokes: state.finishedStrokes.filter((stroke) => stroke.serial > serial),
    drag: state.drag && state.drag.serial > serial ? state.drag : null,
  };
}
