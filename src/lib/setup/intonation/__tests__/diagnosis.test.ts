import { createRange } from "@/lib/math";
import { measureFalsePositiveRate, runFaultyGuitarTrial } from "@dev/guitar/diagnosisTrial";

import { diagnoseCell, listFixes } from "../diagnosis";
import { getVerdict } from "../map";

const DEAD = null;
const HIGH_NUT = { 1: 12, 2: 8, 3: 6, 4: 4 };

/** A string whose saddle makes fret 12 `saddleCents` off, except at the frets of `centsByFret`. */
function createString(centsByFret = {}, saddleCents = 0) {
  const cells = createRange(0, 23).map((fret) => ({
    cents: fret in centsByFret ? centsByFret[fret] : saddleCents * (2 ** (fret / 12) - 1),
    sustainMs: 1100,
  }));
  return { openMidi: 40, cells };
}

function diagnoseFret(string, fret) {
  return diagnoseCell("profile", [string], { stringIndex: 0, fret });
}

it.each([
  [-5, "ok"],
  [5.4, "ok"],
  [6, "minor"],
  [-15, "minor"],
  [16, "bad"],
  [DEAD, "dead"],
])("classifies %p cents as %s", (cents, expectedVerdict) => {
  expect(getVerdict(cents)).toBe(expectedVerdict);
});

it("returns a cell's result", () => {
  expect(diagnoseFret(createString({}, 10), 12)).toMatchObject({
    profileId: "profile",
    string: 0,
    fret: 12,
    cents: 10,
    sustainMs: 1100,
    verdict: "minor",
    cause: "saddle",
  });
});

it.each([
  ["a flat trend", createString({}, -8), 17, "saddle"],
  ["a trend that is within 5 cents at fret 12", createString({}, 4), 22, null],
  ["a sharp 12th fret on a trend, between green ones", createString({ 12: 6 }, 4.5), 12, "saddle"],
  ["a sharp 12th fret without a trend", createString({ 12: 10 }), 12, "saddle"],
  ["offsets that fade from fret 1", createString(HIGH_NUT), 2, "high_nut"],
  ["a sharp first fret alone", createString({ 1: 8 }), 1, "high_nut"],
  ["a fret that stands out of a saddle trend", createString({ 15: 24 }, 10), 15, "lifted_fret"],
  ["a dead note", createString({ 6: DEAD }), 6, "lifted_fret"],
  ["three dead notes in a row", createString({ 1: DEAD, 2: DEAD, 3: DEAD }), 2, null],
  ["an isolated flat note", createString({ 6: -9 }), 6, null],
])("finds the cause of %s", (_name, string, fret, expectedCause) => {
  expect(diagnoseFret(string, fret).cause).toBe(expectedCause);
});

it.each([
  [{ 6: DEAD }, 7],
  [{ 6: 100 }, 7],
  [{ 5: DEAD, 6: 100 }, 7],
  [{ 6: 9 }, 6],
  [{ 12: 100 }, 13],
  [{ 22: DEAD }, 22],
])("names one lifted fret for %j: %d", (centsByFret, fret) => {
  expect(listFixes([createString(centsByFret)])).toEqual([
    { kind: "lifted_fret", fret, stringIndexes: [0] },
  ]);
});

it("names the fret above three dead notes in a row", () => {
  expect(listFixes([createString({ 1: DEAD, 2: DEAD, 3: DEAD })])).toEqual([
    { kind: "dead_range", fret: 4, stringIndexes: [0] },
  ]);
});

it.each([
  ["stands out from its neighbours", createString({ 12: 10 }), true],
  ["follows a trend", createString({}, 10), false],
])("lists only the saddle for a sharp 12th fret that %s", (_name, string, isIsolated) => {
  expect(listFixes([string])).toEqual([
    { kind: "saddle", stringIndex: 0, offsetCents: 10, isIsolated },
  ]);
});

it("lists a fret once for all the strings that it chokes", () => {
  const string = createString({ 6: DEAD });

  expect(listFixes([string, string])).toEqual([
    { kind: "lifted_fret", fret: 7, stringIndexes: [0, 1] },
  ]);
});

it("lists frets, then the nut, then saddles", () => {
  const fixes = listFixes([
    createString({}, 10),
    createString(HIGH_NUT),
    createString({ 6: DEAD }),
  ]);

  expect(fixes.map((fix) => fix.kind)).toEqual(["lifted_fret", "high_nut", "saddle"]);
});

describe("on 200 seeded guitars with 1 cent of playing noise", () => {
  it("finds at least 95 % of the clear faults of each cause", () => {
    const detectionRates = runFaultyGuitarTrial().map(
      ({ foundCount, faultCount }) => foundCount / faultCount,
    );

    expect(Math.min(...detectionRates)).toBeGreaterThanOrEqual(0.95);
  });

  it("reports a fault on at most 2 % of healthy guitars", () => {
    expect(measureFalsePositiveRate()).toBeLessThanOrEqual(0.02);
  });
});
