import { getLocalDate, type LocalDate } from "@/lib/practice/localDate";

import { useClockValue } from "./useClockValue";

/** Returns today's date, and re-renders when it changes. */
export function useLocalDate(): LocalDate {
  return useClockValue(getLocalDate);
}
