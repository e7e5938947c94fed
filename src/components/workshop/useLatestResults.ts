import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { useUnits } from "@/hooks/useUnits";
import { getReliefVerdict } from "@/lib/neck/relief";
import type { Guitar } from "@/store/profiles/selectors";
import { selectReliefTarget } from "@/store/reliefTargets/selectors";
import type { ToolResult } from "@/store/setupLog/schema";
import { selectLogEntries } from "@/store/setupLog/selectors";

import { type ResultSummary, useResultSummary } from "./useResultSummary";
import { VERDICT_COLORS } from "./verdictColors";

/** Returns the newest relief, saddles, pickups and map of `guitar`, from its log or open Full setup. */
export function useLatestResults(guitar: Guitar): ResultSummary {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const summarizeResult = useResultSummary();
  const entries = useAppSelector((state) => selectLogEntries(state, guitar.id));
  const setupResult = useAppSelector((state) => state.fullSetups[guitar.id]?.after);
  const reliefTarget = useAppSelector((state) => selectReliefTarget(state, guitar));
  const results: ToolResult[] = setupResult ? [setupResult, ...entries] : entries;

  const summary = summarizeResult({
    saddleMoves: results.find(({ saddleMoves = [] }) => saddleMoves.length > 0)?.saddleMoves,
    pickupLevels: results.find((result) => result.pickupLevels)?.pickupLevels,
    intonationMap: results.find((result) => result.intonationMap)?.intonationMap,
  });
  const { reliefMm = null, reliefMethod = "feelerGauge" } =
    results.find((result) => typeof result.reliefMm === "number") ?? {};
  if (reliefMm === null) return summary;

  const verdict = getReliefVerdict({ method: reliefMethod, reliefMm }, reliefTarget);
  const text = t(`workshop.status.${verdict}`, { length: formatLength(reliefMm) });
  return { ...summary, relief: { text, color: VERDICT_COLORS[verdict] } };
}
