import { createRange } from "../math";
import { calculateCents } from "../music/cents";
import {
  calculateStepHz,
  listDegrees,
  type MakamScale,
  shiftDegreeByOctaves,
  STEPS_PER_OCTAVE,
} from "../music/makam";
import { calculateNearestMidi, calculateNoteHz, type Note } from "../music/note";
import type { Target, TargetSet } from "./targets";

/** Covers the detector's range from every tonic and in every ahenk. */
const OCTAVE_SHIFTS = createRange(-5, 5);

/** Segâh lies up to 26 cents from the note that a tuning lists for it. A half-flat is another note. */
const MAX_STRING_ADJUSTMENT_CENTS = 35;

function createDegreeTargets(scale: MakamScale): Target[] {
  const { tonicStep, tradition } = scale.makam;
  // The eighth degree repeats the tonic, except in Sabâ and Saba.
  const degrees = listDegrees(scale.makam).filter(
    ({ step }) => step < tonicStep + STEPS_PER_OCTAVE[tradition],
  );

  return OCTAVE_SHIFTS.flatMap((octaveCount) =>
    degrees.map((degree) => shiftDegreeByOctaves(degree, octaveCount)),
  ).map((degree) => {
    const frequencyHz = calculateStepHz(degree.step, scale);
    const note = { midi: calculateNearestMidi(frequencyHz, scale.referenceHz) };
    return { note, frequencyHz, degree, stringIndex: null };
  });
}

/**
 * The targets are the makam's degrees in every octave. A string takes the pitch of the degree that
 * it lies on. Any other string keeps its equal-tempered pitch, and is a target only while locked.
 */
export function createMakamTargetSet(stringNotes: Note[], scale: MakamScale): TargetSet {
  const degreeTargets = createDegreeTargets(scale);
  const strings = stringNotes.map((note, stringIndex): Target => {
    const frequencyHz = calculateNoteHz(note.midi, scale.referenceHz);
    const degreeTarget = degreeTargets.find(
      (target) =>
        Math.abs(calculateCents(target.frequencyHz, frequencyHz)) <= MAX_STRING_ADJUSTMENT_CENTS,
    );
    return { frequencyHz, ...degreeTarget, note, stringIndex };
  });

  return {
    strings,
    scale: degreeTargets.map(
      (target) => strings.find(({ degree }) => degree === target.degree) ?? target,
    ),
    areStringsPreferred: false,
    offsetUnit: scale.makam.tradition === "turkish" ? "comma" : "cent",
  };
}
