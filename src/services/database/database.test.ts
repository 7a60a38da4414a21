import { createTestDatabases } from "@tests/support/database";

import { Database } from "./database";

const CREATE_TABLE = "CREATE TABLE cards (id INTEGER PRIMARY KEY)";
const insertCard = (id) => ({ sql: "INSERT INTO cards (id) VALUES (?)", parameters: [id] });

async function openCardDatabase() {
  const database = new Database(await createTestDatabases().openDatabase("test.db"));
  await database.migrate("cards", [CREATE_TABLE]);
  return database;
}

test("migrate runs only the statements that were appended", async () => {
  const database = await openCardDatabase();
  await database.runTransaction([insertCard(1)]);

  await database.migrate("cards", [CREATE_TABLE, "ALTER TABLE cards ADD COLUMN date TEXT"]);

  expect(await database.getRows("SELECT * FROM cards")).toEqual([{ id: 1, date: null }]);
});

test("a failed transaction changes nothing", async () => {
  const database = await openCardDatabase();

  await expect(database.runTransaction([insertCard(1), insertCard(1)])).rejects.toThrow("UNIQUE constraint failed");

  expect(await database.getRows("SELECT * FROM cards")).toEqual([]);
});

test("a failed transaction does not affect a concurrent one", async () => {
  const database = await openCardDatabase();

  await Promise.allSettled([
    database.runTransaction([insertCard(1), insertCard(1)]),
    database.runTransaction([insertCard(2)]),
  ]);

  expect(await database.getRows("SELECT * FROM cards")).toEqual([{ id: 2 }]);
});
