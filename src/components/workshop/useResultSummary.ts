import { useTranslation } from "react-i18next";

import { useUnits } from "@/hooks/useUnits";
import { listFixes } from "@/lib/setup/intonation/diagnosis";
import { decodeMap } from "@/lib/setup/intonation/encoding";
import { countUnevenPickups } from "@/lib/setup/pickupBalance";
import type { ToolResult } from "@/store/setupLog/schema";
import type { ColorName } from "@/themes";

/** In the order of a Full setup, whose steps have the same names. */
export const MEASUREMENT_NAMES = [
  "relief",
  "action",
  "pickups",
  "saddles",
  "map",
  "tension",
] as const;

export interface MeasurementSummary {
  text: string;
  color?: ColorName;
}

export type ResultSummary = Partial<Record<(typeof MEASUREMENT_NAMES)[number], MeasurementSummary>>;

/** Returns a function that gives a few words for each measurement in a result. */
export function useResultSummary(): (result: ToolResult) => ResultSummary {
  const { t } = useTranslation();
  const { formatLength, formatTension } = useUnits();

  function summarizeFaults(name: "pickups" | "saddles" | "map", count: number): MeasurementSummary {
    return count === 0
      ? { text: t(`workshop.results.${name}.fine`), color: "inTune" }
      : { text: t(`workshop.results.${name}.faults`, { count }), color: "outOfTune" };
  }

  return ({
    reliefMm = null,
    actionMm12 = null,
    saddleMoves = [],
    pickupLevels = [],
    intonationMap,
    totalTensionKg,
  }) => {
    const summary: ResultSummary = {};
    if (reliefMm !== null) summary.relief = { text: formatLength(reliefMm) };
    if (actionMm12 !== null) summary.action = { text: formatLength(actionMm12) };
    if (pickupLevels.length > 0)
      summary.pickups = summarizeFaults("pickups", countUnevenPickups(pickupLevels));
    if (saddleMoves.length > 0)
      summary.saddles = summarizeFaults("saddles", saddleMoves.filter(({ mm }) => mm !== 0).length);
    if (intonationMap !== undefined)
      summary.map = summarizeFaults("map", listFixes(decodeMap(intonationMap)).length);
    if (totalTensionKg !== undefined) summary.tension = { text: formatTension(totalTensionKg) };
    return summary;
  };
}
