import { createSelector } from "@reduxjs/toolkit";

import { createBasicPattern } from "@/lib/metronome/pattern";
import { createTimeSignature } from "@/lib/metronome/timeSignature";
import { sortByName } from "@/lib/text/sortByName";

import { selectIsPro } from "../entitlement/selectors";
import type { RootState } from "../rootReducer";

/** The pattern that plays. Without Pro, the stored pattern's Pro options are kept but not applied. */
export const selectPattern = createSelector(
  [(state: RootState) => state.metronome.pattern, selectIsPro],
  (pattern, isPro) => (isPro ? pattern : createBasicPattern(pattern.bpm, pattern)),
);

/** Stays the same object while only the tempo changes. */
export const selectTimeSignature = createSelector(
  [
    (state: RootState) => state.metronome.pattern.groups,
    (state: RootState) => state.metronome.pattern.unit,
  ],
  createTimeSignature,
);

export const selectPresets = createSelector(
  [(state: RootState) => state.metronomePresets],
  (presets) => sortByName(Object.values(presets)),
);
