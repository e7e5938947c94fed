import { shiftByCents } from "../../music/cents";
import { parseNote } from "../../music/note";
import { createTargetSet } from "../targets";
import { advanceTunerState, INITIAL_TUNER_STATE } from "../tunerState";

const FRAME_MS = 20;
const options = {
  targets: createTargetSet([parseNote("A2")], 440),
  lockedStringIndex: null,
  toleranceCents: 2,
};

/** Runs `[cents, durationMs]` segments around A2, where null cents is silence. */
function runSegments(...segments) {
  return segments
    .flatMap(([cents, durationMs]) => Array.from({ length: durationMs / FRAME_MS }, () => cents))
    .map((cents) => ({
      frequencyHz: cents === null ? null : shiftByCents(110, cents),
      durationMs: FRAME_MS,
    }))
    .reduce((state, frame) => advanceTunerState(state, frame, options), INITIAL_TUNER_STATE);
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
