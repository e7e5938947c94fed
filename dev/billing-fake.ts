import { addMonths } from "date-fns/addMonths";

import { createEmitter } from "@/lib/emitter";
import {
  type BillingService,
  calculateGuaranteeEnd,
  type Entitlement,
  FREE_ENTITLEMENT,
  type PlanId,
  type Product,
  type PurchaseResult,
  StoreUnavailable,
} from "@/services/billing/BillingService";
import type { Clock } from "@/services/clock/Clock";

export const BILLING_MODES = [
  "succeed",
  "slow",
  "unreachable",
  "cancelled",
  "declined",
  "pending",
] as const;

export const SLOW_RESPONSE_MS = 3000;

const PRODUCTS: Product[] = [
  { planId: "yearly", displayPrice: "$19.99", price: 19.99 },
  { planId: "monthly", displayPrice: "$2.99", price: 2.99 },
  { planId: "lifetime", displayPrice: "$49.99", price: 49.99 },
];

export interface FakeBillingService extends BillingService {
  state: { mode: (typeof BILLING_MODES)[number]; purchaseCount: number; openManageCount: number };
  /** Changes the store account from outside the app. `null` ends the plan. */
  setPlan: (planId: PlanId | null) => void;
  cancelRenewal: () => void;
  completePendingPurchase: () => void;
  emitUpdate: () => void;
}

export function createFakeBillingService(clock: Clock): FakeBillingService {
  const state: FakeBillingService["state"] = {
    mode: "succeed",
    purchaseCount: 0,
    openManageCount: 0,
  };
  const { emit: emitUpdate, subscribe: subscribeToUpdates } = createEmitter();
  let entitlement = FREE_ENTITLEMENT;
  let pendingPlanId: PlanId | null = null;

  function grantPlan(plan: PlanId): void {
    const nowMs = clock.getNowMs();
    const isLifetime = plan === "lifetime";
    const expiresAt = isLifetime
      ? calculateGuaranteeEnd(nowMs)
      : addMonths(nowMs, plan === "yearly" ? 12 : 1).toISOString();
    entitlement = { pro: true, plan, expiresAt, isRenewing: !isLifetime || entitlement.isRenewing };
  }

  async function waitForResponse(): Promise<void> {
    if (state.mode === "unreachable") throw new StoreUnavailable('state.mode is "unreachable"');
    if (state.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  /** A slow response carries the entitlement from the time of its request. */
  async function getEntitlement(): Promise<Entitlement> {
    const snapshot = entitlement;
    await waitForResponse();
    return snapshot;
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    const { mode } = state;
    state.purchaseCount += 1;
    await waitForResponse();
    if (mode === "pending") pendingPlanId = planId;
    if (mode === "pending" || mode === "cancelled" || mode === "declined") return { status: mode };

    grantPlan(planId);
    return { status: "purchased", entitlement };
  }

  return {
    state,
    emitUpdate,
    getEntitlement,
    purchase,
    restore: getEntitlement,
    switchToYearly: () => purchase("yearly"),
    subscribeToUpdates,
    async getProducts() {
      await waitForResponse();
      return PRODUCTS;
    },
    async openManage() {
      await waitForResponse();
      state.openManageCount += 1;
    },
    setPlan(planId) {
      entitlement = FREE_ENTITLEMENT;
      if (planId !== null) grantPlan(planId);
      emitUpdate();
    },
    cancelRenewal() {
      entitlement = { ...entitlement, isRenewing: false };
      emitUpdate();
    },
    completePendingPurchase() {
      if (pendingPlanId !== null) grantPlan(pendingPlanId);
      pendingPlanId = null;
      emitUpdate();
    },
  };
}
