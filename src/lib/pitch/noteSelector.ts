import { calculateCents } from "@/lib/music/cents";

import type { HarmonicMatch } from "./harmonicMatcher";

/** With this score, the first note of an attack needs no second frame. */
const DECISIVE_SCORE = 0.7;
/** Fundamentals within this interval are the same note. */
const SAME_NOTE_CENTS = 60;

/** What a candidate must reach in `frameCount` consecutive frames. */
interface SelectionRule {
  /** A lower score is noise or a chord. */
  minimumScore: number;
  /** The candidate's score over the current note's. */
  scoreRatio: number;
  frameCount: number;
}

/** The window is short during an attack, so an early choice must be easy to correct. */
const ATTACK_RULE: SelectionRule = { minimumScore: 0.5, scoreRatio: 1.03, frameCount: 2 };
const DECISIVE_RULE: SelectionRule = { ...ATTACK_RULE, frameCount: 1 };
/** A repeated pluck can excite mainly even partials, which a short window takes for the octave. */
const ONSET_OVERTONE_RULE: SelectionRule = { ...ATTACK_RULE, frameCount: 4 };
const SUSTAIN_RULE: SelectionRule = { minimumScore: 0.6, scoreRatio: 1.15, frameCount: 4 };
/** A note whose odd partials have decayed resembles its own octave. */
const SUSTAIN_OVERTONE_RULE: SelectionRule = { minimumScore: 0.6, scoreRatio: 1.6, frameCount: 8 };

export interface SelectionFrame {
  candidate: HarmonicMatch | null;
  /** The note that is being tracked, with its score in this frame. */
  current: HarmonicMatch | null;
  /** "onset" is the part of an attack in which no note has been selected yet. */
  phase: "onset" | "attack" | "sustain";
}

interface NoteSelector {
  /** Returns the fundamental of a note that starts in `frame`, or null when none does. */
  selectNote(frame: SelectionFrame): number | null;
}

function isSameNote(firstHz: number, secondHz: number): boolean {
  return Math.abs(calculateCents(firstHz, secondHz)) <= SAME_NOTE_CENTS;
}

function isOvertone(frequencyHz: number, fundamentalHz: number): boolean {
  const multiple = Math.round(frequencyHz / fundamentalHz);
  return multiple > 1 && isSameNote(frequencyHz, multiple * fundamentalHz);
}

function selectRule(candidate: HarmonicMatch, { current, phase }: SelectionFrame): SelectionRule {
  if (phase === "attack") return ATTACK_RULE;
  if (current && isOvertone(candidate.fundamentalHz, current.fundamentalHz)) {
    return phase === "onset" ? ONSET_OVERTONE_RULE : SUSTAIN_OVERTONE_RULE;
  }
  if (phase === "sustain") return SUSTAIN_RULE;
  return candidate.score >= DECISIVE_SCORE ? DECISIVE_RULE : ATTACK_RULE;
}

function isEligible(candidate: HarmonicMatch, frame: SelectionFrame, rule: SelectionRule): boolean {
  const { current, phase } = frame;
  if (candidate.score < rule.minimumScore) return false;
  if (current === null) return true;
  // The same pitch after an onset is a repeated pluck, which starts a new note.
  if (isSameNote(candidate.fundamentalHz, current.fundamentalHz)) return phase === "onset";
  return candidate.score >= rule.scoreRatio * current.score;
}

/** Decides, with hysteresis, when the best harmonic match becomes the tracked note. */
export function createNoteSelector(): NoteSelector {
  let pending: { fundamentalHz: number; frameCount: number } | null = null;

  function selectNote(frame: SelectionFrame): number | null {
    const previous = pending;
    pending = null;
    if (frame.candidate === null) return null;
    const rule = selectRule(frame.candidate, frame);
    if (!isEligible(frame.candidate, frame, rule)) return null;

    const { fundamentalHz } = frame.candidate;
    const isRepeated = previous !== null && isSameNote(fundamentalHz, previous.fundamentalHz);
    const frameCount = isRepeated ? previous.frameCount + 1 : 1;
    if (frameCount >= rule.frameCount) return fundamentalHz;
    pending = { fundamentalHz, frameCount };
    return null;
  }

  return { selectNote };
}
