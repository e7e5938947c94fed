import { getBaseFret, isFingeringPlayable, listFingerPositions, parseVoicing } from "../voicing";

it("reads one finger on several strings as a barre", () => {
  expect(listFingerPositions(parseVoicing("x13331", "012341"))[0]).toEqual({
    finger: 1,
    fret: 1,
    firstStringIndex: 1,
    lastStringIndex: 5,
  });
});

it.each([
  ["0000", 1],
  ["x24432", 1],
  ["x35553", 3],
  ["079900", 7],
])("starts the diagram of %s at fret %d", (frets, expectedFret) => {
  expect(getBaseFret(parseVoicing(frets, ""))).toBe(expectedFret);
});

it("accepts fingers above a barre", () => {
  expect(isFingeringPlayable(parseVoicing("133211", "134211"))).toBe(true);
});

it.each([
  ["a fret without a finger", "x32010", "032000"],
  ["a finger on an open string", "x32010", "043120"],
  ["one finger on two frets", "xx0231", "000221"],
  ["crossed fingers", "x32010", "012030"],
  ["an open string under a barre", "320003", "210002"],
  ["a muted string under a barre", "1x1211", "101211"],
])("rejects %s", (_description, frets, fingers) => {
  expect(isFingeringPlayable(parseVoicing(frets, fingers))).toBe(false);
});
