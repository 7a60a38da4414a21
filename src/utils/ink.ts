import { convertGridToSpace, getDistance, interpolatePoint, normalizeAngle, type Stroke } from "./doodle-geometry";
import type { Size } from "./grid-layout";
import type { Point } from "./point-codec";

export interface Circle extends Point {
  radius: number;
}

/** Clockwise shapes whose union is the stroke, for a nonzero fill. */
interface InkOutline {
  polygons: Point[][];
  circles: Circle[];
}

/** How many later points shape the ink at a point. */
export const INK_LOOKAHEAD = 2;
/** How many earlier points do: the speed of an older one weighs less than 0.1%. */
const INK_LOOKBEHIND = 25;

// Lengths are in length units.
const MAX_JITTER = 12;
const CURVE_TOLERANCE = 0.4;
const FULL_SPEED_SPACING = 170;
const SPEED_SMOOTHING = 0.25;
const SLOW_WIDTH_FACTOR = 1.15;
const FAST_WIDTH_FACTOR = 0.55;
const MAX_SMOOTH_TURN = 0.5;

/** Pulls each point towards its neighbours, by at most MAX_JITTER so that a deliberate corner stays. */
function removeJitter(points: readonly Point[]): Point[] {
  "worklet";
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) {
      return point;
    }
    const midpoint = interpolatePoint(previous, next, 0.5);
    return interpolatePoint(point, midpoint, Math.min(0.5, MAX_JITTER / getDistance(point, midpoint)));
  });
}

/** Touches arrive at a steady rate, so their spacing measures speed. Only earlier points affect a radius. */
function addRadii(points: readonly Point[], width: number): Circle[] {
  "worklet";
  let speed = 0;
  return points.map((point, index) => {
    const spacing = getDistance(points[index - 1] ?? point, point);
    speed += (Math.min(1, spacing / (FULL_SPEED_SPACING + width)) - speed) * SPEED_SMOOTHING;
    const factor = SLOW_WIDTH_FACTOR + (FAST_WIDTH_FACTOR - SLOW_WIDTH_FACTOR) * speed;
    return { x: point.x, y: point.y, radius: (width / 2) * factor };
  });
}

function interpolateCircle(start: Circle, end: Circle, fraction: number): Circle {
  "worklet";
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    radius: start.radius + (end.radius - start.radius) * fraction,
  };
}

/** Samples the curves from midpoint to midpoint around a range of `controls`. No two neighbours coincide. */
function sampleCurve(controls: readonly Circle[], startIndex: number, endIndex: number): Circle[] {
  "worklet";
  const samples: Circle[] = [];
  controls.slice(startIndex, endIndex).forEach((control, offset) => {
    const index = startIndex + offset;
    const start = interpolateCircle(controls[index - 1] ?? control, control, 0.5);
    const end = interpolateCircle(control, controls[index + 1] ?? control, 0.5);
    if (offset === 0) {
      samples.push(start);
    }
    const deviation = getDistance(control, interpolatePoint(start, end, 0.5)) / 2;
    const stepCount = Math.max(1, Math.ceil(Math.sqrt(deviation / CURVE_TOLERANCE)));
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      const sample = interpolateCircle(
        interpolateCircle(start, control, fraction),
        interpolateCircle(control, end, fraction),
        fraction,
      );
      if (getDistance(samples[samples.length - 1] ?? sample, sample) > CURVE_TOLERANCE) {
        samples.push(sample);
      }
    }
  });
  return samples;
}

function getDirection(start: Point, end: Point): number {
  "worklet";
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** In a turn that is tighter than the pen, the inner edge would fold over and cut a hole into a nonzero fill. */
function isCorner(previous: Point, sample: Circle, next: Point): boolean {
  "worklet";
  const turn = Math.abs(normalizeAngle(getDirection(sample, next) - getDirection(previous, sample)));
  const segmentLength = Math.min(getDistance(previous, sample), getDistance(sample, next));
  return turn > MAX_SMOOTH_TURN || turn * sample.radius > segmentLength;
}

function outlineSection(samples: readonly Circle[]): Point[] {
  "worklet";
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  samples.forEach((sample, index) => {
    const direction = getDirection(samples[index - 1] ?? sample, samples[index + 1] ?? sample);
    const offsetX = Math.sin(direction) * sample.radius;
    const offsetY = -Math.cos(direction) * sample.radius;
    leftEdge.push({ x: sample.x + offsetX, y: sample.y + offsetY });
    rightEdge.push({ x: sample.x - offsetX, y: sample.y - offsetY });
  });
  return leftEdge.concat(rightEdge.reverse());
}

/**
 * The shape of a stroke, in progress or finished, from the point at `startIndex` to the one before `endIndex`.
 * Adjacent ranges add up to the shape of the whole, so ink does not shift on release.
 */
export function getInkOutline(
  { points, width }: Stroke,
  space: Size,
  startIndex: number,
  endIndex: number,
): InkOutline {
  "worklet";
  const firstIndex = Math.max(0, startIndex - INK_LOOKBEHIND);
  const nearbyPoints = points
    .slice(firstIndex, endIndex + INK_LOOKAHEAD)
    .map((point) => convertGridToSpace(point, space));
  const samples = sampleCurve(
    addRadii(removeJitter(nearbyPoints), width),
    startIndex - firstIndex,
    endIndex - firstIndex,
  );
  const outline: InkOutline = { polygons: [], circles: [] };
  let sectionStartIndex = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next || isCorner(previous, sample, next)) {
      outline.circles.push(sample);
      if (previous) {
        outline.polygons.push(outlineSection(samples.slice(sectionStartIndex, index + 1)));
      }
      sectionStartIndex = index;
    }
  });
  return outline;
}
