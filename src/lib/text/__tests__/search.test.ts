import { createSearch } from "../search";

const NAMES = ["Bağlama", "12-string guitar", "Kısa sap", "İstanbul lavtası"];
const searchNames = createSearch(NAMES, (name) => name);

it.each([
  ["baglama", "Bağlama"],
  ["  BAĞLAMA ", "Bağlama"],
  ["“Bağlama”", "Bağlama"],
  ["KISA", "Kısa sap"],
  ["istanbul", "İstanbul lavtası"],
  ["guitar 12 string", "12-string guitar"],
])("matches the query %j to %j", (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it("returns every item for an empty query", () => {
  expect(searchNames("")).toEqual(NAMES);
});

it("treats regular expression syntax as text", () => {
  expect(searchNames(".*")).toEqual([]);
});
