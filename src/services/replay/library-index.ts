import type { Database } from "@/services/database/database";
import type { LibraryAsset } from "@/services/interfaces/photo-library";
import { getCaptureTime } from "@/utils/capture-time";
import { getLocalMonth, type Month } from "@/utils/local-dates";

/** More than two screens of the grid. */
export const PHOTO_PAGE_SIZE = 60;

export interface LibraryPhoto {
  id: string;
  takenAt: number;
}

export interface MonthSummary {
  month: Month;
  photoCount: number;
}

interface ScanContext {
  scanId: number;
  now: number;
  timezone: string;
}

/**
 * One row per photo of the camera roll. The system library cannot count by month, and its date filters miss the
 * photos without a creation time, so the dial, the grid and the daily card all read this copy.
 */
export class LibraryIndex {
  constructor(private readonly database: Database) {}

  /** The months that have photos, newest first. */
  getMonths(): Promise<MonthSummary[]> {
    return this.database.getRows(
      "SELECT month, photo_count AS photoCount FROM library_months WHERE photo_count > 0 ORDER BY month DESC",
    );
  }

  /** Newest first. A null `month` means all months. */
  getPhotos(month: Month | null, offset: number, limit: number): Promise<LibraryPhoto[]> {
    return this.database.getRows(
      `SELECT id, taken_at AS takenAt FROM library_photos ${month === null ? "" : "WHERE month = ?"}
       ORDER BY month DESC, taken_at DESC, id DESC LIMIT ? OFFSET ?`,
      month === null ? [limit, offset] : [month, limit, offset],
    );
  }

  async getPhotoCount(): Promise<number> {
    return (await this.getMonths()).reduce((sum, { photoCount }) => sum + photoCount, 0);
  }

  /** Returns an ID that is higher than that of every earlier scan. */
  async createScanId(): Promise<number> {
    const [row] = await this.database.getRows<{ scanId: number }>(
      "UPDATE scan_counter SET last_scan_id = last_scan_id + 1 RETURNING last_scan_id AS scanId",
    );
    if (!row) {
      throw new Error("The table scan_counter has no row");
    }
    return row.scanId;
  }

  saveAssets(assets: readonly LibraryAsset[], { scanId, now, timezone }: ScanContext): Promise<void> {
    const rows = assets.map((asset) => {
      const takenAt = getCaptureTime(asset, now);
      return [asset.id, takenAt, asset.modificationTime ?? 0, getLocalMonth(takenAt, timezone), asset.isScreenshot];
    });
    // One JSON parameter crosses to native code once, where a statement per row would cross 500 times.
    // REPLACE would bypass the delete trigger. An upsert needs the WHERE clause to parse.
    return this.database.runTransaction([
      {
        sql: `INSERT INTO library_photos
              SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ? FROM json_each(?) WHERE TRUE
              ON CONFLICT DO UPDATE SET taken_at = excluded.taken_at, modified_at = excluded.modified_at,
                month = excluded.month, is_screenshot = excluded.is_screenshot, scan_id = excluded.scan_id`,
        parameters: [scanId, JSON.stringify(rows)],
      },
    ]);
  }

  /** Deletes the photos modified after `modifiedAfter` that the scan did not find. */
  deleteUnscannedPhotos(scanId: number, modifiedAfter = Number.MIN_SAFE_INTEGER): Promise<void> {
    return this.database.runTransaction([
      { sql: "DELETE FROM library_photos WHERE scan_id != ? AND modified_at > ?", parameters: [scanId, modifiedAfter] },
    ]);
  }

  deletePhotos(assetIds: readonly string[]): Promise<void> {
    return this.database.runTransaction([
      {
        sql: "DELETE FROM library_photos WHERE id IN (SELECT value FROM json_each(?))",
        parameters: [JSON.stringify(assetIds)],
      },
    ]);
  }

  recordVisit(month: Month): Promise<void> {
    return this.database.runTransaction([
      {
        sql: "INSERT INTO month_visits VALUES (?, 1) ON CONFLICT DO UPDATE SET visit_count = visit_count + 1",
        parameters: [month],
      },
    ]);
  }
}
