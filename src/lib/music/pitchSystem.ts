import { createRange } from "../math";
import { SEMITONES_PER_OCTAVE, shiftByCents } from "./cents";
import { calculateNoteHz, getPitchClass } from "./note";

const A_PITCH_CLASS = 9;
export const PITCH_CLASSES = createRange(0, SEMITONES_PER_OCTAVE);
export const EQUAL_OFFSETS_CENTS = PITCH_CLASSES.map(() => 0);

/** Everything that decides a note's frequency. */
export interface PitchSystem {
  referenceHz: number;
  /** Cents from equal temperament, by semitones above the root. */
  centsOffsets: number[];
  rootPitchClass: number;
}

/** Returns the distance of `midi` from equal temperament. It is 0 for A, whatever the root. */
export function calculateOffsetCents(
  midi: number,
  { centsOffsets, rootPitchClass }: PitchSystem,
): number {
  return (
    centsOffsets[getPitchClass(midi - rootPitchClass)] -
    centsOffsets[getPitchClass(A_PITCH_CLASS - rootPitchClass)]
  );
}

export function calculatePitchHz(midi: number, pitchSystem: PitchSystem): number {
  return shiftByCents(
    calculateNoteHz(midi, pitchSystem.referenceHz),
    calculateOffsetCents(midi, pitchSystem),
  );
}
