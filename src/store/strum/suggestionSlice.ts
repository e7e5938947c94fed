import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { deleteCustomTuning } from "../customTunings/slice";
import { setInstrument, updateSelection } from "../tuning/slice";

interface TuningSuggestionState {
  tuningId: string | null;
  hasSuggested: boolean;
}

const INITIAL_STATE: TuningSuggestionState = { tuningId: null, hasSuggested: false };

/** Not stored, so that each app session suggests one tuning. */
export const tuningSuggestionSlice = createSlice({
  name: "tuningSuggestion",
  initialState: INITIAL_STATE,
  reducers: {
    suggestTuning: (state, { payload: tuningId }: PayloadAction<string>) =>
      state.hasSuggested ? state : { tuningId, hasSuggested: true },
    dismissSuggestion: (state) => ({ ...state, tuningId: null }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(setInstrument, updateSelection, deleteCustomTuning), (state) => {
      state.tuningId = null;
    });
  },
});

export const { dismissSuggestion, suggestTuning } = tuningSuggestionSlice.actions;
