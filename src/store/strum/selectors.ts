import { createSelector } from "@reduxjs/toolkit";

import type { Tuning } from "@/data/instruments";
import { getSoundingNotes } from "@/data/instruments/soundingNotes";
import { calculatePitchHz } from "@/lib/music/pitchSystem";
import type { TuningCandidate } from "@/lib/pitch/strum/tuningCandidates";

import { selectIsPro } from "../entitlement/selectors";
import type { RootState } from "../rootReducer";
import { selectMakamScale, selectPitchSystem } from "../scale/selectors";
import {
  selectActiveInstrument,
  selectCapo,
  selectInstrumentTunings,
  selectTuningById,
} from "../tuning/selectors";

/** The setting outlasts Pro and Simple mode, in which it has no effect. */
export function selectIsStrumChosen(state: RootState): boolean {
  const { isStrumOn, mode } = state.settings;
  return isStrumOn && mode === "advanced" && selectIsPro(state);
}

export function selectCanSuggestTuning(state: RootState): boolean {
  return selectIsPro(state) && !state.tuningSuggestion.hasSuggested;
}

export function selectSuggestedTuning(state: RootState): Tuning | undefined {
  const { tuningId } = state.tuningSuggestion;
  return tuningId === null ? undefined : selectTuningById(state, tuningId);
}

/**
 * The active instrument's tunings, as each would sound after a switch to it. There are none in
 * makam mode, where the ahenk and not the tuning names the pitch level.
 */
export const selectRecognizableTunings = createSelector(
  [
    (state: RootState) => selectInstrumentTunings(state, selectActiveInstrument(state).id),
    selectCapo,
    selectPitchSystem,
    selectMakamScale,
  ],
  (tunings, capo, pitchSystem, makamScale): TuningCandidate[] => {
    if (makamScale) return [];
    return tunings.map((tuning) => ({
      id: tuning.id,
      targetsHz: getSoundingNotes(tuning, { capo }).map(({ midi }) =>
        calculatePitchHz(midi, pitchSystem),
      ),
    }));
  },
);
