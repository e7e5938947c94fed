import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { CHORD_INSTRUMENTS, type ChordInstrument } from "@/data/chords/instruments";
import { type Chord, removeDuplicateChords } from "@/lib/chords/chord";
import { CHORD_TYPE_IDS } from "@/lib/chords/chordTypes";

import { defineFieldsFormat } from "../persistence/format";
import { PITCH_CLASS_SCHEMA } from "../schemas";
import { SETTINGS_SCHEMA } from "../settings/slice";

/** One row of diagrams on the Practice tab. */
export const MAX_RECENT_CHORD_COUNT = 3;

const CHORD_SCHEMA = z.object({
  rootPitchClass: PITCH_CLASS_SCHEMA,
  typeId: z.enum(CHORD_TYPE_IDS),
  bassPitchClass: PITCH_CLASS_SCHEMA.optional(),
  spelling: SETTINGS_SCHEMA.shape.spelling.optional(),
});

const CHORDS_STATE_SCHEMA = z.object({
  instrument: z.enum(CHORD_INSTRUMENTS),
  /** By instrument, most recent first. */
  recentChords: z.partialRecord(z.enum(CHORD_INSTRUMENTS), z.array(CHORD_SCHEMA)),
});

const INITIAL_STATE: z.infer<typeof CHORDS_STATE_SCHEMA> = {
  instrument: "guitar",
  recentChords: {},
};

export const chordsSlice = createSlice({
  name: "chords",
  initialState: INITIAL_STATE,
  reducers: {
    setChordInstrument(state, { payload: instrument }: PayloadAction<ChordInstrument>) {
      state.instrument = instrument;
    },
    addRecentChord({ instrument, recentChords }, { payload: chord }: PayloadAction<Chord>) {
      const chords = removeDuplicateChords([chord, ...(recentChords[instrument] ?? [])]);
      recentChords[instrument] = chords.slice(0, MAX_RECENT_CHORD_COUNT);
    },
  },
  selectors: {
    selectChordInstrument: (state) => state.instrument,
    selectRecentChords: (state) => state.recentChords[state.instrument],
  },
});

export const { addRecentChord, setChordInstrument } = chordsSlice.actions;
export const { selectChordInstrument, selectRecentChords } = chordsSlice.selectors;

export const CHORDS_FORMAT = defineFieldsFormat(chordsSlice.name, CHORDS_STATE_SCHEMA);
