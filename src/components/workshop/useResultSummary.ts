import { type ToolSummary, useToolSummaries } from "@/hooks/useToolSummaries";
import { useUnits } from "@/hooks/useUnits";
import type { ToolResult } from "@/store/setupLog/schema";
import type { ColorName } from "@/themes";

/** The steps of a Full setup have the same names. */
type MeasurementName = "relief" | "action" | "pickups" | "saddles" | "map" | "tension";

export interface MeasurementSummary {
  text: string;
  color?: ColorName;
}

export type ResultSummary = Partial<Record<MeasurementName, MeasurementSummary>>;

function addColor({ text, needsWork }: ToolSummary): MeasurementSummary {
  return { text, color: needsWork ? "outOfTune" : "inTune" };
}

/** Returns a function that gives a few words for each measurement in a result. */
export function useResultSummary(): (result: ToolResult) => ResultSummary {
  const { formatLength, formatTension } = useUnits();
  const { summarizeMap, summarizePickups, summarizeSaddles } = useToolSummaries();

  return (result) => {
    const { reliefMm = null, actionMm12 = null, saddleMoves = [], pickupLevels = [] } = result;
    const { intonationMap, totalTensionKg } = result;
    const summary: ResultSummary = {};
    if (reliefMm !== null) summary.relief = { text: formatLength(reliefMm) };
    if (actionMm12 !== null) summary.action = { text: formatLength(actionMm12) };
    if (pickupLevels.length > 0) summary.pickups = addColor(summarizePickups(pickupLevels));
    if (saddleMoves.length > 0) summary.saddles = addColor(summarizeSaddles(saddleMoves));
    if (intonationMap !== undefined) summary.map = addColor(summarizeMap(intonationMap));
    if (totalTensionKg !== undefined) summary.tension = { text: formatTension(totalTensionKg) };
    return summary;
  };
}
