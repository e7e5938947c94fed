import { roundToDigits } from "../math";
import { normalizeDashes } from "./normalize";

const MINUS_SIGN = "−";

type DecimalParseResult = { status: "parsed"; value: number } | { status: "empty" | "notANumber" };

/**
 * Parses a number as people type it: `25,5`, `.046`, ` +3 `. A comma is always a decimal
 * separator, because no field in the app takes a value that needs digit grouping.
 */
export function parseDecimal(text: string): DecimalParseResult {
  const normalizedText = normalizeDashes(text.normalize("NFKC")).trim().replace(",", ".");
  if (normalizedText === "") return { status: "empty" };
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText)) return { status: "notANumber" };
  return { status: "parsed", value: Number(normalizedText) };
}

/** Formats `value` with a typographic minus, and no sign on a value that rounds to zero. */
export function formatDecimal(value: number, fractionDigits: number, separator: string): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : "";
  return sign + digits.replace(".", separator);
}

/** As `formatDecimal`, with a plus on positive values. */
export function formatSignedDecimal(
  value: number,
  fractionDigits: number,
  separator: string,
): string {
  const sign = roundToDigits(value, fractionDigits) > 0 ? "+" : "";
  return sign + formatDecimal(value, fractionDigits, separator);
}
