import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { findInstrument } from "@/data/instruments";
import { calculateSum } from "@/lib/statistics";

import { defineRecordsFormat } from "../persistence/format";

export const MAX_TUNING_NAME_LENGTH = 40;

const CUSTOM_TUNING_SCHEMA = z
  .object({
    id: z.string(),
    instrumentId: z.string().refine((instrumentId) => findInstrument(instrumentId) !== undefined),
    name: z.string().min(1).max(MAX_TUNING_NAME_LENGTH),
    notes: z.array(z.string().regex(/^[A-G][#b]?\d$/)).min(1),
    courseSizes: z.array(z.int().min(1)),
    /** A deleted tuning is no longer offered, but still resolves for records that refer to it. */
    isDeleted: z.boolean(),
  })
  .refine(({ notes, courseSizes }) => calculateSum(courseSizes) === notes.length);

type CustomTuning = z.infer<typeof CUSTOM_TUNING_SCHEMA>;

const INITIAL_STATE: Record<string, CustomTuning> = {};

export const customTuningsSlice = createSlice({
  name: "customTunings",
  initialState: INITIAL_STATE,
  reducers: {
    addCustomTuning(tunings, { payload }: PayloadAction<Omit<CustomTuning, "isDeleted">>) {
      tunings[payload.id] = { ...payload, isDeleted: false };
    },
    /** The string count is immutable, because a guitar profile has one gauge for each note. */
    updateCustomTuning(
      tunings,
      { payload: { id, name, notes } }: PayloadAction<Pick<CustomTuning, "id" | "name" | "notes">>,
    ) {
      const stringCount = tunings[id].notes.length;
      if (notes.length !== stringCount) {
        throw new Error(`notes.length must stay ${stringCount}, received ${notes.length}`);
      }
      tunings[id] = { ...tunings[id], name, notes };
    },
    deleteCustomTuning(tunings, { payload: tuningId }: PayloadAction<string>) {
      tunings[tuningId].isDeleted = true;
    },
  },
});

export const { addCustomTuning, deleteCustomTuning, updateCustomTuning } =
  customTuningsSlice.actions;

export const CUSTOM_TUNINGS_FORMAT = defineRecordsFormat(
  customTuningsSlice.name,
  CUSTOM_TUNING_SCHEMA,
);
