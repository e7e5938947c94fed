import { createSelector } from "@reduxjs/toolkit";

import { getLocalDate } from "@/lib/practice/localDate";

import type { RootState } from "../rootReducer";
import type { SetupLogEntry, ToolResult } from "./schema";

export type DatedResult = ToolResult & Pick<SetupLogEntry, "date" | "createdAtMs">;

function compareNewestFirst(first: DatedResult, second: DatedResult): number {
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

/** Returns undefined unless `result` is that of a Full setup with a relief reading. */
function applyReliefDate(result: ToolResult = {}): DatedResult | undefined {
  const createdAtMs = result.reliefMeasuredAtMs;
  if (createdAtMs === undefined) return undefined;
  return { ...result, createdAtMs, date: getLocalDate(createdAtMs) };
}

/** A profile's log entries and its unfinished Full setup, by the time of their relief, newest first. */
export const selectReliefHistory = createSelector(
  [selectLogEntries, (state: RootState, profileId: string) => state.fullSetups[profileId]?.after],
  (entries, setupResult): DatedResult[] =>
    [applyReliefDate(setupResult), ...entries.map((entry) => applyReliefDate(entry) ?? entry)]
      .filter((result) => result !== undefined)
      .sort(compareNewestFirst),
);
