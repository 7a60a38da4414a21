import type { Account } from "@/services/account/account";
import type { Services } from "@/services/interfaces/services";

import { DailyCards } from "./daily-cards";
import { LibraryIndex } from "./library-index";
import { LibraryScanner } from "./library-scanner";
import { migrateReplayTables } from "./schema";

export interface ReplayStorage {
  index: LibraryIndex;
  scanner: LibraryScanner;
  cards: DailyCards;
}

export async function openReplayStorage(
  { database, keyValues }: Pick<Account, "database" | "keyValues">,
  services: Pick<Services, "photoLibrary" | "getCurrentTime" | "getTimezone">,
): Promise<ReplayStorage> {
  await migrateReplayTables(database);
  const index = new LibraryIndex(database);
  return { index, scanner: new LibraryScanner(index, keyValues, services), cards: new DailyCards(database) };
}
