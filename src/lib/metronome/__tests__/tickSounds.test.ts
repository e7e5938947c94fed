import { createRange } from "../../math";
import { calculateSum } from "../../statistics";
import { createBasicPattern } from "../pattern";
import { renderTickSound, TICK_SAMPLE_RATE } from "../tickSounds";
import { createFirstBeat, createNextBeat, listTicks } from "../timeline";
import { createTimeSignature } from "../timeSignature";

const SOUNDS = ["bell", "accent", "beat", "subdivision"];
const SAMPLES = Object.fromEntries(SOUNDS.map((sound) => [sound, renderTickSound(sound)]));

function measurePeak(samples, startMs = 0, endMs = Infinity) {
  return samples
    .subarray((startMs * TICK_SAMPLE_RATE) / 1000, (endMs * TICK_SAMPLE_RATE) / 1000)
    .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function mixBeats(pattern, beatCount) {
  const mix = new Float32Array(3 * TICK_SAMPLE_RATE);
  let beat = createFirstBeat(pattern, 0);
  for (let index = 0; index < beatCount; index++) {
    for (const { sound, timeS } of listTicks(beat)) {
      const startFrame = Math.floor(timeS * TICK_SAMPLE_RATE);
      SAMPLES[sound].forEach((sample, frame) => (mix[startFrame + frame] += sample));
    }
    beat = createNextBeat(beat, pattern);
  }
  return mix;
}

it.each(SOUNDS)("starts and ends %s at zero", (sound) => {
  expect([SAMPLES[sound][0], SAMPLES[sound].at(-1)].map(Math.abs)).toEqual([0, 0]);
});

it.each(SOUNDS)("reaches the peak of %s within 3 ms", (sound) => {
  expect(measurePeak(SAMPLES[sound], 0, 3)).toBe(measurePeak(SAMPLES[sound]));
});

it("keeps the wooden tick's DC content under 1 % of its magnitude", () => {
  const samples = [...SAMPLES.beat];

  expect(Math.abs(calculateSum(samples)) / calculateSum(samples.map(Math.abs))).toBeLessThan(0.01);
});

it("attenuates the wooden tick by 30 dB before the fastest next tick", () => {
  expect(measurePeak(SAMPLES.beat, 50) / measurePeak(SAMPLES.beat)).toBeLessThan(10 ** (-30 / 20));
});

it("keeps the bell within 30 dB of its peak after 300 ms", () => {
  expect(measurePeak(SAMPLES.bell, 300) / measurePeak(SAMPLES.bell)).toBeGreaterThan(
    10 ** (-30 / 20),
  );
});

it.each([[[1]], [[1, 1]]])(
  "does not clip groups %j over the bell's tail at fast tempos",
  (groups) => {
    const peaks = createRange(260, 301).map((bpm) => {
      const pattern = {
        ...createBasicPattern(bpm, createTimeSignature(groups, 4)),
        subdivision: 4,
      };
      return measurePeak(mixBeats(pattern, 5));
    });

    expect(Math.max(...peaks)).toBeLessThanOrEqual(1);
  },
);
