import { createRankedSearch } from "@/lib/text/rankedSearch";
import type { SearchFunction } from "@/lib/text/search";

import { type Instrument, INSTRUMENTS } from ".";

function listNames({ name, turkishName = name, aliases }: Instrument): string[] {
  return [name, turkishName, ...aliases];
}

/** Searches both languages' names and the aliases. */
export function createInstrumentSearch(): SearchFunction<Instrument> {
  return createRankedSearch(INSTRUMENTS, listNames);
}
