import { clamp } from "@/lib/math";
import { calculateReading } from "@/lib/neck/fretGeometry";

import type { SessionReading } from "../useReliefSession";

/** A line that is further off than this needs a new picture. */
const MAX_CORRECTION_MM = 0.5;

/** Replaces each correction of a camera reading, and recalculates its relief and string height. */
export function applyCorrections(
  reading: SessionReading,
  getCorrectionMm: (correctionMm: number, index: number) => number,
): SessionReading {
  const { fit } = reading;
  if (!fit) return reading;

  const correctionsMm = fit.correctionsMm.map(getCorrectionMm);
  const gapsMm = fit.gapsMm.map((gapMm, index) => gapMm + correctionsMm[index]);
  return { ...reading, ...calculateReading(gapsMm), fit: { ...fit, correctionsMm } };
}

/** Moves the crown of `RELIEF_FRETS[crownIndex]` away from the string. */
export function moveCrown(
  reading: SessionReading,
  crownIndex: number,
  distanceMm: number,
): SessionReading {
  return applyCorrections(reading, (correctionMm, index) =>
    index === crownIndex
      ? clamp(correctionMm + distanceMm, -MAX_CORRECTION_MM, MAX_CORRECTION_MM)
      : correctionMm,
  );
}
