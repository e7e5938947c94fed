import { parseNote } from "../note";
import { spellNote } from "../noteName";

it.each([
  [60, "letters", "sharp", "C4"],
  [42, "letters", "sharp", "F♯2"],
  [42, "letters", "flat", "G♭2"],
  [56, "solfege", "sharp", "Sol♯3"],
  [59, "german", "sharp", "H3"],
  [58, "german", "flat", "B3"],
])("names MIDI %d in %s with %s spelling %s", (midi, system, defaultSpelling, expectedName) => {
  const { base, accidental, octave } = spellNote({ midi }, { system, defaultSpelling });

  expect(`${base}${accidental}${octave}`).toBe(expectedName);
});

it("prefers a note's own spelling to the default", () => {
  const name = spellNote(parseNote("Eb2"), { system: "letters", defaultSpelling: "sharp" });

  expect(name).toEqual({ base: "E", accidental: "♭", octave: 2 });
});
