import { type Note, parseNote } from "@/lib/music/note";

import { getTuningInstrument, type Tuning } from ".";

export const MAX_CAPO_FRET = 12;

interface PitchShift {
  /** Semitones by which every string is retuned. Positive is up. */
  transposition?: number;
  /** Ignored on an instrument that takes no capo. */
  capo?: number;
}

/** Returns the note that each physical string of `tuning` sounds, from the bass side. */
export function getSoundingNotes(
  tuning: Tuning,
  { transposition = 0, capo = 0 }: PitchShift = {},
): Note[] {
  const notes = tuning.notes.map(parseNote);
  const semitones = transposition + (getTuningInstrument(tuning).hasCapo ? capo : 0);
  if (semitones === 0) return notes;

  // Players name a lowered tuning in flats. A raised one keeps the tuning's own accidentals.
  const spelling = semitones < 0 ? "flat" : notes.find((note) => note.spelling)?.spelling;
  return notes.map(({ midi }) => ({ midi: midi + semitones, spelling }));
}
