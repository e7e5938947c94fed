import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { RESTRING_STEPS, type RestringStep } from "@/lib/setup/restringSteps";

import { defineRecordsFormat } from "../persistence/format";
import { removeProfile } from "../profiles/slice";

/** The checked steps of each guide in progress, by profile id. */
const INITIAL_STATE: Partial<Record<string, RestringStep[]>> = {};

export const restringProgressSlice = createSlice({
  name: "restringProgress",
  initialState: INITIAL_STATE,
  reducers: {
    setStepChecked(
      progress,
      action: PayloadAction<{ profileId: string; step: RestringStep; isChecked: boolean }>,
    ) {
      const { profileId, step, isChecked } = action.payload;
      const otherSteps = (progress[profileId] ?? []).filter((other) => other !== step);
      progress[profileId] = isChecked ? [...otherSteps, step] : otherSteps;
    },
    clearRestringProgress(progress, { payload: profileId }: PayloadAction<string>) {
      delete progress[profileId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (progress, { payload: profileId }) => {
      delete progress[profileId];
    });
  },
});

export const { clearRestringProgress, setStepChecked } = restringProgressSlice.actions;

export const RESTRING_PROGRESS_FORMAT = defineRecordsFormat(
  restringProgressSlice.name,
  z.array(z.enum(RESTRING_STEPS)),
);
