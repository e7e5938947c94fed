import fc from "fast-check";

import { clamp, createRange } from "@/lib/math";
import { shiftByCents } from "@/lib/music/cents";
import {
  concatenateSegments,
  createNoise,
  createPluck,
  createTone,
  delaySignal,
  mixSignals,
  renderSignal,
} from "@dev/audio/synthesis";

import { createPitchDetector } from "..";
import { countReadings, measureErrorCents, measureMaximumErrorCents, trackSignal } from "./helpers";

const ONSET_S = 0.3;

/** Tracks `signal` from `ONSET_S`, over the noise of a quiet room. */
function trackInRoom(signal, durationS) {
  return trackSignal(mixSignals(delaySignal(signal, ONSET_S), createNoise(0.001)), durationS);
}

describe("accuracy", () => {
  it("reads any pluck from B0 to G7 within 0.5 cents", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 8000 }), (centsAboveB0) => {
        const frequencyHz = shiftByCents(30.87, centsAboveB0);
        const frames = trackInRoom(createPluck(frequencyHz), 0.9);
        expect(measureMaximumErrorCents(frames, frequencyHz, 0.6)).toBeLessThan(0.5);
      }),
      { seed: 1, numRuns: 25, examples: [[0], [8000]] },
    );
  });

  it("reads a stiff bass string without a sharp bias", () => {
    const frames = trackInRoom(createPluck(41.2, { inharmonicity: 5e-4 }), 1.2);
    expect(measureMaximumErrorCents(frames, 41.2, 0.7)).toBeLessThan(0.5);
  });

  it("reads 146.83 Hz as D3 when partial 2 is at +15 dB", () => {
    const tone = createTone(146.83, { amplitude: 0.05, partialAmplitudes: [1, 5.62] });
    expect(measureMaximumErrorCents(trackInRoom(tone, 2), 146.83, 0.4)).toBeLessThan(1);
  });

  it("reads a note whose fundamental is missing", () => {
    const pluck = createPluck(55, { partialAmplitudes: [0, 0.5, 1, 0.7, 0.4, 0.3] });
    expect(measureMaximumErrorCents(trackInRoom(pluck, 1), 55, 0.6)).toBeLessThan(0.5);
  });

  it("reads a pluck in white noise of equal power", () => {
    const frames = trackSignal(mixSignals(createPluck(110), createNoise(0.25)), 1.2);
    expect(measureMaximumErrorCents(frames, 110, 0.4)).toBeLessThan(3);
  });
});

describe("tuning a string", () => {
  it("gives the first reading within 70 ms", () => {
    const frames = trackInRoom(createPluck(196), 0.5);
    expect(frames.find(({ reading }) => reading).timeS - ONSET_S).toBeLessThan(0.07);
  });

  it("ends the reading within 300 ms of muting", () => {
    const frames = trackInRoom(
      concatenateSegments([{ signal: createPluck(110), durationS: 0.7 }]),
      2,
    );
    expect(countReadings(frames, 1.3)).toBe(0);
  });

  it.each([
    [82.41, 400],
    [329.63, 400],
    [110, -400],
  ])("follows a peg that turns %d Hz by %d cents in 1 s", (frequencyHz, changeCents) => {
    const getDetuneCents = (timeS) => changeCents * clamp(timeS - 0.4, 0, 1);
    const lagS = 0.11;
    const errorsCents = trackInRoom(createPluck(frequencyHz, { getDetuneCents }), 2.1)
      .filter(({ timeS }) => timeS > 0.5)
      .map(({ timeS, reading }) =>
        measureErrorCents(
          reading,
          shiftByCents(frequencyHz, getDetuneCents(timeS - ONSET_S - lagS)),
        ),
      );
    expect(Math.max(...errorsCents)).toBeLessThan(15);
    expect(errorsCents.at(-1)).toBeLessThan(0.5);
  });

  it.each([
    [82.41, 110],
    [146.83, 110],
    [196, 246.94],
    [82.41, 246.94],
    [82.41, 329.63],
    [329.63, 82.41],
    [73.42, 146.83],
  ])("switches from a ringing %d Hz to a plucked %d Hz within 150 ms", (ringingHz, pluckedHz) => {
    const signal = mixSignals(
      createPluck(ringingHz),
      delaySignal(createPluck(pluckedHz, { seed: 2 }), 0.7),
    );
    expect(measureMaximumErrorCents(trackInRoom(signal, 1.8), pluckedHz, 1.15)).toBeLessThan(5);
  });

  it("switches to a lower string that is plucked 350 ms after the previous one", () => {
    const signal = mixSignals(
      createPluck(146.83),
      delaySignal(createPluck(110, { seed: 2 }), 0.35),
    );
    expect(measureMaximumErrorCents(trackInRoom(signal, 1.5), 110, 0.95)).toBeLessThan(5);
  });

  it("follows a note change without an attack", () => {
    const tone = createTone(440, { getDetuneCents: (timeS) => (timeS < 0.7 ? 0 : 200) });
    expect(measureMaximumErrorCents(trackInRoom(tone, 1.6), 493.88, 1.3)).toBeLessThan(0.5);
  });
});

describe.each([30.87, 82.41, 329.63])("a second pluck of %d Hz", (frequencyHz) => {
  function trackTwoPlucks(amplitude) {
    const segments = [
      { signal: createPluck(frequencyHz), durationS: 1 },
      { signal: createPluck(frequencyHz, { amplitude, seed: 2 }), durationS: 1 },
    ];
    return trackInRoom(concatenateSegments(segments), 1.8);
  }

  it.each([0.15, 0.05])("does not interrupt the reading at amplitude %d", (amplitude) => {
    expect(measureMaximumErrorCents(trackTwoPlucks(amplitude), frequencyHz, 0.6)).toBeLessThan(25);
  });

  it("restarts noteAgeMs", () => {
    const { reading } = trackTwoPlucks(0.15).at(-1);
    expect(Math.abs(reading.noteAgeMs - 500)).toBeLessThan(30);
  });
});

describe("a steady tone that sounds from the first sample", () => {
  it.each([100, 300, 349.23, 440, 1000])("is read at %d Hz", (frequencyHz) => {
    const frames = trackSignal(createTone(frequencyHz), 1.5);
    expect(measureMaximumErrorCents(frames, frequencyHz, 0.3)).toBeLessThan(0.1);
  });

  it.each([49, 349.23, 659.26])(
    "is read at -60 dBFS at %d Hz, beside a mains harmonic",
    (frequencyHz) => {
      const frames = trackSignal(createTone(frequencyHz, { amplitude: 0.001 }), 1.5);
      expect(measureMaximumErrorCents(frames, frequencyHz, 0.3)).toBeLessThan(0.1);
    },
  );

  it("is read for three minutes", () => {
    const detector = createPitchDetector(8000);
    const oneSecond = renderSignal(createTone(440), 1, 8000);
    const errorsCents = createRange(0, 180).map(() =>
      measureErrorCents(detector.processBuffer(oneSecond), 440),
    );
    expect(Math.max(...errorsCents)).toBeLessThan(0.1);
  });
});
