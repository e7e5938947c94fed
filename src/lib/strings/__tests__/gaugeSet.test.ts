import fc from "fast-check";

import { getTuning } from "@/data/instruments/__tests__/getTuning";
import { parseNote } from "@/lib/music/note";

import { packStrings } from "../gauge";
import { formatGaugeSet, parseGaugeSet } from "../gaugeSet";

function createContext(tuningId = "guitar-standard", kind = {}) {
  const tuning = getTuning(tuningId);
  return {
    type: "guitar",
    stringMaterial: "nickel",
    ...kind,
    tuning,
    notes: tuning.notes.map(parseNote),
  };
}

const ELECTRIC = createContext();

function parseStrings(text, context = ELECTRIC) {
  return packStrings(parseGaugeSet(text, context).strings);
}

describe("parseGaugeSet", () => {
  it.each([
    "10 13 17 26 36 46",
    "46 36 26 17 13 10",
    ".010 .013 .017 .026 .036 .046",
    "0,010 0,013 0,017 0,026 0,036 0,046",
    "0,010, 0,013, 0,017, 0,026, 0,036, 0,046",
    "0,010,0,013,0,017,0,026,0,036,0,046",
    ".010,.013,.017,.026,.036,.046",
    "10,13,17,26w,36,46",
    "10, 13, 17, 26W, 36, 46.",
    "010-013-017-026-036-046",
    "10–13–17p–26w–36–46",
    "10/13/17/26/36/46",
    " 10\t13\n17\u00a026 ; 36  46 ",
    "１０ １３ １７ ２６ ３６ ４６",
    ".010” .013” .017” .026” .036” .046”",
    "PL010 PL013 PL017 NW026 NW036 NW046",
    "0.254 mm 0,330mm 17 26 w 36 46",
  ])("reads %j as a 10–46 set", (text) => {
    expect(parseStrings(text)).toEqual({
      gauges: [0.046, 0.036, 0.026, 0.017, 0.013, 0.01],
      woundStrings: [true, true, true, false, false, false],
    });
  });

  it.each(["10.5", "10,5", ".0105", "0105"])("reads %j as a half gauge", (text) => {
    expect(parseStrings(`${text} 13 17 26 36 46`).gauges[5]).toBe(0.0105);
  });

  it("reads the comma before a last one-digit gauge as a separator", () => {
    expect(parseStrings("42,32,24,16,11,9").gauges.slice(4)).toEqual([0.011, 0.009]);
  });

  it.each([
    ["18w", true],
    ["22p", false],
  ])("keeps the construction that %s names", (text, isWound) => {
    expect(parseStrings(`11 15 ${text} 30 42 54`).woundStrings[3]).toBe(isWound);
  });

  it("keeps a nylon fourth string thinner than the third, and wound", () => {
    const context = createContext("guitar-standard", { stringMaterial: "nylon" });

    expect(parseStrings("28 32 40 29 35 43", context)).toEqual({
      gauges: [0.043, 0.035, 0.029, 0.04, 0.032, 0.028],
      woundStrings: [true, true, true, false, false, false],
    });
  });

  it.each(["10/10 14/14 23/8 30/12 39/18 47/27", "10 10 14 14 8 23 12 30 18 39 27 47"])(
    "gives the octave strings of %j the thin gauges",
    (text) => {
      const { gauges } = parseStrings(text, createContext("guitar-12-standard"));

      expect(gauges.slice(0, 8)).toEqual([0.027, 0.047, 0.018, 0.039, 0.012, 0.03, 0.008, 0.023]);
    },
  );

  it("reads .100 as a bass gauge", () => {
    const context = createContext("bass-standard", { type: "bass" });

    expect(parseStrings(".045 .065 .080 .100", context).gauges[0]).toBe(0.1);
  });

  it.each([
    ["", { status: "wrongCount", count: 0 }],
    ["9,5 12 16 24 34", { status: "wrongCount", count: 5 }],
    ["10-46", { status: "wrongCount", count: 2 }],
    ["10 13 17 26 36 46 59", { status: "wrongCount", count: 7 }],
    ["10 13 17 26 36 heavy", { status: "notAGauge", text: "heavy" }],
    ["1e1 13 17 26 36 46", { status: "notAGauge", text: "1e1" }],
    ["10 13 17 26 36 .46", { status: "ambiguousUnit", text: ".46" }],
    [".10 13 17 26 36 46", { status: "outOfRange", text: ".10" }],
    ["10 13 17 26 36 460", { status: "outOfRange", text: "460" }],
  ])("rejects %j with its cause", (text, error) => {
    expect(parseGaugeSet(text, ELECTRIC)).toMatchObject(error);
  });

  it("returns an error or one string per note for any text", () => {
    const anyText = fc.string({ unit: fc.constantFrom(..."0123469 ,.-wp"), maxLength: 30 });

    fc.assert(
      fc.property(anyText, (text) => {
        const result = parseGaugeSet(text, ELECTRIC);
        expect(result.status !== "parsed" || result.strings.length === 6).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it("reads back any formatted set, in either order", () => {
    const anyString = fc.record({
      gaugeInch: fc.integer({ min: 70, max: 800 }).map((value) => value / 10_000),
      isWound: fc.boolean(),
    });
    const anySet = fc
      .uniqueArray(anyString, {
        minLength: 6,
        maxLength: 6,
        selector: (string) => string.gaugeInch,
      })
      .map((strings) => strings.toSorted((first, second) => second.gaugeInch - first.gaugeInch));

    fc.assert(
      fc.property(anySet, fc.boolean(), (strings, isReversed) => {
        const tokens = formatGaugeSet(strings, ELECTRIC).split(" ");
        const text = (isReversed ? tokens.toReversed() : tokens).join(" ");
        expect(parseGaugeSet(text, ELECTRIC).strings).toEqual(strings);
      }),
      { seed: 1 },
    );
  });
});
