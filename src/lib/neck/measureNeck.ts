import type { Point } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { calculateMedian, calculateQuantile } from "@/lib/statistics";
import { MM_PER_INCH } from "@/lib/units/format";

import { correctGaps } from "./corrections";
import { type Crown, measureCrowns } from "./crowns";
import { measureEdgePoints } from "./edgePoints";
import { ELEVATION_RANGE_DEG } from "./elevation";
import { findFretboardEdge } from "./fretboardEdge";
import { calculateReading, getFretPosition, MEASURED_FRETS, RELIEF_FRETS } from "./fretGeometry";
import {
  findFrets,
  getVerticalScale,
  type Projection,
  projectPosition,
  unprojectColumn,
} from "./frets";
import { fitGapModel, type GapSample } from "./gapModel";
import { createRegion, type Region, SAMPLES_PER_MM, validateRegion } from "./region";
import { straightenStrip } from "./straightStrip";
import { findStringTop, type StringTop } from "./stringTop";
import type { LumaImage, NeckInput, NeckRejection, NeckResult, RejectionReason } from "./types";

const EXPOSURE_SAMPLE_COUNT = 997;
/** In gray levels, for the 90th percentile of the image. */
const MIN_HIGHLIGHT_LUMA = 60;
const MIN_BACKGROUND_LUMA = 100;
const MIN_FRETBOARD_CONTRAST = 70;
/** A fret end that is lit from the front has no reliable outline. */
const MAX_RELATIVE_FRET_LUMA = 0.6;
/** A wider blur closes the slits between the far strings. */
const MAX_EDGE_HALF_WIDTH_MM = 0.22;

interface Outline {
  status: "traced";
  stringTop: StringTop;
  projection: Projection;
  edgePoints: Point[];
  crowns: Crown[];
}

function createRejection(reason: RejectionReason): NeckRejection {
  return { status: "rejected", reason };
}

function isUnderexposed({ pixels }: LumaImage): boolean {
  const samples = createRange(0, EXPOSURE_SAMPLE_COUNT).map(
    (index) => pixels[Math.floor((index * pixels.length) / EXPOSURE_SAMPLE_COUNT)],
  );
  return calculateQuantile(samples, 0.9) < MIN_HIGHLIGHT_LUMA;
}

function traceOutline(region: Region, gaugeMm: number): Outline | NeckRejection {
  const stringTop = findStringTop(region);
  if (!stringTop || stringTop.getBackgroundLuma(region.columnCount / 2) < MIN_BACKGROUND_LUMA)
    return createRejection("stringNotDetected");
  if (stringTop.edgeHalfWidth > MAX_EDGE_HALF_WIDTH_MM * SAMPLES_PER_MM)
    return createRejection("blurred");
  if (!stringTop.isContinuous) return createRejection("stringNotDetected");

  const strip = straightenStrip(region, stringTop, gaugeMm);
  const edge = findFretboardEdge(strip, gaugeMm * SAMPLES_PER_MM);
  if (edge.contrast < MIN_FRETBOARD_CONTRAST) return createRejection("lowContrast");

  const projection = findFrets(region, strip, edge.getRow);
  if (!projection) return createRejection("fretsNotDetected");

  const fretColumns = MEASURED_FRETS.map((fret) =>
    projectPosition(projection, getFretPosition(fret)),
  );
  const crowns = measureCrowns(strip, edge.getRow, fretColumns, region.axisColumn);
  if (calculateMedian(crowns.map((crown) => crown.relativeLuma)) > MAX_RELATIVE_FRET_LUMA)
    return createRejection("lowContrast");

  const edgePoints = measureEdgePoints(strip, edge.getRow, fretColumns);
  return { status: "traced", stringTop, projection, edgePoints, crowns };
}

function measureOutline(region: Region, outline: Outline, input: NeckInput): NeckResult {
  const { stringTop, projection, edgePoints, crowns } = outline;
  const gaugeMm = input.gaugeInch * MM_PER_INCH;

  function getRowsPerMm(position: number): number {
    const focalLength = input.focalLengthPx / region.pxPerSample;
    return getVerticalScale(projection, focalLength, position) / input.scaleLengthMm;
  }

  function createGapSample({ x, y }: Point, weight: number): GapSample {
    const position = unprojectColumn(projection, x);
    return { position, gapMm: y / getRowsPerMm(position) - gaugeMm, weight };
  }

  const getGapMm = fitGapModel(
    edgePoints.map((point) => createGapSample(point, 1)),
    crowns.map((crown) => createGapSample(crown, crown.weight)),
  );
  if (!getGapMm) return createRejection("lowFitConfidence");

  const landmarks = RELIEF_FRETS.map(getFretPosition).map((position) => {
    const column = projectPosition(projection, position);
    const stringTopRowPx = stringTop.getRow(column) * region.pxPerSample;
    const pxPerMm = getRowsPerMm(position) * region.pxPerSample;
    const crownRowPx = stringTopRowPx + (gaugeMm + getGapMm(position)) * pxPerMm;
    return { columnPx: region.getImageColumn(column), stringTopRowPx, crownRowPx, pxPerMm };
  });
  const gapsMm = correctGaps(
    RELIEF_FRETS.map(getFretPosition).map(getGapMm),
    input.sensorElevationDeg,
  );
  return { status: "measured", ...calculateReading(gapsMm), gapsMm, landmarks };
}

/** Measures relief and string height from a side-on silhouette of frets 1 to 14. */
export function measureNeck(image: LumaImage, input: NeckInput): NeckResult {
  const { minimum, maximum } = ELEVATION_RANGE_DEG;
  if (!(input.sensorElevationDeg >= minimum && input.sensorElevationDeg <= maximum))
    return createRejection("elevationOutOfRange");
  if (isUnderexposed(image)) return createRejection("underexposed");

  const region = createRegion(image, input);
  const regionError = validateRegion(region);
  if (regionError) return createRejection(regionError);

  const outline = traceOutline(region, input.gaugeInch * MM_PER_INCH);
  return outline.status === "traced" ? measureOutline(region, outline, input) : outline;
}
