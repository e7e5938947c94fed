import { createRange, roundToDigits } from "@/lib/math";

import { PITCH_WINDOW } from "../pluck/measurePluck";
import type { Cell, IntonationMap } from "./map";

/** Checks only the outline, because every stored map is validated at launch. */
export const ENCODED_MAP_PATTERN = /^\d+:[-\d.,@xs]*(?:;\d+:[-\d.,@xs]*)*$/;

const READING_PATTERN = /^(x|-?\d+(?:\.\d)?)(?:@(\d+))?$/;

function encodeCell(cell: Cell): string {
  if (cell === "empty") return "";
  if (cell === "skipped") return "s";
  const cents = cell.cents === null ? "x" : String(roundToDigits(cell.cents, 1));
  return cell.sustainMs < PITCH_WINDOW.endMs ? `${cents}@${cell.sustainMs}` : cents;
}

function decodeCell(text = ""): Cell {
  if (text === "s") return "skipped";
  const match = READING_PATTERN.exec(text);
  if (match === null) return "empty";
  const [, cents, sustainMs = PITCH_WINDOW.endMs] = match;
  return { cents: cents === "x" ? null : Number(cents), sustainMs: Number(sustainMs) };
}

/**
 * Returns the stored form, such as `40:0.4,-1.2,x@180,s,;45:,,,,`. Each string is its open MIDI
 * note and its cells: cents or `x` (dead), with `@sustainMs` if the note ended early, or `s`
 * (skipped).
 */
export function encodeMap(map: IntonationMap): string {
  return map.map(({ openMidi, cells }) => `${openMidi}:${cells.map(encodeCell).join()}`).join(";");
}

/** `text` must match `ENCODED_MAP_PATTERN`. A malformed or missing cell is empty. */
export function decodeMap(text: string): IntonationMap {
  const rows = text.split(";").map((row) => row.split(/[:,]/));
  const frets = createRange(0, Math.max(...rows.map((row) => row.length - 1)));
  return rows.map(([openMidi, ...cells]) => ({
    openMidi: Number(openMidi),
    cells: frets.map((fret) => decodeCell(cells[fret])),
  }));
}
