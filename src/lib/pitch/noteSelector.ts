import { calculateCents } from "@/lib/music/cents";

import type { HarmonicMatch } from "./harmonicMatcher";

/** A lower score is noise or a chord. */
const MINIMUM_SCORE = 0.6;
/** Fundamentals within this interval are the same note. */
const SAME_NOTE_CENTS = 60;

interface SelectionRule {
  /** The candidate's score must exceed the current note's by this ratio... */
  scoreRatio: number;
  /** ...in this many consecutive frames. */
  frameCount: number;
}

/** The window is short during an attack, so an early choice must be easy to correct. */
const ATTACK_RULE: SelectionRule = { scoreRatio: 1.03, frameCount: 2 };
const SUSTAIN_RULE: SelectionRule = { scoreRatio: 1.15, frameCount: 4 };

export interface SelectionFrame {
  candidate: HarmonicMatch | null;
  /** The note that is being tracked, with its score in this frame. */
  current: HarmonicMatch | null;
  isAttack: boolean;
}

export interface NoteSelector {
  /** Returns the fundamental of a note that starts in `frame`, or null to keep the current state. */
  selectNote(frame: SelectionFrame): number | null;
}

function isSameNote(firstHz: number, secondHz: number): boolean {
  return Math.abs(calculateCents(firstHz, secondHz)) <= SAME_NOTE_CENTS;
}

function isHarmonicallyRelated(firstHz: number, secondHz: number): boolean {
  const ratio = Math.max(firstHz / secondHz, secondHz / firstHz);
  return isSameNote(ratio, Math.round(ratio));
}

const RELATED_RATIO = 1.6;
const RELATED_FRAMES = 8;

function chooseRule({ candidate, current, isAttack }: SelectionFrame): SelectionRule {
  if (isAttack) return ATTACK_RULE;
  const isRelated =
    candidate && current && isHarmonicallyRelated(candidate.fundamentalHz, current.fundamentalHz);
  return isRelated ? { scoreRatio: RELATED_RATIO, frameCount: RELATED_FRAMES } : SUSTAIN_RULE;
}

/** Decides, with hysteresis, when the best harmonic match becomes the tracked note. */
export function createNoteSelector(): NoteSelector {
  let pending: { fundamentalHz: number; frameCount: number } | null = null;

  function selectNote(frame: SelectionFrame): number | null {
    const { candidate, current } = frame;
    const previous = pending;
    pending = null;
    if (candidate === null || candidate.score < MINIMUM_SCORE) return null;

    const { fundamentalHz, score } = candidate;
    const rule = chooseRule(frame);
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
