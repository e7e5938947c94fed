import { millisecondsInDay } from "date-fns/constants";

import type { PlanId } from "@/services/billing/BillingService";

import type { RootState } from "../rootReducer";

/** How long the cached entitlement holds while the store is unreachable. */
const OFFLINE_LIMIT_DAYS = 7;

/** Rounds up, so it is 0 exactly when the cache no longer grants Pro. */
export function selectOfflineDaysLeft({ entitlement: { cache } }: RootState): number {
  if (cache === null) return 0;
  return Math.max(0, Math.ceil(OFFLINE_LIMIT_DAYS - cache.ageMs / millisecondsInDay));
}

export function selectIsPro(state: RootState): boolean {
  return selectOfflineDaysLeft(state) > 0 || state.billing.isLapseDeferred;
}

/** Also returns a plan that is locked offline, so gate with `selectIsPro`. */
export function selectOwnedPlan(state: RootState): PlanId | null {
  return state.entitlement.cache?.plan ?? null;
}

export type PlanStatus = "active" | "ending" | "offline" | "locked" | "lapsed";

/** Returns `null` for a player who has never had Pro. */
export function selectPlanStatus(state: RootState): PlanStatus | null {
  const { cache, lapsedPlan } = state.entitlement;
  if (cache === null) return lapsedPlan === null ? null : "lapsed";
  if (!selectIsPro(state)) return "locked";
  if (state.billing.isStoreUnreachable) return "offline";
  return cache.plan === "lifetime" || cache.isRenewing ? "active" : "ending";
}

/** Neither store cancels a subscription when its owner buys lifetime. */
export function selectHasRedundantSubscription({ entitlement: { cache } }: RootState): boolean {
  return cache?.plan === "lifetime" && cache.isRenewing;
}
