import { createRange, findMaximumBy } from "@/lib/math";
import { createRandomGenerator } from "@/lib/random";
import { calculateMedian } from "@/lib/statistics";

import { type Curve, interpolateQuadratic } from "./curves";
import { getProfile, type StraightStrip } from "./straightStrip";

const BLOCK_WIDTH = 32;
/** More than the width of a far string, which has a bright slit below it. */
const OPAQUE_DEPTH_ROWS = 14;
/** Rows nearer than this to the string's underside hold only strings and frets. */
const MIN_CLEARANCE_ROWS = 5;
const STEP_RADIUS_ROWS = 2;
/** Higher steps are compressed, so that a dim slit under a far string outscores the string's top. */
const STEP_KNEE = 25;
const HYPOTHESIS_COUNT = 300;

interface FretboardEdge {
  /** Accurate to about 3 rows, because far strings merge with the edge. */
  getRow: Curve;
  /** The background's luma minus that of the fretboard's side. */
  contrast: number;
}

/** Returns, by row, the height of the falling step at it, minus that of the brightest slit below. */
function calculateStepScores(profile: number[], firstRow: number): number[] {
  return profile.map((_, row) => {
    if (row < firstRow || row >= profile.length - OPAQUE_DEPTH_ROWS / 2) return 0;
    const lumasBelow = profile.slice(row + STEP_RADIUS_ROWS, row + OPAQUE_DEPTH_ROWS);
    const sideLuma = lumasBelow[lumasBelow.length - 1];
    const step = profile[row - STEP_RADIUS_ROWS] - sideLuma;
    const slit = Math.max(...lumasBelow) - sideLuma;
    return Math.max(0, STEP_KNEE * Math.asinh(step / STEP_KNEE) - slit);
  });
}

/** Finds the quadratic with the strongest falling step and no bright slit below it, by RANSAC. */
export function findFretboardEdge(strip: StraightStrip, stringRowCount: number): FretboardEdge {
  const rows = createRange(0, strip.rowCount);
  const blocks = createRange(0, Math.floor(strip.columns.length / BLOCK_WIDTH)).map((index) => {
    const x = (index + 0.5) * BLOCK_WIDTH;
    const profile = getProfile(strip, x, BLOCK_WIDTH);
    const scores = calculateStepScores(profile, stringRowCount + MIN_CLEARANCE_ROWS);
    return { x, y: findMaximumBy(rows, (row) => scores[row]), profile, scores };
  });

  const getRandom = createRandomGenerator(1);
  const hypotheses = createRange(0, HYPOTHESIS_COUNT).map(() => {
    const blocksPerThird = Math.floor(blocks.length / 3);
    const [first, middle, last] = [0, 1, 2].map(
      (third) => blocks[Math.floor((third + getRandom()) * blocksPerThird)],
    );
    return interpolateQuadratic(first, middle, last);
  });
  const getRow = findMaximumBy(hypotheses, (curve) =>
    blocks.reduce((sum, { x, scores }) => sum + (scores[Math.round(curve(x))] ?? 0), 0),
  );

  const contrasts = blocks.map(({ x, profile }) => {
    const sideLuma = profile[Math.round(getRow(x)) + OPAQUE_DEPTH_ROWS / 2];
    return sideLuma === undefined ? 0 : strip.getBackgroundLuma(x) - sideLuma;
  });
  return { getRow, contrast: calculateMedian(contrasts) };
}
