import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { defineRecordsFormat } from "../persistence/format";
import { PATTERN_SCHEMA } from "./schema";

export const MAX_PRESET_NAME_LENGTH = 60;

const PRESET_SCHEMA = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_PRESET_NAME_LENGTH),
  pattern: PATTERN_SCHEMA,
});

export type MetronomePreset = z.infer<typeof PRESET_SCHEMA>;

const INITIAL_STATE: Record<string, MetronomePreset> = {};

export const metronomePresetsSlice = createSlice({
  name: "metronomePresets",
  initialState: INITIAL_STATE,
  reducers: {
    savePreset(presets, action: PayloadAction<MetronomePreset>) {
      presets[action.payload.id] = action.payload;
    },
    deletePreset(presets, action: PayloadAction<string>) {
      delete presets[action.payload];
    },
  },
});

export const { deletePreset, savePreset } = metronomePresetsSlice.actions;

export const METRONOME_PRESETS_FORMAT = defineRecordsFormat(
  metronomePresetsSlice.name,
  PRESET_SCHEMA,
);
