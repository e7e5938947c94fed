import { createRange } from "@/lib/math";

import { createHarmonicMatcher } from "../harmonicMatcher";
import { RESOLUTION_HZ } from "./helpers";

function createMatcher(frequenciesHz) {
  return createHarmonicMatcher(
    frequenciesHz.map((frequencyHz) => ({ frequencyHz, weight: 1 })),
    RESOLUTION_HZ,
  );
}

it.each([
  ["a sine", [110]],
  ["a complete series", [110, 220, 330, 440]],
  ["a series without its fundamental", [220, 330, 440, 550]],
  ["odd partials", [110, 330, 550]],
  ["a series beside an unrelated peak", [110, 220, 297, 330]],
])("finds the fundamental of %s", (_, frequenciesHz) => {
  expect(createMatcher(frequenciesHz).findBestMatch().fundamentalHz).toBeCloseTo(110);
});

it("explains 16 stretched partials of a stiff string", () => {
  const frequenciesHz = createRange(1, 17).map((k) => 55 * k * Math.sqrt(1 + 2e-4 * k * k));
  expect(createMatcher(frequenciesHz).matchSeries(55).score).toBeCloseTo(1);
});

it("penalizes the gaps of the subharmonic", () => {
  expect(createMatcher([220, 440, 660]).matchSeries(110).score).toBeCloseTo(Math.SQRT1_2);
});

it("finds no match without peaks", () => {
  expect(createMatcher([]).findBestMatch()).toBeNull();
});
