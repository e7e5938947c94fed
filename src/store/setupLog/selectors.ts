import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "../rootReducer";
import type { SetupLogEntry } from "./schema";

function compareNewestFirst(first: SetupLogEntry, second: SetupLogEntry): number {
  if (first.date === second.date) return second.createdAtMs - first.createdAtMs;
  return first.date < second.date ? 1 : -1;
}

/** A profile's entries, newest first. */
export const selectLogEntries = createSelector(
  [(state: RootState) => state.setupLog, (_state: RootState, profileId: string) => profileId],
  (entries, profileId) =>
    Object.values(entries)
      .filter((entry) => entry.profileId === profileId)
      .sort(compareNewestFirst),
);
