import { calculateCents, shiftByCents } from "@/lib/music/cents";
import { calculateSum } from "@/lib/statistics";

import { MICROPHONE_CUTOFF_HZ } from "../harmonicMatcher";
import { estimatePeakVariance } from "../peaks";
import {
  fitStiffString,
  type PartialOffset,
  predictOffsetCents,
  type StiffStringFit,
  TYPICAL_STRING_FIT,
} from "../stiffString";
import type { StrumPeak, StrumSpectrum } from "./strumSpectrum";

/** Half a semitone, plus the shift that stiffness and a body resonance give a partial. */
const SEARCH_RANGE_CENTS = 60;
/** A series starts from a peak near one of this many partials of the target. */
const ANCHOR_PARTIAL_COUNT = 3;
/** Anchors that are closer than this lead to the same series. */
const DUPLICATE_ANCHOR_CENTS = 3;
/** A series is fitted in steps, because each fit predicts only the next few partials. */
const FITTED_PARTIAL_COUNTS = [5, 10];
/** Reaches partial 4 of a string two octaves up, for which these peaks must not be evidence. */
const MATCHED_PARTIAL_COUNT = 16;
/** A partial lies within this ratio of its prediction, plus the shift of a merged peak. */
const PARTIAL_RELATIVE_TOLERANCE = 0.0025;
const PARTIAL_TOLERANCE_HZ = 1;
/** An acoustic body shifts the first partial by up to 26 cents. */
const FIRST_PARTIAL_RELATIVE_TOLERANCE = 0.012;
/** Below this, a small microphone can lose the first partial in the noise. */
const WEAK_FUNDAMENTAL_HZ = 140;
/** 25 dB: a ukulele's upper partials decay early, so a first partial this clear suffices. */
const SOLITARY_PARTIAL_SNR = 300;
/**
 * A partial may exceed the mean weight of itself and its two neighbours by this factor. That is
 * 8 dB above equal neighbours, which the pluck position or a body resonance can cause.
 */
const ENVELOPE_MARGIN = 1.4;

interface MatchedPartial extends PartialOffset {
  peak: StrumPeak;
  /** 1 at the predicted frequency, and 0 at the tolerance. */
  proximity: number;
}

interface SeriesPartial extends PartialOffset {
  peak: StrumPeak;
  /** The part of the peak's weight that this string accounts for. */
  explainedWeight: number;
}

/** The peaks that one string would have produced. Every offset is relative to its target. */
export interface PartialSeries {
  fundamentalCents: number;
  partials: SeriesPartial[];
}

/** Returns the index of the first peak at or above `frequencyHz`, by binary search. */
function findLowerBound(peaks: StrumPeak[], frequencyHz: number): number {
  let low = 0;
  let high = peaks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (peaks[middle].frequencyHz < frequencyHz) low = middle + 1;
    else high = middle;
  }
  return low;
}

function selectPeaks(peaks: StrumPeak[], minimumHz: number, maximumHz: number): StrumPeak[] {
  return peaks.slice(findLowerBound(peaks, minimumHz), findLowerBound(peaks, maximumHz));
}

/** Returns the best peak for each of the first `partialCount` partials of `fit` that has one. */
function matchPartials(
  { peaks, resolutionHz }: StrumSpectrum,
  targetHz: number,
  fit: StiffStringFit,
  partialCount: number,
): MatchedPartial[] {
  const partials: MatchedPartial[] = [];
  for (let partialNumber = 1; partialNumber <= partialCount; partialNumber++) {
    const harmonicHz = partialNumber * targetHz;
    const predictedHz = shiftByCents(harmonicHz, predictOffsetCents(fit, partialNumber));
    const relativeTolerance =
      partialNumber === 1 ? FIRST_PARTIAL_RELATIVE_TOLERANCE : PARTIAL_RELATIVE_TOLERANCE;
    const toleranceHz = relativeTolerance * predictedHz + PARTIAL_TOLERANCE_HZ;
    let best: MatchedPartial | null = null;
    for (const peak of selectPeaks(peaks, predictedHz - toleranceHz, predictedHz + toleranceHz)) {
      const { frequencyHz, weight } = peak;
      const proximity = 1 - ((frequencyHz - predictedHz) / toleranceHz) ** 2;
      if (best && proximity * weight <= best.proximity * best.peak.weight) continue;
      const variance = estimatePeakVariance(peak, resolutionHz);
      const offsetCents = calculateCents(frequencyHz, harmonicHz);
      best = { partialNumber, offsetCents, variance, peak, proximity };
    }
    if (best) partials.push(best);
  }
  return partials;
}

