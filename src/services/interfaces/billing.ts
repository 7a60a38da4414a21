import type { BillingStatus } from "@/services/api/generated";

export type Plan = "monthly";

/** The server holds the tier. Every method that changes it resolves with the server's new status. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Rejects when the purchase is refused, and the user then stays on the free tier. */
  purchase(plan: Plan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  usesLeft(): Promise<number>;
}
