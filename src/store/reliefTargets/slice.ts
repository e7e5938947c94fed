import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import type { LengthRange } from "@/lib/units/parseLength";

import { defineRecordsFormat } from "../persistence/format";
import { removeProfile } from "../profiles/slice";

const RELIEF_TARGET_SCHEMA = z
  .object({ minimumMm: z.number().nonnegative(), maximumMm: z.number() })
  .refine(({ minimumMm, maximumMm }) => minimumMm < maximumMm);

/** The relief ranges that replace a guitar's default, by profile id. */
const INITIAL_STATE: Partial<Record<string, LengthRange>> = {};

export const reliefTargetsSlice = createSlice({
  name: "reliefTargets",
  initialState: INITIAL_STATE,
  reducers: {
    setReliefTarget(
      targets,
      { payload }: PayloadAction<{ profileId: string; target: LengthRange }>,
    ) {
      targets[payload.profileId] = payload.target;
    },
    resetReliefTarget(targets, { payload: profileId }: PayloadAction<string>) {
      delete targets[profileId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (targets, { payload: profileId }) => {
      delete targets[profileId];
    });
  },
});

export const { resetReliefTarget, setReliefTarget } = reliefTargetsSlice.actions;

export const RELIEF_TARGETS_FORMAT = defineRecordsFormat(
  reliefTargetsSlice.name,
  RELIEF_TARGET_SCHEMA,
);
