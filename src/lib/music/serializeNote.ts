import type { Note } from "./note";
import { spellNote } from "./noteName";

const ASCII_ACCIDENTALS = { "": "", "♯": "#", "♭": "b" };

/** The inverse of `parseNote`. */
export function serializeNote(note: Note): string {
  const { base, accidental, octave } = spellNote(note, {
    system: "letters",
    defaultSpelling: "sharp",
  });
  return base + ASCII_ACCIDENTALS[accidental] + octave;
}
