import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PurchaseResult } from "@/services/billing/BillingService";

import { confirmEntitlement, failRefresh } from "./slice";

export type BillingOperation = "purchase" | "switchToYearly" | "restore" | "manage";

export type BillingOutcome =
  | PurchaseResult["status"]
  | "restored"
  | "nothingToRestore"
  | "unreachable";

/** The calls to the store in this run of the app. It is not stored. */
interface BillingState {
  isStoreUnreachable: boolean;
  /** Rises with each refresh and confirmation. A refresh that it has passed is stale. */
  revision: number;
  operation: BillingOperation | null;
  outcome: BillingOutcome | null;
  /** Keeps Pro unlocked while a screen with `staysUnlockedWhileOpen` is open. */
  isLapseDeferred: boolean;
}

const INITIAL_STATE: BillingState = {
  isStoreUnreachable: false,
  revision: 0,
  operation: null,
  outcome: null,
  isLapseDeferred: false,
};

export const billingSlice = createSlice({
  name: "billing",
  initialState: INITIAL_STATE,
  reducers: {
    startRefresh(state) {
      state.revision += 1;
    },
    startOperation(state, action: PayloadAction<BillingOperation>) {
      state.operation = action.payload;
      state.outcome = null;
    },
    finishOperation(state, action: PayloadAction<BillingOutcome | null>) {
      state.operation = null;
      state.outcome = action.payload;
    },
    setIsLapseDeferred(state, action: PayloadAction<boolean>) {
      state.isLapseDeferred = action.payload;
    },
    clearOutcome(state) {
      state.outcome = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(confirmEntitlement, (state) => {
        state.isStoreUnreachable = false;
        state.revision += 1;
      })
      .addCase(failRefresh, (state) => {
        state.isStoreUnreachable = true;
      }),
});

export const { clearOutcome, finishOperation, setIsLapseDeferred, startOperation, startRefresh } =
  billingSlice.actions;
