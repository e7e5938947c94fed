import fc from "fast-check";

import { formatLengthValue } from "../format";
import { parseLength } from "../parseLength";

const RANGE = { minimumMm: -1, maximumMm: 1000 };

it.each([
  [0.4, "small", "metric", "0.40"],
  [2.1, "small", "metric", "2.1"],
  [1.55, "small", "metric", "1.55"],
  [-0.05, "small", "imperial", "−0.002"],
  [648, "scale", "metric", "648"],
  [647.7, "scale", "imperial", "25.5"],
  [625.475, "scale", "imperial", "24.625"],
])("formats %d mm (%s, %s) as %s", (lengthMm, kind, system, expected) => {
  expect(formatLengthValue(lengthMm, kind, { system, separator: "." })).toBe(expected);
});

it.each([
  ["0,25", "metric", 0.25],
  [".010", "imperial", 0.254],
  ['.010"', "metric", 0.254],
  [".010”", "metric", 0.254],
  [".010″", "metric", 0.254],
  ["10 thou", "metric", 0.254],
  [" 2  MM ", "imperial", 2],
  ["64,8cm", "imperial", 648],
  ["25,5 İNÇ", "metric", 647.7],
  ["4/64", "metric", 1.5875],
  ["−1/64", "metric", -0.396875],
  ["1/2 mm", "imperial", 0.5],
  ["25 1/2", "metric", 647.7],
  ["24-3/4 in.", "metric", 628.65],
  ["25½", "imperial", 647.7],
])("parses %s (%s) as %d mm", (text, system, expectedMm) => {
  expect(parseLength(text, system, RANGE)).toEqual({
    status: "parsed",
    lengthMm: expect.closeTo(expectedMm, 6),
  });
});

it.each([
  ["  ", "empty"],
  ["mm", "notALength"],
  ["1.2.3", "notALength"],
  ["4/0", "notALength"],
  ["251/2", "notALength"],
  ["2 ft", "unknownUnit"],
  ["-2", "tooSmall"],
  ["1000.01", "tooLarge"],
])("rejects %j as %s", (text, expectedStatus) => {
  expect(parseLength(text, "metric", RANGE).status).toBe(expectedStatus);
});

it("accepts any limit that is typed as it is shown", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.constantFrom("metric", "imperial"), (hundredths, system) => {
      const lengthMm = hundredths / 100;
      const text = formatLengthValue(lengthMm, "small", { system, separator: "," });

      expect(parseLength(text, system, { minimumMm: lengthMm, maximumMm: lengthMm })).toEqual({
        status: "parsed",
        lengthMm,
      });
    }),
    { seed: 1 },
  );
});
