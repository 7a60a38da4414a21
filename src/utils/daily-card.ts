import { addToDay, type Day, type Month } from "./local-dates";
import { getSeededIndex } from "./seeded-fraction";

export type CardReason = "sameSeason" | "unseen";

const SEASON_RADIUS_DAYS = 15;

/** Both ends are included. February 29 maps to February 28. */
export function getSeasonWindow(day: Day): { firstDay: Day; lastDay: Day } {
  const anniversary = addToDay(day, -1, "year");
  return {
    firstDay: addToDay(anniversary, -SEASON_RADIUS_DAYS, "day"),
    lastDay: addToDay(anniversary, SEASON_RADIUS_DAYS, "day"),
  };
}

/** Ties are broken by a seed from `day`. The current month is returned only when `months` has no earlier one. */
export function pickLeastVisitedMonth(
  months: readonly { month: Month; visitCount: number }[],
  day: Day,
): Month | undefined {
  const pastMonths = months.filter(({ month }) => month < day.slice(0, 7));
  const candidates = pastMonths.length > 0 ? pastMonths : months;
  const minVisitCount = Math.min(...candidates.map(({ visitCount }) => visitCount));
  const leastVisitedMonths = candidates.filter(({ visitCount }) => visitCount === minVisitCount);
  return leastVisitedMonths[getSeededIndex(`${day} month`, leastVisitedMonths.length)]?.month;
}
