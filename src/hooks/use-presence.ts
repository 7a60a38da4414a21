import type { Viewer } from "@/services/api/types";
import type { Scope } from "@/services/sync/scope";

import { useSyncValue } from "./use-account";
import { useOpenScope } from "./use-scope";

const NO_VIEWERS: Viewer[] = [];

/** The other people who have the scope open. */
export function usePresence(scope: Scope | null): Viewer[] {
  return useSyncValue((sync) => (scope && sync.getState().viewers.get(scope)) ?? NO_VIEWERS);
}

/** Shows the user to others as being on `photoId` while the component is mounted. */
export function useAnnouncePresence(scope: Scope | null, photoId: string): void {
  useOpenScope(scope, photoId);
}
