import type { DoodleData } from "@/services/api/types";

import type { Rect, Size } from "./grid-layout";
import { GRID_SIZE, type Point } from "./point-codec";

export type DoodleDataOf<Type extends DoodleData["type"]> = Extract<DoodleData, { type: Type }>;

/** Every kind of item that moves, scales and rotates. */
export type MovableData = Exclude<DoodleData, { type: "stroke" }>;

export type DoodleTransform = MovableData["transform"];

/** A decoded stroke. `points` are on the grid. */
export interface Stroke {
  color: string;
  width: number;
  points: readonly Point[];
}

/** The photo's size in length units, which are 1/4096 of its short edge. All doodles are drawn in this space. */
export function getSpaceSize(photoSize: Size): Size {
  const scale = GRID_SIZE / Math.min(photoSize.width, photoSize.height);
  return { width: photoSize.width * scale, height: photoSize.height * scale };
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(start: Point, end: Point): number {
  "worklet";
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  // Hermes runs Math.hypot several times slower, and a stroke's outline needs hundreds of distances.
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  "worklet";
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  "worklet";
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** The equivalent angle from -π to π. */
export function normalizeAngle(angle: number): number {
  "worklet";
  return angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
}

export function convertGridToSpace({ x, y }: Point, space: Size): Point {
  "worklet";
  return { x: (x * space.width) / GRID_SIZE, y: (y * space.height) / GRID_SIZE };
}

/** The nearest grid point. A point outside the photo lands on its edge. */
export function convertSpaceToGrid({ x, y }: Point, space: Size): Point {
  "worklet";
  return {
    x: clampValue(Math.round((x * GRID_SIZE) / space.width), 0, GRID_SIZE),
    y: clampValue(Math.round((y * GRID_SIZE) / space.height), 0, GRID_SIZE),
  };
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  "worklet";
  return { x: x - margin, y: y - margin, width: width + margin * 2, height: height + margin * 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  "worklet";
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** `bounds` are the item's own, before `transform`; `point` and `margin` are in the photo's space. */
export function isInsideItem(
  { bounds, transform }: { bounds: Rect; transform: DoodleTransform },
  point: Point,
  space: Size,
  margin: number,
): boolean {
  "worklet";
  const center = convertGridToSpace(transform, space);
  const offset = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -transform.rotation);
  const localPoint = { x: offset.x / transform.scale, y: offset.y / transform.scale };
  return containsPoint(expandRect(bounds, margin / transform.scale), localPoint);
}

export function getCenteredRect({ width, height }: Size): Rect {
  return { x: -width / 2, y: -height / 2, width, height };
}

export function getCorners({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getTransformedBounds(bounds: Rect, transform: DoodleTransform, space: Size): Rect {
  const center = convertGridToSpace(transform, space);
  return getBoundingRect(
    getCorners(bounds).map((corner) => {
      const { x, y } = rotatePoint(corner, transform.rotation);
      return { x: center.x + x * transform.scale, y: center.y + y * transform.scale };
    }),
  );
}

export function areRectsIntersecting(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  return polyline.reduce((distance, end, index) => {
    const start = polyline[index - 1] ?? end;
    const projection = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
    const fraction = clampValue(projection / (getDistance(start, end) ** 2 || 1), 0, 1);
    return Math.min(distance, getDistance(point, interpolatePoint(start, end, fraction)));
  }, Infinity);
}
