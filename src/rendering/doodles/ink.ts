import type { SkPathBuilder } from "@shopify/react-native-skia";

import { convertGridToSpace, getDistance, interpolatePoint, type Stroke } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import type { Point } from "@/utils/point-codec";

interface Circle extends Point {
  radius: number;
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

function getMidpointCircle(start: Circle, end: Circle): Circle {
  "worklet";
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, radius: (start.radius + end.radius) / 2 };
}

/** The circle at `fraction` of a quadratic Bézier curve. */
function evaluateCurve(start: Circle, control: Circle, end: Circle, fraction: number): Circle {
  "worklet";
  const startWeight = (1 - fraction) * (1 - fraction);
  const endWeight = fraction * fraction;
  const controlWeight = 1 - startWeight - endWeight;
  return {
    x: start.x * startWeight + control.x * controlWeight + end.x * endWeight,
    y: start.y * startWeight + control.y * controlWeight + end.y * endWeight,
    radius: start.radius * startWeight + control.radius * controlWeight + end.radius * endWeight,
  };
}

/** Samples the curves from midpoint to midpoint around a range of `controls`. No two neighbours coincide. */
function sampleCurve(controls: readonly Circle[], startIndex: number, endIndex: number): Circle[] {
  "worklet";
  const firstControl = controls[startIndex];
  if (!firstControl) {
    return [];
  }
  let start = getMidpointCircle(controls[startIndex - 1] ?? firstControl, firstControl);
  let lastSample = start;
  const samples = [start];
  controls.slice(startIndex, endIndex).forEach((control, offset) => {
    const end = getMidpointCircle(control, controls[startIndex + offset + 1] ?? control);
    const deviation = getDistance(control, getMidpointCircle(start, end)) / 2;
    const stepCount = Math.ceil(Math.sqrt(deviation / CURVE_TOLERANCE)) || 1;
    for (let step = 1; step <= stepCount; step++) {
      const sample = step === stepCount ? end : evaluateCurve(start, control, end, step / stepCount);
      if (getDistance(lastSample, sample) > CURVE_TOLERANCE) {
        samples.push(sample);
        lastSample = sample;
      }
    }
    start = end;
  });
  return samples;
}

/** In a turn that is tighter than the pen, the inner edge would fold over and cut a hole into a nonzero fill. */
function isCorner(previous: Point, sample: Circle, next: Point): boolean {
  "worklet";
  const inX = sample.x - previous.x;
  const inY = sample.y - previous.y;
  const outX = next.x - sample.x;
  const outY = next.y - sample.y;
  const turn = Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
  const squaredArcLength = turn * turn * sample.radius * sample.radius;
  return (
    turn * turn > MAX_SMOOTH_TURN * MAX_SMOOTH_TURN ||
    squaredArcLength > inX * inX + inY * inY ||
    squaredArcLength > outX * outX + outY * outY
  );
}

/** Adds a polygon that runs along the left edge of `samples` and returns along the right one. */
function addSection(builder: SkPathBuilder, samples: readonly Circle[]): void {
  "worklet";
  const rightEdge = samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    const scale = sample.radius / getDistance(previous, next);
    const offsetX = (next.y - previous.y) * scale;
    const offsetY = (previous.x - next.x) * scale;
    if (index === 0) {
      builder.moveTo(sample.x + offsetX, sample.y + offsetY);
    } else {
      builder.lineTo(sample.x + offsetX, sample.y + offsetY);
    }
    return { x: sample.x - offsetX, y: sample.y - offsetY };
  });
  rightEdge.reverse().forEach(({ x, y }) => builder.lineTo(x, y));
  builder.close();
}

/**
 * Adds the shape of a stroke, in progress or finished, from the point at `startIndex` to the one before `endIndex`,
 * as clockwise contours for a nonzero fill. Adjacent ranges add up to the whole, so ink does not shift on release.
 */
export function addInkOutline(
  builder: SkPathBuilder,
  { points, width }: Stroke,
  space: Size,
  startIndex: number,
  endIndex: number,
): void {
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
  let sectionStartIndex = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next || isCorner(previous, sample, next)) {
      builder.addCircle(sample.x, sample.y, sample.radius, false);
      if (previous) {
        addSection(builder, samples.slice(sectionStartIndex, index + 1));
      }
      sectionStartIndex = index;
    }
  });
}
