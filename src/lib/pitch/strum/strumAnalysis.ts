import { createJointFitter, getReliableFrequencies, type JointFit } from "./jointFit";
import type { StrumSpectrum } from "./strumSpectrum";
import {
  containsNote,
  countSemitones,
  isFrettedChord,
  isWithinTolerance,
  type TuningCandidate,
  type TuningCandidates,
} from "./tuningCandidates";

/** Partials 2, 3 and 4: two strings this many semitones apart share their strongest peaks. */
const MASKING_INTERVALS = [12, 19, 24];
/** A tuning that explains less of the peak weight is only part of what sounds. */
const MINIMUM_EXPLAINED_RATIO = 0.72;
/** A smaller lead over the next tuning means that the strings in which they differ are masked. */
const MINIMUM_LEAD_RATIO = 0.01;

interface TuningScore extends JointFit {
  tuning: TuningCandidate;
  /** Whether every string is within the recognition tolerance, and is present or masked. */
  isMatch: boolean;
}

export interface StrumAnalysis {
  /** One frequency per string, or null where it is absent or uncertain. */
  stringsHz: (number | null)[];
  /** The alternative tuning that the strum sounds as, if any. */
  recognizedTuningId: string | null;
}

function isMasked(targetHz: number, { targetsHz }: TuningCandidate): boolean {
  return targetsHz.some((otherHz) =>
    MASKING_INTERVALS.includes(Math.abs(countSemitones(targetHz, otherHz))),
  );
}

/** Fits each of `tunings` to the same peaks, and returns the scores in the same order. */
function scoreTuningCandidates(spectrum: StrumSpectrum, tunings: TuningCandidate[]): TuningScore[] {
  const fitStrings = createJointFitter(spectrum);
  return tunings.map((tuning) => {
    const fit = fitStrings(tuning.targetsHz);
    const isMatch = fit.strings.every((string, stringIndex) => {
      const targetHz = tuning.targetsHz[stringIndex];
      if (string === null || !isWithinTolerance(string.frequencyHz, targetHz)) return false;
      return string.isPresent || isMasked(targetHz, tuning);
    });
    return { ...fit, tuning, isMatch };
  });
}

function selectRecognizedScore(
  scores: TuningScore[],
  current: TuningCandidate,
): TuningScore | null {
  const [best, second] = [...scores].sort(
    (left, right) => right.explainedRatio - left.explainedRatio,
  );
  const hasNewNote = best.strings.some(
    (string) => string?.isPresent && !containsNote(current, string.frequencyHz),
  );
  const isRecognized =
    best.isMatch &&
    hasNewNote &&
    best.explainedRatio >= MINIMUM_EXPLAINED_RATIO &&
    best.explainedRatio - second.explainedRatio >= MINIMUM_LEAD_RATIO &&
    !isFrettedChord(best.tuning, current);
  return isRecognized ? best : null;
}

/** Measures the strings against the recognized tuning if there is one, else the current one. */
export function analyzeStrum(
  spectrum: StrumSpectrum,
  { current, alternatives }: TuningCandidates,
): StrumAnalysis {
  const scores = scoreTuningCandidates(spectrum, [current, ...alternatives]);
  const recognized = selectRecognizedScore(scores, current);
  return {
    stringsHz: getReliableFrequencies(recognized ?? scores[0]),
    recognizedTuningId: recognized?.tuning.id ?? null,
  };
}
