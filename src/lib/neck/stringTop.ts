import type { Point } from "@/lib/geometry";
import { createRange, findMaximumBy } from "@/lib/math";
import { calculateMean, calculateMedian } from "@/lib/statistics";

import { type Curve, fitQuadratic, interpolateLine } from "./curves";
import { averageColumns, type Region, sampleColumn } from "./region";

const PROBE_COUNT = 48;
const COARSE_PROBE_WIDTH = 4;
/** Averages several windings of a wound string. */
const FINE_PROBE_WIDTH = 32;
const FINE_PROBE_RADIUS = 12;
/** The string is darker than the background by at least this fraction. */
const MIN_RELATIVE_STEP = 0.2;
/** Covers lens distortion and the whole-row resolution of the coarse probes. */
const LINE_TOLERANCE_ROWS = 3;
const CURVE_TOLERANCE_ROWS = 0.6;
const MIN_LINE_INLIERS = PROBE_COUNT / 2;
/** A cluttered background displaces the edge in more probes than this allows. */
const MIN_CURVE_INLIERS = PROBE_COUNT * 0.8;

export interface StringTop {
  getRow: Curve;
  /** The luma just above the string, by column. */
  getBackgroundLuma: Curve;
  /** The half width at half maximum of the edge's gradient, in rows. */
  edgeHalfWidth: number;
  /** Whether the edge follows one smooth curve along the whole neck. */
  isContinuous: boolean;
}

interface EdgeProbe extends Point {
  backgroundLuma: number;
  halfWidth: number;
}

function findFirstFallingEdge(region: Region, column: number): Point[] {
  const profile = averageColumns(
    createRange(0, COARSE_PROBE_WIDTH).map((offset) =>
      sampleColumn(region, column + offset, 0, region.rowCount),
    ),
  );
  const row = profile.findIndex(
    (luma, index) => index >= 8 && luma < profile[index - 8] * (1 - MIN_RELATIVE_STEP),
  );
  return row < 0 ? [] : [{ x: column, y: row }];
}

function selectInliers<Item extends Point>(
  points: Item[],
  curve: Curve,
  tolerance: number,
): Item[] {
  return points.filter(({ x, y }) => Math.abs(y - curve(x)) <= tolerance);
}

function findCollinearPoints(points: Point[]): Point[] {
  const minimumSpan = Math.ceil(points.length / 3);
  const inlierSets = points.flatMap((first, index) =>
    points
      .slice(index + minimumSpan)
      .map((second) => selectInliers(points, interpolateLine(first, second), LINE_TOLERANCE_ROWS)),
  );
  return findMaximumBy([[], ...inlierSets], (inliers) => inliers.length);
}

/** Returns the fractional index at which `values` falls to half of its value at `peakIndex`. */
function findHalfMaximum(values: number[], peakIndex: number, direction: 1 | -1): number {
  const halfMaximum = values[peakIndex] / 2;
  let index = peakIndex;
  while (values[index + direction] > halfMaximum) index += direction;
  const nextValue = values[index + direction] ?? 0;
  return index + (direction * (values[index] - halfMaximum)) / (values[index] - nextValue);
}

function probeEdge(region: Region, coarseCurve: Curve, column: number): EdgeProbe[] {
  const profile = averageColumns(
    createRange(column - FINE_PROBE_WIDTH / 2, column + FINE_PROBE_WIDTH / 2).map((probeColumn) =>
      sampleColumn(
        region,
        probeColumn,
        coarseCurve(probeColumn) - FINE_PROBE_RADIUS,
        2 * FINE_PROBE_RADIUS,
      ),
    ),
  );
  const gradient = profile.slice(1).map((luma, index) => profile[index] - luma);
  const peakIndex = findMaximumBy(
    createRange(FINE_PROBE_RADIUS - LINE_TOLERANCE_ROWS, FINE_PROBE_RADIUS + LINE_TOLERANCE_ROWS),
    (index) => gradient[index],
  );
  if (gradient[peakIndex] <= 0) return [];

  const start = findHalfMaximum(gradient, peakIndex, -1);
  const end = findHalfMaximum(gradient, peakIndex, 1);
  return [
    {
      x: column,
      // `gradient[index]` lies between rows `index` and `index + 1`.
      y: coarseCurve(column) - FINE_PROBE_RADIUS + (start + end) / 2 + 0.5,
      backgroundLuma: calculateMean(profile.slice(0, FINE_PROBE_RADIUS / 2)),
      halfWidth: (end - start) / 2,
    },
  ];
}

/** Finds the top edge of the nearest string, which is the topmost straight outline. */
export function findStringTop(region: Region): StringTop | null {
  const firstColumn = region.estimateFretColumn(1);
  const probeSpacing = (region.estimateFretColumn(14) - firstColumn) / (PROBE_COUNT - 1);
  const columns = createRange(0, PROBE_COUNT).map((index) =>
    Math.round(firstColumn + index * probeSpacing),
  );

  const linePoints = findCollinearPoints(
    columns.flatMap((column) => findFirstFallingEdge(region, column)),
  );
  if (linePoints.length < MIN_LINE_INLIERS) return null;

  const coarseCurve = fitQuadratic(linePoints);
  const probes = linePoints.flatMap(({ x }) => probeEdge(region, coarseCurve, x));
  if (probes.length < MIN_LINE_INLIERS) return null;

  const inliers = selectInliers(probes, fitQuadratic(probes), CURVE_TOLERANCE_ROWS);
  const isContinuous = inliers.length >= MIN_CURVE_INLIERS;
  return {
    getRow: fitQuadratic(isContinuous ? inliers : probes),
    getBackgroundLuma: fitQuadratic(
      probes.map(({ x, backgroundLuma }) => ({ x, y: backgroundLuma })),
    ),
    edgeHalfWidth: calculateMedian(probes.map((probe) => probe.halfWidth)),
    isContinuous,
  };
}
