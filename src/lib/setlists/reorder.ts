import { clamp } from "../math";

export interface Move {
  fromIndex: number;
  toIndex: number;
}

/** About one row, so that the first and last visible rows can still be drop targets. */
const EDGE_ZONE_HEIGHT = 72;
/** Points per second. It crosses 200 rows in about 10 s. */
const MAX_SCROLL_SPEED = 1800;

/** Returns the index that the item at `index` has after the move. */
export function getIndexAfterMove(index: number, { fromIndex, toIndex }: Move): number {
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/** Returns points per second for a pointer at `pointerY` in the viewport. Negative scrolls up. */
export function calculateEdgeScrollSpeed(pointerY: number, viewportHeight: number): number {
  const depth = pointerY - clamp(pointerY, EDGE_ZONE_HEIGHT, viewportHeight - EDGE_ZONE_HEIGHT);
  const ratio = clamp(depth / EDGE_ZONE_HEIGHT, -1, 1);
  return ratio * Math.abs(ratio) * MAX_SCROLL_SPEED;
}
