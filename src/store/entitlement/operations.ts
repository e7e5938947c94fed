import {
  type PlanId,
  type PurchaseResult,
  StoreUnavailable,
} from "@/services/billing/BillingService";

import type { AppThunk } from "../types";
import {
  type BillingOperation,
  type BillingOutcome,
  finishOperation,
  startOperation,
} from "./billingSlice";
import { applyEntitlement, refreshEntitlement } from "./refresh";

/** Resolves to `null` when there is nothing to report. */
export type BillingThunk = AppThunk<Promise<BillingOutcome | null>>;

/** Ignores `thunk` while another operation runs, so a double tap buys once. */
function runExclusively(operation: BillingOperation, thunk: BillingThunk): BillingThunk {
  return async (dispatch, getState) => {
    if (getState().billing.operation !== null) return null;

    let outcome: BillingOutcome | null = null;
    dispatch(startOperation(operation));
    try {
      outcome = await dispatch(thunk);
    } catch (error) {
      if (!(error instanceof StoreUnavailable)) throw error;
      outcome = "unreachable";
    } finally {
      dispatch(finishOperation(outcome));
    }
    return outcome;
  };
}

function applyPurchaseResult(result: PurchaseResult): AppThunk<BillingOutcome> {
  return (dispatch) => {
    if (result.status === "purchased") dispatch(applyEntitlement(result.entitlement));
    return result.status;
  };
}

export function purchasePlan(planId: PlanId): BillingThunk {
  return runExclusively("purchase", async (dispatch, _getState, { billing }) =>
    dispatch(applyPurchaseResult(await billing.purchase(planId))),
  );
}

export function switchToYearly(): BillingThunk {
  return runExclusively("switchToYearly", async (dispatch, _getState, { billing }) =>
    dispatch(applyPurchaseResult(await billing.switchToYearly())),
  );
}

export function restorePurchases(): BillingThunk {
  return runExclusively("restore", async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore();
    dispatch(applyEntitlement(entitlement));
    return entitlement.pro ? "restored" : "nothingToRestore";
  });
}

export function manageSubscription(): BillingThunk {
  return runExclusively("manage", async (dispatch, _getState, { billing }) => {
    await billing.openManage();
    // The App Store's sheet opens inside the app, and a cancellation there emits no update.
    void dispatch(refreshEntitlement());
    return null;
  });
}
