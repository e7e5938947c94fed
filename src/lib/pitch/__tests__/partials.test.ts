import { measurePartials } from "../partials";
import { createPeak, createPeaks, RESOLUTION_HZ } from "./helpers";

it("numbers the peaks near the first eight multiples", () => {
  const partials = measurePartials(createPeaks([30, 110, 275, 331, 884, 990]), 110, RESOLUTION_HZ);
  expect(partials.map(({ partialNumber }) => partialNumber)).toEqual([1, 3, 8]);
});

it("takes the strongest peak near a multiple", () => {
  const peaks = [createPeak(436, { snr: 10 }), createPeak(444, { snr: 100 })];
  expect(measurePartials(peaks, 110, RESOLUTION_HZ)).toMatchObject([{ impliedFundamentalHz: 111 }]);
});

it("gives partial 2 a quarter of the variance of partial 1 at equal SNR", () => {
  const [first, second] = measurePartials(createPeaks([110, 220]), 110, RESOLUTION_HZ);
  expect(second.variance / first.variance).toBeCloseTo(0.25);
});
