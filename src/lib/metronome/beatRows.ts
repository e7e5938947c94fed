import { createRange } from "../math";
import { getGroupStartIndexes, type TimeSignature } from "./timeSignature";

/**
 * Returns the beat indexes of each row of the beat display: as few rows as `maxRowLength` allows,
 * of about equal length, and split between groups where that needs no further row.
 */
export function splitBeatRows({ beats, groups }: TimeSignature, maxRowLength: number): number[][] {
  const rows: number[][] = [];
  let start = 0;

  for (
    let remainingRowCount = Math.ceil(beats / maxRowLength);
    remainingRowCount > 0;
    remainingRowCount--
  ) {
    const balancedEnd = start + Math.ceil((beats - start) / remainingRowCount);
    const minEnd = Math.max(start + 1, beats - (remainingRowCount - 1) * maxRowLength);
    const [end = balancedEnd] = getGroupStartIndexes(groups)
      .filter((index) => index >= minEnd && index <= start + maxRowLength)
      .sort((left, right) => Math.abs(left - balancedEnd) - Math.abs(right - balancedEnd));
    rows.push(createRange(start, end));
    start = end;
  }
  return rows;
}
