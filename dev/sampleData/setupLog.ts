import { subDays } from "date-fns/subDays";

import { createRange } from "@/lib/math";
import { getLocalDate } from "@/lib/practice/localDate";
import { encodeMap } from "@/lib/setup/intonation/encoding";
import type { SetupLogEntry } from "@/store/setupLog/schema";

const HEALTHY_MAP = encodeMap(
  [40, 45, 50, 55, 59, 64].map((openMidi) => ({
    openMidi,
    cells: createRange(0, 23).map((fret) => ({
      cents: 2 * Math.sin(openMidi * fret),
      sustainMs: 2000,
    })),
  })),
);

const EVEN_LEVELS_DB = [-18, -18.4, -19, -18.2, -18.8, -19.1];

const HISTORY: [ageDays: number, fields: Partial<SetupLogEntry>][] = [
  [290, { reliefMm: 0.25, actionMm12: 2.2, note: "Bought it used. Plays a little stiff." }],
  [
    220,
    {
      source: "fullSetup",
      reliefMm: 0.15,
      actionMm12: 2,
      saddleMoves: createRange(0, 6).map((string) => ({ string, mm: 0 })),
      pickupLevels: [{ position: "bridge", levelsDb: EVEN_LEVELS_DB }],
      intonationMap: HEALTHY_MAP,
      before: { reliefMm: 0.35, actionMm12: 2.5, saddleMoves: [{ string: 0, mm: 2.4 }] },
      note: "Much easier to play above the 12th fret.",
    },
  ],
  [
    140,
    {
      source: "pickupBalance",
      pickupLevels: [{ position: "bridge", levelsDb: EVEN_LEVELS_DB }],
    },
  ],
  [110, { source: "neckRelief", reliefMm: 0.2, reliefMethod: "feelerGauge" }],
  [34, { source: "stringTension", totalTensionKg: 46.5 }],
  [33, { source: "restring" }],
  [3, { source: "intonationMap", intonationMap: HEALTHY_MAP }],
  [
    1,
    {
      source: "saddles",
      saddleMoves: [3.7, 0, 0, -1.2, 0, 0].map((mm, string) => ({ string, mm })),
    },
  ],
  [0, { source: "neckRelief", reliefMm: 0.4, reliefMethod: "camera", actionMm12: 2.1 }],
];

/** Ten months of entries for a six-string guitar, up to `nowMs`. */
export function createSampleLog(profileId: string, nowMs: number): SetupLogEntry[] {
  return HISTORY.map(([ageDays, fields]) => {
    const createdAtMs = subDays(nowMs, ageDays).getTime();
    return {
      id: `${profileId}-${ageDays}`,
      profileId,
      date: getLocalDate(createdAtMs),
      createdAtMs,
      source: "manual",
      reliefMm: null,
      actionMm12: null,
      saddleMoves: [],
      note: "",
      ...fields,
    };
  });
}
