import { calculateModulo } from "../math";
import { SEMITONES_PER_OCTAVE } from "../music/cents";
import { getPitchClass, type Note, type Spelling } from "../music/note";
import { CHORD_FORMULAS, type ChordTypeId, type Degree, FIFTHS_BY_DEGREE } from "./chordTypes";

export interface Chord {
  rootPitchClass: number;
  typeId: ChordTypeId;
  /** Set for a slash chord. */
  bassPitchClass?: number;
  /** Set where the player typed the root's accidental. Otherwise the player's preference applies. */
  spelling?: Spelling;
}

/** `midi` is a pitch class. */
interface ChordTone extends Note {
  degree: Degree;
}

const SEMITONES_PER_FIFTH = 7;

/** The twelve roots run from F to A♯ or from G♭ to B, counted in fifths above C. */
const LOWEST_ROOT_FIFTHS = { sharp: -1, flat: -6 };

/** By semitones above the root. */
const BASS_DEGREES: Degree[] = ["1", "♭9", "9", "♭3", "3", "4", "♭5", "5", "♭13", "6", "♭7", "7"];

/** Equal for the two spellings of a chord. */
export function getChordKey({ rootPitchClass, typeId, bassPitchClass }: Chord): string {
  return [rootPitchClass, typeId, bassPitchClass].join("/");
}

/** Keeps the first occurrence of each chord. */
export function removeDuplicateChords(chords: readonly Chord[]): Chord[] {
  const chordsByKey = new Map<string, Chord>();
  for (const chord of chords) {
    const key = getChordKey(chord);
    if (!chordsByKey.has(key)) chordsByKey.set(key, chord);
  }
  return [...chordsByKey.values()];
}

function listDegrees({ rootPitchClass, typeId, bassPitchClass }: Chord): Degree[] {
  const { degrees } = CHORD_FORMULAS[typeId];
  if (bassPitchClass === undefined) return degrees;
  return [...new Set([...degrees, BASS_DEGREES[getPitchClass(bassPitchClass - rootPitchClass)]])];
}

/** Returns the tones from the root up, each spelled by its degree: C minor has E♭, never D♯. */
export function listChordTones(chord: Chord, defaultSpelling: Spelling = "sharp"): ChordTone[] {
  const lowestFifths = LOWEST_ROOT_FIFTHS[chord.spelling ?? defaultSpelling];
  // Seven is its own inverse modulo 12, so it converts semitones to fifths and back.
  const rootFifths =
    lowestFifths +
    calculateModulo(
      chord.rootPitchClass * SEMITONES_PER_FIFTH - lowestFifths,
      SEMITONES_PER_OCTAVE,
    );

  return listDegrees(chord).map((degree) => {
    const fifths = rootFifths + FIFTHS_BY_DEGREE[degree];
    return {
      degree,
      midi: getPitchClass(fifths * SEMITONES_PER_FIFTH),
      spelling: fifths < 0 ? "flat" : "sharp",
    };
  });
}
