import { combineSlices, createAction, type UnknownAction } from "@reduxjs/toolkit";

import { billingSlice } from "./entitlement/billingSlice";
import { ENTITLEMENT_FORMAT, entitlementSlice } from "./entitlement/slice";
import type { Entries, StorageFormat } from "./persistence/format";
import { persistenceSlice } from "./persistence/slice";
import { SETTINGS_FORMAT, settingsSlice } from "./settings/slice";

const reduceSlices = combineSlices(billingSlice, entitlementSlice, persistenceSlice, settingsSlice);

export type RootState = ReturnType<typeof reduceSlices>;

export const STORAGE_FORMATS: StorageFormat<keyof RootState>[] = [
  ENTITLEMENT_FORMAT,
  SETTINGS_FORMAT,
];

export const mergeStoredEntries = createAction<{ sliceName: keyof RootState; entries: Entries }>(
  "mergeStoredEntries",
);

export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (!mergeStoredEntries.match(action)) return state;

  const { sliceName, entries } = action.payload;
  return { ...state, [sliceName]: { ...state[sliceName], ...entries } };
}
