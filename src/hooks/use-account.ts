import { useSyncExternalStore } from "react";

import type { Account } from "@/services/account/account";
import type { SyncClient } from "@/services/sync/sync-client";
import type { CurrentUser } from "@/services/sync/views";

import { useSession } from "./use-session";

export function useAccount(): Account {
  const { account } = useSession();
  if (account === null) {
    throw new Error("useAccount was called before sign-in");
  }
  return account;
}

/** Renders again when the selected value changes. `select` must not build a new object on each call. */
export function useSyncValue<Value>(select: (sync: SyncClient) => Value): Value {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, () => select(sync));
}

export function useCurrentUser(): CurrentUser {
  return useSyncValue((sync) => sync.getCurrentUser());
}
