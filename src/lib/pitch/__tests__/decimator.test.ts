import { createNoise, createTone, renderSignal } from "@dev/audio/synthesis";

import { createDecimator } from "../decimator";
import { splitIntoBuffers } from "./helpers";

function measureGain(frequencyHz) {
  const samples = renderSignal(createTone(frequencyHz, { amplitude: 1 }), 0.1);
  return Math.max(...createDecimator(48_000).processBuffer(samples));
}

it.each([
  [8000, 8000],
  [44_100, 8820],
  [48_000, 8000],
])("decimates %d Hz to %d Hz", (sampleRate, expected) => {
  expect(createDecimator(sampleRate).outputSampleRate).toBe(expected);
});

it("passes A4 at unity gain", () => {
  expect(measureGain(440)).toBeCloseTo(1, 1);
});

it.each([4900, 7001, 15_001])("attenuates the alias of %d Hz by 45 dB", (frequencyHz) => {
  expect(measureGain(frequencyHz)).toBeLessThan(0.0056);
});

it("gives the same output for buffers shorter than the filter", () => {
  const samples = renderSignal(createNoise(1), 0.01);
  const decimator = createDecimator(48_000);
  const output = splitIntoBuffers(samples, 7).flatMap((buffer) => [
    ...decimator.processBuffer(buffer),
  ]);
  expect(output).toEqual([...createDecimator(48_000).processBuffer(samples)]);
});
