import type { Person } from "@/services/api/types";
import type { SyncClient } from "@/services/sync/sync-client";

import { useAccount, useSyncValue } from "./use-account";

export function useBlockedPeople(): { blockedPeople: Person[] } & Pick<SyncClient, "blockPerson" | "unblockPerson"> {
  const { sync } = useAccount();
  const blockedPeople = useSyncValue(() => sync.getState().blockedPeople);
  return { blockedPeople, blockPerson: sync.blockPerson, unblockPerson: sync.unblockPerson };
}
