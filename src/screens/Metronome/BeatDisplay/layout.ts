import type { Point } from "@/lib/geometry";
import { clamp } from "@/lib/math";
import { splitBeatRows } from "@/lib/metronome/beatRows";
import type { Accent } from "@/lib/metronome/pattern";
import type { TimeSignature } from "@/lib/metronome/timeSignature";
import { MIN_TARGET_SIZE } from "@/themes";

/** A cell is three equal zones from top to bottom: two blocks, and the label. */
const ZONE_ACCENTS: Accent[] = ["strong", "normal", "mute"];

const ZONE_HEIGHT = { multiRow: 20, minimum: 26, maximum: 60, widthRatio: 0.092 };

export interface BeatLayout {
  width: number;
  /** The beat indexes of each row. A shorter row is centred. */
  rows: number[][];
  cellWidth: number;
  zoneHeight: number;
}

export function calculateBeatLayout(signature: TimeSignature, width: number): BeatLayout {
  const rows = splitBeatRows(signature, Math.max(1, Math.floor(width / MIN_TARGET_SIZE)));
  const { multiRow, minimum, maximum, widthRatio } = ZONE_HEIGHT;

  return {
    width,
    rows,
    cellWidth: width / Math.max(...rows.map((row) => row.length)),
    zoneHeight:
      rows.length > 1 ? multiRow : clamp(Math.round(width * widthRatio), minimum, maximum),
  };
}

/** Returns the beat and accent under `point`. A drag stays in the row of its `startY`. */
export function findDragTarget(
  { width, rows, cellWidth, zoneHeight }: BeatLayout,
  point: Point,
  startY: number,
): { beatIndex: number; accent: Accent } {
  const rowHeight = ZONE_ACCENTS.length * zoneHeight;
  const row = getNearestItem(rows, startY / rowHeight);
  const rowLeft = (width - row.length * cellWidth) / 2;
  const rowTop = rows.indexOf(row) * rowHeight;

  return {
    beatIndex: getNearestItem(row, (point.x - rowLeft) / cellWidth),
    accent: getNearestItem(ZONE_ACCENTS, (point.y - rowTop) / zoneHeight),
  };
}

function getNearestItem<Item>(items: Item[], fractionalIndex: number): Item {
  return items[clamp(Math.floor(fractionalIndex), 0, items.length - 1)];
}
