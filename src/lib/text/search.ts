import { normalizeDashes } from "./normalize";

/** Folds case, and removes accents and quotation marks. */
function foldLetters(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’ʻʿ"“”]/g, "")
    .toLowerCase()
    .replaceAll("ı", "i");
}

/** Folds case, accents and spacing, so that `BAĞLAMA ` and `baglama` are equal. */
export function normalizeSearchText(text: string): string {
  return normalizeDashes(foldLetters(text))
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
  // No word of a query has a space or a dash, so those need no folding here.
  const texts = items.map((item) => foldLetters(getText(item)));

  return (query) => {
    const matchesQuery = createQueryMatcher(query);
    return items.filter((_, index) => matchesQuery(texts[index]));
  };
}
