import type { TFunction } from "i18next";

import type { IntegerParseResult, IntegerRange } from "@/lib/metronome/parseInteger";
import type { Pattern, Subdivision } from "@/lib/metronome/pattern";
import { type BeatUnit, formatTimeSignature } from "@/lib/metronome/timeSignature";

/** Returns the note value of one tick: two ticks per beat are eighths in 4/4, and 16ths in 6/8. */
export function getSubdivisionName(t: TFunction, unit: BeatUnit, subdivision: Subdivision): string {
  if (subdivision === 3) return t("metronome.subdivision.triplets");
  const names: Record<number, string> = t("metronome.subdivision.noteValues", {
    returnObjects: true,
  });
  return names[unit * subdivision];
}

export function formatPattern(t: TFunction, pattern: Pattern): string {
  const { bpm, trainer, unit, subdivision } = pattern;
  return [
    t("metronome.bpmValue", { bpm: trainer ? `${trainer.start} → ${trainer.end}` : bpm }),
    formatTimeSignature(pattern),
    getSubdivisionName(t, unit, subdivision),
  ].join(" · ");
}

export function getIntegerError(
  t: TFunction,
  { status }: IntegerParseResult,
  { minimum, maximum }: IntegerRange,
): string | undefined {
  if (status === "parsed") return undefined;
  return t(`metronome.numberErrors.${status}`, { minimum, maximum });
}
