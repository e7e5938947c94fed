import { clamp } from "../math";
import { parseDecimal } from "../text/decimal";
import { normalizeDashes } from "../text/normalize";
import { MM_PER_INCH, type UnitSystem } from "./format";

export interface LengthRange {
  minimumMm: number;
  maximumMm: number;
}

type LengthParseResult =
  | { status: "parsed"; lengthMm: number }
  | { status: "tooSmall" | "tooLarge"; lengthMm: number; limitMm: number }
  | { status: "unknownUnit"; unit: string }
  | { status: "empty" | "notALength" };

/** By normalized unit name: `inc` is the Turkish `inç`. */
const MM_PER_UNIT = new Map<string, number>([
  ["mm", 1],
  ["cm", 10],
  ["thou", MM_PER_INCH / 1000],
  ...['"', "in", "inc", "inch", "inches"].map((name) => [name, MM_PER_INCH] as const),
]);

/** A limit is shown rounded to 0.001 in, and that rounded value must be accepted. */
const INCH_ROUNDING_TOLERANCE_MM = 0.0005 * MM_PER_INCH;

const UNIT_SUFFIX_PATTERN = /^(.*[\d.,]) ?([a-z"]+)\.?$/;
const FRACTION_PATTERN = /^(-?)(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;

function normalizeText(text: string): string {
  return normalizeDashes(text)
    // Without the space, decomposition would turn 25½ into 251/2.
    .replace(/(\d)([¼-¾⅐-⅞])/g, "$1 $2")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace("⁄", "/")
    .replace(/[“”]|['‘’′]{2}/, '"')
    .replace(/\s+/g, " ")
    .trim();
}

/** Parses a decimal or a proper fraction. `251/2` is rejected, because it may mean `25 1/2`. */
function parseQuantity(text: string): number | null {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction === null) {
    const decimal = parseDecimal(text);
    return decimal.status === "parsed" ? decimal.value : null;
  }

  const [, sign, whole = "0", numerator, denominator] = fraction;
  if (Number(numerator) >= Number(denominator)) return null;
  return (sign === "-" ? -1 : 1) * (Number(whole) + Number(numerator) / Number(denominator));
}

/**
 * Parses a length as people type it: `0,25`, `.010"`, `2 mm`, `4/64`, `25 1/2`. Without a unit,
 * a decimal is in the unit of `system`, and a fraction is in inches.
 */
export function parseLength(
  text: string,
  system: UnitSystem,
  { minimumMm, maximumMm }: LengthRange,
): LengthParseResult {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") return { status: "empty" };

  const defaultUnit = system === "imperial" || normalizedText.includes("/") ? "in" : "mm";
  const [, quantityText = normalizedText, unit = defaultUnit] =
    UNIT_SUFFIX_PATTERN.exec(normalizedText) ?? [];
  const quantity = parseQuantity(quantityText);
  if (quantity === null) return { status: "notALength" };
  const mmPerUnit = MM_PER_UNIT.get(unit);
  if (mmPerUnit === undefined) return { status: "unknownUnit", unit };

  const lengthMm = quantity * mmPerUnit;
  const toleranceMm = mmPerUnit === MM_PER_INCH ? INCH_ROUNDING_TOLERANCE_MM : 0;
  if (lengthMm < minimumMm - toleranceMm)
    return { status: "tooSmall", lengthMm, limitMm: minimumMm };
  if (lengthMm > maximumMm + toleranceMm)
    return { status: "tooLarge", lengthMm, limitMm: maximumMm };
  return { status: "parsed", lengthMm: clamp(lengthMm, minimumMm, maximumMm) };
}
