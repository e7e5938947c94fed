/** The stretch of a typical string, and its variance between strings. */
const PRIOR_STRETCH_CENTS = 0.06;
const PRIOR_STRETCH_VARIANCE = 0.0144;
/** In cents²: how far a real string's partial departs from the model. */
export const MODEL_VARIANCE = 0.5;
/** A residual of this many standard deviations halves a partial's weight. */
const OUTLIER_DEVIATION_COUNT = 3;
const REWEIGHTING_COUNT = 2;

/**
 * Partial k of a stiff string is at k · f · √((1 + Bk²) / (1 + B)). For small B that is
 * `stretchCents` · (k² − 1) sharp of k · f, with `stretchCents` = 866 · B.
 */
export interface StiffStringFit {
  fundamentalCents: number;
  stretchCents: number;
}

export interface PartialOffset {
  partialNumber: number;
  /** The partial's frequency divided by `partialNumber`, relative to any common reference. */
  offsetCents: number;
  /** In cents². */
  variance: number;
}

export const TYPICAL_STRING_FIT: StiffStringFit = {
  fundamentalCents: 0,
  stretchCents: PRIOR_STRETCH_CENTS,
};

export function predictOffsetCents(fit: StiffStringFit, partialNumber: number): number {
  return fit.fundamentalCents + fit.stretchCents * (partialNumber * partialNumber - 1);
}

/** Weighted linear regression of y = `offsetCents` on x = k² − 1, with a prior on the slope. */
function fitLine(
  offsets: PartialOffset[],
  getVariance: (offset: PartialOffset) => number,
): StiffStringFit {
  let totalWeight = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 1 / PRIOR_STRETCH_VARIANCE;
  let sumXY = PRIOR_STRETCH_CENTS / PRIOR_STRETCH_VARIANCE;
  for (const offset of offsets) {
    const weight = 1 / getVariance(offset);
    const x = offset.partialNumber * offset.partialNumber - 1;
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * offset.offsetCents;
    sumXX += weight * x * x;
    sumXY += weight * x * offset.offsetCents;
  }
  const stretchCents = (totalWeight * sumXY - sumX * sumY) / (totalWeight * sumXX - sumX * sumX);
  return { fundamentalCents: (sumY - stretchCents * sumX) / totalWeight, stretchCents };
}

/**
 * Fits the model to one or more `offsets` by iteratively reweighted least squares, which
 * discounts a partial that a body resonance has shifted.
 */
export function fitStiffString(offsets: PartialOffset[]): StiffStringFit {
  let fit = fitLine(offsets, ({ variance }) => variance + MODEL_VARIANCE);
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    fit = fitLine(offsets, ({ partialNumber, offsetCents, variance }) => {
      const residualCents = offsetCents - predictOffsetCents(fit, partialNumber);
      return variance + MODEL_VARIANCE + (residualCents / OUTLIER_DEVIATION_COUNT) ** 2;
    });
  }
  return fit;
}
