import { calculateCents } from "@/lib/music/cents";

import { estimateNoiseFloor } from "./noiseFloor";
import type { Spectrum } from "./spectrum";

/** A whole tone below B0. */
export const MINIMUM_FREQUENCY_HZ = 27.5;
/** Over a semitone above G7. Higher bins contain aliases from the decimator. */
const MAXIMUM_FREQUENCY_HZ = 3400;
/** 7 dB: noise alone gives a few such peaks per spectrum. */
export const MINIMUM_PEAK_SNR = 5;
/** -60 dB from the strongest peak: weaker peaks are side lobes, aliases and distortion. */
const MINIMUM_RELATIVE_POWER = 1e-6;
/** A Hann main lobe raised to this exponent is almost a parabola, so its vertex is unbiased. */
const INTERPOLATION_EXPONENT = 0.1135;
/** The standard deviation of a peak's frequency at an SNR of 1, in multiples of `resolutionHz`. */
const UNIT_SNR_DEVIATION = 0.7;

export interface SpectralPeak {
  frequencyHz: number;
  power: number;
  /** `power` over the local noise power, as a ratio. */
  snr: number;
}

/** Returns the standard deviation that noise causes in the frequency of a peak. */
export function estimateDeviationHz(snr: number, resolutionHz: number): number {
  return (UNIT_SNR_DEVIATION * resolutionHz) / Math.sqrt(snr);
}

/** Returns the variance that noise causes in the pitch of a peak, in cents². */
export function estimatePeakVariance(
  { frequencyHz, snr }: SpectralPeak,
  resolutionHz: number,
): number {
  return calculateCents(frequencyHz + estimateDeviationHz(snr, resolutionHz), frequencyHz) ** 2;
}

/** Returns the fractional bin of the local maximum at `bin`. */
function interpolateBin(powers: number[], bin: number): number {
  const left = powers[bin - 1] ** INTERPOLATION_EXPONENT;
  const center = powers[bin] ** INTERPOLATION_EXPONENT;
  const right = powers[bin + 1] ** INTERPOLATION_EXPONENT;
  return bin + (0.5 * (left - right)) / (left - 2 * center + right);
}

/** Returns the local maxima that exceed the noise floor, by ascending frequency. */
export function findPeaks(spectrum: Spectrum): SpectralPeak[] {
  const { powers, binWidthHz } = spectrum;
  const getNoisePower = estimateNoiseFloor(spectrum);
  const firstBin = Math.max(1, Math.floor(MINIMUM_FREQUENCY_HZ / binWidthHz));
  const lastBin = Math.min(powers.length - 2, Math.ceil(MAXIMUM_FREQUENCY_HZ / binWidthHz));
  const peaks: SpectralPeak[] = [];
  let maximumPower = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) {
    const power = powers[bin];
    if (power <= powers[bin - 1] || power < powers[bin + 1]) continue;
    const snr = power / getNoisePower(bin);
    if (snr <= MINIMUM_PEAK_SNR) continue;
    peaks.push({ frequencyHz: interpolateBin(powers, bin) * binWidthHz, power, snr });
    maximumPower = Math.max(maximumPower, power);
  }
  return peaks.filter((peak) => peak.power >= MINIMUM_RELATIVE_POWER * maximumPower);
}
