import { AppError } from "@/services/api/errors";
import { getBillingStatus } from "@/services/api/generated";
import type { Client } from "@/services/api/generated/client";
import type { Billing } from "@/services/interfaces/billing";

/** Billing without a store: it reads the tier that an operator granted, and refuses purchases. */
export function createServerBilling(api: Client): Billing {
  async function getStatus() {
    return (await getBillingStatus({ client: api })).data;
  }
  return {
    getStatus,
    restore: getStatus,
    usesLeft: async () => (await getStatus()).aiUsesLeft,
    async purchase(plan) {
      throw new AppError("purchases_unavailable", `No billing vendor is configured for plan=${plan}`);
    },
  };
}
