import { Database } from "@/services/database/database";
import type { FilePath } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";

/** Where one account's data lives on the phone. */
export interface AccountStorage {
  database: Database;
  fileDirectory: FilePath;
  cacheDirectory: FilePath;
  /** Idempotent. */
  eraseData(): Promise<void>;
}

export async function openAccountStorage(services: Services, userId: string): Promise<AccountStorage> {
  const database = new Database(await services.openDatabase(`account-${userId}.db`));
  const fileDirectory: FilePath = `documents/accounts/${userId}`;
  const cacheDirectory: FilePath = `cache/accounts/${userId}`;
  return {
    database,
    fileDirectory,
    cacheDirectory,
    async eraseData() {
      await database.eraseTables();
      await services.files.deletePath(fileDirectory);
      await services.files.deletePath(cacheDirectory);
    },
  };
}
