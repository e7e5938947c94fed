import { calculateCents } from "../music/cents";
import type { TunerReading, TunerState } from "./tunerState";

/** Longer than a vowel holds its pitch, and than a pluck is sharp. */
const STEADY_DURATION_MS = 400;
const MAX_DRIFT_CENTS = 30;

/**
 * Returns a filter that passes a reading once its pitch has been steady. The microphone also hears
 * the screen reader, whose announcement would otherwise cause the next one.
 */
export function createSteadyReadingFilter(): (
  state: TunerState,
  timeMs: number,
) => TunerReading | null {
  let start: { frequencyHz: number; timeMs: number } | null = null;

  return ({ reading, silentMs }, timeMs) => {
    // During a dropout, `reading` is the last note that was heard.
    if (reading === null || silentMs > 0) {
      start = null;
      return null;
    }

    const { frequencyHz } = reading;
    if (
      start === null ||
      Math.abs(calculateCents(frequencyHz, start.frequencyHz)) > MAX_DRIFT_CENTS
    )
      start = { frequencyHz, timeMs };
    return timeMs - start.timeMs >= STEADY_DURATION_MS ? reading : null;
  };
}
