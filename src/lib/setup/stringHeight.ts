import { roundToDigits } from "../math";
import type { LengthRange } from "../units/parseLength";
import type { SetupTargets } from "./targets";

/** Heights outside this range are typing errors. */
export const STRING_HEIGHT_RANGE: LengthRange = { minimumMm: 0.5, maximumMm: 8 };

/** A ruler or a camera does not resolve less. */
const HEIGHT_TOLERANCE_MM = 0.2;

/** Few saddles rise or sink further. A misreading or the neck's angle is then the likelier cause. */
export const MAX_SADDLE_HEIGHT_CHANGE_MM = 3;

/** Fret 12 is halfway to the saddle. */
const SADDLE_TO_OCTAVE_FRET_RATIO = 2;

/** Returns the target height at fret 12, which falls evenly from the bass side to the treble side. */
export function getTargetHeightMm(
  { action }: SetupTargets,
  stringIndex: number,
  stringCount: number,
): number {
  const trebleFraction = stringIndex / (stringCount - 1);
  return roundToDigits(action.bassMm + (action.trebleMm - action.bassMm) * trebleFraction, 1);
}

/** Returns the good heights of the bass-side string at fret 12. */
export function getBassHeightRange({ action }: SetupTargets): LengthRange {
  return {
    minimumMm: action.bassMm - HEIGHT_TOLERANCE_MM,
    maximumMm: action.bassMm + HEIGHT_TOLERANCE_MM,
  };
}

/** Returns how far to raise the saddle, to 0.1 mm. Negative lowers it, and 0 is a good height. */
export function suggestSaddleRaiseMm(heightMm: number, targetMm: number): number {
  const changeMm = roundToDigits(targetMm - heightMm, 2);
  if (Math.abs(changeMm) <= HEIGHT_TOLERANCE_MM) return 0;
  return roundToDigits(SADDLE_TO_OCTAVE_FRET_RATIO * changeMm, 1);
}
