import { createRange } from "@/lib/math";

/** The drawing's own units, with x = 0 on the neck's centre line. */
export const HEADSTOCK = {
  width: 344,
  height: 304,
  topPegY: 58,
  pegSpacing: 58,
  nutY: 252,
  nutHalfWidth: 40,
  postX: 39,
  keyX: 86,
  buttonX: 144,
  buttonSize: 52,
} as const;

export const HEADSTOCK_VIEW_BOX = `${-HEADSTOCK.width / 2} 0 ${HEADSTOCK.width} ${HEADSTOCK.height}`;

/** The outer strings stand this far inside the ends of the nut. */
const NUT_MARGIN = 8;

export interface PegLayout {
  stringIndex: number;
  /** −1 is the left side, 1 the right. */
  side: number;
  y: number;
  nutX: number;
  stringWidth: number;
}

/** Lays the pegs out clockwise from the bass string, or counter-clockwise when `isMirrored`. */
export function layOutPegs(stringCount: number, isMirrored: boolean): PegLayout[] {
  const bassSideCount = Math.ceil(stringCount / 2);
  const mirrorSign = isMirrored ? -1 : 1;

  return createRange(0, stringCount).map((stringIndex) => {
    const isBassSide = stringIndex < bassSideCount;
    const rowIndex = isBassSide ? bassSideCount - 1 - stringIndex : stringIndex - bassSideCount;
    const trebleRatio = stringIndex / (stringCount - 1);
    return {
      stringIndex,
      side: mirrorSign * (isBassSide ? -1 : 1),
      y: HEADSTOCK.topPegY + rowIndex * HEADSTOCK.pegSpacing,
      nutX: mirrorSign * (2 * trebleRatio - 1) * (HEADSTOCK.nutHalfWidth - NUT_MARGIN),
      stringWidth: 2.8 - 1.6 * trebleRatio,
    };
  });
}
