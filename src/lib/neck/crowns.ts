import type { Point } from "@/lib/geometry";
import { clamp, createRange, findMaximumBy } from "@/lib/math";

import type { Curve } from "./curves";
import { FRET_HALF_WIDTH } from "./frets";
import { getProfile, type StraightStrip } from "./straightStrip";

const PROBE_WIDTH = 8;
/** A bevel sets a fret end's apex back by 0.8 mm, which parallax from 300 mm moves toward the axis. */
const APEX_PARALLAX = 0.8 / 300;
const REFERENCE_WIDTH = 16;
const REFERENCE_OFFSET = FRET_HALF_WIDTH + REFERENCE_WIDTH;
/** Rows above the fretboard edge: crown heights of 0.5 to 1.9 mm, in steps of a quarter row. */
const CANDIDATE_HEIGHTS = createRange(20, 77).map((step) => step / 4);
const FITTED_HEIGHTS = createRange(3, 22);
const BLUR_WIDTH_ROWS = 3;
/** The rise in squared error, one row from the optimum, of a dark crown on a clear background. */
const FULL_WEIGHT_ERROR_RISE = 1500;
const MIN_WEIGHT = 0.05;

export interface Crown extends Point {
  /** In (0, 1]. It is low where a far string lies behind the crown. */
  weight: number;
  /** The fret end's luma as a fraction of the background's. */
  relativeLuma: number;
}

/** Fits `profile` as `reference` behind a blurred, uniform occluder that starts at `crownRow`. */
function fitOccluder(
  profile: number[],
  reference: number[],
  rows: number[],
  crownRow: number,
): { luma: number; squaredError: number } {
  let coverageSquares = 0;
  let products = 0;
  let remainderSquares = 0;
  for (const row of rows) {
    const coverage = clamp(0.5 + (row - crownRow) / BLUR_WIDTH_ROWS, 0, 1);
    const remainder = profile[row] - (1 - coverage) * reference[row];
    coverageSquares += coverage * coverage;
    products += coverage * remainder;
    remainderSquares += remainder * remainder;
  }
  const luma = coverageSquares > 0 ? products / coverageSquares : 0;
  return { luma, squaredError: remainderSquares - luma * products };
}

function measureCrown(
  strip: StraightStrip,
  column: number,
  edgeRow: number,
  axisColumn: number,
): Crown {
  const axisOffset = column - axisColumn;
  const referenceColumn = column + (axisOffset < 0 ? -REFERENCE_OFFSET : REFERENCE_OFFSET);
  const reference = getProfile(strip, referenceColumn, REFERENCE_WIDTH);
  const profile = getProfile(strip, column - APEX_PARALLAX * axisOffset, PROBE_WIDTH);
  const rows = FITTED_HEIGHTS.map((height) => Math.round(edgeRow) - height).filter(
    (row) => row >= 0 && row < strip.rowCount,
  );

  const getError = (row: number): number => fitOccluder(profile, reference, rows, row).squaredError;
  const crownRow = findMaximumBy(
    CANDIDATE_HEIGHTS.map((height) => edgeRow - height),
    (row) => -getError(row),
  );
  const { luma, squaredError } = fitOccluder(profile, reference, rows, crownRow);
  const errorRise = Math.min(getError(crownRow - 1), getError(crownRow + 1)) - squaredError;

  return {
    x: column,
    y: crownRow,
    weight: Math.min(1, errorRise / FULL_WEIGHT_ERROR_RISE),
    relativeLuma: luma / strip.getBackgroundLuma(column),
  };
}

/** Measures each crown against the columns beside it, which show the same far strings. */
export function measureCrowns(
  strip: StraightStrip,
  getEdgeRow: Curve,
  fretColumns: number[],
  axisColumn: number,
): Crown[] {
  return fretColumns
    .map((column) => measureCrown(strip, column, getEdgeRow(column), axisColumn))
    .filter((crown) => crown.weight >= MIN_WEIGHT);
}
