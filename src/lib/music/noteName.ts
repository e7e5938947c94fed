import { SEMITONES_PER_OCTAVE } from "./cents";
import { getPitchClass, type Note, type Spelling } from "./note";

export type NoteNameSystem = "letters" | "solfege" | "german";

export interface NoteNameStyle {
  system: NoteNameSystem;
  defaultSpelling: Spelling;
}

export interface NoteName {
  /** `F`, `Fa`, or in German the whole name with its suffix: `Fis`. */
  base: string;
  accidental: "" | "♯" | "♭";
  octave: number;
}

/** Names by pitch class. An empty name is a black key. */
const NATURAL_NAMES = {
  letters: ["C", "", "D", "", "E", "F", "", "G", "", "A", "", "B"],
  solfege: ["Do", "", "Re", "", "Mi", "Fa", "", "Sol", "", "La", "", "Si"],
};

const GERMAN_NAMES = {
  sharp: ["C", "Cis", "D", "Dis", "E", "F", "Fis", "G", "Gis", "A", "Ais", "H"],
  flat: ["C", "Des", "D", "Es", "E", "F", "Ges", "G", "As", "A", "B", "H"],
};

export function spellNote(note: Note, { system, defaultSpelling }: NoteNameStyle): NoteName {
  const pitchClass = getPitchClass(note.midi);
  const octave = Math.floor(note.midi / SEMITONES_PER_OCTAVE) - 1;
  const spelling = note.spelling ?? defaultSpelling;
  if (system === "german")
    return { base: GERMAN_NAMES[spelling][pitchClass], accidental: "", octave };

  const names = NATURAL_NAMES[system];
  if (names[pitchClass] !== "") return { base: names[pitchClass], accidental: "", octave };
  return spelling === "sharp"
    ? { base: names[pitchClass - 1], accidental: "♯", octave }
    : { base: names[pitchClass + 1], accidental: "♭", octave };
}
