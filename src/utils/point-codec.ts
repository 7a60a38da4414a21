/** Positions are integers on a grid of this size, stretched over the whole upright photo. */
export const GRID_SIZE = 4096;
export const MAX_POINT_COUNT = 4000;

export interface Point {
  x: number;
  y: number;
}

/** Encodes grid points as base64 of zigzag LEB128 varints: the first point, then the deltas of each next one. */
export function encodePoints(points: readonly Point[]): string {
  let bytes = "";
  let previous = { x: 0, y: 0 };
  for (const point of points) {
    bytes += encodeVarint(point.x - previous.x) + encodeVarint(point.y - previous.y);
    previous = point;
  }
  return btoa(bytes);
}

export function decodePoints(encoded: string): Point[] {
  const deltas = decodeVarints(atob(encoded));
  if (deltas.length % 2 !== 0) {
    throw new Error(`encoded must hold coordinate pairs, got ${deltas.length} coordinates`);
  }
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    points.push({ x, y });
  }
  return points;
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
