import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { GUITAR } from "@/data/instruments";
import { MAX_CAPO_FRET } from "@/data/instruments/soundingNotes";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";

import { deleteCustomTuning, updateCustomTuning } from "../customTunings/slice";
import { defineFieldsFormat } from "../persistence/format";

const MAX_RECENT_COUNT = 4;

const SELECTION_SCHEMA = z.object({
  /** Null selects the instrument's default tuning. */
  tuningId: z.string().nullable(),
  transposition: z.int().min(-SEMITONES_PER_OCTAVE).max(SEMITONES_PER_OCTAVE),
  capo: z.int().min(0).max(MAX_CAPO_FRET),
});

const TUNING_STATE_SCHEMA = z.object({
  instrumentId: z.string(),
  /** By instrument id, so that one instrument's capo or transposition never moves another's targets. */
  selections: z.record(z.string(), SELECTION_SCHEMA),
  /** Most recent first. */
  recentInstrumentIds: z.array(z.string()),
});

export type TuningSelection = z.infer<typeof SELECTION_SCHEMA>;

export const DEFAULT_SELECTION: TuningSelection = { tuningId: null, transposition: 0, capo: 0 };

const INITIAL_STATE: z.infer<typeof TUNING_STATE_SCHEMA> = {
  instrumentId: GUITAR.id,
  selections: {},
  recentInstrumentIds: [],
};

export const tuningSlice = createSlice({
  name: "tuning",
  initialState: INITIAL_STATE,
  reducers: {
    /** Activates an instrument with the tuning, transposition and capo that it last had. */
    setInstrument(state, { payload: instrumentId }: PayloadAction<string>) {
      if (instrumentId === state.instrumentId) return;
      const recentIds = new Set([instrumentId, state.instrumentId, ...state.recentInstrumentIds]);
      state.recentInstrumentIds = [...recentIds].slice(0, MAX_RECENT_COUNT);
      state.instrumentId = instrumentId;
    },
    updateSelection(
      { selections },
      {
        payload: { instrumentId, changes },
      }: PayloadAction<{ instrumentId: string; changes: Partial<TuningSelection> }>,
    ) {
      selections[instrumentId] = { ...DEFAULT_SELECTION, ...selections[instrumentId], ...changes };
    },
  },
  extraReducers(builder) {
    builder.addCase(deleteCustomTuning, ({ selections }, { payload: tuningId }) => {
      for (const selection of Object.values(selections)) {
        if (selection.tuningId !== tuningId) continue;
        selection.tuningId = null;
        selection.transposition = 0;
      }
    });
    // The editor shows and checks untransposed notes, so those must become the targets.
    builder.addCase(updateCustomTuning, ({ selections }, { payload: { id } }) => {
      for (const selection of Object.values(selections)) {
        if (selection.tuningId === id) selection.transposition = 0;
      }
    });
  },
});

export const { setInstrument, updateSelection } = tuningSlice.actions;

export const TUNING_FORMAT = defineFieldsFormat(tuningSlice.name, TUNING_STATE_SCHEMA);
