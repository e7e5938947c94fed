import { shiftByCents } from "@/lib/music/cents";
import { calculateTotalWeight } from "@/lib/statistics";

import { createHarmonicMatcher } from "../harmonicMatcher";
import { MAXIMUM_PARTIAL_NUMBER } from "../partials";
import { findPeaks } from "../peaks";
import { createPeakWeighter } from "../peakWeighter";
import { createSpectrumAnalyzer } from "../spectrum";
import type { Attack } from "./attackRecorder";

/** Allows for a slack string, and excludes a chord's common root an octave below its bass note. */
const LOWEST_PLUCK_CENTS = -700;
/** As a fraction of the partial spacing: a peak further from every partial is another string's. */
const PARTIAL_TOLERANCE = 0.15;
/**
 * In a strum, the two strongest peaks outside the best series together reach this fraction of the
 * strongest peak's weight. The body resonances of a single pluck reach about 0.15.
 */
const MINIMUM_STRUM_WEIGHT_RATIO = 0.55;

function isOutsideSeries(frequencyHz: number, fundamentalHz: number): boolean {
  const ratio = frequencyHz / fundamentalHz;
  const partialNumber = Math.max(1, Math.round(ratio));
  return (
    partialNumber <= MAXIMUM_PARTIAL_NUMBER && Math.abs(ratio - partialNumber) > PARTIAL_TOLERANCE
  );
}

/** Tells a strum from a pluck by two short spectra, at a fraction of the cost of a strum analysis. */
export function isStrumAttack(attack: Attack, sampleRate: number, lowestTargetHz: number): boolean {
  const { samples, backgroundSamples } = attack;
  const analyzer = createSpectrumAnalyzer(sampleRate, samples.length);
  const peakWeighter = createPeakWeighter();
  const background = analyzer.computeSpectrum(backgroundSamples.subarray(-samples.length));
  peakWeighter.setBackground(findPeaks(background));

  const spectrum = analyzer.computeSpectrum(samples);
  const peaks = peakWeighter.weightPeaks(findPeaks(spectrum), spectrum.resolutionHz);
  const matcher = createHarmonicMatcher(peaks, spectrum.resolutionHz);
  const match = matcher.findBestMatch(shiftByCents(lowestTargetHz, LOWEST_PLUCK_CENTS));
  if (match === null) return false;

  const outsidePeaks = peaks.filter((peak) =>
    isOutsideSeries(peak.frequencyHz, match.fundamentalHz),
  );
  const outsideWeight = calculateTotalWeight(outsidePeaks.slice(0, 2));
  return outsideWeight >= MINIMUM_STRUM_WEIGHT_RATIO * peaks[0].weight;
}
