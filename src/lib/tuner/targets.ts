import { createRange } from "../math";
import type { MakamDegree } from "../music/makam";
import { type Note, parseNote } from "../music/note";
import { calculatePitchHz, type PitchSystem } from "../music/pitchSystem";

export interface Target {
  /** The nearest note at sounding pitch. */
  note: Note;
  /** Names the target in makam mode. */
  degree?: MakamDegree;
  frequencyHz: number;
  /** Zero-based from the bass side, or null for a degree of the scale. */
  stringIndex: number | null;
}

export type OffsetUnit = "cent" | "comma";

export interface TargetSet {
  strings: Target[];
  scale: Target[];
  /** Whether `scale` serves only for a pitch that is far from every string. */
  areStringsPreferred: boolean;
  offsetUnit: OffsetUnit;
}

/** The piano's range, which covers the detector's at every reference pitch. */
const SCALE_MIDI_NUMBERS = createRange(parseNote("A0").midi, parseNote("C8").midi + 1);

export function createTargetSet(stringNotes: Note[], pitchSystem: PitchSystem): TargetSet {
  function createTarget(note: Note, stringIndex: number | null): Target {
    return { note, frequencyHz: calculatePitchHz(note.midi, pitchSystem), stringIndex };
  }

  return {
    strings: stringNotes.map(createTarget),
    scale: SCALE_MIDI_NUMBERS.map((midi) => createTarget({ midi }, null)),
    areStringsPreferred: true,
    offsetUnit: "cent",
  };
}
