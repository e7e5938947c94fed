import { calculateCents, shiftByCents } from "@/lib/music/cents";
import { calculateMedian, calculateSum, calculateTotalWeight } from "@/lib/statistics";

import { MAXIMUM_PARTIAL_NUMBER } from "../partials";
import { fitStiffString } from "../stiffString";
import { findSeriesCandidates, type PartialSeries } from "./partialSeries";
import type { StrumPeak, StrumSpectrum } from "./strumSpectrum";

/** In the first round a string knows only the strings before it, and in the second all of them. */
const SELECTION_ROUND_COUNT = 2;
/** A string is present if it alone explains this fraction of the median string's weight. */
const MINIMUM_EVIDENCE_RATIO = 0.1;
/** A string is uncertain if a series at another pitch has almost as much evidence. */
const AMBIGUITY = { minimumDistanceCents: 6, evidenceRatio: 0.8 };
/** The typical shift of a partial by a body resonance, which matters most for the lowest ones. */
const RESONANCE_SHIFT_HZ = 0.25;
/** In multiples of `resolutionHz`: the shift of a peak that another string explains as well. */
const SHARED_PEAK_SHIFT = 0.5;

export interface StringFit {
  frequencyHz: number;
  /** False when other strings explain the same peaks, or when another pitch fits as well. */
  isReliable: boolean;
}

export interface JointFit {
  /** Null where the spectrum has no series near the target. */
  strings: (StringFit | null)[];
  /** The fraction of the peak weight that the strings explain together: 0 to 1. */
  explainedRatio: number;
}

type WeightByPeak = Map<StrumPeak, number>;

function mapExplainedWeights(selection: (PartialSeries | null)[]): WeightByPeak {
  const weightByPeak: WeightByPeak = new Map();
  for (const series of selection) {
    series?.partials.forEach(({ peak, explainedWeight }) => {
      weightByPeak.set(peak, Math.max(explainedWeight, weightByPeak.get(peak) ?? 0));
    });
  }
  return weightByPeak;
}

/** Returns the weight that the low partials of `series` explain beyond `otherWeights`. */
function calculateEvidence(series: PartialSeries, otherWeights: WeightByPeak): number {
  let evidence = 0;
  for (const { partialNumber, peak, explainedWeight } of series.partials) {
    if (partialNumber > MAXIMUM_PARTIAL_NUMBER) break;
    evidence += Math.max(0, explainedWeight - (otherWeights.get(peak) ?? 0));
  }
  return evidence;
}

/** Coordinate ascent: each string in turn takes the series that adds the most to the others. */
function selectSeries(candidatesByString: PartialSeries[][]): (PartialSeries | null)[] {
  const selection: (PartialSeries | null)[] = candidatesByString.map(() => null);
  for (let round = 0; round < SELECTION_ROUND_COUNT; round++) {
    candidatesByString.forEach((candidates, stringIndex) => {
      selection[stringIndex] = null;
      const otherWeights = mapExplainedWeights(selection);
      const evidences = candidates.map((series) => calculateEvidence(series, otherWeights));
      selection[stringIndex] = candidates[evidences.indexOf(Math.max(...evidences))] ?? null;
    });
  }
  return selection;
}

/** Fits the partials that the single-note detector fits, and discounts those on shared peaks. */
function fitFundamentalCents(
  series: PartialSeries,
  otherWeights: WeightByPeak,
  resolutionHz: number,
): number {
  const offsets = series.partials
    .filter(({ partialNumber }) => partialNumber <= MAXIMUM_PARTIAL_NUMBER)
    .map(({ partialNumber, offsetCents, variance, peak }) => {
      const sharedRatio = (otherWeights.get(peak) ?? 0) / peak.weight;
      const shiftHz = RESONANCE_SHIFT_HZ + SHARED_PEAK_SHIFT * sharedRatio * resolutionHz;
      const shiftCents = calculateCents(peak.frequencyHz + shiftHz, peak.frequencyHz);
      return { partialNumber, offsetCents, variance: variance + shiftCents ** 2 };
    });
  return fitStiffString(offsets).fundamentalCents;
}

function isAmbiguous(
  series: PartialSeries,
  candidates: PartialSeries[],
  otherWeights: WeightByPeak,
): boolean {
  const maximumEvidence = AMBIGUITY.evidenceRatio * calculateEvidence(series, otherWeights);
  return candidates.some(
    (other) =>
      Math.abs(other.fundamentalCents - series.fundamentalCents) > AMBIGUITY.minimumDistanceCents &&
      calculateEvidence(other, otherWeights) > maximumEvidence,
  );
}

/**
 * Returns a function that fits one string near each of `targetsHz` to `spectrum`. Tunings have
 * many targets in common, so each target's series are searched once.
 */
export function createJointFitter(spectrum: StrumSpectrum): (targetsHz: number[]) => JointFit {
  const totalWeight = calculateTotalWeight(spectrum.peaks);
  const candidatesByTarget = new Map<number, PartialSeries[]>();

  function getCandidates(targetHz: number): PartialSeries[] {
    const candidates = candidatesByTarget.get(targetHz) ?? findSeriesCandidates(spectrum, targetHz);
    candidatesByTarget.set(targetHz, candidates);
    return candidates;
  }

  return (targetsHz) => {
    const selection = selectSeries(targetsHz.map(getCandidates));
    const medianWeight = calculateMedian(
      selection.flatMap((series) => (series ? calculateEvidence(series, new Map()) : [])),
    );

    const strings = selection.map((series, stringIndex) => {
      if (series === null) return null;
      const targetHz = targetsHz[stringIndex];
      const otherWeights = mapExplainedWeights(
        selection.filter((_, index) => index !== stringIndex),
      );
      const cents = fitFundamentalCents(series, otherWeights, spectrum.resolutionHz);
      const isReliable =
        calculateEvidence(series, otherWeights) >= MINIMUM_EVIDENCE_RATIO * medianWeight &&
        !isAmbiguous(series, getCandidates(targetHz), otherWeights);
      return { frequencyHz: shiftByCents(targetHz, cents), isReliable };
    });

    const explainedWeight = calculateSum([...mapExplainedWeights(selection).values()]);
    return { strings, explainedRatio: totalWeight === 0 ? 0 : explainedWeight / totalWeight };
  };
}

export function getReliableFrequencies({ strings }: JointFit): (number | null)[] {
  return strings.map((string) => (string?.isReliable ? string.frequencyHz : null));
}
