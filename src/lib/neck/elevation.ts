import { toDegrees } from "@/lib/geometry";

import type { Curve } from "./curves";
import { createRegion, type RegionInput, validateRegion } from "./region";
import { findStringTop } from "./stringTop";
import type { LumaImage, NeckInput } from "./types";

/** In this range the nearest string is the topmost outline, and the fret ends hide little. */
export const ELEVATION_RANGE_DEG = { minimum: -12, maximum: -2 };

/** Returns the string's image row by image column, or the centre row when it is not detected. */
export function traceString(image: LumaImage, input: RegionInput): Curve {
  const region = createRegion(image, input);
  const stringTop = validateRegion(region) === null ? findStringTop(region) : null;
  if (!stringTop) return () => image.height / 2;
  return (columnPx) => stringTop.getRow(region.getGridColumn(columnPx)) * region.pxPerSample;
}

/**
 * Returns the `sensorElevationDeg` of a camera that points `pitchDeg` above the horizon. `image`
 * must be centred on the optical axis.
 */
export function calculateElevationDeg(
  image: LumaImage,
  input: Omit<NeckInput, "sensorElevationDeg">,
  pitchDeg: number,
): number {
  const heightAboveAxisPx = image.height / 2 - traceString(image, input)(image.width / 2);
  return -pitchDeg - toDegrees(Math.atan(heightAboveAxisPx / input.focalLengthPx));
}
