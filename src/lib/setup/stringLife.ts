import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";

interface StringHistory {
  /** A local day, `yyyy-MM-dd`. */
  lastRestringAt: string | null;
  stringLifeDays: number;
}

/** Returns the start of the local day on which new strings are due, or null without a last date. */
export function getStringsDueDate({ lastRestringAt, stringLifeDays }: StringHistory): Date | null {
  return lastRestringAt === null ? null : addDays(parseISO(lastRestringAt), stringLifeDays);
}
