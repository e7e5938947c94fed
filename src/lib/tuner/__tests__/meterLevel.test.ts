import { calculateMeterLevel } from "../meterLevel";

it.each([
  [0, 0],
  [10 ** (-33 / 20), 0.5],
  [-1, 1],
])("maps a peak of %d to a level of %d", (sample, expectedLevel) => {
  expect(calculateMeterLevel(new Float32Array(64).fill(sample))).toBeCloseTo(expectedLevel);
});
