import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { CATALOG_TUNINGS, type Tuning } from "@/data/instruments";
import { type Note, parseNote } from "@/lib/music/note";
import { sortByName } from "@/lib/text/sortByName";

import type { RootState } from "../rootReducer";
import { selectTuningsById } from "../tuning/selectors";
import type { Profile } from "./slice";

export interface Guitar extends Profile {
  tuning: Tuning;
  /** The open strings. */
  notes: Note[];
}

/** Sorted by name. */
const selectProfiles = createSelector([(state: RootState) => state.profiles], (profiles) =>
  sortByName(Object.values(profiles)),
);

/** Replaces a custom tuning whose stored record is unreadable. */
function getFallbackTuning(stringCount: number): Tuning {
  const tuning = CATALOG_TUNINGS.find(({ notes }) => notes.length === stringCount);
  if (!tuning) throw new Error(`The catalog has no tuning for stringCount ${stringCount}`);
  return tuning;
}

/** Memoized, so that an edit of one profile leaves every other guitar the same object. */
const createGuitar = weakMapMemoize((profile: Profile, tuning: Tuning): Guitar => ({
  ...profile,
  tuning,
  notes: tuning.notes.map(parseNote),
}));

export const selectGuitars = createSelector(
  [selectProfiles, selectTuningsById],
  (profiles, tunings) =>
    profiles.map((profile) => {
      const tuning = tunings.get(profile.tuningId) ?? getFallbackTuning(profile.stringCount);
      return createGuitar(profile, tuning);
    }),
);

/** The selected guitar, or the first one when the selected one has been deleted. */
export function selectCurrentGuitar(state: RootState): Guitar | null {
  const guitars = selectGuitars(state);
  return guitars.find(({ id }) => id === state.profileSelection.profileId) ?? guitars[0] ?? null;
}
