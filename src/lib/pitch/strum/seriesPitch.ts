import { calculateCents } from "@/lib/music/cents";
import { calculateSum } from "@/lib/statistics";

import { MAXIMUM_PARTIAL_NUMBER } from "../partials";
import { fitStiffString, MODEL_VARIANCE, predictOffsetCents } from "../stiffString";
import type { PartialSeries } from "./partialSeries";
import type { WeightByPeak } from "./seriesSelection";
import type { StrumPeak } from "./strumSpectrum";

/** The typical shift of a partial by a body resonance, which matters most for the lowest ones. */
const RESONANCE_SHIFT_HZ = 0.25;
/** In multiples of `resolutionHz`: the shift of a peak that another string explains as well. */
const SHARED_PEAK_SHIFT = 0.5;

interface SeriesPitch {
  fundamentalCents: number;
  /** Large when the partials disagree with each other, or when other strings share them all. */
  standardErrorCents: number;
}

/** Fits the partials that the single-note detector fits, and discounts those on shared peaks. */
export function estimateSeriesPitch(
  series: PartialSeries,
  otherWeights: WeightByPeak,
  resolutionHz: number,
): SeriesPitch {
  const getSharedRatio = (peak: StrumPeak): number => (otherWeights.get(peak) ?? 0) / peak.weight;
  const partials = series.partials.filter(
    ({ partialNumber }) => partialNumber <= MAXIMUM_PARTIAL_NUMBER,
  );

  const fit = fitStiffString(
    partials.map(({ partialNumber, offsetCents, variance, peak }) => {
      const shiftHz = RESONANCE_SHIFT_HZ + SHARED_PEAK_SHIFT * getSharedRatio(peak) * resolutionHz;
      const shiftCents = calculateCents(peak.frequencyHz + shiftHz, peak.frequencyHz);
      return { partialNumber, offsetCents, variance: variance + shiftCents ** 2 };
    }),
  );
  const precisions = partials.map(({ partialNumber, offsetCents, variance, peak }) => {
    const residualCents = offsetCents - predictOffsetCents(fit, partialNumber);
    return (1 - getSharedRatio(peak)) / (variance + MODEL_VARIANCE + residualCents ** 2);
  });

  return {
    fundamentalCents: fit.fundamentalCents,
    standardErrorCents: 1 / Math.sqrt(calculateSum(precisions)),
  };
}
