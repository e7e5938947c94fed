import fc from "fast-check";

import { parseInteger } from "../parseInteger";
import { parseTimeSignature } from "../parseTimeSignature";
import { BPM_RANGE } from "../tempo";
import { BEAT_UNITS, createTimeSignature, formatTimeSignature } from "../timeSignature";

describe("parseInteger", () => {
  it.each(["120", " 120 ", "120 bpm", "120BPM", "bpm 120", "♩ = 120", "120,0", "１２０"])(
    "parses %j as 120",
    (text) => {
      expect(parseInteger(text, BPM_RANGE)).toEqual({ status: "parsed", value: 120 });
    },
  );

  it.each([
    [" ", "empty"],
    ["fast", "notANumber"],
    ["1 20", "notANumber"],
    ["92,5", "notAnInteger"],
    ["19", "outOfRange"],
    ["301", "outOfRange"],
  ])("rejects %j as %s", (text, status) => {
    expect(parseInteger(text, BPM_RANGE)).toEqual({ status });
  });
});

describe("parseTimeSignature", () => {
  it.each([
    "2+2+2+3",
    "2+2+2+3/8",
    " 2 + 2 + 2 + 3 / 8 ",
    "(2+2+2+3)/8",
    "2 2 2 3",
    "2-2-2-3",
    "2, 2, 2, 3",
    "9/8 (2+2+2+3)",
    "2/8 + 2/8 + 2/8 + 3/8",
  ])("parses %j as an additive 9/8", (text) => {
    expect(parseTimeSignature(text).signature).toEqual({ beats: 9, unit: 8, groups: [2, 2, 2, 3] });
  });

  it.each([
    ["¾", [3], 4],
    ["5", [5], 4],
    ["7:8", [7], 8],
    ["12/8", [3, 3, 3, 3], 8],
    ["3+2/4", [3, 2], 4],
  ])("parses %j as groups %j of unit %d", (text, groups, unit) => {
    expect(parseTimeSignature(text).signature).toMatchObject({ groups, unit });
  });

  it.each([
    ["", "invalidSyntax"],
    ["waltz", "invalidSyntax"],
    ["2++3", "invalidSyntax"],
    ["2.5/4", "invalidSyntax"],
    ["2,5/4", "invalidSyntax"],
    ["3/4+3/8", "invalidSyntax"],
    ["3 4", "ambiguous"],
    ["6-8", "ambiguous"],
    ["7/9", "invalidUnit"],
    ["17/8", "invalidBeatCount"],
    ["2+0+3", "invalidBeatCount"],
    ["7/8 (2+2+2)", "sumMismatch"],
  ])("rejects %j as %s", (text, status) => {
    expect(parseTimeSignature(text)).toEqual({ status });
  });

  it("parses every formatted signature back to itself", () => {
    const groupsArbitrary = fc.array(fc.integer({ min: 1, max: 4 }), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(groupsArbitrary, fc.constantFrom(...BEAT_UNITS), (groups, unit) => {
        const signature = createTimeSignature(groups, unit);
        expect(parseTimeSignature(formatTimeSignature(signature)).signature).toEqual(signature);
      }),
      { seed: 1 },
    );
  });
});
