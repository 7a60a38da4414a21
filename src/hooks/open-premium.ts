import { router } from "expo-router";

import type { LockedFeature } from "@/utils/canvas/doodle-rules";

export type PremiumFeature = LockedFeature | "editing" | "export";

/** Opens the Premium sheet with the headline of `feature`. From another sheet, pass "replace" as `method`. */
export function openPremium(feature: PremiumFeature, method: "push" | "replace" = "push"): void {
  router[method]({ pathname: "/premium", params: { feature } });
}
