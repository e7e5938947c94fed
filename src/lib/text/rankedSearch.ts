import { createQueryMatcher, normalizeSearchText, type SearchFunction } from "./search";

/** Searches each item's names. Exact matches rank first, then prefixes. */
export function createRankedSearch<Item>(
  items: readonly Item[],
  listNames: (item: Item) => string[],
): SearchFunction<Item> {
  const entries = items.map((item) => {
    const names = listNames(item).map(normalizeSearchText);
    return { item, names, text: names.join(" ") };
  });

  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    const matchesQuery = createQueryMatcher(query);
    const matches = entries.filter(({ text }) => matchesQuery(text));
    const rankedMatches = new Set([
      ...matches.filter(({ names }) => names.includes(normalizedQuery)),
      ...matches.filter(({ names }) => names.some((name) => name.startsWith(normalizedQuery))),
      ...matches,
    ]);
    return [...rankedMatches].map(({ item }) => item);
  };
}
