import { createRange } from "@/lib/math";

import { interpolateLine, interpolateQuadratic } from "./curves";
import type { FretGapsMm, NeckReading } from "./types";

/** Relief is the gap at the middle fret under a string held at the other two. */
export const RELIEF_FRETS = [1, 7, 14] as const;
export const MEASURED_FRETS = createRange(1, 15);

/** Returns the distance from the nut to `fret`, as a fraction of the scale length. */
export function getFretPosition(fret: number): number {
  return 1 - 2 ** (-fret / 12);
}

function interpolateGapMm(gapsMm: FretGapsMm, fret: number): number {
  const [first, middle, last] = RELIEF_FRETS.map((reliefFret, index) => ({
    x: getFretPosition(reliefFret),
    y: gapsMm[index],
  }));
  return interpolateQuadratic(first, middle, last)(getFretPosition(fret));
}

export function calculateReading(gapsMm: FretGapsMm): NeckReading {
  const [firstPosition, middlePosition, lastPosition] = RELIEF_FRETS.map(getFretPosition);
  const heldString = interpolateLine(
    { x: firstPosition, y: gapsMm[0] },
    { x: lastPosition, y: gapsMm[2] },
  );
  return {
    reliefMm: gapsMm[1] - heldString(middlePosition),
    actionMm12: interpolateGapMm(gapsMm, 12),
  };
}
