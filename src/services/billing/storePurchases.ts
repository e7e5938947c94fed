import type { StorePurchase } from "../../../modules/truepeg-billing";
import {
  calculateGuaranteeEnd,
  type Entitlement,
  FREE_ENTITLEMENT,
  type PlanId,
} from "./BillingService";

/** The same in both stores. Play does not report a purchase's base plan, so each plan is a product. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: "app.truepeg.pro.monthly",
  yearly: "app.truepeg.pro.yearly",
  lifetime: "app.truepeg.pro.lifetime",
};

const PLANS_BY_PRECEDENCE: PlanId[] = ["lifetime", "yearly", "monthly"];

export function findPaidPurchase(
  purchases: StorePurchase[],
  planId: PlanId,
): StorePurchase | undefined {
  return purchases.find(
    ({ productId, state }) => productId === PRODUCT_IDS[planId] && state === "purchased",
  );
}

function getExpiry(planId: PlanId, { purchasedAtMs, expiresAtMs }: StorePurchase): string | null {
  if (planId === "lifetime") return calculateGuaranteeEnd(purchasedAtMs);
  return expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
}

/** A past `expiresAtMs` still grants Pro: the store lists a subscription during its grace period. */
export function deriveEntitlement(purchases: StorePurchase[]): Entitlement {
  const isRenewing = purchases.some((purchase) => purchase.isAutoRenewing);

  for (const plan of PLANS_BY_PRECEDENCE) {
    const purchase = findPaidPurchase(purchases, plan);
    if (purchase) return { pro: true, plan, expiresAt: getExpiry(plan, purchase), isRenewing };
  }
  return FREE_ENTITLEMENT;
}
