import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import {
  type Accent,
  createBasicPattern,
  createDefaultAccents,
  type Pattern,
  type Subdivision,
} from "@/lib/metronome/pattern";
import { clampBpm } from "@/lib/metronome/tempo";
import { createPlainSignature, type TimeSignature } from "@/lib/metronome/timeSignature";
import type { Trainer } from "@/lib/metronome/trainer";

import { defineFieldsFormat } from "../persistence/format";
import { PATTERN_SCHEMA, TRAINER_SCHEMA } from "./schema";

const METRONOME_SCHEMA = z.object({
  pattern: PATTERN_SCHEMA,
  /** Fills the trainer's form while `pattern.trainer` is null. */
  lastTrainer: TRAINER_SCHEMA,
});

const INITIAL_STATE: z.infer<typeof METRONOME_SCHEMA> = {
  pattern: createBasicPattern(100, createPlainSignature(4, 4)),
  lastTrainer: { start: 80, end: 120, step: 4, bars: 8 },
};

export const metronomeSlice = createSlice({
  name: "metronome",
  initialState: INITIAL_STATE,
  reducers: {
    /** Also turns the trainer off, which would otherwise override the tempo. */
    setBpm({ pattern }, action: PayloadAction<number>) {
      pattern.bpm = clampBpm(Math.round(action.payload));
      pattern.trainer = null;
    },
    /** Edited accents survive only while the grouping stays the same. */
    setTimeSignature({ pattern }, { payload: signature }: PayloadAction<TimeSignature>) {
      if (signature.groups.join() !== pattern.groups.join())
        pattern.accents = createDefaultAccents(signature);
      Object.assign(pattern, signature);
    },
    setSubdivision({ pattern }, action: PayloadAction<Subdivision>) {
      pattern.subdivision = action.payload;
    },
    setAccent({ pattern }, action: PayloadAction<{ beatIndex: number; accent: Accent }>) {
      pattern.accents[action.payload.beatIndex] = action.payload.accent;
    },
    setTrainer(state, action: PayloadAction<Trainer>) {
      state.pattern.trainer = action.payload;
      state.lastTrainer = action.payload;
    },
    loadPattern(state, action: PayloadAction<Pattern>) {
      state.pattern = action.payload;
    },
  },
});

export const { loadPattern, setAccent, setBpm, setSubdivision, setTimeSignature, setTrainer } =
  metronomeSlice.actions;

export const METRONOME_FORMAT = defineFieldsFormat(metronomeSlice.name, METRONOME_SCHEMA);
