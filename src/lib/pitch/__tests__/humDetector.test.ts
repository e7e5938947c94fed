import { createRange } from "@/lib/math";

import { createHumDetector } from "../humDetector";
import { createPeaks } from "./helpers";

function detectWithinTwoSeconds(frequencyHz, decayDbPerSecond) {
  const detector = createHumDetector();
  return createRange(0, 80).some((frame) => {
    const timeS = frame / 40;
    const peaks = createPeaks([frequencyHz], { power: 10 ** ((-decayDbPerSecond * timeS) / 10) });
    return detector.detectHum(frequencyHz, peaks, 1000 * timeS);
  });
}

it.each([50, 60, 100, 120])("detects a steady %d Hz", (frequencyHz) => {
  expect(detectWithinTwoSeconds(frequencyHz, 0)).toBe(true);
});

it("accepts a string on 50 Hz that decays by 2 dB per second", () => {
  expect(detectWithinTwoSeconds(50, 2)).toBe(false);
});

it("accepts a steady G1", () => {
  expect(detectWithinTwoSeconds(49, 0)).toBe(false);
});
