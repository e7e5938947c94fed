import { createPeakWeighter } from "../peakWeighter";
import { createPeak, createPeaks, RESOLUTION_HZ } from "./helpers";

function rankFrequencies(weighter, peaks) {
  return weighter.weightPeaks(peaks, RESOLUTION_HZ).map(({ frequencyHz }) => frequencyHz);
}

const LOUD_AND_QUIET_PEAKS = [createPeak(110, { power: 1e-2 }), createPeak(147, { power: 1e-3 })];

it("ranks peaks by power", () => {
  expect(rankFrequencies(createPeakWeighter(), LOUD_AND_QUIET_PEAKS)).toEqual([110, 147]);
});

it("ranks a peak near the noise floor below a quieter, clear peak", () => {
  const peaks = [createPeak(40, { power: 1e-2, snr: 5.5 }), createPeak(440, { power: 1e-4 })];
  expect(rankFrequencies(createPeakWeighter(), peaks)).toEqual([440, 40]);
});

it("discounts a peak that sounded before the onset", () => {
  const weighter = createPeakWeighter();
  weighter.setBackground(createPeaks([110], { power: 1e-2 }));
  expect(rankFrequencies(weighter, LOUD_AND_QUIET_PEAKS)).toEqual([147, 110]);
});

it("does not discount a partial that was excited again and then decayed", () => {
  const weighter = createPeakWeighter();
  weighter.setBackground(createPeaks([110], { power: 1e-2 }));
  weighter.weightPeaks(createPeaks([110], { power: 4e-2 }), RESOLUTION_HZ);
  expect(rankFrequencies(weighter, LOUD_AND_QUIET_PEAKS)).toEqual([110, 147]);
});
