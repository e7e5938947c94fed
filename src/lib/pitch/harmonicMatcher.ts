import { calculateTotalWeight } from "@/lib/statistics";

import { MAXIMUM_PARTIAL_NUMBER } from "./partials";
import { MINIMUM_FREQUENCY_HZ } from "./peaks";
import type { WeightedPeak } from "./peakWeighter";

/** Each of this many of the strongest peaks is tried as partial 1 to 8. */
const ANCHOR_PEAK_COUNT = 3;
/** 35 cents of a partial's frequency: covers string stiffness and body resonances. */
const RELATIVE_TOLERANCE = 0.02;
/** In multiples of `resolutionHz`: how far an unresolved neighbour displaces a peak. */
const RESOLUTION_TOLERANCE = 0.3;
/** As a fraction of the partial spacing: stops high partial numbers from matching any peak. */
const MAXIMUM_TOLERANCE = 0.15;
/** A partial below this fraction of the highest weight counts proportionally as a gap. */
const FULL_PRESENCE_WEIGHT_RATIO = 0.35;
/** The subharmonic an octave down has every second partial missing, and scores 0.5 to this power. */
const GAP_PENALTY_EXPONENT = 0.5;
/** A small microphone loses a fundamental below this frequency, so it counts as partly present. */
export const MICROPHONE_CUTOFF_HZ = 90;
const ASSUMED_PRESENCE = 0.5;
/** A stiff string's spacing widens, so each matched partial discounts those below by this factor. */
const SPACING_FORGETTING_FACTOR = 0.5;

export interface HarmonicMatch {
  /** Accurate to about 20 cents. */
  fundamentalHz: number;
  /** The fraction of the peak weight that the series explains, reduced by its gaps: 0 to 1. */
  score: number;
}

export interface HarmonicMatcher {
  matchSeries(candidateHz: number): HarmonicMatch;
  /** Returns null when no anchor peak reaches `minimumHz`, the lowest fundamental to try. */
  findBestMatch(minimumHz?: number): HarmonicMatch | null;
}

/** Returns a matcher for one spectrum. `peaks` must be ordered by descending weight. */
export function createHarmonicMatcher(
  peaks: WeightedPeak[],
  resolutionHz: number,
): HarmonicMatcher {
  const totalWeight = calculateTotalWeight(peaks);
  const ascendingPeaks = [...peaks].sort((left, right) => left.frequencyHz - right.frequencyHz);

  function matchSeries(candidateHz: number): HarmonicMatch {
    const match = { fundamentalHz: candidateHz, score: 0 };
    let spacingHz = candidateHz;
    let spacingPrecision = 0;
    let presentCount = candidateHz < MICROPHONE_CUTOFF_HZ ? ASSUMED_PRESENCE : 0;
    for (const { frequencyHz, weight } of ascendingPeaks) {
      const partialNumber = Math.max(1, Math.round(frequencyHz / spacingHz));
      const errorHz = Math.abs(frequencyHz - partialNumber * spacingHz);
      if (errorHz > MAXIMUM_TOLERANCE * spacingHz) continue;
      if (errorHz > RELATIVE_TOLERANCE * frequencyHz + RESOLUTION_TOLERANCE * resolutionHz)
        continue;

      const completeness = Math.min(1, (presentCount + 1) / partialNumber);
      match.score += (weight / totalWeight) * completeness ** GAP_PENALTY_EXPONENT;
      presentCount += Math.min(1, weight / (FULL_PRESENCE_WEIGHT_RATIO * peaks[0].weight));

      const precision = weight * partialNumber * partialNumber;
      spacingPrecision = SPACING_FORGETTING_FACTOR * spacingPrecision + precision;
      // The strongest peak's weight is the prior for `candidateHz`, against a weak first match.
      const gain = precision / (spacingPrecision + peaks[0].weight);
      spacingHz += gain * (frequencyHz / partialNumber - spacingHz);
      if (partialNumber <= MAXIMUM_PARTIAL_NUMBER) match.fundamentalHz = spacingHz;
    }
    return match;
  }

  function findBestMatch(minimumHz = MINIMUM_FREQUENCY_HZ): HarmonicMatch | null {
    let bestMatch: HarmonicMatch | null = null;
    for (const anchor of peaks.slice(0, ANCHOR_PEAK_COUNT)) {
      for (let partialNumber = 1; partialNumber <= MAXIMUM_PARTIAL_NUMBER; partialNumber++) {
        const candidateHz = anchor.frequencyHz / partialNumber;
        if (candidateHz < minimumHz) break;
        const match = matchSeries(candidateHz);
        if (bestMatch === null || match.score > bestMatch.score) bestMatch = match;
      }
    }
    return bestMatch;
  }

  return { matchSeries, findBestMatch };
}
