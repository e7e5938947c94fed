import { calculateNoteHz, parseNote } from "../note";

it.each([
  ["E2", { midi: 40 }],
  ["F#3", { midi: 54, spelling: "sharp" }],
  ["Bb0", { midi: 22, spelling: "flat" }],
])("parses %s", (text, expectedNote) => {
  expect(parseNote(text)).toEqual(expectedNote);
});

it("names the text that is not a note", () => {
  expect(() => parseNote("H2")).toThrow('"H2"');
});

it("returns 82.41 Hz for E2 at a 440 Hz reference", () => {
  expect(calculateNoteHz(40, 440)).toBeCloseTo(82.41, 2);
});
