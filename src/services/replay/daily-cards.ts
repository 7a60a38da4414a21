import type { Database } from "@/services/database/database";
import type { CardReason } from "@/utils/daily-card";
import type { Day } from "@/utils/local-dates";

import { pickCardPhoto } from "./card-photo";

export interface DailyCard {
  day: Day;
  assetId: string;
  takenAt: number;
  reason: CardReason;
  isOpened: boolean;
  /** The app's copy of the photo: a draft until the user keeps it. */
  photoId: string | null;
}

interface CardRow extends Omit<DailyCard, "isOpened"> {
  isOpened: number;
  isHidden: number;
  isInLibrary: number;
}

const SELECT_CARDS = `
  SELECT day, asset_id AS assetId, taken_at AS takenAt, reason, is_opened AS isOpened, photo_id AS photoId,
    asset_id IN (SELECT asset_id FROM hidden_assets) AS isHidden,
    asset_id IN (SELECT id FROM library_photos) AS isInLibrary
  FROM daily_cards`;

function convertRow({ day, assetId, takenAt, reason, isOpened, photoId }: CardRow): DailyCard {
  return { day, assetId, takenAt, reason, isOpened: isOpened === 1, photoId };
}

export class DailyCards {
  constructor(private readonly database: Database) {}

  /**
   * Returns the card of `day`, choosing it on the first call. A card whose photo has left the library is chosen
   * again, unless the app holds a copy. Null when there is no photo, or when the user has hidden this day's card.
   */
  async ensureCard(day: Day, timezone: string): Promise<DailyCard | null> {
    const row = await this.findRow(day);
    if (row && (row.isHidden || row.isInLibrary || row.photoId)) {
      return row.isHidden ? null : convertRow(row);
    }
    const photo = await pickCardPhoto(this.database, day, timezone);
    if (!photo) {
      return null;
    }
    // The conditions let the first of two concurrent calls win.
    await this.database.runTransaction([
      {
        sql: "DELETE FROM daily_cards WHERE day = ? AND asset_id = ? AND photo_id IS NULL",
        parameters: [day, row?.assetId ?? null],
      },
      {
        sql: "INSERT OR IGNORE INTO daily_cards (day, asset_id, taken_at, reason) VALUES (?, ?, ?, ?)",
        parameters: [day, photo.id, photo.takenAt, photo.reason],
      },
    ]);
    const savedRow = await this.findRow(day);
    return savedRow ? convertRow(savedRow) : null;
  }

  /** The cards of which the app has made a copy, newest first. */
  async getCopiedCards(): Promise<DailyCard[]> {
    const rows = await this.database.getRows<CardRow>(`${SELECT_CARDS} WHERE photo_id IS NOT NULL ORDER BY day DESC`);
    return rows.map(convertRow);
  }

  markOpened(day: Day): Promise<void> {
    return this.database.runTransaction([
      { sql: "UPDATE daily_cards SET is_opened = 1 WHERE day = ?", parameters: [day] },
    ]);
  }

  setPhotoId(day: Day, photoId: string | null): Promise<void> {
    return this.database.runTransaction([
      { sql: "UPDATE daily_cards SET photo_id = ? WHERE day = ?", parameters: [photoId, day] },
    ]);
  }

  hideAsset(assetId: string): Promise<void> {
    return this.database.runTransaction([
      { sql: "INSERT OR IGNORE INTO hidden_assets VALUES (?)", parameters: [assetId] },
    ]);
  }

  private async findRow(day: Day): Promise<CardRow | undefined> {
    const [row] = await this.database.getRows<CardRow>(`${SELECT_CARDS} WHERE day = ?`, [day]);
    return row;
  }
}
