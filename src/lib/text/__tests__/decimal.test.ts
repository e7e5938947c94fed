import fc from "fast-check";

import { formatDecimal, formatSignedDecimal, parseDecimal } from "../decimal";

it.each([
  ["25,5", 25.5],
  [".046", 0.046],
  [" 648 ", 648],
  ["12.", 12],
  ["−0,1", -0.1],
  ["\u00a0４４０", 440],
])("parses %j as %d", (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: "parsed", value });
});

it.each(["abc", "1,2,3", "1.2,3", "1 2", "1e3", "0x10", "."])("rejects %j", (text) => {
  expect(parseDecimal(text)).toEqual({ status: "notANumber" });
});

it("reports whitespace as empty", () => {
  expect(parseDecimal("  ")).toEqual({ status: "empty" });
});

it("parses every number that it formats", () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(".", ","), (hundredths, separator) => {
      const text = formatSignedDecimal(hundredths / 100, 2, separator);

      expect(parseDecimal(text)).toEqual({ status: "parsed", value: hundredths / 100 });
    }),
    { seed: 1 },
  );
});

it("formats a negative value with a typographic minus", () => {
  expect(formatDecimal(-3.25, 2, ",")).toBe("−3,25");
});

it.each([0.4, -0.4])("gives %d no sign when it rounds to zero", (value) => {
  expect(formatSignedDecimal(value, 0, ".")).toBe("0");
});
