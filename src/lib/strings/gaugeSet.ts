import type { Note } from "../music/note";
import { calculateSum } from "../statistics";
import { normalizeDashes } from "../text/normalize";
import { formatGauge, type GuitarString, inferIsWound, type StringKind } from "./gauge";
import { type GaugeError, parseGauge, type TypedGauge } from "./parseGauge";

/** The guitar that a set is for. */
export interface GaugeSetContext extends StringKind {
  notes: Note[];
  tuning: { courseSizes: number[] };
}

export type GaugeSetError = GaugeError | { status: "wrongCount"; count: number };

type GaugeSetResult = { status: "parsed"; strings: GuitarString[] } | GaugeSetError;

/** Includes a comma at the edge of a number, which cannot be a decimal comma. */
const SEPARATOR_PATTERN = /[\s;/|·+-]+|,(?!\d)/;

/** No string is a .005, so the comma before a lone 5 is a decimal comma. */
const LIST_COMMA_PATTERN = /,(?!5(?!\d))/;

/** `9,5` is one gauge and `10,13` two, so the reading that gives `stringCount` gauges applies. */
function splitGauges(text: string, stringCount: number): string[] {
  const tokens = normalizeDashes(text)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[“”]|['‘’′]{2}/g, '"')
    .replace(/(\d)\s+("|in|mm|w|p)(?![a-z])/g, "$1$2")
    .replace(/\.\s*$/, "")
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  const commaTokens = tokens
    .flatMap((token) => token.replace(/\b0,/g, "0.").split(LIST_COMMA_PATTERN))
    .filter(Boolean);
  const isCommaSeparated =
    Math.abs(commaTokens.length - stringCount) < Math.abs(tokens.length - stringCount);
  return isCommaSeparated ? commaTokens : tokens;
}

/** Returns `gauges` in the direction in which the thick strings get the low notes. */
function orientGauges(gauges: TypedGauge[], notes: Note[]): TypedGauge[] {
  const reversedGauges = [...gauges].reverse();
  const [forwardScore, reversedScore] = [gauges, reversedGauges].map((candidate) =>
    calculateSum(candidate.map(({ gaugeInch }, index) => gaugeInch * notes[index].midi)),
  );
  return forwardScore < reversedScore ? gauges : reversedGauges;
}

/** Makers list the two strings of an octave pair in either order. */
function sortWithinCourses(gauges: TypedGauge[], { notes, tuning }: GaugeSetContext): TypedGauge[] {
  let endIndex = 0;
  return tuning.courseSizes.flatMap((size) => {
    const startIndex = endIndex;
    endIndex += size;
    const direction = Math.sign(notes[startIndex].midi - notes[endIndex - 1].midi);
    return gauges
      .slice(startIndex, endIndex)
      .sort((first, second) => direction * (first.gaugeInch - second.gaugeInch));
  });
}

/** Parses a whole set, typed or pasted from either side, into strings from the bass side. */
export function parseGaugeSet(text: string, context: GaugeSetContext): GaugeSetResult {
  const { notes, type } = context;
  const gauges: TypedGauge[] = [];
  for (const token of splitGauges(text, notes.length)) {
    const result = parseGauge(token, type);
    if (result.status !== "parsed") return result;
    gauges.push(result);
  }
  if (gauges.length !== notes.length) return { status: "wrongCount", count: gauges.length };

  const strings = sortWithinCourses(orientGauges(gauges, notes), context).map(
    ({ gaugeInch, isWound }, index) => ({
      gaugeInch,
      isWound: isWound ?? inferIsWound(gaugeInch, notes[index], context),
    }),
  );
  return { status: "parsed", strings };
}

/** The inverse of `parseGaugeSet`: treble first, with `w` or `p` only where it cannot be inferred. */
export function formatGaugeSet(
  strings: GuitarString[],
  context: Omit<GaugeSetContext, "tuning">,
): string {
  return strings
    .map(({ gaugeInch, isWound }, index) => {
      if (isWound === inferIsWound(gaugeInch, context.notes[index], context))
        return formatGauge(gaugeInch);
      return formatGauge(gaugeInch) + (isWound ? "w" : "p");
    })
    .reverse()
    .join(" ");
}
