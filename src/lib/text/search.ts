import { normalizeDashes } from "./normalize";

/** Folds case, accents and spacing, so that `BAĞLAMA ` and `baglama` are equal. */
export function normalizeSearchText(text: string): string {
  return normalizeDashes(text)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ı/g, "i")
    .replace(/['‘’ʻʿ"“”]/g, "")
    .replace(/[\s-]+/g, " ")
    .trim();
}

/** Returns a predicate for whether a normalized text contains every word of `query`. */
export function createQueryMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(" ");
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns the items that contain every word of `query`, in their original order. */
export type SearchFunction<Item> = (query: string) => Item[];

/** Normalizes the text of each item once, so that a keystroke costs only the comparisons. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchFunction<Item> {
  const texts = items.map((item) => normalizeSearchText(getText(item)));

  return (query) => {
    const matchesQuery = createQueryMatcher(query);
    return items.filter((_, index) => matchesQuery(texts[index]));
  };
}
