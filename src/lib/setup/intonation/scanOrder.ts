import { createRange } from "@/lib/math";

import { type CellPosition, getCell, getFretCount, type IntonationMap } from "./map";

export const SCAN_MODES = ["full", "quick"] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** Frets 1 and 3 show a high nut, and frets 7 and 12 the saddle. */
const QUICK_SCAN_FRETS = [0, 1, 3, 7, 12];

function isScanned(fret: number, mode: ScanMode): boolean {
  return mode === "full" || QUICK_SCAN_FRETS.includes(fret);
}

/** Returns the cells that `mode` asks for: string by string from the bass side, up the neck. */
export function listScanPositions(map: IntonationMap, mode: ScanMode): CellPosition[] {
  const frets = createRange(0, getFretCount(map) + 1).filter((fret) => isScanned(fret, mode));
  return map.flatMap((_, stringIndex) => frets.map((fret) => ({ stringIndex, fret })));
}

export function listEmptyPositions(map: IntonationMap, mode: ScanMode): CellPosition[] {
  return listScanPositions(map, mode).filter((position) => getCell(map, position) === "empty");
}

export function findFirstEmptyPosition(map: IntonationMap, mode: ScanMode): CellPosition | null {
  for (const [stringIndex, { cells }] of map.entries()) {
    const fret = cells.findIndex((cell, index) => cell === "empty" && isScanned(index, mode));
    if (fret >= 0) return { stringIndex, fret };
  }
  return null;
}
