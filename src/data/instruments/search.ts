import { createSearch, normalizeSearchText, type SearchFunction } from "@/lib/text/search";

import { type Instrument, INSTRUMENTS } from ".";

function listNames({ name, turkishName = name, aliases }: Instrument): string[] {
  return [name, turkishName, ...aliases];
}

/** Searches both languages' names and the aliases. Exact matches rank first, then prefixes. */
export function createInstrumentSearch(): SearchFunction<Instrument> {
  const entries = INSTRUMENTS.map((instrument) => ({
    instrument,
    names: listNames(instrument).map(normalizeSearchText),
  }));
  const searchEntries = createSearch(entries, ({ names }) => names.join(" "));

  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    const matches = searchEntries(query);
    const rankedMatches = new Set([
      ...matches.filter(({ names }) => names.includes(normalizedQuery)),
      ...matches.filter(({ names }) => names.some((name) => name.startsWith(normalizedQuery))),
      ...matches,
    ]);
    return [...rankedMatches].map(({ instrument }) => instrument);
  };
}
