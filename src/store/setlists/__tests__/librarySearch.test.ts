import { createLibrarySearch } from "../librarySearch";

function searchTitles(titleLists: string[][], query: string) {
  const entryLists = titleLists.map((titles) =>
    titles.map((title) => ({ song: { id: title, title } })),
  );
  return createLibrarySearch(entryLists)(query).map((entries) =>
    entries.map(({ song }) => song.title),
  );
}

it("returns the matches of each setlist separately", () => {
  const titleLists = [["Kâtibim", "John Henry"], ["Shady Grove"]];

  expect(searchTitles(titleLists, "katibim")).toEqual([["Kâtibim"], []]);
});

it("lists a repeated song once, at its first position", () => {
  const titleLists = [["Kâtibim", "John Henry", "Kâtibim"]];

  expect(searchTitles(titleLists, "")).toEqual([["Kâtibim", "John Henry"]]);
});
