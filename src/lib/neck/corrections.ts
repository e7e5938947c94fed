import { toRadians } from "@/lib/geometry";

import type { FretGapsMm } from "./types";

/** The lowest string lies this far behind the fret's end. */
const STRING_INSET_MM = 2.7;
/** Below this elevation, a fret's end hides its crown. */
const FRET_TANGENT_DEG = -4.5;
/**
 * The valleys between a string's windings lower its mean outline by about 0.04 mm when seen
 * square on, at fret 7, and by half of that in the oblique view of frets 1 and 14.
 */
const WINDING_DEPTH_DIFFERENCE_MM = 0.02;

/** Converts the gaps of the silhouette into those under the string. */
export function correctGaps(gapsMm: number[], elevationDeg: number): FretGapsMm {
  const hiddenMm =
    STRING_INSET_MM * Math.sin(toRadians(Math.max(0, FRET_TANGENT_DEG - elevationDeg)));
  const [firstMm, middleMm, lastMm] = gapsMm.map((gapMm) => gapMm + hiddenMm);
  return [firstMm, middleMm + WINDING_DEPTH_DIFFERENCE_MM, lastMm];
}
