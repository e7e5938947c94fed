import type { Observable } from "@/lib/observable";
import { getOffsetCents, type StrumReadings } from "@/lib/tuner/strumReadings";
import type { Target } from "@/lib/tuner/targets";
import {
  getTuningDirection,
  IN_TUNE_TOLERANCE_CENTS,
  type TuningDirection,
} from "@/lib/tuner/tunerState";

export interface StrumProps {
  readings: Observable<StrumReadings>;
  strings: Target[];
}

/** A strum is not accurate to precision mode's tolerance, so the ordinary one always applies. */
export function getStringDirection(offsetCents: number | null): TuningDirection | undefined {
  return offsetCents === null
    ? undefined
    : getTuningDirection(offsetCents, IN_TUNE_TOLERANCE_CENTS);
}

export function countTunedStrings(readings: StrumReadings, strings: Target[]): number {
  return strings.filter(
    ({ frequencyHz }, stringIndex) =>
      getStringDirection(getOffsetCents(readings, stringIndex, frequencyHz)) === "inTune",
  ).length;
}

/** Returns the strings that the latest strum left without a reading. */
export function listUnclearStrings(
  { hasStrum, stringsHz }: StrumReadings,
  strings: Target[],
): Target[] {
  return strings.filter((_, stringIndex) => hasStrum && stringsHz[stringIndex] === null);
}
