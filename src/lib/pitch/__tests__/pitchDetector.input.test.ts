import fc from "fast-check";

import { clamp } from "@/lib/math";
import {
  concatenateSegments,
  createNoise,
  createPluck,
  createSilence,
  createTone,
  DEFAULT_SAMPLE_RATE,
  delaySignal,
  mixSignals,
  renderSignal,
} from "@dev/audio/synthesis";

import { createPitchDetector } from "..";
import {
  countReadings,
  measureErrorCents,
  measureMaximumErrorCents,
  splitIntoBuffers,
  trackSamples,
  trackSignal,
} from "./helpers";

const PLUCK_SAMPLES = renderSignal(delaySignal(createPluck(110), 0.3), 1.2);

describe("stream formats", () => {
  it.each([8000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000, 192_000])(
    "reads B0, A4 and G7 at %d Hz",
    (sampleRate) => {
      for (const frequencyHz of [30.87, 440, 3136]) {
        const samples = renderSignal(createTone(frequencyHz), 0.5, sampleRate);
        const reading = createPitchDetector(sampleRate).processBuffer(samples);
        expect(measureErrorCents(reading, frequencyHz)).toBeLessThan(0.2);
      }
    },
  );

  it("gives the same reading for any buffer length", () => {
    const expected = createPitchDetector(DEFAULT_SAMPLE_RATE).processBuffer(PLUCK_SAMPLES);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), (bufferLength) => {
        const { processBuffer } = createPitchDetector(DEFAULT_SAMPLE_RATE);
        expect(splitIntoBuffers(PLUCK_SAMPLES, bufferLength).map(processBuffer).at(-1)).toEqual(
          expected,
        );
      }),
      { seed: 1, numRuns: 8, examples: [[1]] },
    );
  });

  it("returns the current reading for an empty buffer", () => {
    const detector = createPitchDetector(DEFAULT_SAMPLE_RATE);
    const expected = detector.processBuffer(PLUCK_SAMPLES);
    expect(detector.processBuffer(new Float32Array(0))).toEqual(expected);
  });

  it.each([0, -1, NaN, Infinity])("rejects a sampleRate of %d", (sampleRate) => {
    expect(() => createPitchDetector(sampleRate)).toThrow("sampleRate must be");
  });
});

describe("degraded input", () => {
  it.each([
    ["a DC offset", (sample) => sample + 0.5],
    ["clipping", (sample) => clamp(10 * sample, -1, 1)],
    ["a peak level of -60 dBFS", (sample) => sample * 0.003],
  ])("reads a pluck with %s", (_, degradeSample) => {
    const frames = trackSamples(PLUCK_SAMPLES.map(degradeSample));
    expect(measureMaximumErrorCents(frames, 110, 0.5)).toBeLessThan(1);
  });

  it.each([NaN, Infinity, -Infinity])("keeps the reading across a sample of %d", (value) => {
    const samples = PLUCK_SAMPLES.slice();
    samples[0.75 * DEFAULT_SAMPLE_RATE] = value;
    expect(measureMaximumErrorCents(trackSamples(samples), 110, 0.5)).toBeLessThan(2);
  });

  it("recovers from 200 ms of NaN", () => {
    const samples = PLUCK_SAMPLES.slice().fill(
      NaN,
      0.4 * DEFAULT_SAMPLE_RATE,
      0.6 * DEFAULT_SAMPLE_RATE,
    );
    expect(measureMaximumErrorCents(trackSamples(samples), 110, 0.8)).toBeLessThan(0.5);
  });
});

describe("input without a note", () => {
  it.each([
    ["zeros", createSilence()],
    ["a DC offset", () => () => 0.5],
    ["white noise", createNoise(0.1)],
    ["white noise with an onset", delaySignal(createNoise(0.1), 0.5)],
  ])("gives no reading for 2 s of %s", (_, signal) => {
    expect(countReadings(trackSignal(signal, 2))).toBe(0);
  });
});

describe.each([50, 60])("%d Hz hum", (mainsHz) => {
  const hum = mixSignals(
    createTone(mainsHz, { amplitude: 0.005, partialAmplitudes: [1, 0.5, 0.7, 0.3, 0.3] }),
    createNoise(0.0005),
  );

  it("gives no reading", () => {
    expect(countReadings(trackSignal(hum, 1))).toBe(0);
  });

  it("is rejected within 1.2 s when it has an onset", () => {
    expect(countReadings(trackSignal(delaySignal(hum, 0.5), 2.5), 1.7)).toBe(0);
  });

  it("gives no reading when the stream starts with zeros", () => {
    expect(countReadings(trackSignal(delaySignal(hum, 0.06), 1.5))).toBe(0);
  });

  it("does not hide a string on the mains frequency", () => {
    const frames = trackSignal(mixSignals(hum, delaySignal(createPluck(mainsHz), 0.4)), 2);
    expect(measureMaximumErrorCents(frames, mainsHz, 0.7)).toBeLessThan(1);
  });

  it("does not prolong a muted note", () => {
    const note = concatenateSegments([{ signal: createPluck(3.95 * mainsHz), durationS: 0.5 }]);
    expect(countReadings(trackSignal(mixSignals(hum, delaySignal(note, 0.4)), 2), 1.25)).toBe(0);
  });
});
