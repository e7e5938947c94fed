import { parseNote } from "@/lib/music/note";

import { INSTRUMENTS } from "..";
import { canBreakStrings, findOvertightStrings, getTranspositionRange } from "../pitchLimits";
import { getTuning } from "./getTuning";

it.each([
  ["guitar-standard", 1, false],
  ["guitar-standard", 2, true],
  ["guitar-open-e", 0, false],
  ["guitar-open-e", 1, true],
  ["guitar-c-standard", 4, false],
  ["guitar-nashville", 0, true],
  ["bass-5-high-c", 0, true],
  ["ukulele-d", 0, false],
  ["ukulele-low-g", 2, false],
  ["oud-turkish", 0, false],
])("reports the risk for %s moved by %d as %s", (tuningId, transposition, expected) => {
  expect(canBreakStrings(getTuning(tuningId), transposition)).toBe(expected);
});

it("reports no risk for any instrument's default tuning", () => {
  expect(INSTRUMENTS.filter(({ tunings }) => canBreakStrings(tunings[0]))).toEqual([]);
});

it("finds the one string that is an octave too high", () => {
  const notes = ["E2", "A2", "D3", "G3", "B4", "E4"].map(parseNote);

  expect(findOvertightStrings(getTuning("guitar-standard"), notes)).toEqual([4]);
});

it.each([
  ["guitar-standard", { minimum: -12, maximum: 5 }],
  ["bass-5-standard", { minimum: -1, maximum: 5 }],
  ["pedal-harp-c", { minimum: -2, maximum: 0 }],
])("limits the transposition of %s to %j", (tuningId, expectedRange) => {
  expect(getTranspositionRange(getTuning(tuningId))).toEqual(expectedRange);
});
