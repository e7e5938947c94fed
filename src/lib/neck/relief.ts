import type { LengthRange } from "@/lib/units/parseLength";

import type { FretGapsMm, NeckMeasurement } from "./types";

export type ReliefMethod = "camera" | "feelerGauge";

export interface Relief {
  method: ReliefMethod;
  reliefMm: number;
}

export interface ReliefReading extends Relief {
  actionMm12: number | null;
  /** Truss rod quarter turns since the previous reading. Positive tightens. */
  quarterTurns: number;
}

export type NeckShape = "concave" | "straight" | "convex" | "straightOrConvex";
export type ReliefVerdict = "onTarget" | "nearTarget" | "aboveTarget" | "belowTarget";

/** For a feeler gauge, half the step between two blades. */
export const RELIEF_TOLERANCE_MM: Record<ReliefMethod, number> = {
  camera: 0.1,
  feelerGauge: 0.025,
};
export const CAMERA_ACTION_TOLERANCE_MM = 0.2;
export const TYPED_RELIEF_RANGE: LengthRange = { minimumMm: 0, maximumMm: 2 };
const MAX_STRAIGHT_RELIEF_MM = 0.06;
const MAX_PICTURE_DIFFERENCE_MM = 0.1;

/** Adding 0 converts a rounded −0, which would be formatted with a sign. */
function roundLength(lengthMm: number, stepsPerMm: number): number {
  return Math.round(lengthMm * stepsPerMm) / stepsPerMm + 0;
}

/** Returns the mean gaps of two pictures, or null when their reliefs disagree. */
export function combineMeasurements(
  first: NeckMeasurement,
  second: NeckMeasurement,
): FretGapsMm | null {
  if (Math.abs(first.reliefMm - second.reliefMm) > MAX_PICTURE_DIFFERENCE_MM) return null;
  return first.gapsMm.map((gapMm, index) => (gapMm + second.gapsMm[index]) / 2);
}

/** Rounds a camera's relief to 0.05 mm and its string height to 0.1 mm. */
export function roundReading(reading: ReliefReading): ReliefReading {
  if (reading.method !== "camera") return reading;
  const { reliefMm, actionMm12 } = reading;
  return {
    ...reading,
    reliefMm: roundLength(reliefMm, 20),
    actionMm12: actionMm12 === null ? null : roundLength(actionMm12, 10),
  };
}

export function getNeckShape({ method, reliefMm }: Relief): NeckShape {
  // A held string touches fret 7 on a straight neck and on a convex one.
  if (method === "feelerGauge" && reliefMm === 0) return "straightOrConvex";
  if (Math.abs(reliefMm) <= MAX_STRAIGHT_RELIEF_MM) return "straight";
  return reliefMm > 0 ? "concave" : "convex";
}

export function getReliefVerdict({ method, reliefMm }: Relief, target: LengthRange): ReliefVerdict {
  const distanceMm = roundLength(
    Math.max(reliefMm - target.maximumMm, target.minimumMm - reliefMm),
    1000,
  );
  if (distanceMm <= 0) return "onTarget";
  if (distanceMm <= RELIEF_TOLERANCE_MM[method]) return "nearTarget";
  return reliefMm > target.maximumMm ? "aboveTarget" : "belowTarget";
}
