import { MINIMUM_PEAK_SNR, type SpectralPeak } from "./peaks";

/** Compresses power, so that several weak partials outweigh one strong partial. */
const POWER_EXPONENT = 0.3;
/** Bounds the cost of harmonic matching. */
const MAXIMUM_PEAK_COUNT = 16;
/** The weight factor of a peak that already sounded before the latest onset. */
const BACKGROUND_WEIGHT_FACTOR = 0.15;
/** Peaks within this multiple of `resolutionHz` are the same partial. */
const BACKGROUND_TOLERANCE = 0.7;

export interface WeightedPeak {
  frequencyHz: number;
  weight: number;
}

interface PeakWeighter {
  /** Sets the peaks that sounded just before an onset. */
  setBackground(peaks: SpectralPeak[]): void;
  /** Returns the peaks with the highest weights, by descending weight. */
  weightPeaks(peaks: SpectralPeak[], resolutionHz: number): WeightedPeak[];
}

interface BackgroundPeak {
  frequencyHz: number;
  initialPower: number;
  /** The highest power at this frequency since the onset. */
  maximumPower: number;
}

/** Falls to 0 at the detection threshold, so that noise peaks have almost no weight. */
export function calculatePeakWeight({ power, snr }: SpectralPeak): number {
  return power ** POWER_EXPONENT * (1 - MINIMUM_PEAK_SNR / snr);
}

/** Weights peaks as evidence for the latest note, and discounts strings that still ring. */
export function createPeakWeighter(): PeakWeighter {
  let backgroundPeaks: BackgroundPeak[] = [];

  function setBackground(peaks: SpectralPeak[]): void {
    backgroundPeaks = peaks
      .map(({ frequencyHz, power }) => ({ frequencyHz, initialPower: power, maximumPower: power }))
      .sort((left, right) => right.initialPower - left.initialPower)
      .slice(0, 2 * MAXIMUM_PEAK_COUNT);
  }

  /**
   * Returns the fraction of the power of `peak` that arrived after the onset. A ringing partial
   * only decays, so any rise is new, and it remains new when the partial decays again.
   */
  function updateNovelty(peak: SpectralPeak, toleranceHz: number): number {
    const background = backgroundPeaks.find(
      ({ frequencyHz }) => Math.abs(frequencyHz - peak.frequencyHz) <= toleranceHz,
    );
    if (!background) return 1;
    background.maximumPower = Math.max(background.maximumPower, peak.power);
    return 1 - background.initialPower / background.maximumPower;
  }

  function weightPeaks(peaks: SpectralPeak[], resolutionHz: number): WeightedPeak[] {
    return peaks
      .map((peak) => {
        const novelty = updateNovelty(peak, BACKGROUND_TOLERANCE * resolutionHz);
        // Squared, because noise and beating also raise a ringing partial slightly.
        const weight = calculatePeakWeight(peak) * (BACKGROUND_WEIGHT_FACTOR + novelty * novelty);
        return { frequencyHz: peak.frequencyHz, weight };
      })
      .sort((left, right) => right.weight - left.weight)
      .slice(0, MAXIMUM_PEAK_COUNT);
  }

  return { setBackground, weightPeaks };
}
