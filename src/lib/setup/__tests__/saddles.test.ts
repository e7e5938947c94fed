import { measureResidualCents } from "@dev/guitar/saddleTrial";
import { createSimulatedGuitar } from "@dev/guitar/simulatedGuitar";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";

import { applySaddlePluck, INITIAL_SADDLE_CHECK, suggestSaddleMoveMm } from "../saddles";
import { createTestPluck } from "./createTestPluck";

function applyOffsets(...offsetsCents) {
  return offsetsCents.reduce(
    (check, cents) => applySaddlePluck(check, createTestPluck(220, cents), 220),
    INITIAL_SADDLE_CHECK,
  );
}

it.each([
  [0, 10, 3.7],
  [0, -10, -3.8],
  [10, 10, 0],
  [1, 3, 0],
  [0, -2.1, -0.8],
])(
  "suggests for a harmonic at %d and a fretted note at %d cents %d mm",
  (harmonicCents, frettedCents, expectedMm) => {
    expect(suggestSaddleMoveMm(648, { harmonicCents, frettedCents })).toBe(expectedMm);
  },
);

it("rejects a fretted note over 50 cents from the harmonic", () => {
  expect(applyOffsets(-20, 35)).toMatchObject({
    frettedCents: null,
    rejection: { reason: "wrongNote" },
  });
});

it("discards the harmonic when the open string is played after it", () => {
  expect(applyOffsets(0, -1200).harmonicCents).toBeNull();
});

describe.each([
  ["electric", 0],
  ["electric", 5],
  ["bass", 0],
])("from PCM of the %s guitar's string at index %d", (name, stringIndex) => {
  it.each([-5, 1.5])("leaves at most 1 cent of a saddle error of %d mm", (saddleErrorMm) => {
    const string = { ...createSimulatedGuitar(SAMPLE_GUITARS[name])[stringIndex], saddleErrorMm };

    expect(Math.abs(measureResidualCents(string))).toBeLessThanOrEqual(1);
  });
});
