import type { LibraryAsset } from "@/services/interfaces/photo-library";

const DAY_MS = 24 * 60 * 60 * 1000;
/** After 1904, the epoch of QuickTime and HEIF files. */
const MIN_TIME = Date.UTC(1905, 0, 1);
/** A zero, or seconds mistaken for milliseconds, lands around January 1970. */
const UNIX_EPOCH_RANGE = { start: Date.UTC(1969, 11, 31), end: Date.UTC(1970, 1, 1) };

function isPlausibleTime(time: number | null, now: number): time is number {
  if (time === null || (time >= UNIX_EPOCH_RANGE.start && time < UNIX_EPOCH_RANGE.end)) {
    return false;
  }
  // A camera set to another timezone can be up to a day ahead.
  return time >= MIN_TIME && time <= now + DAY_MS;
}

/** The creation time if it is plausible, otherwise the modification time, otherwise `now`. */
export function getCaptureTime({ creationTime, modificationTime }: LibraryAsset, now: number): number {
  return [creationTime, modificationTime].find((time) => isPlausibleTime(time, now)) ?? now;
}
