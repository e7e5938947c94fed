import { createSearch, normalizeSearchText, type SearchFunction } from "./search";

/** Searches each item's names. Exact matches rank first, then prefixes. */
export function createRankedSearch<Item>(
  items: readonly Item[],
  listNames: (item: Item) => string[],
): SearchFunction<Item> {
  const entries = items.map((item) => ({ item, names: listNames(item).map(normalizeSearchText) }));
  const searchEntries = createSearch(entries, ({ names }) => names.join(" "));

  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    const matches = searchEntries(query);
    const rankedMatches = new Set([
      ...matches.filter(({ names }) => names.includes(normalizedQuery)),
      ...matches.filter(({ names }) => names.some((name) => name.startsWith(normalizedQuery))),
      ...matches,
    ]);
    return [...rankedMatches].map(({ item }) => item);
  };
}
