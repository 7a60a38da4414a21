import { router } from "expo-router";

import type { LockedFeature } from "@/utils/canvas/doodle-rules";

export function openPremium(feature: LockedFeature | "editing"): void {
  router.push({ pathname: "/premium", params: { feature } });
}
