import { isSameNote } from "./tuningCandidates";

export const MINIMUM_STRING_COUNT = 2;
/** The estimator is measured up to an 8-string guitar, and more columns do not fit a small phone. */
export const MAXIMUM_STRING_COUNT = 8;

export type StrumRestriction = "noStrings" | "unison" | "tooManyStrings";

/** Returns why the strings of `targetsHz` cannot be measured from a strum, or null if they can. */
export function findStrumRestriction(targetsHz: number[]): StrumRestriction | null {
  if (targetsHz.length < MINIMUM_STRING_COUNT) return "noStrings";
  const hasUnison = targetsHz.some((targetHz, index) =>
    targetsHz.slice(0, index).some((otherHz) => isSameNote(targetHz, otherHz)),
  );
  if (hasUnison) return "unison";
  return targetsHz.length > MAXIMUM_STRING_COUNT ? "tooManyStrings" : null;
}
