import { calculateCents } from "../music/cents";
import {
  isSameNote,
  isWithinTolerance,
  type TuningCandidate,
  type TuningCandidates,
} from "../pitch/strum/tuningCandidates";

export interface PluckRecord {
  initialHz: number;
  /** Differs from `initialHz` when the peg was turned while the string sounded. */
  finalHz: number;
  startMs: number;
}

function matchesTarget({ initialHz, finalHz }: PluckRecord, targetHz: number): boolean {
  return isWithinTolerance(initialHz, targetHz) && isWithinTolerance(finalHz, targetHz);
}

/** Returns whether the string nearest to `pluck` has the same note in `tuning` as in `current`. */
function isOnCommonString(
  pluck: PluckRecord,
  tuning: TuningCandidate,
  current: TuningCandidate,
): boolean {
  const distancesCents = tuning.targetsHz.map((targetHz) =>
    Math.abs(calculateCents(pluck.finalHz, targetHz)),
  );
  const stringIndex = distancesCents.indexOf(Math.min(...distancesCents));
  return isSameNote(tuning.targetsHz[stringIndex], current.targetsHz[stringIndex]);
}

function matchesTuning(
  plucks: PluckRecord[],
  tuning: TuningCandidate,
  current: TuningCandidate,
): boolean {
  // A pluck outside the tuning shows that a string has changed since, so earlier plucks are stale.
  const mismatchIndex = plucks
    .map((pluck) => tuning.targetsHz.some((targetHz) => matchesTarget(pluck, targetHz)))
    .lastIndexOf(false);
  // A player who has just brought a string to `current` is only passing through `tuning`.
  if (mismatchIndex >= 0 && isOnCommonString(plucks[mismatchIndex], tuning, current)) return false;

  const freshPlucks = plucks.slice(mismatchIndex + 1);
  return tuning.targetsHz.every((targetHz) =>
    freshPlucks.some((pluck) => matchesTarget(pluck, targetHz)),
  );
}

/** Returns the id of the alternative whose every string is among the latest `plucks`, or null. */
export function recognizePlucks(
  plucks: PluckRecord[],
  { current, alternatives }: TuningCandidates,
): string | null {
  return alternatives.find((tuning) => matchesTuning(plucks, tuning, current))?.id ?? null;
}
