import { clamp, createRange, findMaximumBy } from "@/lib/math";

import { type Curve, solveLeastSquares } from "./curves";
import { getFretPosition, MEASURED_FRETS } from "./fretGeometry";
import type { Region } from "./region";
import type { StraightStrip } from "./straightStrip";

/** Half the width of common fret wire, 2.2 mm. */
export const FRET_HALF_WIDTH = 11;
/** The rows above the fretboard edge that even a low fret covers. */
const BAND_OFFSETS = createRange(2, 8);
const FLANK_WINDOW_WIDTH = 12;
/** 3 mm of marker error, and 3 mm between a crown and its fret's end in an oblique view. */
const MARKER_TOLERANCE = 60;
/** A yaw of 10° moves the middle frets by this many columns. */
const PERSPECTIVE_TOLERANCE = 120;
const SEARCH_STEP = 6;
const REFINEMENT_RADIUS = 10;
/** In gray levels. Noise alone gives a score below 3. */
const MIN_FLANK_SCORE = 10;
const MIN_FRET_COUNT = 10;

/** `column − axisColumn = (a·position + b) / (1 + c·position)`, for a `getFretPosition` value. */
export interface Projection {
  a: number;
  b: number;
  c: number;
  axisColumn: number;
}

export function projectPosition({ a, b, c, axisColumn }: Projection, position: number): number {
  return axisColumn + (a * position + b) / (1 + c * position);
}

export function unprojectColumn({ a, b, c, axisColumn }: Projection, column: number): number {
  return (column - axisColumn - b) / (a - c * (column - axisColumn));
}

/** Returns the rows per scale length at `position`. Yaw shortens the columns but not the rows. */
export function getVerticalScale(
  { a, c }: Projection,
  focalLength: number,
  position: number,
): number {
  return Math.hypot(a, focalLength * c) / (1 + c * position);
}

/**
 * Returns, for a fret centred on each column, the luma step at its flank that faces away from the
 * optical axis. The other flank merges with the rest of the fret, which recedes toward the axis.
 */
function calculateFlankScores(
  strip: StraightStrip,
  getEdgeRow: Curve,
  axisColumn: number,
): number[] {
  const prefixSums = [0];
  strip.columns.forEach((samples, column) => {
    const edgeRow = Math.round(getEdgeRow(column));
    const sum = BAND_OFFSETS.reduce((total, offset) => total + (samples[edgeRow - offset] ?? 0), 0);
    prefixSums.push(prefixSums[column] + sum / BAND_OFFSETS.length);
  });

  return strip.columns.map((_, column) => {
    const outward = column < axisColumn ? -1 : 1;
    const flank = clamp(
      column + outward * FRET_HALF_WIDTH,
      FLANK_WINDOW_WIDTH,
      strip.columns.length - FLANK_WINDOW_WIDTH,
    );
    const leftSum = prefixSums[flank] - prefixSums[flank - FLANK_WINDOW_WIDTH];
    const rightSum = prefixSums[flank + FLANK_WINDOW_WIDTH] - prefixSums[flank];
    return (outward * (rightSum - leftSum)) / FLANK_WINDOW_WIDTH;
  });
}

function createSearchOffsets(tolerance: number): number[] {
  const stepCount = tolerance / SEARCH_STEP;
  return createRange(-stepCount, stepCount + 1).map((step) => step * SEARCH_STEP);
}

/** Returns the columns of the equal-tempered pattern near the markers with the highest score. */
function matchFretPattern(region: Region, scores: number[]): number[] {
  const fret1Column = region.estimateFretColumn(1);
  const markerSpan = region.estimateFretColumn(12) - fret1Column;
  const markerOffsets = createSearchOffsets(MARKER_TOLERANCE);
  let best = { score: -Infinity, columns: MEASURED_FRETS.map(region.estimateFretColumn) };

  for (const middleOffset of createSearchOffsets(PERSPECTIVE_TOLERANCE)) {
    const perspective = (4 * middleOffset) / markerSpan;
    const fractions = MEASURED_FRETS.map((fret) => {
      const fraction = (region.estimateFretColumn(fret) - fret1Column) / markerSpan;
      return (fraction * (1 + perspective)) / (1 + fraction * perspective);
    });
    for (const startOffset of markerOffsets) {
      for (const endOffset of markerOffsets) {
        const start = fret1Column + startOffset;
        const span = markerSpan + endOffset - startOffset;
        let score = 0;
        for (const fraction of fractions) score += scores[(start + fraction * span) | 0] ?? 0;
        if (score > best.score)
          best = { score, columns: fractions.map((fraction) => (start + fraction * span) | 0) };
      }
    }
  }
  return best.columns;
}

/** Returns the projection of the fret ends, or null when too few frets match the markers. */
export function findFrets(
  region: Region,
  strip: StraightStrip,
  getEdgeRow: Curve,
): Projection | null {
  const { axisColumn } = region;
  const scores = calculateFlankScores(strip, getEdgeRow, axisColumn);

  const observations = matchFretPattern(region, scores).flatMap((patternColumn, index) => {
    const column = findMaximumBy(
      createRange(patternColumn - REFINEMENT_RADIUS, patternColumn + REFINEMENT_RADIUS + 1),
      (candidate) => scores[candidate] ?? 0,
    );
    const isPeak = Math.abs(column - patternColumn) < REFINEMENT_RADIUS;
    if (!(isPeak && scores[column] >= MIN_FLANK_SCORE)) return [];

    const position = getFretPosition(MEASURED_FRETS[index]);
    const offset = column - axisColumn;
    return [{ terms: [position, 1, -position * offset], value: offset, weight: scores[column] }];
  });
  if (observations.length < MIN_FRET_COUNT) return null;

  const [a, b, c] = solveLeastSquares(observations);
  return { a, b, c, axisColumn };
}
