/** The bridge from above, with the neck to the left and the bass side at the bottom. */
export const BRIDGE_SIZE = { width: 326, height: 214 };

export const SADDLE_WIDTHS = { plate: 56, bar: 16, onePiece: 18 };

const STRING_AREA_HEIGHT = 192;
const MAX_SADDLE_HEIGHT = 28;

export interface StringLayout {
  y: number;
  strokeWidth: number;
  /** Where the string leaves its saddle. Thicker strings need more length. */
  saddleX: number;
  saddleHeight: number;
}

export interface BridgeProps {
  strings: StringLayout[];
  /** The colour of each highlighted saddle, by `stringIndex`. */
  saddleColors: Map<number, string>;
}

/** `gauges` are in inches. */
export function layOutStrings(gauges: number[]): StringLayout[] {
  const spacing = STRING_AREA_HEIGHT / gauges.length;
  const bassY = (BRIDGE_SIZE.height + STRING_AREA_HEIGHT - spacing) / 2;
  return gauges.map((gauge, stringIndex) => ({
    y: bassY - spacing * stringIndex,
    strokeWidth: 0.7 + 50 * gauge,
    saddleX: 182 - (16 * stringIndex) / (gauges.length - 1),
    saddleHeight: Math.min(MAX_SADDLE_HEIGHT, 0.8 * spacing),
  }));
}
