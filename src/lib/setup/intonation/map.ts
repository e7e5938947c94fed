import { createRange } from "@/lib/math";

export const OK_LIMIT_CENTS = 5;
const MINOR_LIMIT_CENTS = 15;

export type Verdict = "ok" | "minor" | "bad" | "dead";

export interface CellPosition {
  stringIndex: number;
  fret: number;
}

export interface CellReading {
  /**
   * For fret 0 the offset from the string's note, and for the others the offset relative to that
   * reading. Null for a dead note.
   */
  cents: number | null;
  sustainMs: number;
}

export type Cell = CellReading | "skipped" | "empty";

export interface MappedString {
  openMidi: number;
  /** By fret, from 0. */
  cells: Cell[];
}

/** By `stringIndex`. */
export type IntonationMap = MappedString[];

export function createEmptyMap(openMidis: number[], fretCount: number): IntonationMap {
  return openMidis.map((openMidi) => ({
    openMidi,
    cells: createRange(0, fretCount + 1).map(() => "empty"),
  }));
}

export function getFretCount(map: IntonationMap): number {
  return map[0].cells.length - 1;
}

export function getCell(map: IntonationMap, { stringIndex, fret }: CellPosition): Cell {
  return map[stringIndex].cells[fret];
}

export function getCellMidi(map: IntonationMap, { stringIndex, fret }: CellPosition): number {
  return map[stringIndex].openMidi + fret;
}

export function setCell(map: IntonationMap, position: CellPosition, cell: Cell): IntonationMap {
  return map.map((string, stringIndex) => {
    if (stringIndex !== position.stringIndex) return string;
    const cells = string.cells.map((previous, fret) => (fret === position.fret ? cell : previous));
    return { ...string, cells };
  });
}

export function isReading(cell: Cell): cell is CellReading {
  return typeof cell === "object";
}

export function hasFrettedReading(map: IntonationMap): boolean {
  return map.some(({ cells }) => cells.slice(1).some(isReading));
}

/** Judges whole cents, so that a cell's colour agrees with the number in it. */
export function getVerdict(cents: number | null): Verdict {
  if (cents === null) return "dead";
  const wholeCents = Math.round(Math.abs(cents));
  if (wholeCents <= OK_LIMIT_CENTS) return "ok";
  return wholeCents <= MINOR_LIMIT_CENTS ? "minor" : "bad";
}
