import { calculateCents, shiftByCents } from "@/lib/music/cents";

import { createFundamentalTracker } from "../fundamentalTracker";
import { createPeak, createPeaks, RESOLUTION_HZ } from "./helpers";

/** Partial 1 is 3 cents flat of the others. */
const PARTIALS_HZ = [109.8, 220, 330, 440, 550];

function createSettledTracker() {
  const tracker = createFundamentalTracker(111);
  for (let frame = 0; frame < 10; frame++)
    tracker.trackPeaks(createPeaks(PARTIALS_HZ), RESOLUTION_HZ);
  return tracker;
}

function measureChangeCents(frequenciesHz) {
  const tracker = createSettledTracker();
  const settledHz = tracker.getFrequencyHz();
  tracker.trackPeaks(createPeaks(frequenciesHz), RESOLUTION_HZ);
  return calculateCents(tracker.getFrequencyHz(), settledHz);
}

it("converges from an approximate initial frequency", () => {
  expect(Math.abs(calculateCents(createSettledTracker().getFrequencyHz(), 110))).toBeLessThan(2);
});

it("does not jump when partials fade", () => {
  expect(measureChangeCents(PARTIALS_HZ.slice(0, 1))).toBeCloseTo(0, 1);
});

it("follows a 10 cent shift of all partials to within 1 cent in one frame", () => {
  const shiftedHz = PARTIALS_HZ.map((partialHz) => shiftByCents(partialHz, 10));
  expect(Math.abs(measureChangeCents(shiftedHz) - 10)).toBeLessThan(1);
});

it("ignores one partial that another sound displaces", () => {
  expect(measureChangeCents([109.8, 220, 335, 440, 550])).toBeCloseTo(0, 0);
});

it("does not take a weak peak at another pitch for the note", () => {
  expect(createSettledTracker().trackPeaks([createPeak(560, { snr: 7 })], RESOLUTION_HZ)).toBe(
    false,
  );
});
