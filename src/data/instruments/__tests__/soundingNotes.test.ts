import { serializeNote } from "@/lib/music/serializeNote";

import { getSoundingNotes } from "../soundingNotes";
import { getTuning } from "./getTuning";

function formatNotes(tuningId, shift) {
  const tuning = getTuning(tuningId);
  return getSoundingNotes(tuning, shift).map(serializeNote).join(" ");
}

it("keeps the flats of half step down", () => {
  expect(formatNotes("guitar-half-step-down")).toBe("Eb2 Ab2 Db3 Gb3 Bb3 Eb4");
});

it("raises every string by the capo", () => {
  expect(formatNotes("guitar-standard", { capo: 2 })).toBe("F#2 B2 E3 A3 C#4 F#4");
});

it("spells a lowered tuning in flats", () => {
  expect(formatNotes("guitar-standard", { transposition: -1 })).toBe("Eb2 Ab2 Db3 Gb3 Bb3 Eb4");
});

it("keeps a flat tuning's spelling under a capo", () => {
  expect(formatNotes("guitar-half-step-down", { capo: 2 })).toBe("F2 Bb2 Eb3 Ab3 C4 F4");
});

it("adds the capo to the transposition", () => {
  expect(formatNotes("guitar-standard", { transposition: -2, capo: 2 })).toBe("E2 A2 D3 G3 B3 E4");
});

it("ignores a capo on a violin", () => {
  expect(formatNotes("violin-standard", { capo: 3 })).toBe("G3 D4 A4 E5");
});
