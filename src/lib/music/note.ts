import { calculateModulo } from "../math";
import { SEMITONES_PER_OCTAVE } from "./cents";

export type Spelling = "sharp" | "flat";

export interface Note {
  midi: number;
  /** Set where a tuning spells the note itself. Otherwise the player's preference applies. */
  spelling?: Spelling;
}

const A4_MIDI = 69;
export const STANDARD_REFERENCE_HZ = 440;

const PITCH_CLASS_BY_LETTER: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

/** Parses scientific pitch notation with ASCII accidentals: `E2`, `F#3`, `Bb0`. */
export function parseNote(text: string): Note {
  const match = /^([A-G])([#b]?)(\d)$/.exec(text);
  if (!match) throw new Error(`text is not in scientific pitch notation: "${text}"`);

  const [, letter, accidental, octave] = match;
  const naturalMidi = (Number(octave) + 1) * SEMITONES_PER_OCTAVE + PITCH_CLASS_BY_LETTER[letter];
  if (accidental === "#") return { midi: naturalMidi + 1, spelling: "sharp" };
  if (accidental === "b") return { midi: naturalMidi - 1, spelling: "flat" };
  return { midi: naturalMidi };
}

/** Returns semitones above C, from 0 to 11. */
export function getPitchClass(midi: number): number {
  return calculateModulo(midi, SEMITONES_PER_OCTAVE);
}

/** Returns the equal-tempered frequency of `midi`, with A4 at `referenceHz`. */
export function calculateNoteHz(midi: number, referenceHz: number): number {
  return referenceHz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

export function calculateNearestMidi(frequencyHz: number, referenceHz: number): number {
  return A4_MIDI + Math.round(SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / referenceHz));
}
