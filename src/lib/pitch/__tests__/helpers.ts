import { createRange } from "@/lib/math";
import { calculateCents } from "@/lib/music/cents";
import { DEFAULT_SAMPLE_RATE, renderSignal } from "@dev/audio/synthesis";

import { createPitchDetector } from "..";

/** The resolution of the full 192 ms window. */
export const RESOLUTION_HZ = 5.2;
const BUFFER_LENGTH = 1024;

export function createPeak(frequencyHz, overrides = {}) {
  return { frequencyHz, power: 1e-4, snr: 1e4, ...overrides };
}

export function createPeaks(frequenciesHz, overrides = {}) {
  return frequenciesHz.map((frequencyHz) => createPeak(frequencyHz, overrides));
}

export function splitIntoBuffers(samples, bufferLength) {
  return createRange(0, Math.ceil(samples.length / bufferLength)).map((index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}

/** Streams `samples` through a new detector, and returns one frame per buffer. */
export function trackSamples(samples) {
  const detector = createPitchDetector(DEFAULT_SAMPLE_RATE);
  return splitIntoBuffers(samples, BUFFER_LENGTH).map((buffer, index) => ({
    timeS: ((index + 1) * BUFFER_LENGTH) / DEFAULT_SAMPLE_RATE,
    reading: detector.processBuffer(buffer),
  }));
}

export function trackSignal(signal, durationS) {
  return trackSamples(renderSignal(signal, durationS));
}

export function selectReadings(frames, startS = 0) {
  return frames.filter(({ timeS }) => timeS >= startS).map(({ reading }) => reading);
}

export function countReadings(frames, startS = 0) {
  return selectReadings(frames, startS).filter(Boolean).length;
}

/** Returns Infinity when `reading` is null. */
export function measureErrorCents(reading, expectedHz) {
  return reading ? Math.abs(calculateCents(reading.frequencyHz, expectedHz)) : Infinity;
}

export function measureMaximumErrorCents(frames, expectedHz, startS) {
  return selectReadings(frames, startS)
    .map((reading) => measureErrorCents(reading, expectedHz))
    .reduce((maximum, error) => Math.max(maximum, error));
}
