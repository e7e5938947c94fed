import type { Entitlement } from "@/services/billing/BillingService";

import { addAppListener } from "../listeners";
import { mergeStoredEntries } from "../rootReducer";
import type { AppThunk } from "../types";
import { clearOutcome, startRefresh } from "./billingSlice";
import { selectOwnedPlan } from "./selectors";
import { confirmEntitlement, failRefresh } from "./slice";

/** While the store is unreachable. Each failed retry ages the cache, so Pro locks in an open app. */
const RETRY_INTERVAL_MS = 60_000;

export function applyEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, getState, { clock }) => {
    // A change of plan supersedes an earlier outcome, such as "pending".
    if (entitlement.plan !== selectOwnedPlan(getState())) dispatch(clearOutcome());
    dispatch(confirmEntitlement({ entitlement, nowMs: clock.getNowMs() }));
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock }) => {
    dispatch(startRefresh());
    const { revision } = getState().billing;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (revision !== getState().billing.revision) return;

    if (entitlement === null) dispatch(failRefresh({ nowMs: clock.getNowMs() }));
    else dispatch(applyEntitlement(entitlement));
  };
}

export const watchEntitlement: AppThunk = (dispatch, getState, { billing, system }) => {
  const requestRefresh = (): void => void dispatch(refreshEntitlement());

  requestRefresh();
  billing.subscribeToUpdates(requestRefresh);
  system.isInForeground.subscribe((isInForeground) => {
    if (isInForeground) requestRefresh();
  });
  setInterval(() => {
    if (getState().billing.isStoreUnreachable) requestRefresh();
  }, RETRY_INTERVAL_MS);

  // A storage read that succeeds on a retry replaces the store's answer with the older cache.
  dispatch(addAppListener({ actionCreator: mergeStoredEntries, effect: requestRefresh }));
};
