import type { Spectrum } from "./spectrum";

/** Half of the averaged band, in multiples of `resolutionHz`: wide against a main lobe. */
const BAND_HALF_WIDTH = 24;
/** The mean power of Gaussian noise over its geometric mean: e to the Euler-Mascheroni constant. */
const GEOMETRIC_MEAN_CORRECTION = 1.781;
/** -140 dBFS: keeps the logarithm of digital silence finite. */
const MINIMUM_NOISE_POWER = 1e-14;

/**
 * Returns a function from a bin above 0 to the noise power around it. The geometric mean is
 * insensitive to peaks, and a band centred on the bin cancels the slope of low-frequency rumble.
 */
export function estimateNoiseFloor(spectrum: Spectrum): (bin: number) => number {
  const { powers, binWidthHz, resolutionHz } = spectrum;
  const binCount = powers.length;
  const maximumHalfWidth = Math.round((BAND_HALF_WIDTH * resolutionHz) / binWidthHz);
  const cumulativeLogPowers = new Float64Array(binCount + 1);
  let sum = 0;
  for (let bin = 0; bin < binCount; bin++) {
    sum += Math.log(powers[bin] + MINIMUM_NOISE_POWER);
    cumulativeLogPowers[bin + 1] = sum;
  }
  return (bin) => {
    const halfWidth = Math.min(maximumHalfWidth, bin, binCount - 1 - bin);
    const logSum = cumulativeLogPowers[bin + halfWidth + 1] - cumulativeLogPowers[bin - halfWidth];
    return GEOMETRIC_MEAN_CORRECTION * Math.exp(logSum / (2 * halfWidth + 1));
  };
}
