import { calculateSum } from "@/lib/statistics";

import { MAXIMUM_PARTIAL_NUMBER } from "../partials";
import type { PartialSeries } from "./partialSeries";
import type { StrumPeak } from "./strumSpectrum";

/** In the first round a string is fitted against the strings before it, and in the second all. */
const SELECTION_ROUND_COUNT = 2;

/** One series per string, or null for a string without candidates. */
type SeriesSelection = (PartialSeries | null)[];

export type WeightByPeak = Map<StrumPeak, number>;

export function mapExplainedWeights(selection: SeriesSelection): WeightByPeak {
  const weightByPeak: WeightByPeak = new Map();
  for (const series of selection) {
    series?.partials.forEach(({ peak, explainedWeight }) => {
      weightByPeak.set(peak, Math.max(explainedWeight, weightByPeak.get(peak) ?? 0));
    });
  }
  return weightByPeak;
}

export function calculateExplainedWeight(selection: SeriesSelection): number {
  return calculateSum([...mapExplainedWeights(selection).values()]);
}

/** Returns the weight that the low partials of `series` explain beyond `otherWeights`. */
export function calculateEvidence(series: PartialSeries, otherWeights: WeightByPeak): number {
  let evidence = 0;
  for (const { partialNumber, peak, explainedWeight } of series.partials) {
    if (partialNumber > MAXIMUM_PARTIAL_NUMBER) break;
    evidence += Math.max(0, explainedWeight - (otherWeights.get(peak) ?? 0));
  }
  return evidence;
}

/** Coordinate ascent: each string in turn takes the series that adds the most to the others. */
function selectSeriesInOrder(candidatesByString: PartialSeries[][]): SeriesSelection {
  const selection: SeriesSelection = candidatesByString.map(() => null);
  for (let round = 0; round < SELECTION_ROUND_COUNT; round++) {
    candidatesByString.forEach((candidates, stringIndex) => {
      selection[stringIndex] = null;
      const otherWeights = mapExplainedWeights(selection);
      const evidences = candidates.map((series) => calculateEvidence(series, otherWeights));
      selection[stringIndex] = candidates[evidences.indexOf(Math.max(...evidences))] ?? null;
    });
  }
  return selection;
}

/**
 * Of two strings an octave apart, the one that is fitted first can take the other's peaks, which
 * is a local maximum. So the strings are fitted in both orders, and `best` explains more weight.
 */
export function selectSeries(candidatesByString: PartialSeries[][]): {
  best: SeriesSelection;
  alternative: SeriesSelection;
} {
  const forward = selectSeriesInOrder(candidatesByString);
  const backward = selectSeriesInOrder([...candidatesByString].reverse()).reverse();
  return calculateExplainedWeight(forward) >= calculateExplainedWeight(backward)
    ? { best: forward, alternative: backward }
    : { best: backward, alternative: forward };
}
