import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { useLocalDate } from "@/hooks/useLocalDate";
import { getStringsDueDate } from "@/lib/setup/stringLife";
import type { Guitar } from "@/store/profiles/selectors";

interface StringLife {
  dueDate: Date;
  ageDays: number;
  remainingDays: number;
  isDue: boolean;
}

/** Returns null for a guitar without a string change. */
export function useStringLife(guitar: Guitar): StringLife | null {
  const today = parseISO(useLocalDate());
  const dueDate = getStringsDueDate(guitar);
  if (dueDate === null) return null;

  const remainingDays = differenceInCalendarDays(dueDate, today);
  const ageDays = Math.max(0, guitar.stringLifeDays - remainingDays);
  return { dueDate, ageDays, remainingDays, isDue: remainingDays <= 0 };
}
