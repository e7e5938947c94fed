import { calculateCents, CENTS_PER_SEMITONE } from "@/lib/music/cents";
import { getPitchClass } from "@/lib/music/note";

/** Every string must be this close to a tuning for it to be recognized. */
const RECOGNITION_TOLERANCE_CENTS = 30;
const TRIAD_PITCH_CLASS_COUNT = 3;

export interface TuningCandidate {
  id: string;
  /** Sounding pitches, from the bass side. */
  targetsHz: number[];
}

export interface TuningCandidates {
  current: TuningCandidate;
  /** Each has as many strings as `current`, and sounds unlike it and unlike the others. */
  alternatives: TuningCandidate[];
}

export function countSemitones(frequencyHz: number, referenceHz: number): number {
  return Math.round(calculateCents(frequencyHz, referenceHz) / CENTS_PER_SEMITONE);
}

export function isSameNote(firstHz: number, secondHz: number): boolean {
  return countSemitones(firstHz, secondHz) === 0;
}

export function isWithinTolerance(frequencyHz: number, targetHz: number): boolean {
  return Math.abs(calculateCents(frequencyHz, targetHz)) <= RECOGNITION_TOLERANCE_CENTS;
}

export function containsNote({ targetsHz }: TuningCandidate, frequencyHz: number): boolean {
  return targetsHz.some((targetHz) => isSameNote(frequencyHz, targetHz));
}

function containsAllNotes(tuning: TuningCandidate, other: TuningCandidate): boolean {
  return other.targetsHz.every((targetHz) => containsNote(tuning, targetHz));
}

/** Of `tunings` that sound the same, the first is kept. One without a new note is dropped. */
export function createTuningCandidates(
  current: TuningCandidate,
  tunings: TuningCandidate[],
): TuningCandidates {
  const alternatives: TuningCandidate[] = [];
  for (const tuning of tunings) {
    if (tuning.targetsHz.length !== current.targetsHz.length) continue;
    const isDuplicate = alternatives.some(
      (other) => containsAllNotes(other, tuning) && containsAllNotes(tuning, other),
    );
    if (!isDuplicate && !containsAllNotes(current, tuning)) alternatives.push(tuning);
  }
  return { current, alternatives };
}

/** Returns whether a triad fretted in `current` sounds as `tuning`, as E major sounds as Open E. */
export function isFrettedChord({ targetsHz }: TuningCandidate, current: TuningCandidate): boolean {
  const pitchClasses = targetsHz.map((targetHz) =>
    getPitchClass(countSemitones(targetHz, targetsHz[0])),
  );
  return (
    new Set(pitchClasses).size <= TRIAD_PITCH_CLASS_COUNT &&
    targetsHz.every((targetHz, index) => countSemitones(targetHz, current.targetsHz[index]) >= 0)
  );
}
