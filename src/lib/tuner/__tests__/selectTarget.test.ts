import fc from "fast-check";

import { shiftByCents } from "../../music/cents";
import { parseNote } from "../../music/note";
import { EQUAL_OFFSETS_CENTS } from "../../music/pitchSystem";
import { selectTarget } from "../selectTarget";
import { createTargetSet } from "../targets";

const targets = createTargetSet(["E2", "A2", "D3", "G3", "B3", "E4"].map(parseNote), {
  referenceHz: 440,
  centsOffsets: EQUAL_OFFSETS_CENTS,
  rootPitchClass: 0,
});
const unlocked = { targets, lockedStringIndex: null };

it("selects a string for every pitch within 190 cents of it", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...targets.strings),
      fc.integer({ min: -190, max: 190 }),
      (target, cents) => {
        expect(selectTarget(shiftByCents(target.frequencyHz, cents), unlocked)).toBe(target);
      },
    ),
    { seed: 1 },
  );
});

it("selects the chromatic note for a pitch over 250 cents from every string", () => {
  expect(selectTarget(440, unlocked)).toMatchObject({ note: parseNote("A4"), stringIndex: null });
});

it("selects the locked string although another one is nearer", () => {
  expect(selectTarget(110, { targets, lockedStringIndex: 0 })).toBe(targets.strings[0]);
});

it("keeps the previous string just past the midpoint to the next", () => {
  const gString = targets.strings[3];

  expect(selectTarget(shiftByCents(gString.frequencyHz, 202), unlocked, gString)).toBe(gString);
});
