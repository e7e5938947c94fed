import { calculateSum } from "../statistics";
import { normalizeDashes } from "../text/normalize";
import {
  BEAT_UNITS,
  type BeatUnit,
  createPlainSignature,
  createTimeSignature,
  MAX_BEAT_COUNT,
  type TimeSignature,
} from "./timeSignature";

type SignatureParseResult =
  | { status: "parsed"; signature: TimeSignature }
  | { status: "invalidSyntax" | "ambiguous" | "invalidUnit" | "invalidBeatCount" | "sumMismatch" };

/** Groups, and an optional unit: "7", "7/8", "2+2+3", "2 2 3/8". */
const GROUPS_AND_UNIT = /^(\d+(?:[+ ,.-]\d+)*)(?:\/(\d+))?$/;

/** A signature followed by its grouping: "9/8 (2+2+2+3)". */
const SIGNATURE_AND_GROUPS = /^(\d+)\/(\d+) (.+)$/;

/** Bars of one unit: "3/8+2/8". */
const SUM_OF_BARS = /^\d+\/(\d+)(?:\+\d+\/\1)+$/;

/** "2.5/4" is a fractional bar, and not 2+5. */
const FRACTIONAL_BEATS = /^\d+[.,]5(\/|$)/;

function normalizeText(text: string): string {
  return normalizeDashes(text)
    .normalize("NFKC")
    .replace(/[⁄:\\]/g, "/")
    .replace(/[()\s]+/g, " ")
    .replace(/ ?([+,./-]) ?/g, "$1")
    .trim();
}

function findUnit(value: number): BeatUnit | undefined {
  return BEAT_UNITS.find((unit) => unit === value);
}

function parseGroupsAndUnit(text: string): SignatureParseResult {
  const match = GROUPS_AND_UNIT.exec(text);
  if (match === null || FRACTIONAL_BEATS.test(text)) return { status: "invalidSyntax" };

  const [, groupsText, unitText] = match;
  const groups = groupsText.split(/\D/).map(Number);
  // "3 4" can mean 3/4 or 3+4.
  if (!/[+/]/.test(text) && groups.length === 2 && findUnit(groups[1]))
    return { status: "ambiguous" };

  const isAdditive = groups.length > 1;
  const defaultUnit = isAdditive ? 8 : 4;
  const unit = unitText ? findUnit(Number(unitText)) : defaultUnit;
  if (unit === undefined) return { status: "invalidUnit" };
  if (groups.includes(0) || calculateSum(groups) > MAX_BEAT_COUNT)
    return { status: "invalidBeatCount" };

  const signature = isAdditive
    ? createTimeSignature(groups, unit)
    : createPlainSignature(groups[0], unit);
  return { status: "parsed", signature };
}

/** Parses a signature as people type it. Without a unit, "5" is 5/4 and "2+3" is in eighths. */
export function parseTimeSignature(typedText: string): SignatureParseResult {
  const text = normalizeText(typedText);

  const sumMatch = SUM_OF_BARS.exec(text);
  if (sumMatch) return parseGroupsAndUnit(`${text.replace(/\/\d+/g, "")}/${sumMatch[1]}`);

  const groupedMatch = SIGNATURE_AND_GROUPS.exec(text);
  if (groupedMatch === null) return parseGroupsAndUnit(text);

  const [, beatsText, unitText, groupsText] = groupedMatch;
  const result = parseGroupsAndUnit(`${groupsText}/${unitText}`);
  const isMismatch = result.status === "parsed" && result.signature.beats !== Number(beatsText);
  return isMismatch ? { status: "sumMismatch" } : result;
}