/** A string's partials vary smoothly, so weight above their envelope is left to other strings. */
function limitToEnvelope(partials: MatchedPartial[]): SeriesPartial[] {
  return partials.map(({ partialNumber, offsetCents, variance, peak, proximity }, index) => {
    const adjacentWeights = partials
      .slice(Math.max(0, index - 1), index + 2)
      .filter((other) => Math.abs(other.partialNumber - partialNumber) <= 1)
      .map((other) => other.peak.weight);
    // The first partial of an acoustic string can be any amount stronger than the second.
    const envelope =
      partialNumber === 1 ? Infinity : (ENVELOPE_MARGIN * calculateSum(adjacentWeights)) / 3;
    const explainedWeight = proximity * Math.min(peak.weight, envelope);
    return { partialNumber, offsetCents, variance, peak, explainedWeight };
  });
}

/** Returns whether `partials` begin as a string's do, and not as stray peaks or a subharmonic's. */
function hasLowPartials(partials: MatchedPartial[], targetHz: number): boolean {
  const highestOddNumber = targetHz < WEAK_FUNDAMENTAL_HZ ? 3 : 1;
  const hasOddPartial = partials.some(
    ({ partialNumber }) => partialNumber === 1 || partialNumber === highestOddNumber,
  );
  if (!hasOddPartial) return false;
  if (partials[0].partialNumber === 1 && partials[0].peak.snr >= SOLITARY_PARTIAL_SNR) return true;

  const firstAudibleNumber = Math.ceil(MICROPHONE_CUTOFF_HZ / targetHz);
  const countAmongLowest = (count: number): number =>
    partials.filter(({ partialNumber }) => partialNumber < firstAudibleNumber + count).length;
  return countAmongLowest(2) >= 2 || countAmongLowest(4) >= 3;
}

function traceSeries(
  spectrum: StrumSpectrum,
  targetHz: number,
  fundamentalCents: number,
): PartialSeries | null {
  let fit = { ...TYPICAL_STRING_FIT, fundamentalCents };
  for (const partialCount of FITTED_PARTIAL_COUNTS) {
    const partials = matchPartials(spectrum, targetHz, fit, partialCount);
    if (!hasLowPartials(partials, targetHz)) return null;
    fit = fitStiffString(partials);
  }
  if (Math.abs(fit.fundamentalCents) > SEARCH_RANGE_CENTS) return null;
  const partials = limitToEnvelope(matchPartials(spectrum, targetHz, fit, MATCHED_PARTIAL_COUNT));
  return { fundamentalCents: fit.fundamentalCents, partials };
}

/** Returns every series of peaks that a string near `targetHz` could have produced. */
export function findSeriesCandidates(spectrum: StrumSpectrum, targetHz: number): PartialSeries[] {
  const anchorsCents: number[] = [];
  for (let partialNumber = ANCHOR_PARTIAL_COUNT; partialNumber >= 1; partialNumber--) {
    const harmonicHz = partialNumber * targetHz;
    const minimumHz = shiftByCents(harmonicHz, -SEARCH_RANGE_CENTS);
    const maximumHz = shiftByCents(harmonicHz, SEARCH_RANGE_CENTS);
    for (const peak of selectPeaks(spectrum.peaks, minimumHz, maximumHz)) {
      const cents = calculateCents(peak.frequencyHz, harmonicHz);
      if (anchorsCents.every((other) => Math.abs(other - cents) > DUPLICATE_ANCHOR_CENTS))
        anchorsCents.push(cents);
    }
  }
  return anchorsCents.flatMap((cents) => traceSeries(spectrum, targetHz, cents) ?? []);
}
