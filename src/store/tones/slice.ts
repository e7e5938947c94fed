import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { TOOL_VOICE_IDS } from "@/data/voices";
import { DRONE_TYPES, INTERVAL_TUNINGS } from "@/lib/tones/drone";
import type { ToneTool } from "@/types/toneTools";

import { defineFieldsFormat } from "../persistence/format";

const TOOL_SCHEMA = z.object({
  voiceId: z.enum(TOOL_VOICE_IDS),
  /** A voice that cannot reach this note plays it in another octave. */
  midi: z.int().min(0).max(127),
  volume: z.number().min(0).max(1),
});

const INTERVALS_SCHEMA = z.object({
  type: z.enum(DRONE_TYPES),
  intervalTuning: z.enum(INTERVAL_TUNINGS),
});

const TONES_SCHEMA = z.object({
  toneGenerator: TOOL_SCHEMA,
  drone: TOOL_SCHEMA.extend(INTERVALS_SCHEMA.shape),
});

const INITIAL_STATE: z.infer<typeof TONES_SCHEMA> = {
  toneGenerator: { voiceId: "piano", midi: 69, volume: 0.9 },
  drone: { voiceId: "organ", midi: 62, volume: 0.9, type: "fifth", intervalTuning: "tempered" },
};

export const tonesSlice = createSlice({
  name: "tones",
  initialState: INITIAL_STATE,
  reducers: {
    updateTool(
      state,
      action: PayloadAction<{ tool: ToneTool } & Partial<z.infer<typeof TOOL_SCHEMA>>>,
    ) {
      const { tool, ...changes } = action.payload;
      Object.assign(state[tool], changes);
    },
    updateIntervals(state, action: PayloadAction<Partial<z.infer<typeof INTERVALS_SCHEMA>>>) {
      Object.assign(state.drone, action.payload);
    },
  },
});

export const { updateIntervals, updateTool } = tonesSlice.actions;

export const TONES_FORMAT = defineFieldsFormat(tonesSlice.name, TONES_SCHEMA);
