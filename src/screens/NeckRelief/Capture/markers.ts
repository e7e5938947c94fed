import type { FretMarkers } from "@/lib/neck";

export const MARKED_FRETS = [1, 12] as const;

export type MarkedFret = (typeof MARKED_FRETS)[number];

/** Fractions of the picture's width. */
export type MarkerPositions = Record<MarkedFret, number>;

/** Returns the positions that keep the nut and fret 14 inside the picture. */
export function getGuidePositions(isLeftHanded: boolean): MarkerPositions {
  return isLeftHanded ? { 1: 0.89, 12: 0.19 } : { 1: 0.11, 12: 0.81 };
}

export function getMarkerColumns(positions: MarkerPositions, imageWidth: number): FretMarkers {
  return { fret1ColumnPx: positions[1] * imageWidth, fret12ColumnPx: positions[12] * imageWidth };
}
