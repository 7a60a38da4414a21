import { getDistance } from "./doodle-geometry";
import type { Rect } from "./grid-layout";
import type { Point } from "./point-codec";
import { getSeededFraction } from "./seeded-fraction";

const POINT_COUNT = 100;
const CURVE_RESOLUTION = 1000;
const REQUIRED_COVERAGE = 0.8;
/** How far above or below the path a finger may be, in points. */
const TOLERANCE = 20;

/** A wave across `bounds`, left to right, as points at equal distances along it. */
export function createTracePath(seed: string, bounds: Rect): Point[] {
  const cycleCount = 1.1 + getSeededFraction(`${seed} cycles`);
  const phase = getSeededFraction(`${seed} phase`) * 2 * Math.PI;
  const skew = getSeededFraction(`${seed} skew`) * 0.7 - 0.35;
  const curve = Array.from({ length: CURVE_RESOLUTION + 1 }, (_, index) => {
    const fraction = index / CURVE_RESOLUTION;
    const angle = phase + 2 * Math.PI * cycleCount * (fraction + skew * fraction * (1 - fraction));
    return { x: bounds.x + fraction * bounds.width, y: bounds.y + (bounds.height * (1 + Math.sin(angle))) / 2 };
  });
  return resampleCurve(curve);
}

function resampleCurve(curve: Point[]): Point[] {
  let length = 0;
  const arcLengths = curve.map((point, index) => {
    length += getDistance(curve[index - 1] ?? point, point);
    return length;
  });
  const intervalIndexes = arcLengths.map((distance) => Math.floor((distance / length) * (POINT_COUNT - 1)));
  return curve.filter((_, index) => intervalIndexes[index] !== intervalIndexes[index - 1]);
}

/**
 * Adds the points of `path` that a finger passed on its way from `start` to `end`.
 * A point counts only when the finger crosses its x, so a tap covers nothing and a fast stroke skips nothing.
 */
export function extendCoverage(
  path: readonly Point[],
  coverage: readonly boolean[],
  start: Point,
  end: Point,
): boolean[] {
  "worklet";
  return path.map(({ x, y }, index) => {
    const fraction = (x - start.x) / (end.x - start.x);
    const isCrossed = fraction >= 0 && fraction <= 1;
    return coverage[index] === true || (isCrossed && Math.abs(start.y + fraction * (end.y - start.y) - y) <= TOLERANCE);
  });
}

export function countCoveredTenths(coverage: readonly boolean[]): number {
  "worklet";
  return Math.floor((10 * coverage.filter(Boolean).length) / POINT_COUNT);
}

export function isTraceComplete(coverage: readonly boolean[]): boolean {
  "worklet";
  return coverage.filter(Boolean).length / POINT_COUNT >= REQUIRED_COVERAGE;
}

/** SVG path data for the covered ranges of `path`. */
export function getCoveredPathData(path: readonly Point[], coverage: readonly boolean[]): string {
  "worklet";
  const commands = path.map(({ x, y }, index) =>
    coverage[index] ? `${coverage[index - 1] ? "L" : "M"}${x} ${y}` : "",
  );
  return `M0 0${commands.join("")}`;
}

/** The end of the first covered range, where tracing resumes. */
export function getResumePoint(path: readonly Point[], coverage: readonly boolean[]): Point | undefined {
  "worklet";
  return path.find((_, index) => coverage[index] && !coverage[index + 1]) ?? path[0];
}
