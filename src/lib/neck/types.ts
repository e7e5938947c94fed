/** 8-bit luma, row by row. */
export interface LumaImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface FretMarkers {
  fret1ColumnPx: number;
  fret12ColumnPx: number;
}

export interface NeckInput extends FretMarkers {
  focalLengthPx: number;
  /** The viewing angle above the fretboard plane: negative when the lens is below it. */
  sensorElevationDeg: number;
  scaleLengthMm: number;
  /** The diameter of the string nearest to the camera. */
  gaugeInch: number;
}

export type RejectionReason =
  | "elevationOutOfRange"
  | "underexposed"
  | "neckTooSmall"
  | "stringNotDetected"
  | "fretsNotDetected"
  | "blurred"
  | "lowContrast"
  | "lowFitConfidence";

/** The gap between the open string's underside and the crowns of frets 1, 7 and 14. */
export type FretGapsMm = readonly number[];

/** A fret's position in the source image. */
export interface FretLandmark {
  columnPx: number;
  stringTopRowPx: number;
  crownRowPx: number;
  pxPerMm: number;
}

export interface NeckReading {
  /** The gap at fret 7 under a string held at frets 1 and 14. Negative on a convex neck. */
  reliefMm: number;
  actionMm12: number;
}

export interface NeckMeasurement extends NeckReading {
  status: "measured";
  gapsMm: FretGapsMm;
  /** Frets 1, 7 and 14. */
  landmarks: FretLandmark[];
}

export interface NeckRejection {
  status: "rejected";
  reason: RejectionReason;
}

export type NeckResult = NeckMeasurement | NeckRejection;
