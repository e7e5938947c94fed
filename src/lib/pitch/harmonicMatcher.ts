import { calculateTotalWeight } from "@/lib/statistics";

import { MINIMUM_FREQUENCY_HZ } from "./peaks";
import type { WeightedPeak } from "./peakWeighter";

/** Candidate fundamentals are this many of the strongest peaks, divided by 1 to 8. */
const ANCHOR_PEAK_COUNT = 3;
const MAXIMUM_DIVISOR = 8;
/** 35 cents of a partial's frequency: covers string stiffness and body resonances. */
const PARTIAL_TOLERANCE = 0.02;
/** As a fraction of the partial spacing: stops high partial numbers from matching any peak. */
const MAXIMUM_PARTIAL_TOLERANCE = 0.15;
/** A partial below this fraction of the highest weight counts proportionally as a gap. */
const FULL_PRESENCE_WEIGHT_RATIO = 0.25;
/** The subharmonic an octave down has every second partial missing, and scores 0.5 to this power. */
const GAP_PENALTY_EXPONENT = 0.5;

export interface HarmonicMatch {
  fundamentalHz: number;
  /** The fraction of the peak weight that the series explains, reduced by its gaps: 0 to 1. */
  score: number;
}

export interface HarmonicMatcher {
  scoreFundamental(fundamentalHz: number): number;
  /** Returns null when there are no peaks. */
  findBestMatch(): HarmonicMatch | null;
}

/** Returns a matcher for one spectrum. `peaks` must be ordered by descending weight. */
export function createHarmonicMatcher(peaks: WeightedPeak[]): HarmonicMatcher {
  const totalWeight = calculateTotalWeight(peaks);
  const ascendingPeaks = [...peaks].sort((left, right) => left.frequencyHz - right.frequencyHz);

  function scoreFundamental(fundamentalHz: number): number {
    let spacingHz = fundamentalHz;
    let presentCount = 0;
    let score = 0;
    for (const { frequencyHz, weight } of ascendingPeaks) {
      const ratio = frequencyHz / spacingHz;
      const partialNumber = Math.round(ratio);
      const error = Math.abs(ratio - partialNumber);
      if (error > MAXIMUM_PARTIAL_TOLERANCE || error > PARTIAL_TOLERANCE * partialNumber) continue;

      const completeness = Math.min(1, (presentCount + 1) / partialNumber);
      score += (weight / totalWeight) * completeness ** GAP_PENALTY_EXPONENT;
      const presence = Math.min(1, weight / (FULL_PRESENCE_WEIGHT_RATIO * peaks[0].weight));
      presentCount += presence;
      // A stiff string's spacing widens with the partial number.
      spacingHz += (presence * (frequencyHz / partialNumber - spacingHz)) / 2;
    }
    return score;
  }

  function findBestMatch(): HarmonicMatch | null {
    let bestMatch: HarmonicMatch | null = null;
    for (const anchor of peaks.slice(0, ANCHOR_PEAK_COUNT)) {
      for (let divisor = 1; divisor <= MAXIMUM_DIVISOR; divisor++) {
        const fundamentalHz = anchor.frequencyHz / divisor;
        if (fundamentalHz < MINIMUM_FREQUENCY_HZ) break;
        const score = scoreFundamental(fundamentalHz);
        if (bestMatch === null || score > bestMatch.score) bestMatch = { fundamentalHz, score };
      }
    }
    return bestMatch;
  }

  return { scoreFundamental, findBestMatch };
}
