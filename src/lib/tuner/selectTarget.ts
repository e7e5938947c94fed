import { findMinimumBy } from "../math";
import { calculateCents } from "../music/cents";
import type { Target, TargetSet } from "./targets";

/** Half of a fourth: every pitch between two neighbouring guitar strings belongs to one of them. */
export const MAX_STRING_DISTANCE_CENTS = 250;

/** Keeps a pitch midway between two targets from alternating between them. */
const HYSTERESIS_CENTS = 8;

export interface TargetSelection {
  targets: TargetSet;
  lockedStringIndex: number | null;
}

/** Returns the locked string, else a preferred string within 250 cents, else the nearest degree. */
export function selectTarget(
  frequencyHz: number,
  { targets, lockedStringIndex }: TargetSelection,
  previousTarget?: Target,
): Target {
  const lockedTarget = targets.strings.find((target) => target.stringIndex === lockedStringIndex);
  if (lockedTarget) return lockedTarget;

  function getDistanceCents(target: Target): number {
    const hysteresisCents = target === previousTarget ? HYSTERESIS_CENTS : 0;
    return Math.abs(calculateCents(frequencyHz, target.frequencyHz)) - hysteresisCents;
  }

  const nearStrings = targets.strings.filter(
    (target) => getDistanceCents(target) <= MAX_STRING_DISTANCE_CENTS,
  );
  const candidates =
    targets.areStringsPreferred && nearStrings.length > 0 ? nearStrings : targets.scale;
  return findMinimumBy(candidates, getDistanceCents);
}
