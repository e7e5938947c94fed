import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { defineFieldsFormat } from "../persistence/format";

export const PEDAL_ACTIONS = ["previous", "next"] as const;

export type PedalAction = (typeof PEDAL_ACTIONS)[number];

/** Pedals also send Space and Enter, which have no agreed direction. */
const DEFAULT_KEY_ACTIONS: Record<string, PedalAction> = {
  ArrowUp: "previous",
  ArrowLeft: "previous",
  PageUp: "previous",
  ArrowDown: "next",
  ArrowRight: "next",
  PageDown: "next",
};

const PEDAL_SCHEMA = z.object({
  /** By `PedalKeyEvent.key`. A learned action overrides the key's default. */
  learnedKeyActions: z.record(z.string(), z.enum(PEDAL_ACTIONS)),
});

type PedalState = z.infer<typeof PEDAL_SCHEMA>;

const INITIAL_STATE: PedalState = { learnedKeyActions: {} };

export const pedalSlice = createSlice({
  name: "pedal",
  initialState: INITIAL_STATE,
  reducers: {
    learnKey(state, { payload }: PayloadAction<{ key: string; action: PedalAction }>) {
      state.learnedKeyActions[payload.key] = payload.action;
    },
    clearLearnedKeys(state) {
      state.learnedKeyActions = {};
    },
  },
  selectors: {
    selectHasLearnedKeys: (state) => Object.keys(state.learnedKeyActions).length > 0,
    selectKeyActions: createSelector(
      [(state: PedalState) => state.learnedKeyActions],
      (learnedKeyActions): Partial<Record<string, PedalAction>> => ({
        ...DEFAULT_KEY_ACTIONS,
        ...learnedKeyActions,
      }),
    ),
  },
});

export const { clearLearnedKeys, learnKey } = pedalSlice.actions;
export const { selectHasLearnedKeys, selectKeyActions } = pedalSlice.selectors;

export const PEDAL_FORMAT = defineFieldsFormat(pedalSlice.name, PEDAL_SCHEMA);
