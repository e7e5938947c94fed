/** Returns a typed or pasted name as one line, with composed accents and single spaces. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200b]+/gu, " ")
    .trim();
}

/** Replaces the hyphens, dashes and minus sign of keyboards and word processors with `-`. */
export function normalizeDashes(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, "-");
}
