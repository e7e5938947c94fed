import { CENTS_PER_SEMITONE } from "@/lib/music/cents";

import { type Cell, isReading } from "./map";

/** A fretted note that is neither dead nor sounding from the next fret. */
export interface RingingNote {
  fret: number;
  cents: number;
}

/** A saddle error can pass half a semitone high up the neck, so `cents` is judged by the note below. */
export function calculateErrorSemitones(cents: number, lowerNotes: RingingNote[]): number {
  const expectedCents = lowerNotes[lowerNotes.length - 1]?.cents ?? 0;
  return Math.round((cents - expectedCents) / CENTS_PER_SEMITONE);
}

export function listRingingNotes(cells: Cell[]): RingingNote[] {
  const notes: RingingNote[] = [];
  cells.forEach((cell, fret) => {
    if (fret === 0 || !isReading(cell) || cell.cents === null) return;
    if (calculateErrorSemitones(cell.cents, notes) < 1) notes.push({ fret, cents: cell.cents });
  });
  return notes;
}
