import fc from "fast-check";

import { parseNote } from "@/lib/music/note";
import { calculateOffsetCents, calculatePitchHz, PITCH_CLASSES } from "@/lib/music/pitchSystem";

import { TEMPERAMENT_IDS, TEMPERAMENT_OFFSETS_CENTS } from "../temperaments";

function createPitchSystem(temperamentId, rootPitchClass = 0, referenceHz = 440) {
  return { referenceHz, centsOffsets: TEMPERAMENT_OFFSETS_CENTS[temperamentId], rootPitchClass };
}

// Cents from equal temperament for C to B, with A at 0. They agree with the Scala archive.
it.each([
  ["just", "15.64 27.37 19.55 31.28 1.96 13.69 5.87 17.60 29.33 0 33.24 3.91"],
  ["pythagorean", "-5.87 7.82 -1.96 -11.73 1.96 -7.82 5.87 -3.91 9.78 0 -9.78 3.91"],
  ["quarterCommaMeantone", "10.26 -13.69 3.42 20.53 -3.42 13.69 -10.26 6.84 -17.11 0 17.11 -6.84"],
  ["sixthCommaMeantone", "4.89 -6.52 1.63 9.78 -1.63 6.52 -4.89 3.26 -8.15 0 8.15 -3.26"],
  ["werckmeister3", "11.73 1.96 3.91 5.87 1.96 9.78 0 7.82 3.91 0 7.82 3.91"],
  ["kirnberger3", "10.26 0.49 3.42 4.40 -3.42 8.31 0.49 6.84 2.44 0 6.35 -1.47"],
  ["vallotti", "5.87 0 1.96 3.91 -1.96 7.82 -1.96 3.91 1.96 0 5.87 -3.91"],
  ["young2", "5.87 -3.91 1.96 0 -1.96 3.91 -5.87 3.91 -1.96 0 1.96 -3.91"],
  ["kellner", "8.21 -1.56 2.74 2.35 -2.74 6.26 -3.52 5.47 0.39 0 4.30 -0.78"],
  ["neidhardtVillage", "5.87 0 1.96 1.96 -1.96 3.91 -1.96 3.91 1.96 0 1.96 -1.96"],
  ["neidhardtSmallCity", "5.87 1.96 1.96 3.91 0 5.87 1.96 3.91 1.96 0 5.87 1.96"],
])("derives the offsets of %s on C", (temperamentId, expectedRow) => {
  const pitchSystem = createPitchSystem(temperamentId);

  const offsetsCents = PITCH_CLASSES.map((midi) => calculateOffsetCents(midi, pitchSystem));

  expect(offsetsCents).toEqual(
    expectedRow.split(" ").map((cents) => expect.closeTo(Number(cents), 2)),
  );
});

it("makes F♯ a pure major third above D in just intonation on D", () => {
  const [rootHz, thirdHz] = ["D4", "F#4"].map((note) =>
    calculatePitchHz(parseNote(note).midi, createPitchSystem("just", 2)),
  );

  expect(thirdHz / rootHz).toBeCloseTo(5 / 4, 9);
});

it("keeps A4 at the reference for every temperament and root", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TEMPERAMENT_IDS),
      fc.constantFrom(...PITCH_CLASSES),
      fc.integer({ min: 415, max: 450 }),
      (temperamentId, rootPitchClass, referenceHz) => {
        const pitchSystem = createPitchSystem(temperamentId, rootPitchClass, referenceHz);
        expect(calculatePitchHz(parseNote("A4").midi, pitchSystem)).toBe(referenceHz);
      },
    ),
    { seed: 1 },
  );
});
