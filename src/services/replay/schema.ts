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
];

export function migrateReplayTables(database: Database): Promise<void> {
  return database.migrate("replay", MIGRATIONS);
}
