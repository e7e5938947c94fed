import { calculateCents } from "@/lib/music/cents";

import { estimatePeakVariance, type SpectralPeak } from "./peaks";

/** Higher partials decay quickly and depart from the stiff-string model. */
export const MAXIMUM_PARTIAL_NUMBER = 8;
/** A peak further than this from a multiple of the fundamental belongs to another sound. */
const SEARCH_RANGE_CENTS = 55;

export interface PartialMeasurement {
  partialNumber: number;
  /** The peak's frequency divided by `partialNumber`. */
  impliedFundamentalHz: number;
  /** The variance that noise causes, in cents². */
  variance: number;
  snr: number;
}

/** Returns the strongest peak near each of the first eight multiples of `fundamentalHz`. */
export function measurePartials(
  peaks: SpectralPeak[],
  fundamentalHz: number,
  resolutionHz: number,
): PartialMeasurement[] {
  const partialByNumber = new Map<number, PartialMeasurement>();
  for (const peak of peaks) {
    const { frequencyHz, snr } = peak;
    const partialNumber = Math.round(frequencyHz / fundamentalHz);
    if (partialNumber < 1 || partialNumber > MAXIMUM_PARTIAL_NUMBER) continue;
    const impliedFundamentalHz = frequencyHz / partialNumber;
    if (Math.abs(calculateCents(impliedFundamentalHz, fundamentalHz)) > SEARCH_RANGE_CENTS)
      continue;
    if (snr <= (partialByNumber.get(partialNumber)?.snr ?? 0)) continue;

    const variance = estimatePeakVariance(peak, resolutionHz);
    partialByNumber.set(partialNumber, { partialNumber, impliedFundamentalHz, variance, snr });
  }
  return [...partialByNumber.values()];
}

export function calculateTotalSnr(partials: readonly { snr: number }[]): number {
  return partials.reduce((sum, partial) => sum + partial.snr, 0);
}
