import { clamp, createRange } from "@/lib/math";

import type { Curve } from "./curves";
import { averageColumns, type Region, sampleColumn, SAMPLES_PER_MM } from "./region";
import type { StringTop } from "./stringTop";

/** A 5.5 mm gap, a 1.5 mm fret, and 1.5 mm of the fretboard's side. */
const DEPTH_BELOW_STRING_MM = 8.5;

/** The region, resampled so that the string's top edge is row 0 of every column. */
export interface StraightStrip {
  columns: Float32Array[];
  rowCount: number;
  getBackgroundLuma: Curve;
}

export function straightenStrip(
  region: Region,
  stringTop: StringTop,
  gaugeMm: number,
): StraightStrip {
  const rowCount = Math.round((gaugeMm + DEPTH_BELOW_STRING_MM) * SAMPLES_PER_MM);
  return {
    columns: createRange(0, region.columnCount).map((column) =>
      sampleColumn(region, column, stringTop.getRow(column), rowCount),
    ),
    rowCount,
    getBackgroundLuma: stringTop.getBackgroundLuma,
  };
}

/** Returns the mean luma of each row across `width` columns around `centerColumn`. */
export function getProfile(strip: StraightStrip, centerColumn: number, width: number): number[] {
  const start = clamp(Math.round(centerColumn - (width - 1) / 2), 0, strip.columns.length - width);
  return averageColumns(strip.columns.slice(start, start + width));
}
