import type { Database } from "@/services/database/database";
import type { SqlValue } from "@/services/interfaces/storage";
import { type CardReason, getSeasonWindow, pickLeastVisitedMonth } from "@/utils/daily-card";
import { addToDay, type Day, getDayStartTime, type Month } from "@/utils/local-dates";
import { getSeededIndex } from "@/utils/seeded-fraction";

import type { LibraryPhoto } from "./library-index";

export interface CardPhoto extends LibraryPhoto {
  reason: CardReason;
}

const RECENT_CARD_COUNT = 60;

const NOT_HIDDEN = "id NOT IN (SELECT asset_id FROM hidden_assets)";
const NOT_SCREENSHOT = `${NOT_HIDDEN} AND NOT is_screenshot`;

function excludeRecentCards(cardCount: number): string {
  return `${NOT_SCREENSHOT} AND id NOT IN (SELECT asset_id FROM daily_cards ORDER BY day DESC LIMIT ${cardCount})`;
}

/** From strict to lenient: a small library repeats a photo, or offers a screenshot, rather than having no card. */
const ELIGIBILITY_CONDITIONS = [
  excludeRecentCards(RECENT_CARD_COUNT),
  excludeRecentCards(1),
  NOT_SCREENSHOT,
  NOT_HIDDEN,
];

/** The same index, history and `day` always give the same photo. Null when the library has no photo to offer. */
export async function pickCardPhoto(database: Database, day: Day, timezone: string): Promise<CardPhoto | null> {
  const { firstDay, lastDay } = getSeasonWindow(day);
  const seasonRange = [getDayStartTime(firstDay, timezone), getDayStartTime(addToDay(lastDay, 1, "day"), timezone)];

  for (const condition of ELIGIBILITY_CONDITIONS) {
    const seasonPhoto = await pickPhoto(database, day, `${condition} AND taken_at >= ? AND taken_at < ?`, seasonRange);
    if (seasonPhoto) {
      return { ...seasonPhoto, reason: "sameSeason" };
    }
    const month = pickLeastVisitedMonth(await getMonthVisits(database, condition), day);
    const unseenPhoto = month && (await pickPhoto(database, day, `${condition} AND month = ?`, [month]));
    if (unseenPhoto) {
      return { ...unseenPhoto, reason: "unseen" };
    }
  }
  return null;
}

function getMonthVisits(database: Database, condition: string): Promise<{ month: Month; visitCount: number }[]> {
  return database.getRows(
    `SELECT month, IFNULL(visit_count, 0) AS visitCount
     FROM (SELECT DISTINCT month FROM library_photos WHERE ${condition}) LEFT JOIN month_visits USING (month)
     ORDER BY month`,
  );
}

async function pickPhoto(
  database: Database,
  day: Day,
  condition: string,
  parameters: SqlValue[],
): Promise<LibraryPhoto | undefined> {
  const [total] = await database.getRows<{ photoCount: number }>(
    `SELECT COUNT(*) AS photoCount FROM library_photos WHERE ${condition}`,
    parameters,
  );
  const [photo] = await database.getRows<LibraryPhoto>(
    `SELECT id, taken_at AS takenAt FROM library_photos WHERE ${condition} ORDER BY id LIMIT 1 OFFSET ?`,
    [...parameters, getSeededIndex(`${day} photo`, total?.photoCount ?? 0)],
  );
  return photo;
}
