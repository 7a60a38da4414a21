import { useEffect } from "react";

import type { Scope } from "@/services/sync/scope";

import { useAccount } from "./use-account";

/** Keeps the scope's doodles loaded and its socket open while the component is mounted. */
export function useOpenScope(scope: Scope | null, presencePhotoId?: string): void {
  const { sync } = useAccount();
  useEffect(() => (scope ? sync.openScope(scope, presencePhotoId) : undefined), [sync, scope, presencePhotoId]);
}
