import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { getLocalDate, type LocalDate } from "@/lib/practice/localDate";
import { getStringsDueDate } from "@/lib/setup/stringLife";

import type { Profile } from "../profiles/slice";
import type { RootState } from "../rootReducer";
import { selectIsAnyReminderOn } from "./slice";

type DeliveryProblem = "denied" | "undetermined" | "failed";

/** Returns why the reminders that are on cannot arrive, or null when nothing prevents them. */
export function selectDeliveryProblem(state: RootState): DeliveryProblem | null {
  if (!selectIsAnyReminderOn(state)) return null;
  const { permission, hasSchedulingFailed } = state.notifications;
  if (permission === "denied" || permission === "undetermined") return permission;
  return hasSchedulingFailed ? "failed" : null;
}

/** Memoized, so that an edit of one profile parses only its own date. */
const getDueDate = weakMapMemoize((profile: Profile): LocalDate | null => {
  const dueDate = getStringsDueDate(profile);
  return dueDate && getLocalDate(dueDate.getTime());
});

/** Each guitar that has a last restring date, with the day on which it is due. Earliest first. */
export const selectStringChanges = createSelector(
  [(state: RootState) => state.profiles],
  (profiles): { profile: Profile; dueDate: LocalDate }[] =>
    Object.values(profiles)
      .flatMap((profile) => {
        const dueDate = getDueDate(profile);
        return dueDate === null ? [] : { profile, dueDate };
      })
      .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate)),
);
