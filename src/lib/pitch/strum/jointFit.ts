import { shiftByCents } from "@/lib/music/cents";
import { calculateMedian, calculateTotalWeight } from "@/lib/statistics";

import { findSeriesCandidates, type PartialSeries } from "./partialSeries";
import { estimateSeriesPitch } from "./seriesPitch";
import {
  calculateEvidence,
  calculateExplainedWeight,
  mapExplainedWeights,
  selectSeries,
} from "./seriesSelection";
import type { StrumSpectrum } from "./strumSpectrum";

/** A string is present if it alone explains this fraction of the median string's weight. */
const MINIMUM_EVIDENCE_RATIO = 0.1;
/** A series competes with the selected one if it has this fraction of its evidence. */
const COMPETING_EVIDENCE_RATIO = 0.8;
/** A string is ambiguous if a competing series is further than this from the selected one. */
const AMBIGUOUS_DISTANCE_CENTS = 6;
/** An error of 5 cents is then over three standard errors. */
const MAXIMUM_STANDARD_ERROR_CENTS = 1.5;

interface StringFit {
  frequencyHz: number;
  /** False when other strings explain the same peaks. */
  isPresent: boolean;
  /** Whether the string is present, and `frequencyHz` is unambiguous and accurate enough to show. */
  isReliable: boolean;
}

export interface JointFit {
  /** Null where the spectrum has no series near the target. */
  strings: (StringFit | null)[];
  /** The fraction of the peak weight that the strings explain together: 0 to 1. */
  explainedRatio: number;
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
    const candidatesByString = targetsHz.map(getCandidates);
    const { best, alternative } = selectSeries(candidatesByString);
    const medianWeight = calculateMedian(
      best.flatMap((series) => (series ? calculateEvidence(series, new Map()) : [])),
    );

    const strings = best.map((series, stringIndex) => {
      if (series === null) return null;
      const otherWeights = mapExplainedWeights(best.filter((_, index) => index !== stringIndex));
      const evidence = calculateEvidence(series, otherWeights);
      const pitch = estimateSeriesPitch(series, otherWeights, spectrum.resolutionHz);
      const competingSeries = candidatesByString[stringIndex].filter(
        (other) =>
          other === alternative[stringIndex] ||
          calculateEvidence(other, otherWeights) > COMPETING_EVIDENCE_RATIO * evidence,
      );

      const isPresent = evidence >= MINIMUM_EVIDENCE_RATIO * medianWeight;
      const isAccurate = pitch.standardErrorCents <= MAXIMUM_STANDARD_ERROR_CENTS;
      const isAmbiguous = competingSeries.some(
        ({ fundamentalCents }) =>
          Math.abs(fundamentalCents - series.fundamentalCents) > AMBIGUOUS_DISTANCE_CENTS,
      );
      return {
        frequencyHz: shiftByCents(targetsHz[stringIndex], pitch.fundamentalCents),
        isPresent,
        isReliable: isPresent && isAccurate && !isAmbiguous,
      };
    });

    const explainedRatio = totalWeight === 0 ? 0 : calculateExplainedWeight(best) / totalWeight;
    return { strings, explainedRatio };
  };
}

export function getReliableFrequencies({ strings }: JointFit): (number | null)[] {
  return strings.map((string) => (string?.isReliable ? string.frequencyHz : null));
}
