import { createRange } from "../math";
import { calculateNoteHz, type Note, parseNote } from "../music/note";

export interface Target {
  note: Note;
  frequencyHz: number;
  /** Zero-based from the bass side, or null for a degree of the scale. */
  stringIndex: number | null;
}

export interface TargetSet {
  strings: Target[];
  /** The targets for a pitch that is far from every string. */
  scale: Target[];
}

/** The piano's range, which covers the detector's at every reference pitch. */
const SCALE_MIDI_NUMBERS = createRange(parseNote("A0").midi, parseNote("C8").midi + 1);

export function createTargetSet(stringNotes: Note[], referenceHz: number): TargetSet {
  function createTarget(note: Note, stringIndex: number | null): Target {
    return { note, frequencyHz: calculateNoteHz(note.midi, referenceHz), stringIndex };
  }

  return {
    strings: stringNotes.map(createTarget),
    scale: SCALE_MIDI_NUMBERS.map((midi) => createTarget({ midi }, null)),
  };
}
