import type { GuitarType } from "../setup/guitar";
import { parseDecimal } from "../text/decimal";
import { MM_PER_INCH } from "../units/format";
import { convertThousandthsToInch } from "./gauge";

export interface TypedGauge {
  gaugeInch: number;
  /** Undefined unless the text marks the string as wound or plain. */
  isWound: boolean | undefined;
}

export type GaugeError =
  | { status: "notAGauge" | "ambiguousUnit"; text: string }
  | { status: "outOfRange"; text: string; minimum: number; maximum: number };

/** In thousandths of an inch, a little wider than what is sold. */
const GAUGE_RANGES: Record<GuitarType, { minimum: number; maximum: number }> = {
  guitar: { minimum: 6, maximum: 95 },
  bass: { minimum: 14, maximum: 195 },
  other: { minimum: 6, maximum: 195 },
};

/** A bare number below this is in inches. */
const MAX_BARE_INCHES = 0.2;

/** Between the two limits, `.46` may be millimetres or `.046` with its zero left out. */
const MIN_BARE_THOUSANDTHS = 4;

/** A maker's prefix, the number, a unit, and a mark for wound or plain. */
const GAUGE_PATTERN = /^(pl|nw|pb)?([\d.]+)("|in|mm)?([wp])?$/;

const IS_WOUND_BY_MARK: Partial<Record<string, boolean>> = {
  w: true,
  nw: true,
  pb: true,
  p: false,
  pl: false,
};

/** Returns null when the unit of `value` is ambiguous. */
function convertToThousandths(value: number, unit: string | undefined): number | null {
  if (unit === "mm") return (1000 * value) / MM_PER_INCH;
  if (unit !== undefined || value < MAX_BARE_INCHES) return 1000 * value;
  return value < MIN_BARE_THOUSANDTHS ? null : value;
}

/** Parses one lower-case gauge: `10`, `10.5`, `.010`, `0,010`, `010`, `26w`, `nw026`, `0.25mm`. */
export function parseGauge(
  text: string,
  type: GuitarType,
): ({ status: "parsed" } & TypedGauge) | GaugeError {
  const [, prefix, digits = "", unit, mark = prefix] =
    GAUGE_PATTERN.exec(text.replace(",", ".")) ?? [];
  // Packets print .0105 without its point.
  const decimal = parseDecimal(/^0\d{2,}$/.test(digits) ? `.${digits}` : digits);
  if (decimal.status !== "parsed") return { status: "notAGauge", text };

  const thousandths = convertToThousandths(decimal.value, unit);
  if (thousandths === null) return { status: "ambiguousUnit", text };

  const range = GAUGE_RANGES[type];
  if (thousandths < range.minimum || thousandths > range.maximum)
    return { status: "outOfRange", text, ...range };
  return {
    status: "parsed",
    gaugeInch: convertThousandthsToInch(thousandths),
    isWound: IS_WOUND_BY_MARK[mark],
  };
}
