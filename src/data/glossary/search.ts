import { createRankedSearch } from "@/lib/text/rankedSearch";
import type { SearchFunction } from "@/lib/text/search";
import { glossary as en } from "@/locales/en/glossary";
import { type Language, LANGUAGES } from "@/locales/languages";
import { glossary as tr } from "@/locales/tr/glossary";

import { TERM_IDS, type TermId } from "./terms";

const TERMS_BY_LANGUAGE = { en: en.terms, tr: tr.terms };

/** `Tempo (BPM)` counts as two names. */
function listNames(termId: TermId): string[] {
  return LANGUAGES.flatMap((language) => {
    const { name } = TERMS_BY_LANGUAGE[language][termId];
    return [name, ...name.split(/[()]/)];
  });
}

/** Ranks matches of a name, in any language, above matches of an explanation in `language`. */
export function createGlossarySearch(language: Language): SearchFunction<TermId> {
  const searchNames = createRankedSearch(TERM_IDS, listNames);
  const searchTexts = createRankedSearch(TERM_IDS, (termId) =>
    Object.values(TERMS_BY_LANGUAGE[language][termId]),
  );
  return (query) => [...new Set([...searchNames(query), ...searchTexts(query)])];
}
