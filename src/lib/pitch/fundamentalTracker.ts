import { calculateCents, shiftByCents } from "@/lib/music/cents";
import {
  calculateTotalWeight,
  calculateWeightedMean,
  calculateWeightedMedian,
  type WeightedValue,
} from "@/lib/statistics";

import { calculateTotalSnr, measurePartials, type PartialMeasurement } from "./partials";
import type { SpectralPeak } from "./peaks";
import {
  fitStiffString,
  type PartialOffset,
  predictOffsetCents,
  TYPICAL_STRING_FIT,
} from "./stiffString";

/** In cents²: beating moves even a noise-free partial, so no single partial may dominate. */
const BEATING_VARIANCE = 0.1;
/** An inlier is within this margin plus this many standard deviations of the consensus. */
const INLIER_MARGIN_CENTS = 4;
const INLIER_DEVIATION_COUNT = 2.5;
/** Partials with a lower total SNR could be noise, so they count only near the current pitch. */
const PITCH_CHANGE_SNR = 30;
/** In cents² per frame: the expected pitch drift. Noisier measurements are smoothed. */
const DRIFT_VARIANCE = 0.02;
/** The trend is a moving average of the prediction error, which persists while a peg turns. */
const TREND_SMOOTHING_FACTOR = 0.1;
/** This multiple of the squared trend is added to the drift, so that smoothing adds little lag. */
const TREND_DRIFT_FACTOR = 2;

export interface FundamentalTracker {
  getFrequencyHz(): number;
  /** Updates the frequency from one spectrum. Returns false when the note is absent from it. */
  trackPeaks(peaks: SpectralPeak[], resolutionHz: number): boolean;
}

/** One partial's estimate of the pitch: `value` is in cents, and `weight` is 1 / variance. */
interface PitchEstimate extends WeightedValue {
  partialNumber: number;
  snr: number;
}

function selectInliers(estimates: PitchEstimate[], centerCents: number): PitchEstimate[] {
  return estimates.filter(({ value, weight }) => {
    const toleranceCents = INLIER_MARGIN_CENTS + INLIER_DEVIATION_COUNT / Math.sqrt(weight);
    return Math.abs(value - centerCents) <= toleranceCents;
  });
}

/** Returns the estimates that agree with each other or, if those are weak, with `pitchCents`. */
function rejectOutliers(estimates: PitchEstimate[], pitchCents: number): PitchEstimate[] {
  const medianCents = calculateWeightedMedian(
    estimates.map(({ value, snr }) => ({ value, weight: Math.sqrt(snr) })),
  );
  const inliers = selectInliers(estimates, medianCents);
  return calculateTotalSnr(inliers) >= PITCH_CHANGE_SNR
    ? inliers
    : selectInliers(estimates, pitchCents);
}

/**
 * Tracks one note that starts near `initialHz`. Its partials move together, each at a constant
 * offset from a common pitch. The offsets are averaged over the note, so the reading does not jump
 * when a partial fades, and a stiff-string fit to them locates the fundamental.
 */
export function createFundamentalTracker(initialHz: number): FundamentalTracker {
  const offsetByPartial = new Map<number, PartialOffset>();
  let fit = TYPICAL_STRING_FIT;
  let pitchCents = 0;
  let pitchVariance = Infinity;
  let trendCents = 0;

  function getFrequencyHz(): number {
    return shiftByCents(initialHz, pitchCents + fit.fundamentalCents);
  }

  function getOffset(partialNumber: number): PartialOffset {
    return (
      offsetByPartial.get(partialNumber) ?? {
        partialNumber,
        offsetCents: predictOffsetCents(fit, partialNumber),
        variance: Infinity,
      }
    );
  }

  function estimatePitch(partial: PartialMeasurement): PitchEstimate {
    const { partialNumber, impliedFundamentalHz, variance, snr } = partial;
    const { offsetCents } = getOffset(partialNumber);
    const value = calculateCents(impliedFundamentalHz, initialHz) - offsetCents;
    return { partialNumber, snr, value, weight: 1 / (variance + BEATING_VARIANCE) };
  }

  /** Adds `estimate` to the inverse-variance weighted mean of its partial's offset. */
  function updateOffset(estimate: PitchEstimate, measuredCents: number): void {
    const { partialNumber, value, weight } = estimate;
    const previous = getOffset(partialNumber);
    const variance = 1 / (1 / previous.variance + weight);
    const offsetCents = previous.offsetCents + variance * weight * (value - measuredCents);
    offsetByPartial.set(partialNumber, { partialNumber, offsetCents, variance });
  }

  /** One step of a scalar Kalman filter. */
  function updatePitch(measuredCents: number, weight: number): void {
    const innovationCents = measuredCents - pitchCents;
    trendCents += TREND_SMOOTHING_FACTOR * (innovationCents - trendCents);
    const driftVariance = DRIFT_VARIANCE + TREND_DRIFT_FACTOR * trendCents ** 2;
    pitchVariance = 1 / (1 / (pitchVariance + driftVariance) + weight);
    pitchCents += pitchVariance * weight * innovationCents;
  }

  function trackPeaks(peaks: SpectralPeak[], resolutionHz: number): boolean {
    const estimates = measurePartials(peaks, getFrequencyHz(), resolutionHz).map(estimatePitch);
    const inliers = rejectOutliers(estimates, pitchCents);
    if (inliers.length === 0) return false;

    const measuredCents = calculateWeightedMean(inliers);
    updatePitch(measuredCents, calculateTotalWeight(inliers));
    for (const estimate of estimates) {
      const isPartial = inliers.includes(estimate) || estimate.snr >= PITCH_CHANGE_SNR;
      if (isPartial) updateOffset(estimate, measuredCents);
    }
    fit = fitStiffString([...offsetByPartial.values()]);
    return true;
  }

  return { getFrequencyHz, trackPeaks };
}
