import { calculateSum } from "../statistics";

export const BEAT_UNITS = [2, 4, 8, 16] as const;
export const MAX_BEAT_COUNT = 16;

export type BeatUnit = (typeof BEAT_UNITS)[number];

export interface TimeSignature {
  beats: number;
  unit: BeatUnit;
  /** The beat count of each group: [4] in 4/4, [3, 3] in 6/8, [2, 2, 2, 3] in an additive 9/8. */
  groups: number[];
}

export function createTimeSignature(groups: number[], unit: BeatUnit): TimeSignature {
  return { beats: calculateSum(groups), unit, groups };
}

/** Returns `beats`/`unit` as it is read without a written grouping: compound metres are in threes. */
export function createPlainSignature(beats: number, unit: BeatUnit): TimeSignature {
  const isCompound = beats % 3 === 0;
  return createTimeSignature(isCompound ? Array<number>(beats / 3).fill(3) : [beats], unit);
}

/** Returns the index of each group's first beat. */
export function getGroupStartIndexes(groups: readonly number[]): number[] {
  return groups.map((_, groupIndex) => calculateSum(groups.slice(0, groupIndex)));
}

/** Returns "6/8", or "2+2+2+3/8" when the plain form would be grouped differently. */
export function formatTimeSignature({ beats, unit, groups }: TimeSignature): string {
  const grouping = groups.join("+");
  const isPlain = grouping === createPlainSignature(beats, unit).groups.join("+");
  return `${isPlain ? beats : grouping}/${unit}`;
}
