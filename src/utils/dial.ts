import { clampValue } from "./doodle-geometry";
import type { Month } from "./local-dates";

/**
 * A dial position is a fractional index into the months that have photos, newest first.
 * Older months lie to the left, so turning clockwise increases the position.
 */

export const MONTH_ANGLE_DEGREES = 12;

/** Below half a month, so that an overshoot never rounds to a month that does not exist. */
const MAX_OVERSHOOT = 0.4;

export interface DialGeometry {
  centerX: number;
  /** The centre is this far below the top of the dial. */
  radius: number;
}

/** The clockwise angle of a touch from the top of the dial, in months. */
export function getTouchOffset(x: number, y: number, { centerX, radius }: DialGeometry): number {
  "worklet";
  return (Math.atan2(x - centerX, radius - y) * 180) / Math.PI / MONTH_ANGLE_DEGREES;
}

/** Clamps `position`, but lets it overshoot either end by less than MAX_OVERSHOOT. */
export function limitPosition(position: number, monthCount: number): number {
  "worklet";
  const clampedPosition = clampValue(position, 0, monthCount - 1);
  return clampedPosition + MAX_OVERSHOOT * Math.tanh((position - clampedPosition) / 2);
}

/** Where a released dial stops. The quadratic term lets a hard flick cross years while a soft one moves a month. */
export function getSnapIndex(position: number, monthsPerSecond: number, monthCount: number): number {
  "worklet";
  const distance = monthsPerSecond * (0.12 + 0.04 * Math.abs(monthsPerSecond));
  return clampValue(Math.round(position + distance), 0, monthCount - 1);
}

/** Converts a horizontal velocity in points per second at the rim. */
export function getMonthsPerSecond(velocityX: number, { radius }: DialGeometry): number {
  "worklet";
  return (velocityX * 180) / Math.PI / radius / MONTH_ANGLE_DEGREES;
}

export function getSpinDuration(distance: number): number {
  "worklet";
  return Math.min(160 + 130 * Math.sqrt(Math.abs(distance)), 1300);
}

/** The index of `month`, or of the next older month when it has no photos any more, or else of the oldest. */
export function findMonthIndex(months: readonly { month: Month }[], month: Month): number {
  const index = months.findIndex((entry) => entry.month <= month);
  return index === -1 ? months.length - 1 : index;
}
