import type { Database } from "@/services/database/database";

/** Everything in these tables stays on the phone. */
const MIGRATIONS = [
  `CREATE TABLE library_photos (
    id TEXT PRIMARY KEY,
    taken_at INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    month TEXT NOT NULL,
    is_screenshot INTEGER NOT NULL,
    scan_id INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX library_photos_by_time ON library_photos (month, taken_at)",
  "CREATE TABLE month_visits (month TEXT PRIMARY KEY, visit_count INTEGER NOT NULL)",
  `CREATE TABLE daily_cards (
    day TEXT PRIMARY KEY,
    asset_id TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    reason TEXT NOT NULL,
    is_opened INTEGER NOT NULL DEFAULT 0,
    photo_id TEXT
  )`,
  "CREATE TABLE hidden_assets (asset_id TEXT PRIMARY KEY)",
  // Triggers keep the counts current, so that a launch reads one row per month and not one per photo.
  "CREATE TABLE library_months (month TEXT PRIMARY KEY, photo_count INTEGER NOT NULL) WITHOUT ROWID",
  "INSERT INTO library_months SELECT month, COUNT(*) FROM library_photos GROUP BY month",
  `CREATE TRIGGER count_inserted_photo AFTER INSERT ON library_photos BEGIN
    INSERT INTO library_months VALUES (new.month, 1) ON CONFLICT DO UPDATE SET photo_count = photo_count + 1;
  END`,
  `CREATE TRIGGER count_deleted_photo AFTER DELETE ON library_photos BEGIN
    UPDATE library_months SET photo_count = photo_count - 1 WHERE month = old.month;
  END`,
  `CREATE TRIGGER count_moved_photo AFTER UPDATE OF month ON library_photos WHEN new.month != old.month BEGIN
    UPDATE library_months SET photo_count = photo_count - 1 WHERE month = old.month;
    INSERT INTO library_months VALUES (new.month, 1) ON CONFLICT DO UPDATE SET photo_count = photo_count + 1;
  END`,
  "CREATE TABLE scan_counter AS SELECT IFNULL(MAX(scan_id), 0) AS last_scan_id FROM library_photos",
];

export function migrateReplayTables(database: Database): Promise<void> {
  return database.migrate("replay", MIGRATIONS);
}
