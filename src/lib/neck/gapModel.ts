import { createRange } from "@/lib/math";
import { calculateMedian, calculateSum } from "@/lib/statistics";

import { calculateResidual, type Curve, type Observation, solveLeastSquares } from "./curves";
import { getFretPosition } from "./fretGeometry";

const ITERATION_COUNT = 12;
/** Neighbouring edge points share their errors, so a crown counts as several of them. */
const CROWN_WEIGHT = 3;
/** The residuals at which a point keeps half of its weight. */
const CROWN_SCALE_MM = 0.06;
const LOWERED_EDGE_SCALE_MM = 0.1;
/** Far strings raise the apparent edge and never lower it, so a raised point is trusted less. */
const RAISED_EDGE_SCALE_MM = 0.03;

const CROWN_INLIER_TOLERANCE_MM = 0.15;
const MIN_INLIER_CROWN_COUNT = 6;
const MIN_INLIER_CROWN_FRACTION = 0.7;
const MAX_MEDIAN_EDGE_ERROR_MM = 0.07;
const FRET_HEIGHT_RANGE_MM = { minimum: 0.5, maximum: 1.8 };
/** A quarter of the value for an edge that is visible along the whole neck. */
const MIN_CURVATURE_INFORMATION = 5;

/** The distance from the string's underside to a crown or to the fretboard edge. */
export interface GapSample {
  /** A `getFretPosition` value. */
  position: number;
  gapMm: number;
  weight: number;
}

/** Maps fret 1 to −1 and fret 14 to +1. */
function normalizePosition(position: number): number {
  return (2 * (position - getFretPosition(1))) / (getFretPosition(14) - getFretPosition(1)) - 1;
}

function createObservation(
  { position, gapMm, weight }: GapSample,
  kind: "edge" | "crown",
): Observation {
  const t = normalizePosition(position);
  return kind === "edge"
    ? { terms: [t * t, t, 1, 1], value: gapMm, weight }
    : { terms: [t * t, t, 1, 0], value: gapMm, weight: CROWN_WEIGHT * weight };
}

function applyCauchyWeights(
  observations: Observation[],
  coefficients: number[],
  getScaleMm: (residualMm: number) => number,
): Observation[] {
  return observations.map((observation) => {
    const residualMm = calculateResidual(observation, coefficients);
    const weight = observation.weight / (1 + (residualMm / getScaleMm(residualMm)) ** 2);
    return { ...observation, weight };
  });
}

/** Returns the weighted sum of squares of the quadratic term that the other terms cannot explain. */
function calculateCurvatureInformation(observations: Observation[]): number {
  const regression = observations.map(({ terms: [value, ...terms], weight }) => ({
    terms,
    value,
    weight,
  }));
  const coefficients = solveLeastSquares(regression);
  return calculateSum(
    regression.map((row) => row.weight * calculateResidual(row, coefficients) ** 2),
  );
}

function isConsistent(
  edges: Observation[],
  crowns: Observation[],
  coefficients: number[],
): boolean {
  const getErrorMm = (observation: Observation): number =>
    Math.abs(calculateResidual(observation, coefficients));
  const inlierCrowns = crowns.filter((crown) => getErrorMm(crown) <= CROWN_INLIER_TOLERANCE_MM);
  const fretHeightMm = coefficients[3];

  return (
    inlierCrowns.length >=
      Math.max(MIN_INLIER_CROWN_COUNT, MIN_INLIER_CROWN_FRACTION * crowns.length) &&
    calculateMedian(edges.map(getErrorMm)) <= MAX_MEDIAN_EDGE_ERROR_MM &&
    fretHeightMm >= FRET_HEIGHT_RANGE_MM.minimum &&
    fretHeightMm <= FRET_HEIGHT_RANGE_MM.maximum
  );
}

/**
 * Fits one quadratic to the crowns and, a fret height lower, to the edge, by iteratively reweighted
 * least squares. Returns the crowns' gap by position, or null when the samples do not support it.
 */
export function fitGapModel(edgeSamples: GapSample[], crownSamples: GapSample[]): Curve | null {
  if (crownSamples.length < MIN_INLIER_CROWN_COUNT) return null;
  const edges = edgeSamples.map((sample) => createObservation(sample, "edge"));
  const crowns = crownSamples.map((sample) => createObservation(sample, "crown"));

  let observations = [...edges, ...crowns];
  let coefficients = solveLeastSquares(observations);
  for (const iteration of createRange(0, ITERATION_COUNT)) {
    // The scales start five times wider, so that the first fit's errors exclude no point.
    const widening = 1 + 4 * 0.6 ** iteration;
    observations = [
      ...applyCauchyWeights(
        edges,
        coefficients,
        (residualMm) => widening * (residualMm < 0 ? RAISED_EDGE_SCALE_MM : LOWERED_EDGE_SCALE_MM),
      ),
      ...applyCauchyWeights(crowns, coefficients, () => widening * CROWN_SCALE_MM),
    ];
    coefficients = solveLeastSquares(observations);
  }

  if (!isConsistent(edges, crowns, coefficients)) return null;
  if (calculateCurvatureInformation(observations) < MIN_CURVATURE_INFORMATION) return null;

  const [quadratic, linear, constant] = coefficients;
  return (position) => {
    const t = normalizePosition(position);
    return quadratic * t * t + linear * t + constant;
  };
}
