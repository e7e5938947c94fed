import { millisecondsInMinute } from "date-fns/constants";

import { BPM_RANGE, clampBpm } from "./tempo";

/** Two bars of 4/4 average out a finger's error, and still follow a drifting tempo. */
const MAX_TAP_COUNT = 9;

/** An interval this far from the mean is a new tempo or a pause, and not a finger's error. */
const MAX_INTERVAL_DEVIATION = 0.35;

/** A beat at the slowest tempo, tapped 10 % late. */
const TAP_TIMEOUT_MS = (1.1 * millisecondsInMinute) / BPM_RANGE.minimum;

function calculateMeanIntervalMs(tapTimesMs: readonly number[]): number {
  const intervalCount = tapTimesMs.length - 1;
  return (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
}

/** Returns the taps that count after one at `timeMs`. An irregular tap starts a new series. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs <= 0 || intervalMs > TAP_TIMEOUT_MS) return [timeMs];

  const isIrregular =
    tapTimesMs.length > 1 &&
    Math.abs(intervalMs / calculateMeanIntervalMs(tapTimesMs) - 1) > MAX_INTERVAL_DEVIATION;
  return isIrregular ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns null for fewer than two taps. */
export function calculateTappedBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  return clampBpm(Math.round(millisecondsInMinute / calculateMeanIntervalMs(tapTimesMs)));
}
