import { calculateCents } from "@/lib/music/cents";

import type { HarmonicMatch } from "./harmonicMatcher";

/** A lower score is noise or a chord. */
const MINIMUM_SCORE = 0.5;
/** With this score, the first note of an attack needs no second frame. */
const DECISIVE_SCORE = 0.75;
/** Fundamentals within this interval are the same note. */
const SAME_NOTE_CENTS = 60;

/** A candidate needs `scoreRatio` times the current score in `frameCount` consecutive frames. */
interface SelectionRule {
  scoreRatio: number;
  frameCount: number;
}

const IMMEDIATE_RULE: SelectionRule = { scoreRatio: 1, frameCount: 1 };
/** The window is short during an attack, so an early choice must be easy to correct. */
const ATTACK_RULE: SelectionRule = { scoreRatio: 1.03, frameCount: 2 };
const SUSTAIN_RULE: SelectionRule = { scoreRatio: 1.15, frameCount: 4 };
/** A note whose odd partials have decayed resembles its own octave. */
const OVERTONE_RULE: SelectionRule = { scoreRatio: 1.6, frameCount: 8 };

export interface SelectionFrame {
  candidate: HarmonicMatch | null;
  /** The note that is being tracked, with its score in this frame. */
  current: HarmonicMatch | null;
  isAttack: boolean;
}

export interface NoteSelector {
  /** Returns the fundamental of a note that starts in `frame`, or null when none does. */
  selectNote(frame: SelectionFrame): number | null;
}

function isSameNote(firstHz: number, secondHz: number): boolean {
  return Math.abs(calculateCents(firstHz, secondHz)) <= SAME_NOTE_CENTS;
}

function isOvertone(frequencyHz: number, fundamentalHz: number): boolean {
  return isSameNote(frequencyHz, Math.round(frequencyHz / fundamentalHz) * fundamentalHz);
}

function selectRule(
  candidate: HarmonicMatch,
  current: HarmonicMatch | null,
  isAttack: boolean,
): SelectionRule {
  if (isAttack) return !current && candidate.score >= DECISIVE_SCORE ? IMMEDIATE_RULE : ATTACK_RULE;
  if (current && isOvertone(candidate.fundamentalHz, current.fundamentalHz)) return OVERTONE_RULE;
  return SUSTAIN_RULE;
}

/** Decides, with hysteresis, when the best harmonic match becomes the tracked note. */
export function createNoteSelector(): NoteSelector {
  let pending: { fundamentalHz: number; frameCount: number } | null = null;

  function selectNote({ candidate, current, isAttack }: SelectionFrame): number | null {
    const previous = pending;
    pending = null;
    if (candidate === null || candidate.score < MINIMUM_SCORE) return null;

    const { fundamentalHz, score } = candidate;
    const rule = selectRule(candidate, current, isAttack);
    if (current && isSameNote(fundamentalHz, current.fundamentalHz)) return null;
    if (current && score < rule.scoreRatio * current.score) return null;

    const isRepeated = previous !== null && isSameNote(fundamentalHz, previous.fundamentalHz);
    const frameCount = isRepeated ? previous.frameCount + 1 : 1;
    if (frameCount >= rule.frameCount) return fundamentalHz;
    pending = { fundamentalHz, frameCount };
    return null;
  }

  return { selectNote };
}
