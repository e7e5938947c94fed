import { createSelector } from "@reduxjs/toolkit";

import { AHENKS, ARABIC_REFERENCE_STEP, MAKAMS } from "@/data/makams";
import { TEMPERAMENT_OFFSETS_CENTS, type TemperamentId } from "@/data/temperaments";
import { type MakamScale, transposeMaqam } from "@/lib/music/makam";
import type { PitchSystem } from "@/lib/music/pitchSystem";
import { IN_TUNE_TOLERANCE_CENTS, PRECISION_TOLERANCE_CENTS } from "@/lib/tuner/tunerState";

import { selectIsPro } from "../entitlement/selectors";
import type { RootState } from "../rootReducer";
import type { Settings } from "../settings/slice";

function selectReferenceHz(state: RootState): number {
  return state.settings.refHz;
}

export function selectTemperamentId(state: RootState): TemperamentId {
  return selectIsPro(state) ? state.scale.temperamentId : "equal";
}

/** Pass the result to `calculatePitchHz`. It is equal temperament without Pro, and in makam mode. */
export const selectPitchSystem = createSelector(
  [selectReferenceHz, selectTemperamentId, (state: RootState) => state.scale.rootPitchClass],
  (referenceHz, temperamentId, rootPitchClass): PitchSystem => ({
    referenceHz,
    centsOffsets: TEMPERAMENT_OFFSETS_CENTS[temperamentId],
    rootPitchClass,
  }),
);

/** Returns null outside makam mode. */
export const selectMakamScale = createSelector(
  [selectIsPro, selectReferenceHz, (state: RootState) => state.scale],
  (isPro, referenceHz, { makamId, ahenkId, maqamShiftSemitones }): MakamScale | null => {
    const makam = MAKAMS.find(({ id }) => id === makamId);
    if (!isPro || !makam) return null;
    return makam.tradition === "turkish"
      ? { makam, referenceHz, referenceStep: AHENKS[ahenkId].referenceStep }
      : {
          makam: transposeMaqam(makam, maqamShiftSemitones),
          referenceHz,
          referenceStep: ARABIC_REFERENCE_STEP,
        };
  },
);

export function selectIsPrecisionOn(state: RootState): boolean {
  return selectIsPro(state) && state.scale.isPrecisionOn;
}

export function selectToleranceCents(state: RootState): number {
  return selectIsPrecisionOn(state) ? PRECISION_TOLERANCE_CENTS : IN_TUNE_TOLERANCE_CENTS;
}

export function selectDisplay(state: RootState): Settings["display"] {
  return selectIsPro(state) ? state.settings.display : "needle";
}

/** The retro theme replaces the needle with tubes and analog meters. */
export function selectIsRetroDisplay(state: RootState): boolean {
  return state.settings.theme === "retro" && selectDisplay(state) === "needle";
}
