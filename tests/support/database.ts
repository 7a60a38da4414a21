import { DatabaseSync } from "node:sqlite";

import type { SqlDatabase } from "@/services/interfaces/storage";

export interface TestDatabases {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Rows inserted, updated or deleted in all databases so far. */
  getChangedRowCount(): number;
  /** As when the app is killed: an open transaction is lost, and no call on an existing connection returns. */
  killConnections(): void;
  /** Runs before each write. Throw from it to simulate a full disk. */
  interceptWrite(sql: string): void;
}

/** In-memory SQLite databases that outlive their connections, as files do. */
export function createTestDatabases(): TestDatabases {
  const databases = new Map<string, DatabaseSync>();
  let generation = 0;

  const testDatabases: TestDatabases = {
    interceptWrite: () => undefined,
    async openDatabase(name) {
      const database = databases.get(name) ?? new DatabaseSync(":memory:");
      databases.set(name, database);
      const connectionGeneration = generation;

      async function runCall<Result>(call: () => Result): Promise<Result> {
        return connectionGeneration === generation ? call() : new Promise(() => undefined);
      }

      return {
        execAsync: (sql) => runCall(() => database.exec(sql)),
        runAsync: (sql, parameters) =>
          runCall(() => {
            testDatabases.interceptWrite(sql);
            return database.prepare(sql).run(...parameters);
          }),
        getAllAsync: <Row>(sql: string, parameters: (string | number | null)[]) =>
          runCall(() => Array.from(database.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row)),
      };
    },
    getChangedRowCount: () =>
      [...databases.values()].reduce(
        (sum, database) => sum + Number(database.prepare("SELECT total_changes() AS rowCount").get()?.rowCount),
        0,
      ),
    killConnections() {
      generation += 1;
      for (const database of databases.values()) {
        if (database.isTransaction) {
          database.exec("ROLLBACK");
        }
      }
    },
  };
  return testDatabases;
}
