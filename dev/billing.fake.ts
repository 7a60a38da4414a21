import { submitPurchase } from "@/services/api/generated";
import type { Client } from "@/services/api/generated/client";
import { createServerBilling } from "@/services/billing/server-billing";
import type { Billing } from "@/services/interfaces/billing";

export interface FakeBilling {
  /** What the next purchase gives: 30 days of Premium, a plan that has already ended, or a refusal. */
  outcome: "premium" | "expired" | "failed";
  createBilling(api: Client): Billing;
}

/** A store whose receipts the dev server's purchase verifier accepts. */
export function createFakeBilling(createUuid: () => string): FakeBilling {
  const fake: FakeBilling = {
    outcome: "premium",
    createBilling: (api) => ({
      ...createServerBilling(api),
      async purchase() {
        const receipt = `dev:${fake.outcome}:${createUuid()}`;
        return (await submitPurchase({ client: api, body: { receipt } })).data;
      },
    }),
  };
  return fake;
}
