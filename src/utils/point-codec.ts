/** Positions are integers on a grid of this size, stretched over the whole upright photo. */
export const GRID_SIZE = 4096;
export const MAX_POINT_COUNT = 4000;

export interface Point {
  x: number;
  y: number;
}

const SECOND_ORDER_PREFIX = "~";

/**
 * Encodes grid points as base64 of zigzag LEB128 varints: the first point, then the deltas of each next one. The deltas
 * of a smooth stroke resemble each other, so SECOND_ORDER_PREFIX and the differences between them are smaller.
 */
export function encodePoints(points: readonly Point[]): string {
  const firstOrder = computeDifferences(points);
  const secondOrder = [...firstOrder.slice(0, 1), ...computeDifferences(firstOrder.slice(1))];
  return sumMagnitudes(secondOrder) < sumMagnitudes(firstOrder)
    ? SECOND_ORDER_PREFIX + encodePairs(secondOrder)
    : encodePairs(firstOrder);
}

export function decodePoints(encoded: string): Point[] {
  const isSecondOrder = encoded.startsWith(SECOND_ORDER_PREFIX);
  const values = decodeVarints(atob(isSecondOrder ? encoded.slice(1) : encoded));
  if (values.length % 2 !== 0) {
    throw new Error(`encoded must hold coordinate pairs, got ${values.length} coordinates`);
  }
  if (isSecondOrder) {
    accumulatePairs(values, 2);
  }
  accumulatePairs(values, 0);
  const points: Point[] = [];
  for (let index = 0; index < values.length; index += 2) {
    points.push({ x: values[index] ?? 0, y: values[index + 1] ?? 0 });
  }
  return points;
}

/** The first pair is unchanged. */
function computeDifferences(pairs: readonly Point[]): Point[] {
  return pairs.map(({ x, y }, index) => ({ x: x - (pairs[index - 1]?.x ?? 0), y: y - (pairs[index - 1]?.y ?? 0) }));
}

/** Replaces the interleaved x and y `values` from `startIndex` on with their running sums. */
function accumulatePairs(values: number[], startIndex: number): void {
  for (let index = startIndex + 2; index < values.length; index++) {
    values[index] = (values[index] ?? 0) + (values[index - 2] ?? 0);
  }
}

function sumMagnitudes(pairs: readonly Point[]): number {
  return pairs.reduce((sum, { x, y }) => sum + Math.abs(x) + Math.abs(y), 0);
}

function encodePairs(pairs: readonly Point[]): string {
  return btoa(pairs.map(({ x, y }) => encodeVarint(x) + encodeVarint(y)).join(""));
}

function encodeVarint(delta: number): string {
  let value = (delta << 1) ^ (delta >> 31);
  let bytes = "";
  while (value >= 0x80) {
    bytes += String.fromCharCode((value & 0x7f) | 0x80);
    value >>= 7;
  }
  return bytes + String.fromCharCode(value);
}

function decodeVarints(bytes: string): number[] {
  const deltas: number[] = [];
  let value = 0;
  let shift = 0;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes.charCodeAt(index);
    value |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte < 0x80) {
      deltas.push((value >> 1) ^ -(value & 1));
      value = 0;
      shift = 0;
    }
  }
  if (shift > 0) {
    throw new Error("encoded ends inside a varint");
  }
  return deltas;
}
