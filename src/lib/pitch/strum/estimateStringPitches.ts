import { calculateTotalWeight } from "@/lib/statistics";

import { type Attack, createAttackRecorder } from "./attackRecorder";
import { createJointFitter, getReliableFrequencies } from "./jointFit";
import { computeStrumSpectrum } from "./strumSpectrum";

/** Silence before the recording gives an onset to a strum that starts with its first sample. */
const LEAD_IN_S = 0.2;
/** A younger attack does not resolve the partials of different strings. */
const MINIMUM_AGE_MS = 500;

/**
 * Returns the frequency of the string near each of `targetsHz`, or null where it is absent or
 * uncertain. `samples` is a recording of one strum, with silence or noise before it.
 */
export function estimateStringPitches(
  samples: Float32Array,
  sampleRate: number,
  targetsHz: number[],
): (number | null)[] {
  const recorder = createAttackRecorder(sampleRate);
  const attacks: Attack[] = [];
  const leadIn = new Float32Array(Math.round(LEAD_IN_S * sampleRate));
  for (const buffer of [leadIn, samples]) {
    recorder.processBuffer(buffer, (attack) => {
      // An attack is reported after each block, and only its last report is kept.
      if (attack.ageMs > 0) attacks.pop();
      attacks.push(attack);
    });
  }

  // A knock before or after the strum is an attack too, with less weight in its peaks.
  const [spectrum] = attacks
    .filter((attack) => attack.ageMs >= MINIMUM_AGE_MS)
    .map((attack) => computeStrumSpectrum(attack, recorder.sampleRate))
    .sort((left, right) => calculateTotalWeight(right.peaks) - calculateTotalWeight(left.peaks));
  if (!spectrum) return targetsHz.map(() => null);
  return getReliableFrequencies(createJointFitter(spectrum)(targetsHz));
}
