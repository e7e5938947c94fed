import type { Makam, Tradition } from "@/lib/music/makam";

/** `tonic` names the karar, and `dominantDegreeNumber` counts from 1. */
export type MakamRow<Tonic> = [
  id: string,
  name: string,
  tonic: Tonic,
  dominantDegreeNumber: number,
  intervalSteps: number[],
];

export function defineMakams<Tonic extends string>(
  tradition: Tradition,
  tonicSteps: Record<Tonic, number>,
  rows: MakamRow<Tonic>[],
): Makam[] {
  return rows.map(([id, name, tonic, dominantDegreeNumber, intervalSteps]) => ({
    id: `${tradition}-${id}`,
    name,
    tradition,
    tonicStep: tonicSteps[tonic],
    dominantDegreeIndex: dominantDegreeNumber - 1,
    intervalSteps,
  }));
}
