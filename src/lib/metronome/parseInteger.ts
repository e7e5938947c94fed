import { parseDecimal } from "../text/decimal";

export interface IntegerRange {
  minimum: number;
  maximum: number;
}

export type IntegerParseResult =
  | { status: "parsed"; value: number }
  | { status: "empty" | "notANumber" | "notAnInteger" | "outOfRange" };

/** Parses an integer in `range`. A tempo may be typed as it is printed: `120 bpm`, `♩ = 120`. */
export function parseInteger(text: string, range: IntegerRange): IntegerParseResult {
  const result = parseDecimal(text.replace(/^\s*([♩♪]\s*=?|bpm)|bpm\s*$/gi, ""));
  if (result.status !== "parsed") return result;
  if (!Number.isInteger(result.value)) return { status: "notAnInteger" };
  if (result.value < range.minimum || result.value > range.maximum) return { status: "outOfRange" };
  return result;
}
