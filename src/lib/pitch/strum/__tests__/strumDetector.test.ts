import { createStrum, parseFrequencies } from "@dev/audio/strums";
import { concatenateSegments, createPluck, delaySignal, mixSignals } from "@dev/audio/synthesis";

import * as strumSpectrum from "../strumSpectrum";
import {
  createTunings,
  detectFrames,
  detectStrums,
  measureMaximumErrorCents,
  NOTES_BY_TUNING,
  ONSET_TIME_S,
  renderInRoom,
  STANDARD_HZ,
} from "./helpers";

const DETUNED_HZ = parseFrequencies(NOTES_BY_TUNING.standard, [-30, 12, -17, 9, 25, -6]);

function recognizeStrum(notes, offsetsCents = [], tunings?) {
  const samples = renderInRoom(createStrum(parseFrequencies(notes, offsetsCents)));
  return detectStrums(samples, tunings).at(-1)?.recognizedTuningId ?? null;
}

describe("analysis", () => {
  it("gives a first result within 1 s of the strum", () => {
    const frame = detectFrames(renderInRoom(createStrum(DETUNED_HZ))).find(({ strum }) => strum);

    expect(frame.timeS - ONSET_TIME_S).toBeLessThan(1);
  });

  it("measures every string within 2 cents in the first result", () => {
    const frame = detectFrames(renderInRoom(createStrum(DETUNED_HZ))).find(({ strum }) => strum);

    expect(measureMaximumErrorCents(frame.strum.stringsHz, DETUNED_HZ)).toBeLessThan(2);
  });

  it("analyses a strum twice, however long it rings", () => {
    expect(detectStrums(renderInRoom(createStrum(DETUNED_HZ), 3.5))).toHaveLength(2);
  });

  it("measures a strum that is muted after 0.9 s", () => {
    const signal = concatenateSegments([{ signal: createStrum(DETUNED_HZ), durationS: 0.9 }]);

    const { stringsHz } = detectStrums(renderInRoom(signal)).at(-1);

    expect(measureMaximumErrorCents(stringsHz, DETUNED_HZ)).toBeLessThan(2);
  });

  it("computes no strum spectrum for a single pluck", () => {
    const computeStrumSpectrum = jest.spyOn(strumSpectrum, "computeStrumSpectrum");

    detectFrames(renderInRoom(createPluck(82.41)));

    expect(computeStrumSpectrum).not.toHaveBeenCalled();
  });

  it("does not analyse an instrument with unison strings", () => {
    const notes = "G3 G3 D4 D4 A4 A4 E5 E5";
    const samples = renderInRoom(createStrum(parseFrequencies(notes)));

    expect(detectStrums(samples, createTunings(notes))).toEqual([]);
  });
});

describe("single plucks", () => {
  it("reports none during a strum", () => {
    const frames = detectFrames(renderInRoom(createStrum(STANDARD_HZ), 2.5));

    expect(frames.filter(({ pluckHz }) => pluckHz !== null)).toEqual([]);
  });

  it("reports a string that is plucked while a strum still rings", () => {
    const signal = mixSignals(createStrum(STANDARD_HZ), delaySignal(createPluck(146.83), 2));

    expect(detectFrames(renderInRoom(signal, 2.7)).at(-1).pluckHz).toBeCloseTo(146.83, 0);
  });
});

describe("recognition from Standard", () => {
  it.each(["dropD", "doubleDropD", "dadgad", "openG", "openD", "halfStepDown"])(
    "recognizes %s",
    (id) => {
      expect(recognizeStrum(NOTES_BY_TUNING[id])).toBe(id);
    },
  );

  it("measures the low string of Drop D, which is out of Standard's range", () => {
    const samples = renderInRoom(createStrum(parseFrequencies(NOTES_BY_TUNING.dropD)));

    expect(detectStrums(samples).at(-1).stringsHz[0]).toBeCloseTo(73.42, 1);
  });

  it.each([
    ["C", "C3 E3 G3 C4 E4"],
    ["G", "G2 B2 D3 G3 B3 G4"],
    ["G with a fretted D4", "G2 B2 D3 G3 D4 G4"],
    ["D", "D3 A3 D4 F#4"],
    ["D over A", "A2 D3 A3 D4 F#4"],
    ["E", NOTES_BY_TUNING.openE],
    ["A over E", NOTES_BY_TUNING.openA],
  ])("recognizes no tuning for the chord %s", (_name, notes) => {
    expect(recognizeStrum(notes)).toBeNull();
  });

  it("recognizes no tuning when every string is 40 cents flat", () => {
    expect(recognizeStrum(NOTES_BY_TUNING.standard, Array(6).fill(-40))).toBeNull();
  });

  it("recognizes no tuning when the low string is omitted", () => {
    expect(recognizeStrum("A2 D3 G3 B3 E4")).toBeNull();
  });

  it("recognizes no tuning when one string of Drop D is 40 cents off", () => {
    expect(recognizeStrum(NOTES_BY_TUNING.dropD, [0, 0, 0, 40, 0, 0])).toBeNull();
  });
});

it("recognizes Standard from Drop D", () => {
  expect(recognizeStrum(NOTES_BY_TUNING.standard, [], createTunings(NOTES_BY_TUNING.dropD))).toBe(
    "standard",
  );
});
