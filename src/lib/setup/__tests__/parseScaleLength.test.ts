import { parseScaleLength } from "../parseScaleLength";

it.each([
  ['25.5"', 647.7],
  ["25,5", 647.7],
  ["25 1/2", 647.7],
  [" 648 ", 648],
  ["648mm", 648],
  ["65", 650],
  ["34", 863.6],
  ["34 cm", 340],
  ["1,050", 1050],
  ["1.050,5", 1050.5],
  ["1\u00a0050 mm", 1050],
])("reads %j as %d mm", (text, expectedMm) => {
  expect(parseScaleLength(text).lengthMm).toBeCloseTo(expectedMm);
});

it.each([
  ["", "empty"],
  ["long", "notALength"],
  ["2 ft", "unknownUnit"],
  ["255", "outOfRange"],
  ["25.5 mm", "outOfRange"],
  ["-648", "outOfRange"],
])("rejects %j as %s", (text, status) => {
  expect(parseScaleLength(text).status).toBe(status);
});
