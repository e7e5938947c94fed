import { selectSeries } from "../seriesSelection";

function createSeries(...peaks) {
  return {
    fundamentalCents: 0,
    partials: peaks.map((peak, index) => ({
      partialNumber: index + 1,
      peak,
      explainedWeight: peak.weight,
    })),
  };
}

const SHARED_PEAK = { weight: 3 };
const LOW_STRING_SERIES = createSeries({ weight: 2 });
const MISTAKEN_SERIES = createSeries(SHARED_PEAK);
const HIGH_STRING_SERIES = createSeries(SHARED_PEAK);
const NOISE_SERIES = createSeries({ weight: 1 });
const CANDIDATES_BY_STRING = [
  [LOW_STRING_SERIES, MISTAKEN_SERIES],
  [HIGH_STRING_SERIES, NOISE_SERIES],
];

it("leaves a strong peak to the second string when that explains more in total", () => {
  expect(selectSeries(CANDIDATES_BY_STRING).best).toEqual([LOW_STRING_SERIES, HIGH_STRING_SERIES]);
});

it("returns the other local maximum as the alternative", () => {
  expect(selectSeries(CANDIDATES_BY_STRING).alternative).toEqual([MISTAKEN_SERIES, NOISE_SERIES]);
});

it("selects null for a string without candidates", () => {
  expect(selectSeries([[], [HIGH_STRING_SERIES]]).best).toEqual([null, HIGH_STRING_SERIES]);
});
