import { calculateModulo, createRange, findMinimumBy } from "../math";
import { calculateSum } from "../statistics";
import { CENTS_PER_OCTAVE, SEMITONES_PER_OCTAVE } from "./cents";

export type Tradition = "turkish" | "arabic";

/** A step is a comma in Turkish music and a quarter tone in Arabic music. Step 0 is written C4. */
export const STEPS_PER_OCTAVE: Record<Tradition, number> = { turkish: 53, arabic: 24 };

export const CENTS_PER_COMMA = CENTS_PER_OCTAVE / STEPS_PER_OCTAVE.turkish;

/** The natural notes from C to B. */
const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const NATURAL_STEPS: Record<Tradition, number[]> = {
  turkish: [0, 9, 18, 22, 31, 40, 49],
  arabic: [0, 4, 8, 10, 14, 18, 22],
};
const LETTER_COUNT = NATURAL_SEMITONES.length;
const C4_MIDI = 60;

export interface Makam {
  id: string;
  name: string;
  tradition: Tradition;
  /** The karar. */
  tonicStep: number;
  /** Zero-based degree of the güçlü or ghammaz. */
  dominantDegreeIndex: number;
  /** The seven intervals upward from the tonic. */
  intervalSteps: number[];
}

/** A makam at a sounding pitch. */
export interface MakamScale {
  makam: Makam;
  referenceHz: number;
  /** The written step that sounds at `referenceHz`. */
  referenceStep: number;
}

/** A degree as it is written: a natural note and an accidental. */
export interface MakamDegree {
  tradition: Tradition;
  degreeIndex: number;
  step: number;
  naturalMidi: number;
  /** Negative is flat. */
  accidentalSteps: number;
}

/** Spells the degrees with consecutive letters. `tonicLetterIndex` counts letters from C4. */
function spellDegrees(makam: Makam, tonicLetterIndex: number): MakamDegree[] {
  const { tradition, tonicStep, intervalSteps } = makam;

  return createRange(0, intervalSteps.length + 1).map((degreeIndex) => {
    const step = tonicStep + calculateSum(intervalSteps.slice(0, degreeIndex));
    const octaveIndex = Math.floor((tonicLetterIndex + degreeIndex) / LETTER_COUNT);
    const letterIndex = calculateModulo(tonicLetterIndex + degreeIndex, LETTER_COUNT);
    const naturalMidi =
      C4_MIDI + octaveIndex * SEMITONES_PER_OCTAVE + NATURAL_SEMITONES[letterIndex];
    const naturalStep =
      octaveIndex * STEPS_PER_OCTAVE[tradition] + NATURAL_STEPS[tradition][letterIndex];
    return { tradition, degreeIndex, step, naturalMidi, accidentalSteps: step - naturalStep };
  });
}

/** Returns the eight degrees upward from the tonic, in the spelling with the smallest accidentals. */
export function listDegrees(makam: Makam): MakamDegree[] {
  const nearestLetterIndex = Math.round(
    (LETTER_COUNT * makam.tonicStep) / STEPS_PER_OCTAVE[makam.tradition],
  );
  const spellings = [0, 1, -1].map((offset) => spellDegrees(makam, nearestLetterIndex + offset));
  return findMinimumBy(spellings, (degrees) =>
    Math.hypot(...degrees.map((degree) => degree.accidentalSteps)),
  );
}

export function shiftDegreeByOctaves(degree: MakamDegree, octaveCount: number): MakamDegree {
  return {
    ...degree,
    step: degree.step + octaveCount * STEPS_PER_OCTAVE[degree.tradition],
    naturalMidi: degree.naturalMidi + octaveCount * SEMITONES_PER_OCTAVE,
  };
}

/** Returns the index in `listDegrees` that stands for `degree`, which may lie in any octave. */
export function findLadderIndex({ tonicStep, intervalSteps }: Makam, degree: MakamDegree): number {
  const topStep = tonicStep + calculateSum(intervalSteps);
  return degree.step === topStep ? intervalSteps.length : degree.degreeIndex;
}

export function transposeMaqam(maqam: Makam, semitoneCount: number): Makam {
  const stepsPerSemitone = STEPS_PER_OCTAVE.arabic / SEMITONES_PER_OCTAVE;
  return { ...maqam, tonicStep: maqam.tonicStep + semitoneCount * stepsPerSemitone };
}

export function calculateStepHz(
  step: number,
  { makam, referenceHz, referenceStep }: MakamScale,
): number {
  return referenceHz * 2 ** ((step - referenceStep) / STEPS_PER_OCTAVE[makam.tradition]);
}
