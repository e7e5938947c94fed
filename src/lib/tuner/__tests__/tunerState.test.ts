import { shiftByCents } from "../../music/cents";
import { parseNote } from "../../music/note";
import { EQUAL_OFFSETS_CENTS } from "../../music/pitchSystem";
import { createTargetSet } from "../targets";
import { advanceTunerState, INITIAL_TUNER_STATE, isStringTooTight } from "../tunerState";

const FRAME_MS = 20;
const options = {
  targets: createTargetSet([parseNote("A2")], {
    referenceHz: 440,
    centsOffsets: EQUAL_OFFSETS_CENTS,
    rootPitchClass: 0,
  }),
  lockedStringIndex: null,
  toleranceCents: 2,
};

/** Runs `[cents, durationMs]` segments around A2, where null cents is silence. */
function runSegments(...segments) {
  return segments
    .flatMap(([cents, durationMs]) => Array.from({ length: durationMs / FRAME_MS }, () => cents))
    .map((cents) => ({
      frequencyHz: cents === null ? null : shiftByCents(110, cents),
      noteAgeMs: 1000,
      mayBeChordRoot: false,
      durationMs: FRAME_MS,
    }))
    .reduce((state, frame) => advanceTunerState(state, frame, options), INITIAL_TUNER_STATE);
}

function repeatSegments(count, ...segments) {
  return Array.from({ length: count }, () => segments).flat();
}

it.each([
  [-2.1, "up"],
  [-1.9, "inTune"],
  [1.9, "inTune"],
  [2.1, "down"],
])("gives %d cents the direction %s", (cents, expectedDirection) => {
  expect(runSegments([cents, 20]).reading.direction).toBe(expectedDirection);
});

it("stays in tune through a single-frame spike", () => {
  expect(runSegments([1, 200], [2.5, 20]).reading.direction).toBe("inTune");
});

it("leaves in tune when the offset lasts", () => {
  expect(runSegments([1, 200], [2.5, 200]).reading.direction).toBe("down");
});

it("marks a string as tuned after 400 ms in tune", () => {
  expect(runSegments([0, 400]).tunedStringIndexes).toEqual([0]);
});

it("does not mark a string that only passes through the target", () => {
  expect(runSegments([-10, 400], [0, 200], [10, 200]).tunedStringIndexes).toEqual([]);
});

it("keeps the mark through the sharp attack of a new pluck", () => {
  expect(runSegments([0, 400], [null, 1000], [7, 300]).tunedStringIndexes).toEqual([0]);
});

it("removes the mark from a string that stays out of tune", () => {
  expect(runSegments([0, 400], [7, 600]).tunedStringIndexes).toEqual([]);
});

it("holds the reading through a 100 ms dropout", () => {
  expect(runSegments([5, 100], [null, 100]).reading.cents).toBeCloseTo(5);
});

it("clears the reading after 300 ms of silence", () => {
  expect(runSegments([5, 100], [null, 300]).reading).toBeNull();
});

it("marks a string whose reading spikes every 200 ms", () => {
  const segments = repeatSegments(3, [1, 180], [2.5, 20]);

  expect(runSegments(...segments).tunedStringIndexes).toEqual([0]);
});

it("does not mark a string that is mostly outside the tolerance", () => {
  const segments = repeatSegments(30, [1.9, 20], [3, 100]);

  expect(runSegments(...segments).tunedStringIndexes).toEqual([]);
});

it("keeps the mark through one large spike during a small offset", () => {
  expect(runSegments([0, 400], [3, 600], [7, 20]).tunedStringIndexes).toEqual([0]);
});

it("keeps the string when its pitch crosses the 250 cent limit by 1 cent", () => {
  expect(runSegments([249, 20], [251, 20]).reading.target.stringIndex).toBe(0);
});

it("does not report an unlocked string as too tight", () => {
  expect(isStringTooTight(runSegments([249, 20], [251, 20]).reading)).toBe(false);
});

it("ignores a lockedStringIndex that the tuning does not have", () => {
  const frame = { frequencyHz: 110, noteAgeMs: 1000, mayBeChordRoot: false, durationMs: FRAME_MS };

  const state = advanceTunerState(INITIAL_TUNER_STATE, frame, { ...options, lockedStringIndex: 5 });

  expect(state.reading.target.stringIndex).toBe(0);
});

describe("100 ms into a note on a locked string", () => {
  function getReading(frequencyHz) {
    const frame = { frequencyHz, noteAgeMs: 100, mayBeChordRoot: false, durationMs: FRAME_MS };
    return advanceTunerState(INITIAL_TUNER_STATE, frame, { ...options, lockedStringIndex: 0 })
      .reading;
  }

  it("withholds a reading an octave too high", () => {
    expect(getReading(220)).toBeNull();
  });

  it("shows a reading near the target", () => {
    expect(getReading(111).direction).toBe("down");
  });
});
