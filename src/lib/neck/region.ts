import { getFretPosition } from "./fretGeometry";
import type { FretMarkers, LumaImage } from "./types";

/** Every stage works on a grid of this density, so no threshold depends on the camera. */
export const SAMPLES_PER_MM = 10;
/** The margin before fret 1 and after fret 14 covers marker error and perspective. */
const MARGIN_MM = 12;
/** At a lower resolution, the slits between the far strings are narrower than a pixel. */
const MIN_PX_PER_MM = 5;

/** Frets 1 to 14 on a grid of `SAMPLES_PER_MM`, whose columns start at the nut's side. */
export interface Region {
  image: LumaImage;
  columnCount: number;
  rowCount: number;
  pxPerSample: number;
  /** The grid column of the optical axis. */
  axisColumn: number;
  /** Returns the column of `fret` according to the markers alone. */
  estimateFretColumn: (fret: number) => number;
  getImageColumn: (column: number) => number;
  getGridColumn: (columnPx: number) => number;
}

export interface RegionInput extends FretMarkers {
  scaleLengthMm: number;
}

export function createRegion(image: LumaImage, input: RegionInput): Region {
  function estimateFretColumn(fret: number): number {
    const distanceMm = input.scaleLengthMm * (getFretPosition(fret) - getFretPosition(1));
    return (MARGIN_MM + distanceMm) * SAMPLES_PER_MM;
  }

  // Negative when the nut is at the right of the image.
  const columnStepPx =
    (input.fret12ColumnPx - input.fret1ColumnPx) / (estimateFretColumn(12) - estimateFretColumn(1));
  const originPx = input.fret1ColumnPx - estimateFretColumn(1) * columnStepPx;
  const pxPerSample = Math.abs(columnStepPx);
  const getGridColumn = (columnPx: number): number => (columnPx - originPx) / columnStepPx;

  return {
    image,
    columnCount: Math.round(estimateFretColumn(14) + MARGIN_MM * SAMPLES_PER_MM),
    rowCount: Math.floor(image.height / pxPerSample),
    pxPerSample,
    axisColumn: getGridColumn(image.width / 2),
    estimateFretColumn,
    getImageColumn: (column) => originPx + column * columnStepPx,
    getGridColumn,
  };
}

/** Returns why the markers describe no measurable region, or null. */
export function validateRegion(region: Region): "neckTooSmall" | "fretsNotDetected" | null {
  const isInsideImage = [1, 14].every((fret) => {
    const columnPx = region.getImageColumn(region.estimateFretColumn(fret));
    return columnPx >= 0 && columnPx < region.image.width;
  });
  if (!isInsideImage) return "fretsNotDetected";
  return region.pxPerSample * SAMPLES_PER_MM >= MIN_PX_PER_MM ? null : "neckTooSmall";
}

/** Returns `rowCount` samples of `column` from the fractional `startRow`. Borders are repeated. */
export function sampleColumn(
  region: Region,
  column: number,
  startRow: number,
  rowCount: number,
): Float32Array {
  const { pixels, width, height } = region.image;
  const { pxPerSample } = region;
  const imageColumn = Math.min(width - 1, Math.max(0, Math.round(region.getImageColumn(column))));
  const lastRow = height - 2;
  const samples = new Float32Array(rowCount);

  // The loop runs 350,000 times per image, so it calls no function.
  for (let index = 0; index < rowCount; index += 1) {
    let imageRow = (startRow + index) * pxPerSample;
    if (imageRow < 0) imageRow = 0;
    if (imageRow > lastRow) imageRow = lastRow;
    const upperRow = imageRow | 0;
    const offset = upperRow * width + imageColumn;
    const upperLuma = pixels[offset];
    samples[index] = upperLuma + (imageRow - upperRow) * (pixels[offset + width] - upperLuma);
  }
  return samples;
}

/** Returns the mean of each row across `columns`. */
export function averageColumns(columns: readonly Float32Array[]): number[] {
  const rowCount = columns[0].length;
  const sums = new Float32Array(rowCount);
  for (const samples of columns) {
    for (let row = 0; row < rowCount; row += 1) sums[row] += samples[row];
  }
  return Array.from(sums, (sum) => sum / columns.length);
}
