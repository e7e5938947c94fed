import { calculateCents } from "../music/cents";
import type { StrumFrame } from "../pitch";
import { MAX_STRING_DISTANCE_CENTS } from "./selectTarget";

export interface StrumReadings {
  /** By string index. Null or absent for a string without a reading. */
  stringsHz: readonly (number | null)[];
  hasStrum: boolean;
  /** The string that now sounds alone. */
  pluckedStringIndex: number | null;
}

export const INITIAL_STRUM_READINGS: StrumReadings = {
  stringsHz: [],
  hasStrum: false,
  pluckedStringIndex: null,
};

export function getOffsetCents(
  { stringsHz }: StrumReadings,
  stringIndex: number,
  targetHz: number,
): number | null {
  const stringHz = stringsHz[stringIndex] ?? null;
  return stringHz === null ? null : calculateCents(stringHz, targetHz);
}

/** A string that is far from its target is found by its last reading. */
function findStringIndex(
  pluckHz: number,
  { stringsHz }: StrumReadings,
  targetsHz: number[],
): number | null {
  const distancesCents = targetsHz.map((targetHz, stringIndex) =>
    Math.min(
      Math.abs(calculateCents(pluckHz, targetHz)),
      Math.abs(calculateCents(pluckHz, stringsHz[stringIndex] ?? targetHz)),
    ),
  );
  const minimumCents = Math.min(...distancesCents);
  return minimumCents <= MAX_STRING_DISTANCE_CENTS ? distancesCents.indexOf(minimumCents) : null;
}

/** A strum replaces every reading, and a pluck its own. Otherwise `readings` itself is returned. */
export function advanceStrumReadings(
  readings: StrumReadings,
  { strum, pluckHz }: StrumFrame,
  targetsHz: number[],
): StrumReadings {
  if (strum) return { stringsHz: strum.stringsHz, hasStrum: true, pluckedStringIndex: null };
  if (pluckHz === null)
    return readings.pluckedStringIndex === null
      ? readings
      : { ...readings, pluckedStringIndex: null };

  const pluckedStringIndex =
    readings.pluckedStringIndex ?? findStringIndex(pluckHz, readings, targetsHz);
  if (pluckedStringIndex === null) return readings;
  const stringsHz = targetsHz.map((_, stringIndex) =>
    stringIndex === pluckedStringIndex ? pluckHz : (readings.stringsHz[stringIndex] ?? null),
  );
  return { ...readings, stringsHz, pluckedStringIndex };
}
