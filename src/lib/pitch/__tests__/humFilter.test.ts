import { createHumFilter } from "../humFilter";
import { createPeaks, RESOLUTION_HZ } from "./helpers";

function filterPeaks(learnedPeaks, peaks) {
  const filter = createHumFilter();
  filter.learnHum(learnedPeaks, RESOLUTION_HZ);
  return filter.removeHum(peaks, RESOLUTION_HZ);
}

it("removes only the mains harmonics", () => {
  const peaks = createPeaks([110, 150, 196, 250]);
  expect(filterPeaks(peaks, peaks)).toEqual(createPeaks([110, 196]));
});

it("keeps a partial that is 10 dB above the learned harmonic", () => {
  const partials = createPeaks([180], { power: 1e-3 });
  expect(filterPeaks(createPeaks([60, 180], { power: 1e-4 }), partials)).toEqual(partials);
});

it("does not learn a solitary F4 as harmonic 7 of 50 Hz", () => {
  const peaks = createPeaks([349.23]);
  expect(filterPeaks(peaks, peaks)).toEqual(peaks);
});

it("stops filtering hum that has ended", () => {
  const filter = createHumFilter();
  const peaks = createPeaks([50, 150]);
  filter.learnHum(peaks, RESOLUTION_HZ);
  for (let frame = 0; frame < 40; frame++) filter.learnHum([], RESOLUTION_HZ);
  expect(filter.removeHum(peaks, RESOLUTION_HZ)).toEqual(peaks);
});
