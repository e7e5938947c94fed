import fc from "fast-check";

import {
  createNoise,
  createSilence,
  createTone,
  mixSignals,
  renderSignal,
} from "@dev/audio/synthesis";

import { findPeaks } from "../peaks";
import { createSpectrumAnalyzer } from "../spectrum";

function findSignalPeaks(signal) {
  return findPeaks(
    createSpectrumAnalyzer(8000, 1536).computeSpectrum(renderSignal(signal, 0.192, 8000)),
  );
}

it("locates a sine between bins within 0.005 Hz", () => {
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 3200 }), (frequencyHz) => {
      const peak = findSignalPeaks(createTone(frequencyHz)).find(({ power }) => power > 0.01);
      expect(peak.frequencyHz).toBeCloseTo(frequencyHz, 2);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it("separates partials from noise by their SNR", () => {
  const signal = mixSignals(createTone(220, { partialAmplitudes: [1, 0, 0.2] }), createNoise(0.01));
  const partials = findSignalPeaks(signal).filter(({ snr }) => snr > 30);
  expect(partials.map(({ frequencyHz }) => Math.round(frequencyHz))).toEqual([220, 660]);
});

it("finds no peak in silence", () => {
  expect(findSignalPeaks(createSilence())).toEqual([]);
});
