import { createRange } from "../math";
import { getGroupStartIndexes, type TimeSignature } from "./timeSignature";
import type { Trainer } from "./trainer";

export const ACCENTS = ["strong", "normal", "mute"] as const;
export const SUBDIVISIONS = [1, 2, 3, 4] as const;

export type Accent = (typeof ACCENTS)[number];
export type Subdivision = (typeof SUBDIVISIONS)[number];

/** Everything that decides what the metronome plays. */
export interface Pattern extends TimeSignature {
  /** Beats of `unit` per minute. A `trainer` overrides it. */
  bpm: number;
  /** Ticks per beat. */
  subdivision: Subdivision;
  /** One per beat. */
  accents: Accent[];
  trainer: Trainer | null;
}

export function createDefaultAccents({ beats, groups }: TimeSignature): Accent[] {
  const startIndexes = getGroupStartIndexes(groups);
  return createRange(0, beats).map((index) => (startIndexes.includes(index) ? "strong" : "normal"));
}

/** Returns a pattern without subdivision, edited accents or trainer. */
export function createBasicPattern(bpm: number, signature: TimeSignature): Pattern {
  const { beats, unit, groups } = signature;
  const accents = createDefaultAccents(signature);
  return { bpm, beats, unit, groups, subdivision: 1, accents, trainer: null };
}
