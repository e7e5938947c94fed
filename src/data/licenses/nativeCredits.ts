import type { Credit } from "./credits";
import licenseTexts from "./licenseTexts.json";
import nativeLibraries from "./nativeLibraries.json";

const PARAGRAPHS_BY_TEXT_ID: Record<string, string[]> = licenseTexts;

/**
 * Native code that packages vendor or download, which `npm run licenses` cannot scan. A library has
 * no `textId` when its license requires no text in a binary distribution.
 */
export const NATIVE_CREDITS: Credit[] = nativeLibraries.map(
  ({ name, license, source, notices, textId }) => ({
    name,
    license,
    source,
    paragraphs: textId === undefined ? notices : [...notices, ...PARAGRAPHS_BY_TEXT_ID[textId]],
  }),
);
