import { Matrix, solve } from "ml-matrix";

import type { Point } from "@/lib/geometry";

export type Curve = (x: number) => number;

/** One equation `terms · coefficients = value`. */
export interface Observation {
  terms: number[];
  value: number;
  weight: number;
}

export function solveLeastSquares(observations: readonly Observation[]): number[] {
  const rows = observations.map(({ terms, weight }) =>
    terms.map((term) => term * Math.sqrt(weight)),
  );
  const values = observations.map(({ value, weight }) => value * Math.sqrt(weight));
  // The singular value decomposition also solves a rank-deficient system, where QR throws.
  return solve(new Matrix(rows), Matrix.columnVector(values), true).getColumn(0);
}

export function calculateResidual(observation: Observation, coefficients: number[]): number {
  const { terms, value } = observation;
  return terms.reduce((residual, term, index) => residual - term * coefficients[index], value);
}

export function fitQuadratic(points: readonly Point[]): Curve {
  const xScale = Math.max(...points.map(({ x }) => Math.abs(x)));
  const [constant, linear, quadratic] = solveLeastSquares(
    points.map(({ x, y }) => ({ terms: [1, x / xScale, (x / xScale) ** 2], value: y, weight: 1 })),
  );
  return (x) => constant + linear * (x / xScale) + quadratic * (x / xScale) ** 2;
}

export function interpolateLine(first: Point, second: Point): Curve {
  const slope = (second.y - first.y) / (second.x - first.x);
  return (x) => first.y + slope * (x - first.x);
}

export function interpolateQuadratic(first: Point, middle: Point, last: Point): Curve {
  const chord = interpolateLine(first, last);
  const curvature = (middle.y - chord(middle.x)) / ((middle.x - first.x) * (middle.x - last.x));
  return (x) => chord(x) + curvature * (x - first.x) * (x - last.x);
}
