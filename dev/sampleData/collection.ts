import { getLocalDate, shiftDate } from "@/lib/practice/localDate";
import type { Profile } from "@/store/profiles/slice";
import type { SetupLogEntry } from "@/store/setupLog/schema";

import { SAMPLE_GUITARS } from "./guitars";
import { createSampleLog } from "./setupLog";

interface SampleCollection {
  profiles: Profile[];
  entries: SetupLogEntry[];
}

/** Four guitars beside the electric one, which cover every state of strings and setup. */
export function createSampleCollection(nowMs: number): SampleCollection {
  const { bass, classical, electric, steelString } = SAMPLE_GUITARS;
  const today = getLocalDate(nowMs);
  const singleCutaway: Profile = {
    ...electric,
    id: "sample-single-cutaway",
    name: "Goldtop",
    scaleLengthMm: 629,
    bridgeType: "tuneOMatic",
    pickupPositions: ["neck", "bridge"],
  };

  return {
    profiles: [
      { ...classical, lastRestringAt: shiftDate(today, -24) },
      { ...singleCutaway, lastRestringAt: shiftDate(today, -104) },
      { ...steelString, lastRestringAt: shiftDate(today, -71) },
      bass,
    ],
    entries: [classical, singleCutaway, steelString]
      .flatMap(({ id }) => createSampleLog(id, nowMs))
      .filter(({ source }) => source === "intonationMap"),
  };
}
