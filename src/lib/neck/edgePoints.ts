import type { Point } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { calculateMedian } from "@/lib/statistics";

import type { Curve } from "./curves";
import { FRET_HALF_WIDTH } from "./frets";
import { getProfile, type StraightStrip } from "./straightStrip";

const PROBE_WIDTH = 16;
const FRET_CLEARANCE = FRET_HALF_WIDTH + PROBE_WIDTH;
/** The error bound of the coarse edge, plus the width of its blur. */
const SEARCH_RADIUS_ROWS = 6;
const SIDE_ROW_COUNT = 4;
/** The edge's level, as a fraction of the step from the fretboard's luma to the background's. */
const EDGE_LEVEL = 0.45;
/** A fraction of the background's luma. A camera's sharpening leaves dimmer halos than this. */
const MIN_SLIT_LEVEL = 0.16;
/** The lower border of a slit narrower than the blur lies just below the slit's peak. */
const NARROW_SLIT_EDGE_RATIO = 0.8;

/** Scans up from the fretboard's side, so that the first slit below a far string ends the scan. */
function measureEdgePoint(strip: StraightStrip, column: number, coarseRow: number): Point[] {
  const bottomRow = Math.round(coarseRow) + SEARCH_RADIUS_ROWS;
  const topRow = bottomRow - 2 * SEARCH_RADIUS_ROWS;
  if (topRow < 0 || bottomRow + SIDE_ROW_COUNT > strip.rowCount) return [];

  const profile = getProfile(strip, column, PROBE_WIDTH);
  const backgroundLuma = strip.getBackgroundLuma(column);
  const sideLuma = calculateMedian(profile.slice(bottomRow, bottomRow + SIDE_ROW_COUNT));
  if (sideLuma >= backgroundLuma) return [];
  const levels = profile.map((luma) => luma - sideLuma);

  let peakRow = bottomRow;
  while (peakRow > topRow && levels[peakRow] < MIN_SLIT_LEVEL * backgroundLuma) peakRow -= 1;
  if (peakRow === topRow || peakRow === bottomRow) return [];
  while (levels[peakRow - 1] > levels[peakRow]) peakRow -= 1;

  const edgeLevel = Math.min(
    EDGE_LEVEL * (backgroundLuma - sideLuma),
    NARROW_SLIT_EDGE_RATIO * levels[peakRow],
  );
  let row = peakRow;
  while (levels[row + 1] >= edgeLevel) row += 1;
  return [{ x: column, y: row + (levels[row] - edgeLevel) / (levels[row] - levels[row + 1]) }];
}

/** Measures the fretboard edge between the frets, to a fraction of a row. */
export function measureEdgePoints(
  strip: StraightStrip,
  getCoarseRow: Curve,
  fretColumns: number[],
): Point[] {
  return createRange(0, Math.floor(strip.columns.length / PROBE_WIDTH))
    .map((index) => (index + 0.5) * PROBE_WIDTH)
    .filter((column) => fretColumns.every((fret) => Math.abs(column - fret) > FRET_CLEARANCE))
    .flatMap((column) => measureEdgePoint(strip, column, getCoarseRow(column)));
}
