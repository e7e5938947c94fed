import { createSearch } from "@/lib/text/search";

import type { SetlistEntry } from "./selectors";

function removeRepeatedSongs(entries: SetlistEntry[]): SetlistEntry[] {
  return [...new Map(entries.map((entry) => [entry.song.id, entry])).values()];
}

/** Returns a search by title. Its result has each list's matching songs, once each. */
export function createLibrarySearch(
  entryLists: SetlistEntry[][],
): (query: string) => SetlistEntry[][] {
  const searches = entryLists.map((entries) =>
    createSearch(removeRepeatedSongs(entries), ({ song }) => song.title),
  );
  return (query) => searches.map((searchEntries) => searchEntries(query));
}
