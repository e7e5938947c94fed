import { clamp } from "../math";

/** About the level of a quiet room through a phone microphone without gain control. */
const METER_FLOOR_DB = -66;

/** A meter needs no exact peak, and reading every sample would cost Hermes 2 ms a second. */
const SAMPLE_STRIDE = 7;

/** Returns the peak of `samples` on a decibel scale from 0 (silence) to 1 (full scale). */
export function calculateMeterLevel(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    const magnitude = Math.abs(samples[index]);
    if (magnitude > peak) peak = magnitude;
  }
  return clamp(1 - (20 * Math.log10(peak)) / METER_FLOOR_DB, 0, 1);
}
