import { DIAGRAM_FRET_COUNT } from "@/lib/chords/voicing";

/** In the units of each diagram's view box. The margins hold the string marks and the labels. */
const DIMENSIONS = {
  compact: {
    width: 100,
    height: 80,
    left: 15,
    right: 5,
    top: 6,
    bottom: 16,
    dotRadius: 4.8,
    lineWidth: 1,
  },
  detailed: {
    width: 320,
    height: 212,
    left: 34,
    right: 46,
    top: 16,
    bottom: 38,
    dotRadius: 13.5,
    lineWidth: 1.6,
  },
};

export type DiagramVariant = keyof typeof DIMENSIONS;

export interface DiagramGeometry {
  width: number;
  height: number;
  dotRadius: number;
  lineWidth: number;
  /** The centre of the marks for open and muted strings, behind the nut. */
  markX: number;
  noteLabelX: number;
  fretLabelY: number;
  /** `fretOffset` is 0 at the diagram's first wire, and 0.5 in the middle of its first fret. */
  getFretX: (fretOffset: number) => number;
  getStringY: (stringIndex: number) => number;
}

/** The neck lies as its player sees it: the bass side at the bottom, the nut at the fretting hand. */
export function createGeometry(
  variant: DiagramVariant,
  stringCount: number,
  isLeftHanded: boolean,
): DiagramGeometry {
  const { left, right, top, bottom, ...dimensions } = DIMENSIONS[variant];
  const { width, height, dotRadius } = dimensions;
  const fretWidth = (width - left - right) / DIAGRAM_FRET_COUNT;
  const stringSpacing = (height - top - bottom) / (stringCount - 1);
  const mirrorX = (x: number): number => (isLeftHanded ? width - x : x);

  return {
    ...dimensions,
    markX: mirrorX(left * 0.42),
    noteLabelX: mirrorX(width - right / 2),
    fretLabelY: height - (bottom - dotRadius) / 2,
    getFretX: (fretOffset) => mirrorX(left + fretOffset * fretWidth),
    getStringY: (stringIndex) => height - bottom - stringIndex * stringSpacing,
  };
}
