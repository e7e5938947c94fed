import { appendTap, calculateTappedBpm } from "../tapTempo";

it.each([
  ["one tap", [0], null],
  ["two taps", [0, 500], 120],
  ["uneven taps", [0, 520, 985, 1530, 2000], 120],
  ["the slowest tempo", [0, 3000, 6000], 20],
  ["taps above the fastest tempo", [0, 150, 300], 300],
  ["a new tempo after a long pause", [0, 500, 9000, 9750], 80],
  ["the first tap after a short pause", [0, 500, 1000, 3000], null],
  ["a change to double time", [0, 1000, 2000, 2500, 3000], 120],
  ["a clock that was set back", [5000, 5500, 100], null],
])("gives %s at %j ms the tempo %s", (_, tapTimesMs, expectedBpm) => {
  expect(calculateTappedBpm(tapTimesMs.reduce(appendTap, []))).toBe(expectedBpm);
});
