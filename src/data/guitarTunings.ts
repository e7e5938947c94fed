import type { GuitarType } from "@/lib/setup/guitar";

import { getTuningInstrument, type Tuning } from "./instruments";

function getGuitarType(tuning: Tuning): GuitarType {
  const { family } = getTuningInstrument(tuning);
  return family === "guitar" || family === "bass" ? family : "other";
}

/** Returns the tunings for `type` and `stringCount`, or those of any type when `type` has none. */
export function filterGuitarTunings(
  tunings: Tuning[],
  { type, stringCount }: { type: GuitarType; stringCount: number },
): Tuning[] {
  const tuningsOfCount = tunings.filter((tuning) => tuning.notes.length === stringCount);
  const tuningsOfType = tuningsOfCount.filter((tuning) => getGuitarType(tuning) === type);
  return tuningsOfType.length > 0 ? tuningsOfType : tuningsOfCount;
}
