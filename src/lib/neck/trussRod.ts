import { calculateSum } from "@/lib/statistics";
import type { LengthRange } from "@/lib/units/parseLength";

import {
  getNeckShape,
  getReliefVerdict,
  RELIEF_TOLERANCE_MM,
  type ReliefReading,
  roundReading,
} from "./relief";

/** No maker publishes a rate. This is a first guess, until two readings give the neck's own. */
const DEFAULT_RATE_MM = 0.1;
/** A rate outside this range comes from measurement error or a miscounted turn. */
const PLAUSIBLE_RATES_MM = { minimum: 0.03, maximum: 0.4 };
/** One quarter turn can be lost in measurement error, or in the slack of a two-way rod. */
const MIN_TURNS_TO_DETECT_NO_RESPONSE = 2;
export const MAX_QUARTER_TURNS_PER_DAY = 4;
/** A larger total comes from a wrong reading, or from a fault that the rod cannot correct. */
const MAX_TOTAL_QUARTER_TURNS = 8;

export type TrussRodAdvice =
  | { action: "onTarget" | "nearTarget" | "noRod" | "unresponsive" | "turnLimit" | "outOfRange" }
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
  /** The net quarter turns made today. Positive tightens. */
  quarterTurnsToday: number;
}

interface RodResponse {
  turnCount: number;
  /** Positive when the relief moved in the direction that the turns should move it. */
  changeMm: number;
  /** The tolerance of the least precise reading. */
  toleranceMm: number;
}

/** Sums over the turns that have a comparable reading before and after. */
function calculateResponse(readings: ReliefReading[]): RodResponse {
  const steps = readings.slice(1).flatMap((after, index) => {
    const before = readings[index];
    const isComparable =
      before.method === after.method &&
      [before, after].every((reading) => getNeckShape(reading) !== "straightOrConvex");
    if (after.quarterTurns === 0 || !isComparable) return [];
    return {
      turnCount: Math.abs(after.quarterTurns),
      changeMm: Math.sign(after.quarterTurns) * (before.reliefMm - after.reliefMm),
      toleranceMm: RELIEF_TOLERANCE_MM[after.method],
    };
  });
  return {
    turnCount: calculateSum(steps.map((step) => step.turnCount)),
    changeMm: calculateSum(steps.map((step) => step.changeMm)),
    toleranceMm: Math.max(0, ...steps.map((step) => step.toleranceMm)),
  };
}

function isUnresponsive({ turnCount, changeMm, toleranceMm }: RodResponse): boolean {
  // Each of the two readings can be off by `toleranceMm`.
  const isReversed = changeMm < -2 * toleranceMm;
  const isUnchanged =
    turnCount >= MIN_TURNS_TO_DETECT_NO_RESPONSE &&
    changeMm / turnCount < PLAUSIBLE_RATES_MM.minimum;
  return isReversed || isUnchanged;
}

/** Returns this neck's change in relief per quarter turn, when `readings` show a plausible one. */
export function estimateRateMm(readings: ReliefReading[]): number | undefined {
  const { turnCount, changeMm, toleranceMm } = calculateResponse(readings);
  if (changeMm <= toleranceMm) return undefined;

  const rateMm = changeMm / turnCount;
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
  quarterTurnsToday,
}: AdviceInput): TrussRodAdvice {
  if (!hasTrussRod) return { action: "noRod" };

  const reading = roundReading(readings[readings.length - 1]);
  const verdict = getReliefVerdict(reading, target);
  if (verdict === "onTarget" || verdict === "nearTarget") return { action: verdict };

  if (isUnresponsive(calculateResponse(readings))) return { action: "unresponsive" };
  if (Math.abs(quarterTurnsToday) >= MAX_QUARTER_TURNS_PER_DAY) return { action: "turnLimit" };
  if (getNeckShape(reading) === "straightOrConvex")
    return { action: "loosen", totalQuarterTurns: null };

  const errorMm = Math.abs(reading.reliefMm - (target.minimumMm + target.maximumMm) / 2);
  const totalQuarterTurns = Math.round(errorMm / rateMm);
  if (totalQuarterTurns > MAX_TOTAL_QUARTER_TURNS) return { action: "outOfRange" };
  return { action: verdict === "aboveTarget" ? "tighten" : "loosen", totalQuarterTurns };
}
