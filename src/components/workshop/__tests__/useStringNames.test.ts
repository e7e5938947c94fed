import { parseNote } from "@/lib/music/note";
import { createTranslator } from "@/locales";

import { listStringNames } from "../useStringNames";

it.each([
  ["E1 A1 D2 G2", "E, A, D, G"],
  ["B1 E2 A2 D3 G3 B3 E4", "low B, low E, A, D, G, high B, high E"],
  ["D2 A2 D3 G3 A3 D4", "low D, low A, middle D, G, high A, high D"],
  ["D1 D2 D3 D4", "D1, D2, D3, D4"],
  ["G4 G3 B3 B3", "high G, low G, 1st B3, 2nd B3"],
])("names the strings of %s as %s", (notes, expectedNames) => {
  const style = { system: "letters", defaultSpelling: "sharp" };

  expect(
    listStringNames(notes.split(" ").map(parseNote), style, createTranslator("en").t).join(", "),
  ).toBe(expectedNames);
});
