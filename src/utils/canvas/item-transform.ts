import {
  clampValue,
  convertGridToSpace,
  convertSpaceToGrid,
  type DoodleTransform,
  getDistance,
  normalizeAngle,
  rotatePoint,
} from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import { GRID_SIZE, type Point } from "@/utils/point-codec";

import {
  type CanvasLayout,
  convertScreenToSpace,
  getViewScale,
  getVisibleRect,
  type Motion,
  NOMINAL_VIEW_SCALE,
  type Zoom,
} from "./view";

export interface ItemDrag {
  serial: number;
  itemId: string;
  /** Where the fingers put the item, before snapping. `center` is in length units. */
  center: Point;
  rotation: number;
  transform: DoodleTransform;
  snaps: { x: boolean; y: boolean; rotation: boolean };
  isOverDeleteTarget: boolean;
}

/** Added to the position and the rotation, and multiplied with the scale. */
export type TransformStep = Partial<DoodleTransform>;

export const DELETE_TARGET_SIZE = 56;
export const DELETE_TARGET_MARGIN = 12;

// The server's limits.
const MIN_SCALE = 0.05;
const MAX_SCALE = 20;

const SNAP_DISTANCE = 7;
const SNAP_ANGLE = 0.07;
const MAX_NEW_ITEM_COVERAGE = 0.9;
const NEW_ITEM_OFFSET = 0.09;

export function startDrag(serial: number, itemId: string, transform: DoodleTransform, space: Size): ItemDrag {
  "worklet";
  return {
    serial,
    itemId,
    center: convertGridToSpace(transform, space),
    rotation: transform.rotation,
    transform,
    snaps: { x: transform.x === GRID_SIZE / 2, y: transform.y === GRID_SIZE / 2, rotation: transform.rotation === 0 },
    isOverDeleteTarget: false,
  };
}

function isOverDeleteTarget(point: Point, { width, height }: Size): boolean {
  "worklet";
  const center = { x: width / 2, y: height - DELETE_TARGET_MARGIN - DELETE_TARGET_SIZE / 2 };
  return getDistance(point, center) < DELETE_TARGET_SIZE * 0.6;
}

export function applyMotionToDrag(
  drag: ItemDrag,
  motion: Motion,
  isPinch: boolean,
  layout: CanvasLayout,
  zoom: Zoom,
): ItemDrag {
  "worklet";
  const { space, viewport } = layout;
  const scale = clampValue(drag.transform.scale * motion.scale, MIN_SCALE, MAX_SCALE);
  const factor = scale / drag.transform.scale;
  const from = convertScreenToSpace(motion.from, layout, zoom);
  const to = convertScreenToSpace(motion.to, layout, zoom);
  const offset = rotatePoint({ x: drag.center.x - from.x, y: drag.center.y - from.y }, motion.rotation);
  const center = { x: to.x + offset.x * factor, y: to.y + offset.y * factor };
  const rotation = normalizeAngle(drag.rotation + motion.rotation);

  const snapDistance = SNAP_DISTANCE / getViewScale(layout, zoom);
  const snaps = {
    x: Math.abs(center.x - space.width / 2) < snapDistance,
    y: Math.abs(center.y - space.height / 2) < snapDistance,
    rotation: isPinch ? Math.abs(rotation) < SNAP_ANGLE : drag.snaps.rotation,
  };
  const position = convertSpaceToGrid(center, space);
  return {
    ...drag,
    center,
    rotation,
    snaps,
    transform: {
      x: snaps.x ? GRID_SIZE / 2 : position.x,
      y: snaps.y ? GRID_SIZE / 2 : position.y,
      scale,
      rotation: snaps.rotation ? 0 : rotation,
    },
    isOverDeleteTarget: !isPinch && isOverDeleteTarget(motion.to, viewport),
  };
}

/** True when the drag has just reached a snap position or the delete target. */
export function hasNewSnap(previous: ItemDrag, next: ItemDrag): boolean {
  "worklet";
  return (
    (next.snaps.x && !previous.snaps.x) ||
    (next.snaps.y && !previous.snaps.y) ||
    (next.snaps.rotation && !previous.snaps.rotation) ||
    (next.isOverDeleteTarget && !previous.isOverDeleteTarget)
  );
}

export function applyTransformStep(transform: DoodleTransform, step: TransformStep): DoodleTransform {
  const { x = 0, y = 0, scale = 1, rotation = 0 } = step;
  return {
    x: clampValue(transform.x + x, 0, GRID_SIZE),
    y: clampValue(transform.y + y, 0, GRID_SIZE),
    scale: clampValue(transform.scale * scale, MIN_SCALE, MAX_SCALE),
    rotation: normalizeAngle(transform.rotation + rotation),
  };
}

/** Puts an item of `size` in the middle of the view, at a scale that fits, beside any item that is already there. */
export function getInitialTransform(
  size: Size,
  occupiedPositions: readonly Point[],
  layout: CanvasLayout,
  zoom: Zoom,
): DoodleTransform {
  const { x, y, width, height } = getVisibleRect(layout, zoom);
  const fittingScale = MAX_NEW_ITEM_COVERAGE * Math.min(width / size.width, height / size.height);
  const scale = Math.min(NOMINAL_VIEW_SCALE / getViewScale(layout, zoom), fittingScale);
  const candidates = [0, 1, -1, 2, -2, 3, -3].map((stepCount) => {
    const fraction = 0.5 + stepCount * NEW_ITEM_OFFSET;
    return convertSpaceToGrid({ x: x + width * fraction, y: y + height * fraction }, layout.space);
  });
  const position =
    candidates.find((candidate) => occupiedPositions.every((point) => getDistance(point, candidate) > 0)) ??
    convertSpaceToGrid({ x: x + width / 2, y: y + height / 2 }, layout.space);
  return { ...position, scale: clampValue(scale, MIN_SCALE, MAX_SCALE), rotation: 0 };
}
