import { calculateCents } from "@/lib/music/cents";
import { calculateSum } from "@/lib/statistics";

import { MAINS_FREQUENCIES_HZ } from "./humFilter";
import type { SpectralPeak } from "./peaks";

/** A rectifier or transformer hums at twice the mains frequency. */
const HUM_FUNDAMENTALS_HZ = MAINS_FREQUENCIES_HZ.flatMap((mainsHz) => [mainsHz, 2 * mainsHz]);
/** Covers the drift of the mains frequency and the error of a reading in noise. */
const HUM_TOLERANCE_CENTS = 8;
/** A string on a hum fundamental loses more than 1 dB in this time; hum does not. */
const STEADY_DURATION_MS = 700;
const STEADY_POWER_RATIO = 0.8;

interface HumDetector {
  /** Takes each frame's reading, and returns whether it has been steady on a hum fundamental. */
  detectHum(frequencyHz: number, peaks: SpectralPeak[], timeMs: number): boolean;
}

/** Recognizes hum that was selected as a note because it had an onset, as when a cable is connected. */
export function createHumDetector(): HumDetector {
  let steadySinceMs = Infinity;
  let referencePower = Infinity;

  function detectHum(frequencyHz: number, peaks: SpectralPeak[], timeMs: number): boolean {
    const isOnHumFundamental = HUM_FUNDAMENTALS_HZ.some(
      (humHz) => Math.abs(calculateCents(frequencyHz, humHz)) <= HUM_TOLERANCE_CENTS,
    );
    const power = calculateSum(peaks.map((peak) => peak.power));
    const powerRatio = Math.min(power / referencePower, referencePower / power);
    if (isOnHumFundamental && powerRatio >= STEADY_POWER_RATIO) {
      return timeMs - steadySinceMs >= STEADY_DURATION_MS;
    }
    steadySinceMs = timeMs;
    referencePower = power;
    return false;
  }

  return { detectHum };
}
