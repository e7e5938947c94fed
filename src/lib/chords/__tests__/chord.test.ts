import { spellNote } from "../../music/noteName";
import { listChordTones, removeDuplicateChords } from "../chord";

function spellChord(chord, defaultSpelling) {
  return listChordTones(chord, defaultSpelling)
    .map((tone) => spellNote(tone, { system: "letters", defaultSpelling }))
    .map(({ base, accidental }) => base + accidental)
    .join(" ");
}

it.each([
  ["C E♭ G", { rootPitchClass: 0, typeId: "minor" }, "sharp"],
  ["D F♯ A", { rootPitchClass: 2, typeId: "major" }, "flat"],
  ["C E G♯ B♭", { rootPitchClass: 0, typeId: "aug7" }, "flat"],
  ["F A C E♭", { rootPitchClass: 5, typeId: "major", bassPitchClass: 3 }, "sharp"],
])("spells %s by its degrees, against the preferred accidental", (expected, chord, spelling) => {
  expect(spellChord(chord, spelling)).toBe(expected);
});

it.each([
  ["sharp", "F♯ A♯ C♯"],
  ["flat", "G♭ B♭ D♭"],
])("spells a root on a black key as a %s", (spelling, expected) => {
  expect(spellChord({ rootPitchClass: 6, typeId: "major" }, spelling)).toBe(expected);
});

it("prefers the chord's own spelling", () => {
  expect(spellChord({ rootPitchClass: 10, typeId: "minor", spelling: "flat" }, "sharp")).toBe(
    "B♭ D♭ F",
  );
});

it("lists a bass that is a chord tone once", () => {
  expect(spellChord({ rootPitchClass: 0, typeId: "major", bassPitchClass: 7 }, "sharp")).toBe(
    "C E G",
  );
});

it("treats two spellings of a chord as duplicates", () => {
  const flatChord = { rootPitchClass: 10, typeId: "major", spelling: "flat" };
  expect(removeDuplicateChords([flatChord, { ...flatChord, spelling: "sharp" }])).toEqual([
    flatChord,
  ]);
});
