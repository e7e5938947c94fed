import { createNoise, createTone, renderSignal } from "@dev/audio/synthesis";

import { createSpectrumAnalyzer } from "../spectrum";

const SINE_SAMPLES = renderSignal(createTone(1000, { amplitude: 0.5 }), 0.1, 8000);

it.each([1536, 12_000])(
  "gives a sine its squared amplitude when sized for %d samples",
  (maximumSampleCount) => {
    const { powers, binWidthHz } = createSpectrumAnalyzer(8000, maximumSampleCount).computeSpectrum(
      SINE_SAMPLES,
    );
    expect(powers[1000 / binWidthHz]).toBeCloseTo(0.25, 5);
  },
);

it("derives the resolution from the window duration", () => {
  expect(createSpectrumAnalyzer(8000, 1536).computeSpectrum(SINE_SAMPLES).resolutionHz).toBe(10);
});

it("retains nothing from a previous, longer window", () => {
  const analyzer = createSpectrumAnalyzer(8000, 1536);
  analyzer.computeSpectrum(renderSignal(createNoise(1), 0.192, 8000));
  expect(Math.max(...analyzer.computeSpectrum(new Float32Array(320)).powers)).toBe(0);
});
