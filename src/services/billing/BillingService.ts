import { addYears } from "date-fns/addYears";

import type { Unsubscribe } from "@/lib/emitter";

/** In the order of the paywall. */
export const PLAN_IDS = ["yearly", "monthly", "lifetime"] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Product {
  planId: PlanId;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  price: number;
}

export interface Entitlement {
  pro: boolean;
  plan: PlanId | null;
  /**
   * ISO 8601, for display only: the end of the paid period, or of the lifetime guarantee.
   * Google Play reports none for a subscription.
   */
  expiresAt: string | null;
  /** Whether a subscription will charge again, which a lifetime purchase does not stop. */
  isRenewing: boolean;
}

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  plan: null,
  expiresAt: null,
  isRenewing: false,
};

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "cancelled" | "declined" | "pending" };

export class StoreUnavailable extends Error {
  override name = "StoreUnavailable";
}

/** Each promise rejects with `StoreUnavailable` when the store cannot be reached. */
export interface BillingService {
  getProducts: () => Promise<Product[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  openManage: () => Promise<void>;
  switchToYearly: () => Promise<PurchaseResult>;
  /** Calls `listener` after a renewal, a refund or the completion of a pending purchase. */
  subscribeToUpdates: (listener: () => void) => Unsubscribe;
}

const LIFETIME_GUARANTEE_YEARS = 2;

export function calculateGuaranteeEnd(purchasedAtMs: number): string {
  return addYears(purchasedAtMs, LIFETIME_GUARANTEE_YEARS).toISOString();
}
