import { calculateCents } from "@/lib/music/cents";
import {
  concatenateSegments,
  createNoise,
  createPluck,
  createSilence,
  createTone,
  delaySignal,
  mixSignals,
  renderSignal,
} from "@dev/audio/synthesis";
import { measureSignal } from "@dev/guitar/saddleTrial";

import { createPluckMeter } from "../pluckMeter";

function truncateSignal(signal, durationS) {
  return concatenateSegments([{ signal, durationS }]);
}

const KNOCK = truncateSignal(createNoise(0.6), 0.03);
const COUGH = truncateSignal(createNoise(0.4), 0.35);

it.each([16_000, 44_100, 48_000])("reports one pluck with its pitch at %d Hz", (sampleRate) => {
  const plucks = measureSignal(createPluck(110), 1.5, sampleRate);

  expect(plucks).toHaveLength(1);
  expect(calculateCents(plucks[0].pitch.frequencyHz, 110)).toBeCloseTo(0, 0);
});

it("leaves a sharp attack out of the pitch", () => {
  const getDetuneCents = (timeS) => 12 * Math.exp(-timeS / 0.15);

  const [{ pitch }] = measureSignal(createPluck(110, { getDetuneCents }), 1.2);

  expect(calculateCents(pitch.frequencyHz, 110)).toBeCloseTo(0, 0);
});

it.each([0.25, 0.7])("measures the pitch of a note that ends after %d s", (durationS) => {
  const [{ pitch }] = measureSignal(truncateSignal(createPluck(196), durationS), 1.2);

  expect(calculateCents(pitch.frequencyHz, 196)).toBeCloseTo(0, 0);
});

it.each([
  ["silence", createSilence()],
  ["noise", createNoise(0.02)],
])("times the sustain from the onset, after a wait in %s", (_name, background) => {
  const note = delaySignal(truncateSignal(createPluck(196), 0.3), 2);

  const { sustainMs } = measureSignal(mixSignals(note, background), 3.2).at(-1);

  expect(sustainMs).toBeCloseTo(300, -2);
});

it.each([380, 420])(
  "measures a sustain of %d ms, beside the limit of a dead note",
  (durationMs) => {
    const [{ sustainMs }] = measureSignal(truncateSignal(createPluck(110), durationMs / 1000), 1.2);

    expect(Math.abs(sustainMs - durationMs)).toBeLessThan(20);
  },
);

it("measures half the amplitude as 6 dB less", () => {
  const [loud, quiet] = [0.2, 0.1].map(
    (amplitude) => measureSignal(createPluck(110, { amplitude }), 1.2)[0],
  );

  expect(loud.levelDb - quiet.levelDb).toBeCloseTo(6, 1);
});

it.each([
  [0.9, false],
  [1, true],
])("sets isClipped for amplitude %d to %s", (amplitude, isClipped) => {
  expect(measureSignal(createTone(220, { amplitude }), 1.2)).toMatchObject([{ isClipped }]);
});

it("reports nothing in silence", () => {
  expect(measureSignal(createSilence(), 3)).toEqual([]);
});

describe.each([
  ["knock", KNOCK],
  ["cough", COUGH],
])("a %s", (_name, noise) => {
  it("has no pitch", () => {
    expect(measureSignal(noise, 1.2)).toMatchObject([{ pitch: null }]);
  });

  it("does not turn a ringing note into a second pluck", () => {
    const plucks = measureSignal(mixSignals(createPluck(110), delaySignal(noise, 1.4)), 2.8);

    expect(plucks.filter((pluck) => pluck.pitch !== null)).toHaveLength(1);
  });
});

it.each([
  [0.3, 0],
  [1.2, 4],
])("reports four unpitched sounds that are %d s apart as %d plucks", (durationS, expectedCount) => {
  const segments = Array.from({ length: 4 }, () => ({ signal: KNOCK, durationS }));

  expect(measureSignal(concatenateSegments(segments), 5, 16_000)).toHaveLength(expectedCount);
});

it("finds no stable pitch in a glide", () => {
  const voice = createPluck(120, { getDetuneCents: (timeS) => 150 * timeS });

  expect(measureSignal(voice, 1.2)).toMatchObject([{ pitch: null }]);
});

it("reports each of two plucks of the same note", () => {
  const segment = { signal: createPluck(110), durationS: 1.3 };

  expect(measureSignal(concatenateSegments([segment, segment]), 2.6)).toHaveLength(2);
});

it("gives the same result for any buffer length", () => {
  const samples = renderSignal(delaySignal(createPluck(110), 0.3), 1.5, 16_000);
  const plucks = [];
  const meter = createPluckMeter(16_000, (pluck) => plucks.push(pluck));

  for (let start = 0; start < samples.length; start += 333)
    meter.processBuffer(samples.subarray(start, start + 333));

  expect(plucks).toEqual(measureSignal(createPluck(110), 1.2));
});
