import { calculateSum } from "@/lib/statistics";
import type { LengthRange } from "@/lib/units/parseLength";

import { getNeckShape, getReliefVerdict, type ReliefReading, roundReading } from "./relief";

/** No maker publishes a rate. This is a first guess, until two readings give the neck's own. */
const DEFAULT_RATE_MM = 0.1;
/** A rate outside this range comes from measurement error or a miscounted turn. */
const PLAUSIBLE_RATES_MM = { minimum: 0.03, maximum: 0.4 };
/** One quarter turn can be lost in measurement error, or in the slack of a two-way rod. */
const MIN_TURNS_TO_DETECT_NO_RESPONSE = 2;
export const MAX_QUARTER_TURNS_PER_SESSION = 4;

export type TrussRodAdvice =
  | { action: "onTarget" | "nearTarget" | "noRod" | "unresponsive" | "turnLimit" }
  | {
      action: "tighten" | "loosen";
      /** To the middle of the target range. Null when the reading has no sign. */
      totalQuarterTurns: number | null;
    };

interface AdviceInput {
  /** Oldest first. The last one is the neck's present state. */
  readings: ReliefReading[];
  target: LengthRange;
  hasTrussRod: boolean;
  /** The change in relief per quarter turn, when it is known for this neck. */
  rateMm: number | undefined;
}

/** Sums the turns between comparable readings, and the change in relief in the turns' direction. */
function calculateResponse(readings: ReliefReading[]): { turnCount: number; rateMm: number } {
  const steps = readings.slice(1).flatMap((after, index) => {
    const before = readings[index];
    const isComparable =
      before.method === after.method &&
      [before, after].every((reading) => getNeckShape(reading) !== "straightOrConvex");
    const changeMm = Math.sign(after.quarterTurns) * (before.reliefMm - after.reliefMm);
    return isComparable ? [{ turnCount: Math.abs(after.quarterTurns), changeMm }] : [];
  });
  const turnCount = calculateSum(steps.map((step) => step.turnCount));
  return {
    turnCount,
    rateMm: calculateSum(steps.map((step) => step.changeMm)) / Math.max(1, turnCount),
  };
}

/** Returns this neck's change in relief per quarter turn, when `readings` show a plausible one. */
export function estimateRateMm(readings: ReliefReading[]): number | undefined {
  const { rateMm } = calculateResponse(readings);
  return rateMm >= PLAUSIBLE_RATES_MM.minimum && rateMm <= PLAUSIBLE_RATES_MM.maximum
    ? rateMm
    : undefined;
}

/** Returns the net quarter turns between the first and the last of `readings`. */
export function countQuarterTurns(readings: ReliefReading[]): number {
  return calculateSum(readings.slice(1).map((reading) => reading.quarterTurns));
}

export function getTrussRodAdvice({
  readings,
  target,
  hasTrussRod,
  rateMm = DEFAULT_RATE_MM,
}: AdviceInput): TrussRodAdvice {
  if (!hasTrussRod) return { action: "noRod" };

  const reading = roundReading(readings[readings.length - 1]);
  const verdict = getReliefVerdict(reading, target);
  if (verdict === "onTarget" || verdict === "nearTarget") return { action: verdict };

  const response = calculateResponse(readings);
  if (
    response.turnCount >= MIN_TURNS_TO_DETECT_NO_RESPONSE &&
    response.rateMm < PLAUSIBLE_RATES_MM.minimum
  )
    return { action: "unresponsive" };
  if (Math.abs(countQuarterTurns(readings)) >= MAX_QUARTER_TURNS_PER_SESSION)
    return { action: "turnLimit" };
  if (getNeckShape(reading) === "straightOrConvex")
    return { action: "loosen", totalQuarterTurns: null };

  const errorMm = Math.abs(reading.reliefMm - (target.minimumMm + target.maximumMm) / 2);
  return {
    action: verdict === "aboveTarget" ? "tighten" : "loosen",
    totalQuarterTurns: Math.round(errorMm / rateMm),
  };
}
