import { createRange } from "@/lib/math";
import { calculateStepHz, listDegrees, STEPS_PER_OCTAVE, transposeMaqam } from "@/lib/music/makam";
import { calculateNearestMidi, parseNote } from "@/lib/music/note";
import { spellNote } from "@/lib/music/noteName";

import { AHENKS, getPerde, MAKAMS, PERDE_STEPS } from "..";
import { ARABIC_MAQAMS } from "../arabic";
import { TURKISH_MAKAMS } from "../turkish";

function getMakam(makamId) {
  return MAKAMS.find(({ id }) => id === makamId);
}

/** Returns each degree as its letter and its accidental in steps: `B-1`. */
function formatSpelling(makam) {
  const names = listDegrees(makam).map(({ naturalMidi, accidentalSteps }) => {
    const { base } = spellNote({ midi: naturalMidi }, { system: "letters" });
    return base + (accidentalSteps || "");
  });
  return names.join(" ");
}

it("has 25 Turkish makams and 15 Arabic maqams", () => {
  expect([TURKISH_MAKAMS.length, ARABIC_MAQAMS.length]).toEqual([25, 15]);
});

it("closes every scale at the octave, except Sabâ and Saba", () => {
  const openScales = MAKAMS.filter(
    (makam) =>
      listDegrees(makam).at(-1).step - makam.tonicStep !== STEPS_PER_OCTAVE[makam.tradition],
  );

  expect(openScales.map(({ id }) => id)).toEqual(["turkish-saba", "arabic-saba"]);
});

it.each(TURKISH_MAKAMS)("has a named perde for each degree of $name", (makam) => {
  for (const { step } of listDegrees(makam)) {
    expect(getPerde(step).octaveOffset).toBe(0);
  }
});

it.each(TURKISH_MAKAMS)("has an accidental for each degree of $name", (makam) => {
  for (const { accidentalSteps } of listDegrees(makam)) {
    expect([0, 1, 4, 5, 8]).toContain(Math.abs(accidentalSteps));
  }
});

it.each([
  ["çargâh", "saba"],
  ["hüseynî", "buselik huseyni uzzal zirguleli-hicaz"],
  ["acem", "acemasiran"],
  ["gerdaniye", "cargah hicazkar kurdilihicazkar mahur"],
  ["muhayyer", "muhayyer"],
  [
    "nevâ",
    "beyati hicaz humayun huzzam karcigar kurdi neva nihavend nikriz rast segah sultaniyegah suzinak ussak",
  ],
])("has the güçlü on %s in %s", (perdeName, expectedIds) => {
  const makams = TURKISH_MAKAMS.filter(
    (makam) => getPerde(listDegrees(makam)[makam.dominantDegreeIndex].step).name === perdeName,
  );

  expect(makams.map(({ id }) => id.replace("turkish-", "")).join(" ")).toBe(expectedIds);
});

it.each([
  ["turkish-rast", "G A B-1 C D E F4 G"],
  ["turkish-hicaz", "A B-4 C4 D E F4 G A"],
  ["turkish-huzzam", "B-1 C D E-4 F4 G A4 B-1"],
  ["turkish-segah", "B-1 C D E-1 F4 G A4 B-1"],
  ["turkish-saba", "A B-1 C D-4 E F G A-4"],
  ["arabic-rast", "C D E-1 F G A B-1 C"],
  ["arabic-hijaz", "D E-2 F2 G A B-2 C D"],
  ["arabic-saba", "D E-1 F G-2 A B-2 C D-2"],
  ["arabic-iraq", "B-1 C D E-1 F G A B-1"],
])("spells %s as %s", (makamId, expectedSpelling) => {
  expect(formatSpelling(getMakam(makamId))).toBe(expectedSpelling);
});

it("spells Rast on G with a half-sharp F", () => {
  expect(formatSpelling(transposeMaqam(getMakam("arabic-rast"), 7))).toBe("G A B-1 C D E F1 G");
});

it("needs at most a double accidental for any maqam on any tonic", () => {
  const degrees = ARABIC_MAQAMS.flatMap((maqam) =>
    createRange(0, 12).flatMap((semitoneCount) =>
      listDegrees(transposeMaqam(maqam, semitoneCount)),
    ),
  );

  expect(degrees.filter(({ accidentalSteps }) => Math.abs(accidentalSteps) > 4)).toEqual([]);
});

it.each([
  ["bolahenk", "D4"],
  ["davut", "E4"],
  ["sah", "F4"],
  ["mansur", "G4"],
  ["kiz", "A4"],
  ["yildiz", "Bb4"],
  ["mustahsen", "B4"],
  ["supurde", "C5"],
])("sounds rast in %s as %s", (ahenkId, expectedNote) => {
  const scale = { makam: getMakam("turkish-rast"), referenceHz: 440, ...AHENKS[ahenkId] };

  const rastHz = calculateStepHz(PERDE_STEPS.rast, scale);

  expect(calculateNearestMidi(rastHz, 440)).toBe(parseNote(expectedNote).midi);
});

it.each([
  [31 - 53, "rast", -1],
  [106, "tiz çargâh", 0],
  [62 + 53, "nevâ", 1],
])("names step %d as %s with an octave offset of %d", (step, name, octaveOffset) => {
  expect(getPerde(step)).toEqual({ name, octaveOffset });
});
