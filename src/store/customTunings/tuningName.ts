import type { Tuning } from "@/data/instruments";
import { normalizeName } from "@/lib/text/normalize";
import { normalizeSearchText } from "@/lib/text/search";

import { MAX_TUNING_NAME_LENGTH } from "./slice";

/** `otherTunings` are the instrument's offered tunings, without the one being renamed. */
export function findTuningNameError(
  text: string,
  otherTunings: Tuning[],
): "empty" | "tooLong" | "duplicate" | null {
  const name = normalizeName(text);
  if (name === "") return "empty";
  if (name.length > MAX_TUNING_NAME_LENGTH) return "tooLong";

  const otherNames = otherTunings.flatMap((tuning) => [
    tuning.name,
    tuning.turkishName ?? tuning.name,
  ]);
  return otherNames.map(normalizeSearchText).includes(normalizeSearchText(name))
    ? "duplicate"
    : null;
}
