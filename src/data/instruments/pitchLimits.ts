import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import { type Note, parseNote } from "@/lib/music/note";

import { getTuningInstrument, type Tuning } from ".";

/** The pitch detector's range. */
export const STRING_MIDI_RANGE = { minimum: parseNote("Bb0").midi, maximum: parseNote("G7").midi };

/** A semitone adds 12 % of tension, which an ordinary string bears. */
const SAFE_RAISE_SEMITONES = 1;

/** Catalog tunings such as open E raise single strings this far. Higher ones need other gauges. */
const ESTABLISHED_RAISE_SEMITONES = 2;

/** A fourth adds 78 % of tension. */
const MAX_TRANSPOSITION = 5;

export function getTranspositionRange(tuning: Tuning): { minimum: number; maximum: number } {
  const midiNumbers = tuning.notes.map((note) => parseNote(note).midi);
  return {
    minimum: Math.max(-SEMITONES_PER_OCTAVE, STRING_MIDI_RANGE.minimum - Math.min(...midiNumbers)),
    maximum: Math.min(MAX_TRANSPOSITION, STRING_MIDI_RANGE.maximum - Math.max(...midiNumbers)),
  };
}

/** Returns the indexes of the `notes` at which the usual strings of `tuning`'s instrument may break. */
export function findOvertightStrings(tuning: Tuning, notes: Note[]): number[] {
  const catalogMidiNumbers = getTuningInstrument(tuning)
    .tunings.filter((candidate) => candidate.notes.length === notes.length)
    .map((candidate) => candidate.notes.map((note) => parseNote(note).midi));

  return notes.flatMap((note, stringIndex) => {
    const [usualMidi, ...alternatives] = catalogMidiNumbers.map(
      (midiNumbers) => midiNumbers[stringIndex],
    );
    const established = alternatives.filter(
      (midi) => midi <= usualMidi + ESTABLISHED_RAISE_SEMITONES,
    );
    return note.midi > Math.max(usualMidi + SAFE_RAISE_SEMITONES, ...established)
      ? [stringIndex]
      : [];
  });
}

export function canBreakStrings(tuning: Tuning, transposition = 0): boolean {
  const notes = tuning.notes.map((note) => ({ midi: parseNote(note).midi + transposition }));
  return findOvertightStrings(tuning, notes).length > 0;
}
