import { createTone, renderSignal } from "@dev/audio/synthesis";

import { createDcBlocker } from "../dcBlocker";

it("removes an offset within 50 ms", () => {
  const samples = new Float32Array(400).fill(1);
  createDcBlocker(8000).filterInPlace(samples);
  expect(samples.at(-1)).toBeCloseTo(0, 2);
});

it("attenuates B0 by less than 2 dB", () => {
  const samples = renderSignal(createTone(30.87, { amplitude: 1 }), 0.2, 8000);
  createDcBlocker(8000).filterInPlace(samples);
  expect(Math.max(...samples.subarray(800))).toBeGreaterThan(0.8);
});
