import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { getLocalDate } from "@/lib/practice/localDate";
import { FULL_SETUP_STEPS, type FullSetupStep } from "@/types/fullSetupSteps";

import { defineRecordsFormat } from "../persistence/format";
import { removeProfile } from "../profiles/slice";
import { TOOL_RESULT_SCHEMA, type ToolResult } from "../setupLog/schema";

const FULL_SETUP_SCHEMA = z.object({
  steps: z.partialRecord(z.enum(FULL_SETUP_STEPS), z.enum(["done", "skipped"])),
  /** The first and the latest value of each measurement. */
  before: TOOL_RESULT_SCHEMA,
  after: TOOL_RESULT_SCHEMA,
});

type FullSetup = z.infer<typeof FULL_SETUP_SCHEMA>;

export const EMPTY_FULL_SETUP: FullSetup = { steps: {}, before: {}, after: {} };

interface StepReference {
  profileId: string;
  step: FullSetupStep;
}

interface StepRecord extends StepReference {
  result: ToolResult;
  initialResult?: ToolResult;
}

/** A later result wins, except for a measurement that it left out. */
function mergeResults(...results: ToolResult[]): ToolResult {
  const entries = results.flatMap((result) => Object.entries(result));
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
}

/** A repeated relief step replaces the reading, but the day's earlier turns still count. */
function addSameDayTurns(result: ToolResult, earlier: ToolResult): ToolResult {
  if (result.reliefMeasuredAtMs === undefined || earlier.reliefMeasuredAtMs === undefined)
    return result;
  if (getLocalDate(result.reliefMeasuredAtMs) !== getLocalDate(earlier.reliefMeasuredAtMs))
    return result;
  return { ...result, quarterTurns: (earlier.quarterTurns ?? 0) + (result.quarterTurns ?? 0) };
}

/** The Full setups in progress, by profile id. */
const INITIAL_STATE: Partial<Record<string, FullSetup>> = {};

export const fullSetupsSlice = createSlice({
  name: "fullSetups",
  initialState: INITIAL_STATE,
  reducers: {
    recordSetupStep(setups, action: PayloadAction<StepRecord>) {
      const { profileId, step, result, initialResult = {} } = action.payload;
      const { steps, before, after } = setups[profileId] ?? EMPTY_FULL_SETUP;
      setups[profileId] = {
        steps: { ...steps, [step]: "done" },
        before: mergeResults(result, initialResult, before),
        after: mergeResults(after, addSameDayTurns(result, after)),
      };
    },
    skipSetupStep(setups, { payload: { profileId, step } }: PayloadAction<StepReference>) {
      const setup = setups[profileId] ?? EMPTY_FULL_SETUP;
      setups[profileId] = { ...setup, steps: { ...setup.steps, [step]: "skipped" } };
    },
    clearFullSetup(setups, { payload: profileId }: PayloadAction<string>) {
      delete setups[profileId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (setups, { payload: profileId }) => {
      delete setups[profileId];
    });
  },
});

export const { clearFullSetup, recordSetupStep, skipSetupStep } = fullSetupsSlice.actions;

export const FULL_SETUPS_FORMAT = defineRecordsFormat(fullSetupsSlice.name, FULL_SETUP_SCHEMA);
