import { createRange } from "@/lib/math";
import { createRandomGenerator } from "@/lib/random";
import { calculateMean } from "@/lib/statistics";

import { estimateNoiseFloor } from "../noiseFloor";

const getRandom = createRandomGenerator(1);
/** The bin powers of Gaussian noise are exponentially distributed. Their mean is 1. */
const NOISE_POWERS = createRange(0, 1024).map(() => -Math.log(getRandom()));

function estimateFromPowers(powers) {
  return estimateNoiseFloor({ powers, binWidthHz: 4, resolutionHz: 5 });
}

it("estimates the mean power of noise", () => {
  expect(calculateMean(createRange(100, 900).map(estimateFromPowers(NOISE_POWERS)))).toBeCloseTo(
    1,
    0.7,
  );
});

it("rises by less than 3 dB under a 40 dB peak", () => {
  const powers = [...NOISE_POWERS].fill(1e4, 499, 502);
  expect(estimateFromPowers(powers)(500)).toBeLessThan(2 * estimateFromPowers(NOISE_POWERS)(500));
});

it("is positive for digital silence", () => {
  expect(estimateFromPowers(NOISE_POWERS.map(() => 0))(500)).toBeGreaterThan(0);
});
