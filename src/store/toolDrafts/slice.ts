import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { PICKUP_POSITIONS } from "@/lib/setup/guitar";
import { ENCODED_MAP_PATTERN } from "@/lib/setup/intonation/encoding";
import { SCAN_MODES } from "@/lib/setup/intonation/scanOrder";
import type { FullSetupStep } from "@/types/fullSetupSteps";

import { recordSetupStep } from "../fullSetups/slice";
import { defineRecordsFormat } from "../persistence/format";
import type { Guitar } from "../profiles/selectors";
import { removeProfile } from "../profiles/slice";

/** `first` is the "before" of a Full setup. */
export interface History<Value> {
  first: Value;
  latest: Value;
}

export type HistoryPoint = keyof History<unknown>;

function createHistorySchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<History<Value> | null> {
  return z.object({ first: valueSchema, latest: valueSchema }).nullable();
}

/** Arrays are by `stringIndex`, with null for a string that has not been measured. */
const DRAFTS_SCHEMA = z
  .object({
    intonationMap: z.object({
      map: z.string().regex(ENCODED_MAP_PATTERN),
      mode: z.enum(SCAN_MODES),
    }),
    saddleReadings: z.array(
      createHistorySchema(z.object({ harmonicCents: z.number(), frettedCents: z.number() })),
    ),
    stringHeightsMm: z.array(createHistorySchema(z.number())),
    pickupBalance: z.object({
      /** In dBFS. */
      levelsDb: z.partialRecord(z.enum(PICKUP_POSITIONS), z.array(z.number().nullable())),
      /** The first complete measurement of each pickup. */
      firstLevelsDb: z.partialRecord(z.enum(PICKUP_POSITIONS), z.array(z.number())),
      inputId: z.string(),
      updatedAtMs: z.number(),
    }),
  })
  .partial();

const RECORD_SCHEMA = z.object({ layoutKey: z.string(), drafts: DRAFTS_SCHEMA });

/** Measurements that have not been saved to the log yet. */
export type ToolDrafts = z.infer<typeof DRAFTS_SCHEMA>;

/** By profile id. */
type ToolDraftsState = Partial<Record<string, z.infer<typeof RECORD_SCHEMA>>>;

const INITIAL_STATE: ToolDraftsState = {};
const NO_DRAFTS: ToolDrafts = {};

/** A reading from before an adjustment would advise a move that no longer applies. */
const STALE_DRAFTS_BY_STEP: Partial<Record<FullSetupStep, (keyof ToolDrafts)[]>> = {
  relief: ["saddleReadings", "intonationMap"],
  action: ["saddleReadings", "intonationMap"],
  saddles: ["intonationMap"],
};

function getLayoutKey({ tuning, fretCount }: Guitar): string {
  return `${tuning.notes.join(" ")}/${fretCount}`;
}

/** Drafts hold only for the strings and frets that they were measured on. */
function getDrafts(state: ToolDraftsState, guitar: Guitar): ToolDrafts {
  const record = state[guitar.id];
  return record?.layoutKey === getLayoutKey(guitar) ? record.drafts : NO_DRAFTS;
}

export const toolDraftsSlice = createSlice({
  name: "toolDrafts",
  initialState: INITIAL_STATE,
  reducers: {
    /** An undefined value in `changes` clears that draft. */
    updateToolDrafts(state, action: PayloadAction<{ guitar: Guitar; changes: ToolDrafts }>) {
      const { guitar, changes } = action.payload;
      const drafts = { ...getDrafts(state, guitar), ...changes };
      state[guitar.id] = { layoutKey: getLayoutKey(guitar), drafts };
    },
    clearToolDrafts(state, { payload: profileId }: PayloadAction<string>) {
      delete state[profileId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (state, { payload: profileId }) => {
      delete state[profileId];
    });
    builder.addCase(recordSetupStep, (state, { payload: { profileId, step } }) => {
      for (const name of STALE_DRAFTS_BY_STEP[step] ?? []) delete state[profileId]?.drafts[name];
    });
  },
  selectors: { selectToolDrafts: getDrafts },
});

export const { clearToolDrafts, updateToolDrafts } = toolDraftsSlice.actions;
export const { selectToolDrafts } = toolDraftsSlice.selectors;

export const TOOL_DRAFTS_FORMAT = defineRecordsFormat(toolDraftsSlice.name, RECORD_SCHEMA);
