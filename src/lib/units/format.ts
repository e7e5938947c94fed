import { roundToDigits } from "../math";
import { formatDecimal } from "../text/decimal";

export type UnitSystem = "metric" | "imperial";

/** `small` is a relief, string height or saddle move, and `scale` a scale length. */
export type LengthKind = "small" | "scale";

interface UnitFormatOptions {
  system: UnitSystem;
  separator: string;
}

export const MM_PER_INCH = 25.4;
export const KG_PER_POUND = 0.45359237;

interface FractionDigits {
  minimum: number;
  maximum: number;
}

function getFractionDigits(lengthMm: number, kind: LengthKind, system: UnitSystem): FractionDigits {
  if (kind === "scale") return { minimum: 0, maximum: system === "metric" ? 1 : 3 };
  // A thousandth of an inch is 0.025 mm, so a feeler gauge's steps of 0.05 mm stay distinct.
  if (system === "imperial") return { minimum: 3, maximum: 3 };
  return { minimum: Math.abs(lengthMm) < 1 ? 2 : 1, maximum: 2 };
}

/** Formats a length in millimetres or inches, without the unit: `0.40`, `2.1`, `648`, `25.5`. */
export function formatLengthValue(
  lengthMm: number,
  kind: LengthKind,
  { system, separator }: UnitFormatOptions,
): string {
  const { minimum, maximum } = getFractionDigits(lengthMm, kind, system);
  const value = system === "metric" ? lengthMm : lengthMm / MM_PER_INCH;
  const roundedValue = roundToDigits(value, maximum);
  const [, fraction = ""] = String(roundedValue).split(".");
  return formatDecimal(roundedValue, Math.max(minimum, fraction.length), separator);
}

/** Formats a tension in kilograms or pounds, without the unit. */
export function formatTensionValue(
  tensionKg: number,
  { system, separator }: UnitFormatOptions,
): string {
  return formatDecimal(system === "metric" ? tensionKg : tensionKg / KG_PER_POUND, 1, separator);
}
