import dayjs, { type ConfigType } from "dayjs";

/** "Jan 8", "Jan 8 – 10" or "Dec 28 – Jan 3", in the phone's timezone. */
function formatDayRange(start: ConfigType, end: ConfigType): string {
  const [firstDay, lastDay] = [dayjs(start), dayjs(end)];
  if (firstDay.isSame(lastDay, "day")) {
    return firstDay.format("MMM D");
  }
  return `${firstDay.format("MMM D")} – ${lastDay.format(firstDay.isSame(lastDay, "month") ? "D" : "MMM D")}`;
}

/** "Jan 8 – 10, 2027" or "Dec 28, 2026 – Jan 3, 2027". */
export function formatDateRange(start: ConfigType, end: ConfigType): string {
  const [firstDay, lastDay] = [dayjs(start), dayjs(end)];
  return firstDay.isSame(lastDay, "year")
    ? `${formatDayRange(start, end)}, ${lastDay.year()}`
    : `${firstDay.format("MMM D, YYYY")} – ${lastDay.format("MMM D, YYYY")}`;
}

/** `weekStart` is a Monday as YYYY-MM-DD, and `dayIndex` 0 is that Monday. */
export function getWeekDay(weekStart: string, dayIndex: number): dayjs.Dayjs {
  return dayjs(weekStart).add(dayIndex, "day");
}

export function formatWeek(weekStart: string): string {
  return formatDayRange(weekStart, getWeekDay(weekStart, 6));
}
