import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import { type Entitlement, PLAN_IDS } from "@/services/billing/BillingService";

import { defineFieldsFormat } from "../persistence/format";

const ENTITLEMENT_SCHEMA = z.object({
  /** The Pro entitlement that the store last confirmed. */
  cache: z
    .object({
      plan: z.enum(PLAN_IDS),
      expiresAt: z.iso.datetime().nullable(),
      isRenewing: z.boolean(),
      /** The time since the confirmation, as of `checkedAtMs`. Only a confirmation lowers it. */
      ageMs: z.number().min(0),
      checkedAtMs: z.number(),
    })
    .nullable(),
  /** The plan that the player had before the store reported none. */
  lapsedPlan: z.enum(PLAN_IDS).nullable(),
});

type EntitlementState = z.infer<typeof ENTITLEMENT_SCHEMA>;

export type CachedEntitlement = NonNullable<EntitlementState["cache"]>;

const INITIAL_STATE: EntitlementState = { cache: null, lapsedPlan: null };

/** A clock that moves back ages the cache too, but one reset clock must not lock Pro. */
const MAX_BACKWARD_STEP_MS = millisecondsInDay;

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: INITIAL_STATE,
  reducers: {
    confirmEntitlement(state, action: PayloadAction<{ entitlement: Entitlement; nowMs: number }>) {
      const { entitlement, nowMs } = action.payload;
      const { pro, plan, expiresAt, isRenewing } = entitlement;
      if (pro && plan !== null) {
        state.cache = { plan, expiresAt, isRenewing, ageMs: 0, checkedAtMs: nowMs };
        state.lapsedPlan = null;
      } else if (state.cache !== null) {
        state.lapsedPlan = state.cache.plan;
        state.cache = null;
      }
    },
    failRefresh({ cache }, { payload: { nowMs } }: PayloadAction<{ nowMs: number }>) {
      if (cache === null) return;
      const stepMs = nowMs - cache.checkedAtMs;
      cache.ageMs += stepMs >= 0 ? stepMs : Math.min(-stepMs, MAX_BACKWARD_STEP_MS);
      cache.checkedAtMs = nowMs;
    },
  },
});

export const { confirmEntitlement, failRefresh } = entitlementSlice.actions;

export const ENTITLEMENT_FORMAT = defineFieldsFormat(entitlementSlice.name, ENTITLEMENT_SCHEMA);
