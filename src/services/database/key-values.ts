import { type Database, getJsonRows } from "./database";

/** Small JSON values. Anything that is queried or grows belongs in a table of its own. */
export interface KeyValues {
  getValue<Value>(key: string): Promise<Value | null>;
  setValue(key: string, value: unknown): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export async function openKeyValues(database: Database): Promise<KeyValues> {
  await database.migrate("key-values", ["CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)"]);
  return {
    async getValue<Value>(key: string) {
      const [value] = await getJsonRows<Value>(database, "SELECT json FROM key_values WHERE key = ?", [key]);
      return value ?? null;
    },
    setValue: (key, value) =>
      database.runTransaction([
        { sql: "REPLACE INTO key_values VALUES (?, ?)", parameters: [key, JSON.stringify(value)] },
      ]),
    deleteValue: (key) => database.runTransaction([{ sql: "DELETE FROM key_values WHERE key = ?", parameters: [key] }]),
  };
}
