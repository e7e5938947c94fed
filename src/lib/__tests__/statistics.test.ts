import {
  calculateMean,
  calculateMedian,
  calculateQuantile,
  calculateWeightedMean,
  calculateWeightedMedian,
} from "../statistics";

const WEIGHTED_VALUES = [
  { value: 10, weight: 3 },
  { value: 1, weight: 1 },
  { value: 4, weight: 1 },
];

it("calculates the mean", () => {
  expect(calculateMean([1, 2, 6])).toBe(3);
});

it.each([
  [[100, 9, 20], 20],
  [[4, 1, 3, 2], 2.5],
  [[1, 2, Infinity], 2],
  [[1, Infinity, Infinity], Infinity],
])("calculates the median of %p as %d", (values, expected) => {
  expect(calculateMedian(values)).toBe(expected);
});

it("interpolates a quantile between ranks", () => {
  expect(calculateQuantile([0, 10, 20], 0.95)).toBeCloseTo(19);
});

it("does not reorder its input", () => {
  const values = [3, 1, 2];
  calculateMedian(values);
  expect(values).toEqual([3, 1, 2]);
});

it("calculates the weighted mean", () => {
  expect(calculateWeightedMean(WEIGHTED_VALUES)).toBe(7);
});

it("calculates the weighted median", () => {
  expect(calculateWeightedMedian(WEIGHTED_VALUES)).toBe(10);
});

it.each([calculateMean, calculateMedian, calculateWeightedMean, calculateWeightedMedian])(
  "%p returns NaN for an empty array",
  (calculateStatistic) => {
    expect(calculateStatistic([])).toBeNaN();
  },
);
