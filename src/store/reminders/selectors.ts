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
