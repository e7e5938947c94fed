import { MINIMUM_PEAK_SNR, type SpectralPeak } from "./peaks";

/** Compresses power, so that several weak partials outweigh one strong partial. */
const POWER_EXPONENT = 0.3;
/** Bounds the cost of harmonic matching. */
const MAXIMUM_PEAK_COUNT = 16;
/** The weight factor of a peak that already sounded before the latest onset. */
const BACKGROUND_WEIGHT_FACTOR = 0.1;
/** Peaks within this multiple of `resolutionHz` are the same partial. */
const BACKGROUND_TOLERANCE = 0.7;
/** A ringing partial only decays, so one whose power rose by this ratio was excited again. */
const EXCITATION_POWER_RATIO = 1.5;

export interface WeightedPeak {
  frequencyHz: number;
  weight: number;
}

export interface PeakWeighter {
  /** Sets the peaks that sounded just before an onset. */
  setBackground(peaks: SpectralPeak[]): void;
  /** Returns the peaks with the highest weights, by descending weight. */
  weightPeaks(peaks: SpectralPeak[], resolutionHz: number): WeightedPeak[];
}

/** Falls to 0 at the detection threshold, so that noise peaks have almost no weight. */
function calculateWeight({ power, snr }: SpectralPeak): number {
  return power ** POWER_EXPONENT * (1 - MINIMUM_PEAK_SNR / snr);
}

/** Weights peaks as evidence for the latest note, and discounts strings that still ring. */
export function createPeakWeighter(): PeakWeighter {
  let backgroundPeaks: SpectralPeak[] = [];

  function setBackground(peaks: SpectralPeak[]): void {
    backgroundPeaks = [...peaks]
      .sort((left, right) => right.power - left.power)
      .slice(0, 2 * MAXIMUM_PEAK_COUNT);
  }

  /** Returns whether `peak` is background. An excited partial leaves the background permanently. */
  function matchBackground(peak: SpectralPeak, toleranceHz: number): boolean {
    const index = backgroundPeaks.findIndex(
      ({ frequencyHz }) => Math.abs(frequencyHz - peak.frequencyHz) <= toleranceHz,
    );
    if (index === -1) return false;
    const isExcited = peak.power > EXCITATION_POWER_RATIO * backgroundPeaks[index].power;
    if (isExcited) backgroundPeaks.splice(index, 1);
    return !isExcited;
  }

  function weightPeaks(peaks: SpectralPeak[], resolutionHz: number): WeightedPeak[] {
    return peaks
      .map((peak) => {
        const isBackground = matchBackground(peak, BACKGROUND_TOLERANCE * resolutionHz);
        const weight = calculateWeight(peak) * (isBackground ? BACKGROUND_WEIGHT_FACTOR : 1);
        return { frequencyHz: peak.frequencyHz, weight };
      })
      .sort((left, right) => right.weight - left.weight)
      .slice(0, MAXIMUM_PEAK_COUNT);
  }

  return { setBackground, weightPeaks };
}
