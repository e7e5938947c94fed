import { createSelector } from "@reduxjs/toolkit";

import {
  CATALOG_TUNINGS,
  findInstrument,
  getTuningInstrument,
  GUITAR,
  type Instrument,
  type Tuning,
} from "@/data/instruments";
import { getSoundingNotes } from "@/data/instruments/soundingNotes";
import { sortByName } from "@/lib/text/sortByName";

import { selectIsPro } from "../entitlement/selectors";
import type { RootState } from "../rootReducer";
import { DEFAULT_SELECTION, type TuningSelection } from "./slice";

/** Sorted by name, deleted ones included. */
const selectCustomTunings = createSelector([(state: RootState) => state.customTunings], (records) =>
  sortByName(
    Object.values(records).map((record) => ({
      ...record,
      isCustom: true,
      pro: getTuningInstrument(record).pro,
    })),
  ),
);

/** Every tuning that a stored id can refer to: catalog, custom and deleted custom tunings. */
export const selectTuningsById = createSelector(
  [selectCustomTunings],
  (customTunings): ReadonlyMap<string, Tuning> =>
    new Map([...CATALOG_TUNINGS, ...customTunings].map((tuning) => [tuning.id, tuning])),
);

/** Returns undefined only if the stored record of a custom tuning is unreadable. */
export function selectTuningById(state: RootState, tuningId: string): Tuning | undefined {
  return selectTuningsById(state).get(tuningId);
}

/** The tunings of all instruments that a player can choose: the catalog's, then custom ones. */
export const selectOfferedTunings = createSelector(
  [selectCustomTunings],
  (customTunings): Tuning[] => [
    ...CATALOG_TUNINGS,
    ...customTunings.filter((tuning) => !tuning.isDeleted),
  ],
);

export const selectInstrumentTunings = createSelector(
  [selectOfferedTunings, (_state: RootState, instrumentId: string) => instrumentId],
  (tunings, instrumentId) => tunings.filter((tuning) => tuning.instrumentId === instrumentId),
);

/** A Pro instrument falls back to the guitar while Pro is off, and returns with Pro. */
export function selectActiveInstrument(state: RootState): Instrument {
  const instrument = findInstrument(state.tuning.instrumentId) ?? GUITAR;
  return instrument.pro && !selectIsPro(state) ? GUITAR : instrument;
}

function selectActiveSelection(state: RootState): TuningSelection {
  return state.tuning.selections[selectActiveInstrument(state).id] ?? DEFAULT_SELECTION;
}

export function selectActiveTuning(state: RootState): Tuning {
  const { tuningId } = selectActiveSelection(state);
  const [defaultTuning] = selectActiveInstrument(state).tunings;
  return tuningId === null ? defaultTuning : (selectTuningById(state, tuningId) ?? defaultTuning);
}

export function selectTransposition(state: RootState): number {
  return selectActiveSelection(state).transposition;
}

/** Returns 0 for an instrument that takes no capo. */
export function selectCapo(state: RootState): number {
  return selectActiveInstrument(state).hasCapo ? selectActiveSelection(state).capo : 0;
}

/** One note for each physical string of the active tuning, after transposition and capo. */
export const selectSoundingNotes = createSelector(
  [selectActiveTuning, selectTransposition, selectCapo],
  (tuning, transposition, capo) => getSoundingNotes(tuning, { transposition, capo }),
);
