import { type LengthRange, parseLength } from "../units/parseLength";

/** From a soprano ukulele to a double bass. */
export const SCALE_LENGTH_RANGE: LengthRange = { minimumMm: 330, maximumMm: 1100 };

/** `1,050` is in range only with its separator read as digit grouping. */
const GROUPED_THOUSAND_PATTERN = /^\s*1[\s.,](?=\d{3})/;

export type ScaleLengthResult =
  | { status: "parsed"; lengthMm: number }
  | { status: "unknownUnit"; unit: string }
  | { status: "empty" | "notALength" | "outOfRange" };

/** Parses `25.5"`, `25 1/2` or `65 cm`. A bare number is tried as millimetres, inches, then centimetres. */
export function parseScaleLength(typedText: string): ScaleLengthResult {
  const text = typedText.replace(GROUPED_THOUSAND_PATTERN, "1");
  const results = [
    parseLength(text, "metric", SCALE_LENGTH_RANGE),
    parseLength(text, "imperial", SCALE_LENGTH_RANGE),
    parseLength(`${text} cm`, "metric", SCALE_LENGTH_RANGE),
  ];
  const result = results.find(({ status }) => status === "parsed") ?? results[0];
  return "limitMm" in result ? { status: "outOfRange" } : result;
}
