import { createRange } from "@/lib/math";
import { spellNote } from "@/lib/music/noteName";

import { listLetterCharacters, TUBE_GLYPHS } from "../tubeGlyphs";

describe.each(["letters", "solfege", "german"])("%s note names", (system) => {
  const names = ["sharp", "flat"].flatMap((defaultSpelling) =>
    createRange(12, 128).map((midi) => spellNote({ midi }, { system, defaultSpelling })),
  );

  it("have a glyph for every character", () => {
    const characters = names.flatMap(({ base, accidental, octave }) =>
      `${base.toUpperCase()}${accidental}${octave}`.split(""),
    );

    expect(characters.filter((character) => !TUBE_GLYPHS[character])).toEqual([]);
  });

  it("all take the same number of tubes", () => {
    const tubeCounts = names.map(({ base }) => listLetterCharacters(base, system).length);

    expect(new Set(tubeCounts).size).toBe(1);
  });
});
