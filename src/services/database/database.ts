import pLimit from "p-limit";

import type { SqlDatabase, SqlValue } from "@/services/interfaces/storage";

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One account's SQLite database. Calls run one at a time, so that none executes inside another's transaction. */
export class Database {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly connection: SqlDatabase) {}

  getRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.runExclusively(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  runTransaction(statements: readonly SqlStatement[]): Promise<void> {
    return this.runExclusively(() => this.runStatements(statements));
  }

  /** Runs the statements of `migrations` that have not run for `featureName`. Only append to a released list. */
  migrate(featureName: string, migrations: readonly string[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.connection.execAsync(`
        PRAGMA journal_mode = WAL;
        CREATE TABLE IF NOT EXISTS schema_versions (feature_name TEXT PRIMARY KEY, version INTEGER NOT NULL)`);
      const [row] = await this.connection.getAllAsync<{ version: number }>(
        "SELECT version FROM schema_versions WHERE feature_name = ?",
        [featureName],
      );
      const newMigrations = migrations.slice(row?.version ?? 0);
      if (newMigrations.length > 0) {
        await this.runStatements([
          ...newMigrations.map((sql) => ({ sql })),
          { sql: "REPLACE INTO schema_versions VALUES (?, ?)", parameters: [featureName, migrations.length] },
        ]);
      }
    });
  }

  /** Drops every table, and rewrites the file so that no deleted row remains in it. */
  eraseTables(): Promise<void> {
    return this.runExclusively(async () => {
      const tables = await this.connection.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
        [],
      );
      await this.runStatements(tables.map(({ name }) => ({ sql: `DROP TABLE "${name}"` })));
      await this.connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
    });
  }

  private async runStatements(statements: readonly SqlStatement[]): Promise<void> {
    if (statements.length === 0) {
      return;
    }
    await this.connection.execAsync("BEGIN");
    try {
      for (const { sql, parameters = [] } of statements) {
        await this.connection.runAsync(sql, parameters);
      }
      await this.connection.execAsync("COMMIT");
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk, and then refuses ROLLBACK.
      await Promise.allSettled([this.connection.execAsync("ROLLBACK")]);
      throw error;
    }
  }
}

/** Returns the parsed `json` column of each row. */
export async function getJsonRows<Value>(database: Database, sql: string, parameters?: SqlValue[]): Promise<Value[]> {
  const rows = await database.getRows<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Value);
}
