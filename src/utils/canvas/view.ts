import { clampValue, getDistance, getSpaceSize, interpolatePoint, normalizeAngle } from "@/utils/doodle-geometry";
import { fitSize, type Rect, type Size } from "@/utils/grid-layout";
import { GRID_SIZE, type Point } from "@/utils/point-codec";

/** `viewport` and `fit` are in points, `space` in length units. */
export interface CanvasLayout {
  viewport: Size;
  space: Size;
  /** The photo when it is not zoomed. */
  fit: Rect;
}

/** `x` and `y` are the offset of the photo's centre from that of `fit`, in points. */
export interface Zoom extends Point {
  scale: number;
}

/** The change between two positions of one or two fingers. `from` and `to` are their centres. */
export interface Motion {
  from: Point;
  to: Point;
  scale: number;
  rotation: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** The points per length unit at which pens and new items have their nominal size. */
export const NOMINAL_VIEW_SCALE = 360 / GRID_SIZE;

const PHOTO_MARGIN = 8;
const MAX_VIEW_SCALE = NOMINAL_VIEW_SCALE * 8;

export function getCanvasLayout(photoSize: Size, viewport: Size): CanvasLayout {
  const size = fitSize(photoSize, {
    width: Math.max(viewport.width - PHOTO_MARGIN * 2, 1),
    height: Math.max(viewport.height, 1),
  });
  // Whole points keep the cached pixels aligned with the screen's.
  const origin = {
    x: Math.round((viewport.width - size.width) / 2),
    y: Math.round((viewport.height - size.height) / 2),
  };
  return { viewport, space: getSpaceSize(photoSize), fit: { ...origin, ...size } };
}

export function getPhotoRect({ fit }: CanvasLayout, zoom: Zoom): Rect {
  "worklet";
  return {
    x: fit.x + zoom.x - (fit.width * (zoom.scale - 1)) / 2,
    y: fit.y + zoom.y - (fit.height * (zoom.scale - 1)) / 2,
    width: fit.width * zoom.scale,
    height: fit.height * zoom.scale,
  };
}

/** Points on the screen for each length unit. */
export function getViewScale({ fit, space }: CanvasLayout, zoom: Zoom): number {
  "worklet";
  return (fit.width / space.width) * zoom.scale;
}

export function convertScreenToSpace(point: Point, layout: CanvasLayout, zoom: Zoom): Point {
  "worklet";
  const { x, y } = getPhotoRect(layout, zoom);
  const viewScale = getViewScale(layout, zoom);
  return { x: (point.x - x) / viewScale, y: (point.y - y) / viewScale };
}

export function convertGridToScreen(point: Point, layout: CanvasLayout, zoom: Zoom): Point {
  "worklet";
  const { x, y, width, height } = getPhotoRect(layout, zoom);
  return { x: x + (point.x * width) / GRID_SIZE, y: y + (point.y * height) / GRID_SIZE };
}

function measurePointers(pointers: readonly Point[]): { center: Point; span: number; angle: number } {
  "worklet";
  const first = pointers[0] ?? { x: 0, y: 0 };
  const second = pointers[1] ?? first;
  return {
    center: interpolatePoint(first, second, 0.5),
    span: Math.max(getDistance(first, second), 1),
    angle: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

export function getMotion(previousPointers: readonly Point[], nextPointers: readonly Point[]): Motion {
  "worklet";
  const from = measurePointers(previousPointers);
  const to = measurePointers(nextPointers);
  return {
    from: from.center,
    to: to.center,
    scale: to.span / from.span,
    rotation: normalizeAngle(to.angle - from.angle),
  };
}

/** Keeps the part of the photo that was under the fingers under them, as far as the photo's edges allow. */
export function applyMotionToZoom(zoom: Zoom, { from, to, scale: factor }: Motion, layout: CanvasLayout): Zoom {
  "worklet";
  const { fit, viewport } = layout;
  const maxScale = Math.max(1, MAX_VIEW_SCALE / getViewScale(layout, NO_ZOOM));
  const scale = clampValue(zoom.scale * factor, 1, maxScale);
  const getOffset = (axis: "x" | "y", dimension: "width" | "height") => {
    const center = fit[axis] + fit[dimension] / 2;
    const offset = to[axis] + ((center + zoom[axis] - from[axis]) * scale) / zoom.scale - center;
    const limit = Math.max(0, (fit[dimension] * scale - viewport[dimension]) / 2);
    return limit > 0 ? clampValue(offset, -limit, limit) : 0;
  };
  return { x: getOffset("x", "width"), y: getOffset("y", "height"), scale };
}

/** The part of the photo that is on the screen, in length units. */
export function getVisibleRect(layout: CanvasLayout, zoom: Zoom): Rect {
  const { viewport, space } = layout;
  const start = convertScreenToSpace({ x: 0, y: 0 }, layout, zoom);
  const end = convertScreenToSpace({ x: viewport.width, y: viewport.height }, layout, zoom);
  const x = Math.max(start.x, 0);
  const y = Math.max(start.y, 0);
  return { x, y, width: Math.min(end.x, space.width) - x, height: Math.min(end.y, space.height) - y };
}
