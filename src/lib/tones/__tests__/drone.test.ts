import fc from "fast-check";

import { TEMPERAMENT_OFFSETS_CENTS } from "@/data/temperaments";
import { VOICES } from "@/data/voices";
import { EQUAL_OFFSETS_CENTS } from "@/lib/music/pitchSystem";

import { calculateRootRange, createDroneTones, DRONE_TYPES } from "../drone";
import { transposeIntoRange } from "../voice";

const EQUAL = { referenceHz: 440, centsOffsets: EQUAL_OFFSETS_CENTS, rootPitchClass: 0 };

test.each([
  ["single", "tempered", [220]],
  ["octave", "tempered", [220, 440]],
  ["fifth", "tempered", [220, 329.628]],
  ["fifth", "pure", [220, 330]],
  ["major", "tempered", [220, 277.183, 329.628]],
  ["major", "pure", [220, 275, 330]],
  ["minor", "tempered", [220, 261.626, 329.628]],
  ["minor", "pure", [220, 264, 330]],
])("a %s drone on A3 with %s intervals sounds %j Hz", (type, intervalTuning, expectedHz) => {
  const tones = createDroneTones({ rootMidi: 57, type, intervalTuning }, EQUAL);

  expect(tones.map((tone) => tone.frequencyHz)).toEqual(
    expectedHz.map((hz) => expect.closeTo(hz, 2)),
  );
});

test("tempered intervals follow the temperament", () => {
  const [root, third] = createDroneTones(
    { rootMidi: 60, type: "major", intervalTuning: "tempered" },
    { ...EQUAL, centsOffsets: TEMPERAMENT_OFFSETS_CENTS.pythagorean },
  );

  expect(third.frequencyHz / root.frequencyHz).toBeCloseTo(81 / 64, 6);
});

test("any note has an octave in which the voice can play the whole drone", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(VOICES)),
      fc.constantFrom(...DRONE_TYPES),
      fc.integer({ min: 0, max: 127 }),
      ({ range }, type, midi) => {
        const rootMidi = transposeIntoRange(midi, calculateRootRange(range, type));
        const tones = createDroneTones({ rootMidi, type, intervalTuning: "pure" }, EQUAL);

        expect(rootMidi % 12).toBe(midi % 12);
        expect(rootMidi).toBeGreaterThanOrEqual(range.lowestMidi);
        expect(tones.at(-1).midi).toBeLessThanOrEqual(range.highestMidi);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
