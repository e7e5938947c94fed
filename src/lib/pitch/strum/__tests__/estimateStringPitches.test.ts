import fc from "fast-check";

import { calculateCents } from "@/lib/music/cents";
import { createStrum, parseFrequencies } from "@dev/audio/strums";
import { createNoise, createTone, mixSignals, renderSignal } from "@dev/audio/synthesis";

import { estimateStringPitches } from "../..";
import {
  measureMaximumErrorCents,
  NOTES_BY_TUNING,
  renderInRoom,
  SAMPLE_RATE,
  STANDARD_HZ,
} from "./helpers";

const OFFSETS_CENTS = [-30, 12, -17, 9, 25, -6, 33, -21];

function estimateStrum(stringsHz, targetsHz = STANDARD_HZ, seed = 1) {
  return estimateStringPitches(renderInRoom(createStrum(stringsHz, seed)), SAMPLE_RATE, targetsHz);
}

/** Returns the absolute error of each string that has an estimate. */
function measureErrorsCents(notes, offsetsCents, seed) {
  const stringsHz = parseFrequencies(notes, offsetsCents);
  return estimateStrum(stringsHz, parseFrequencies(notes), seed).flatMap((hz, index) =>
    hz === null ? [] : Math.abs(calculateCents(hz, stringsHz[index])),
  );
}

it.each([
  ["guitar", NOTES_BY_TUNING.standard],
  ["guitar in Open G", NOTES_BY_TUNING.openG],
  ["8-string guitar", "F#1 B1 E2 A2 D3 G3 B3 E4"],
  ["bass", "E1 A1 D2 G2"],
  ["ukulele", "G4 C4 E4 A4"],
])("measures every string of a detuned %s within 1 cent", (_name, notes) => {
  const stringsHz = parseFrequencies(notes, OFFSETS_CENTS);

  const estimatesHz = estimateStrum(stringsHz, parseFrequencies(notes));

  expect(measureMaximumErrorCents(estimatesHz, stringsHz)).toBeLessThan(1);
});

it("measures B3 and E4 where they coincide with partials of an in-tune E2", () => {
  expect(measureMaximumErrorCents(estimateStrum(STANDARD_HZ), STANDARD_HZ)).toBeLessThan(1);
});

it("measures a strum that starts with the first sample, at 44.1 kHz", () => {
  const samples = renderSignal(createStrum(STANDARD_HZ), 1.5, 44_100);

  const estimatesHz = estimateStringPitches(samples, 44_100, STANDARD_HZ);

  expect(measureMaximumErrorCents(estimatesHz, STANDARD_HZ)).toBeLessThan(1);
});

it.each([0, 1, 2, 3, 4, 5])("returns null only for the omitted string %d", (omittedIndex) => {
  const stringsHz = parseFrequencies(NOTES_BY_TUNING.standard, OFFSETS_CENTS);

  const estimatesHz = estimateStrum(stringsHz.filter((_, index) => index !== omittedIndex));

  expect(estimatesHz.flatMap((hz, index) => (hz === null ? index : []))).toEqual([omittedIndex]);
});

it("returns null for a string that is a semitone flat", () => {
  expect(estimateStrum(parseFrequencies("E2 A2 C#3 G3 B3 E4"))[2]).toBeNull();
});

it("does not take the 200 Hz harmonic of hum for an omitted G3", () => {
  const hum = createTone(50, { amplitude: 0.005, partialAmplitudes: Array(12).fill(1) });
  const strum = createStrum(parseFrequencies("E2 A2 D3 B3 E4"));
  const samples = renderInRoom(strum, 1.6, mixSignals(hum, createNoise(0.003)));

  expect(estimateStringPitches(samples, SAMPLE_RATE, STANDARD_HZ)[3]).toBeNull();
});

it.each([
  ["no samples", new Float32Array(0)],
  ["silence", new Float32Array(2 * SAMPLE_RATE)],
  ["NaN samples", new Float32Array(2 * SAMPLE_RATE).fill(NaN)],
  ["a burst of noise", renderInRoom(createNoise(0.3, 2))],
])("returns no string for %s", (_name, samples) => {
  expect(estimateStringPitches(samples, SAMPLE_RATE, STANDARD_HZ)).toEqual(Array(6).fill(null));
});

it.each([10, 38])("does not give a DADGAD string the pitch of its octave, with seed %d", (seed) => {
  const errorsCents = measureErrorsCents(NOTES_BY_TUNING.dadgad, [-4, 4, 4, 0, -4, -4], seed);

  expect(errorsCents).toHaveLength(4);
  expect(Math.max(...errorsCents)).toBeLessThan(2);
});

it("never reports a string more than 5 cents off, for any offsets within 40 cents", () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -40, max: 40 }), {
    minLength: 6,
    maxLength: 6,
  });

  fc.assert(
    fc.property(offsetsArbitrary, fc.nat(), (offsetsCents, seed) => {
      const errorsCents = measureErrorsCents(NOTES_BY_TUNING.standard, offsetsCents, seed);
      expect(Math.max(...errorsCents)).toBeLessThan(5);
    }),
    { seed: 1, numRuns: 12 },
  );
});
