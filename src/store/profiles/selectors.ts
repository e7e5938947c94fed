import { createSelector } from "@reduxjs/toolkit";

import { type Note, parseNote } from "@/lib/music/note";

import type { RootState } from "../rootReducer";
import type { Profile } from "./slice";

export interface Guitar extends Profile {
  /** The open strings. */
  notes: Note[];
}

/** Sorted by name. */
export const selectProfiles = createSelector([(state: RootState) => state.profiles], (profiles) =>
  Object.values(profiles).sort((first, second) => first.name.localeCompare(second.name)),
);

/** The selected profile, or the first one when the selected one has been deleted. */
function selectCurrentProfile(state: RootState): Profile | undefined {
  const profiles = selectProfiles(state);
  return profiles.find(({ id }) => id === state.profileSelection.profileId) ?? profiles[0];
}

export const selectCurrentGuitar = createSelector(
  [selectCurrentProfile],
  (profile): Guitar | null =>
    profile ? { ...profile, notes: profile.tuningNotes.map(parseNote) } : null,
);
