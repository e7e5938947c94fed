import { createRange } from "@/lib/math";

import { createNoteSelector } from "../noteSelector";

const createMatch = (fundamentalHz, score) => ({ fundamentalHz, score });

/** Returns how many repetitions of `frame` select its candidate, or undefined if 20 do not. */
function countFramesUntilSelection(frame) {
  const selector = createNoteSelector();
  return createRange(1, 21).find(
    () => selector.selectNote({ current: null, phase: "sustain", ...frame }) !== null,
  );
}

it("selects a decisive candidate in the first frame of an attack", () => {
  expect(countFramesUntilSelection({ candidate: createMatch(110, 0.9), phase: "onset" })).toBe(1);
});

it("confirms a weaker candidate in a second frame", () => {
  expect(countFramesUntilSelection({ candidate: createMatch(110, 0.6), phase: "onset" })).toBe(2);
});

it("selects the current pitch again after an onset", () => {
  const match = createMatch(110, 0.9);
  expect(countFramesUntilSelection({ candidate: match, current: match, phase: "onset" })).toBe(1);
});

it("needs four frames for the current note's octave after an onset", () => {
  const frame = {
    candidate: createMatch(220, 0.9),
    current: createMatch(110, 0.8),
    phase: "onset",
  };
  expect(countFramesUntilSelection(frame)).toBe(4);
});

it("needs four frames without an attack", () => {
  expect(countFramesUntilSelection({ candidate: createMatch(110, 0.9) })).toBe(4);
});

it.each([
  ["a low score", { candidate: createMatch(110, 0.3) }],
  ["the current note", { candidate: createMatch(111, 1), current: createMatch(110, 0.5) }],
  ["a slightly better octave", { candidate: createMatch(220, 1), current: createMatch(110, 0.7) }],
])("does not select %s", (_, frame) => {
  expect(countFramesUntilSelection(frame)).toBeUndefined();
});

it("does not select alternating candidates", () => {
  const selector = createNoteSelector();
  const selections = [110, 147, 110].map((fundamentalHz) =>
    selector.selectNote({
      candidate: createMatch(fundamentalHz, 0.6),
      current: null,
      phase: "onset",
    }),
  );
  expect(selections).toEqual([null, null, null]);
});
