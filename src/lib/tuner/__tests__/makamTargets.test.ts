import fc from "fast-check";

import { AHENKS, ARABIC_REFERENCE_STEP, getPerde, MAKAMS } from "@/data/makams";
import { TURKISH_MAKAMS } from "@/data/makams/turkish";

import { calculateCents } from "../../music/cents";
import { CENTS_PER_COMMA } from "../../music/makam";
import { parseNote } from "../../music/note";
import { createMakamTargetSet } from "../makamTargets";
import { selectTarget } from "../selectTarget";

function createTargets(makamId, notes = [], referenceStep = AHENKS.bolahenk.referenceStep) {
  const makam = MAKAMS.find(({ id }) => id === makamId);
  return createMakamTargetSet(notes.map(parseNote), { makam, referenceHz: 440, referenceStep });
}

function findTarget(frequencyHz, targets, lockedStringIndex = null) {
  return selectTarget(frequencyHz, { targets, lockedStringIndex });
}

it.each([
  [440, "nevâ"],
  [293.34, "rast"],
  [366.38, "segâh"],
])("has %d Hz as %s in Bolahenk", (frequencyHz, expectedName) => {
  const target = findTarget(frequencyHz, createTargets("turkish-rast"));

  expect(getPerde(target.degree.step).name).toBe(expectedName);
  expect(target.frequencyHz).toBeCloseTo(frequencyHz, 2);
});

it("moves a string to the degree that it lies on", () => {
  const target = findTarget(370, createTargets("turkish-rast", ["F#4"]));

  expect(target).toMatchObject({ stringIndex: 0, frequencyHz: expect.closeTo(366.38, 2) });
});

it("prefers the nearest degree to a string a whole tone away", () => {
  const target = findTarget(330, createTargets("turkish-rast", ["D4"]));

  expect(getPerde(target.degree.step).name).toBe("dügâh");
});

describe("an E string in Bayati, whose E is half-flat", () => {
  const targets = createTargets("arabic-bayati", ["E4"], ARABIC_REFERENCE_STEP);

  it("is no target while unlocked", () => {
    expect(findTarget(328, targets).stringIndex).toBeNull();
  });

  it("keeps its own pitch while locked", () => {
    expect(findTarget(328, targets, 0).frequencyHz).toBeCloseTo(329.63, 2);
  });
});

it("has şehnaz below the octave of Sabâ's karar", () => {
  expect(getPerde(findTarget(626, createTargets("turkish-saba")).degree.step).name).toBe("şehnaz");
});

it("has a degree within half the widest interval of any detectable pitch", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TURKISH_MAKAMS),
      fc.constantFrom(...Object.values(AHENKS)),
      fc.integer({ min: 28, max: 3300 }),
      (makam, { referenceStep }, frequencyHz) => {
        const target = findTarget(frequencyHz, createTargets(makam.id, [], referenceStep));
        const distanceCents = Math.abs(calculateCents(frequencyHz, target.frequencyHz));
        expect(distanceCents).toBeLessThanOrEqual(6.5 * CENTS_PER_COMMA);
      },
    ),
    { seed: 1 },
  );
});
