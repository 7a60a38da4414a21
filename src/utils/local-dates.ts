import dayjs from "dayjs";

/** A calendar day, "2025-07-31". */
export type Day = string;
/** A calendar month, "2025-07". */
export type Month = string;

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

// Constructing a formatter costs far more than using it.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getLocalDay(time: number, timeZone: string): Day {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(time).split("/");
  return `${year}-${month}-${day}`;
}

export function getLocalMonth(time: number, timeZone: string): Month {
  const date = new Date(time);
  // Indexing calls this for every photo, and the timezone matters only within a day of a month's boundary.
  const isMidMonth = date.getUTCDate() > 1 && date.getUTCDate() < 28;
  return (isMidMonth ? date.toISOString() : getLocalDay(time, timeZone)).slice(0, 7);
}

/** The first instant of `day`. It is found by search because daylight saving skips midnight in some timezones. */
export function getDayStartTime(day: Day, timeZone: string): number {
  let time = Date.parse(day) - MAX_UTC_OFFSET_MS;
  while (getLocalDay(time, timeZone) < day) {
    time += QUARTER_HOUR_MS;
  }
  return time;
}

export function addToDay(day: Day, amount: number, unit: "day" | "year"): Day {
  return dayjs(day).add(amount, unit).format("YYYY-MM-DD");
}

/** "July 2025" by default. */
export function formatMonth(month: Month, template = "MMMM YYYY"): string {
  return dayjs(month).format(template);
}

/** "July 31, 2025" by default. */
export function formatDay(day: Day, template = "MMMM D, YYYY"): string {
  return dayjs(day).format(template);
}
