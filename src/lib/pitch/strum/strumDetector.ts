import { calculateCents } from "@/lib/music/cents";

import { isStrumAttack } from "./attackClassifier";
import { type Attack, createAttackRecorder, WINDOW_END_MS } from "./attackRecorder";
import { analyzeStrum, type StrumAnalysis } from "./strumAnalysis";
import { findStrumRestriction, MINIMUM_STRING_COUNT } from "./strumRestriction";
import { computeStrumSpectrum } from "./strumSpectrum";
import type { TuningCandidates } from "./tuningCandidates";

/** The window is then 256 ms long, which resolves the strings of a bass. */
const CLASSIFICATION_AGE_MS = 400;
/** A first result within 1 s, and a refined one. Each is a multiple of `ONSET_BLOCK_MS`. */
const ANALYSIS_AGES_MS = [760, WINDOW_END_MS];
/** A string settles by less than this between the two analyses, so a larger change is an error. */
const MAXIMUM_REFINEMENT_CENTS = 6;
/** No peg moves a pitch this far between two buffers, so the reading has changed to another note. */
const NOTE_CHANGE_CENTS = 80;

export interface StrumFrame {
  /** Set in the frame in which an analysis of a strum completes. */
  strum: (StrumAnalysis & { ageMs: number }) | null;
  /** The pitch of a string that was plucked alone. It is null between two plucks. */
  pluckHz: number | null;
  durationMs: number;
}

export interface StrumDetector {
  /** Takes the next mono samples, and the single-note detector's reading for them. */
  processBuffer(samples: Float32Array, noteHz: number | null): StrumFrame;
}

function rejectInconsistentStrings(
  stringsHz: (number | null)[],
  previousStringsHz: (number | null)[],
): (number | null)[] {
  return stringsHz.map((stringHz, stringIndex) => {
    if (stringHz === null) return null;
    const changeCents = calculateCents(stringHz, previousStringsHz[stringIndex] ?? stringHz);
    return Math.abs(changeCents) <= MAXIMUM_REFINEMENT_CENTS ? stringHz : null;
  });
}

/** Returns a streaming detector that analyses each strum twice, and never a single pluck. */
export function createStrumDetector(sampleRate: number, tunings: TuningCandidates): StrumDetector {
  const recorder = createAttackRecorder(sampleRate);
  const lowestTargetHz = Math.min(...tunings.current.targetsHz);
  const canAnalyze = findStrumRestriction(tunings.current.targetsHz) === null;
  let attackKind: "pluck" | "strum" | null = null;
  let stringsHz: (number | null)[] = [];
  let pluckHz: number | null = null;

  function processAttack(attack: Attack): StrumFrame["strum"] {
    const { ageMs } = attack;
    if (ageMs === 0) {
      attackKind = null;
      stringsHz = [];
    }
    if (ageMs === CLASSIFICATION_AGE_MS)
      attackKind = isStrumAttack(attack, recorder.sampleRate, lowestTargetHz) ? "strum" : "pluck";
    if (!canAnalyze || attackKind !== "strum" || !ANALYSIS_AGES_MS.includes(ageMs)) return null;

    const analysis = analyzeStrum(computeStrumSpectrum(attack, recorder.sampleRate), tunings);
    const stringCount = analysis.stringsHz.filter((stringHz) => stringHz !== null).length;
    // A sound with fewer of the instrument's strings is a knock, a voice or a fretted chord.
    if (stringCount < MINIMUM_STRING_COUNT) return null;
    stringsHz = rejectInconsistentStrings(analysis.stringsHz, stringsHz);
    return { ...analysis, stringsHz, ageMs };
  }

  /** A pluck ends when its note does, so that a string that still rings is not taken for it. */
  function trackPluck(noteHz: number | null): void {
    const hasEnded =
      pluckHz !== null &&
      (noteHz === null || Math.abs(calculateCents(noteHz, pluckHz)) > NOTE_CHANGE_CENTS);
    if (attackKind === "pluck" && hasEnded) attackKind = null;
    pluckHz = attackKind === "pluck" ? noteHz : null;
  }

  function processBuffer(samples: Float32Array, noteHz: number | null): StrumFrame {
    let strum: StrumFrame["strum"] = null;
    recorder.processBuffer(samples, (attack) => {
      strum = processAttack(attack) ?? strum;
    });
    trackPluck(noteHz);
    return { strum, pluckHz, durationMs: (1000 * samples.length) / sampleRate };
  }

  return { processBuffer };
}
