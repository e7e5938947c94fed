import fc from "fast-check";

import { INSTRUMENTS } from "..";
import { createInstrumentSearch } from "../search";

const searchInstruments = createInstrumentSearch();

it.each([
  ["baglama", "baglama"],
  ["BAĞLAMA", "baglama"],
  ["saz", "baglama"],
  ["KISA SAP", "short-neck-baglama"],
  ["ud", "oud"],
  ["uke", "ukulele"],
  ["keman", "violin"],
  ["  12 string ", "guitar-12"],
  ["cumbus", "cumbus"],
  ["tar", "tar"],
  ["viola", "viola"],
  ["qanun", "kanun"],
  ["dan bau", "dan-bau"],
])("ranks the result of %j first: %s", (query, expectedId) => {
  expect(searchInstruments(query)[0].id).toBe(expectedId);
});

it("ranks every instrument first for its own name", () => {
  expect(
    INSTRUMENTS.filter((instrument) => searchInstruments(instrument.name)[0] !== instrument),
  ).toEqual([]);
});

it("treats pattern characters as text", () => {
  expect(searchInstruments(".*")).toEqual([]);
});

it("ignores case and surrounding spaces in any name's prefix", () => {
  const names = INSTRUMENTS.map(({ name, turkishName = name }) => turkishName);

  fc.assert(
    fc.property(fc.constantFrom(...names), fc.integer({ min: 1, max: 12 }), (name, length) => {
      const query = name.slice(0, length);
      expect(searchInstruments(` ${query.toLocaleUpperCase("tr")} `)).toEqual(
        searchInstruments(query),
      );
    }),
    { seed: 1 },
  );
});
