import dayjs from "dayjs";

import { formatCount, formatNames, splitCharacters } from "./text";

export const MAX_TITLE_LENGTH = 40;

export function normalizeTitle(title: string): string {
  return title.replaceAll(/\s+/g, " ").trim();
}

/** Returns the text to show under the field, or null for a valid title. */
export function getTitleError(title: string): string | null {
  const length = splitCharacters(normalizeTitle(title)).length;
  if (length === 0) {
    return "Give your album a title.";
  }
  return length > MAX_TITLE_LENGTH ? `Use ${MAX_TITLE_LENGTH} characters or fewer.` : null;
}

export function formatTimeAgo(time: string, now: number): string {
  const minuteCount = dayjs(now).diff(time, "minute");
  if (minuteCount < 60) {
    return minuteCount < 1 ? "just now" : `${minuteCount} min ago`;
  }
  const dayCount = dayjs(now).diff(time, "day");
  if (dayCount < 7) {
    return `${dayCount < 1 ? formatCount(Math.floor(minuteCount / 60), "hour") : formatCount(dayCount, "day")} ago`;
  }
  return dayjs(time).format(dayjs(now).isSame(time, "year") ? "MMM D" : "MMM D, YYYY");
}

export function formatExpiry(expiresAt: string, now: number): string {
  // Rounded, so that a phone clock that is a little behind the server's does not turn 7 days into 8.
  const dayCount = Math.round(dayjs(expiresAt).diff(now, "day", true));
  return dayCount < 1 ? "Expires today" : `Expires in ${formatCount(dayCount, "day")}`;
}

/** The line beside an album's avatars. */
export function formatActivity(doodlerNames: string[], visitorNames: string[], memberCount: number): string {
  const names = doodlerNames.length > 0 ? doodlerNames : visitorNames;
  if (names.length === 0) {
    return memberCount === 1 ? "Just you so far" : formatCount(memberCount, "member");
  }
  return `${formatNames(names)} ${names.length === 1 ? "is" : "are"} ${doodlerNames.length > 0 ? "doodling" : "here"}`;
}
