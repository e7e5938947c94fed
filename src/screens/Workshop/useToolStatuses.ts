import { useTranslation } from "react-i18next";

import { type MeasurementSummary, useResultSummary } from "@/components/workshop/useResultSummary";
import { createStringing } from "@/data/strings/unitWeights";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnits } from "@/hooks/useUnits";
import { getReliefVerdict, type ReliefVerdict } from "@/lib/neck/relief";
import { calculateTensions, calculateTotalTensionKg } from "@/lib/strings/tension";
import type { Guitar } from "@/store/profiles/selectors";
import { selectReliefTarget } from "@/store/reliefTargets/selectors";
import type { ToolResult } from "@/store/setupLog/schema";
import { selectLogEntries } from "@/store/setupLog/selectors";
import type { ColorName } from "@/themes";

import type { ToolStatuses } from "./ToolGrid";

const RELIEF_COLORS: Record<ReliefVerdict, ColorName> = {
  onTarget: "inTune",
  nearTarget: "secondaryLabel",
  aboveTarget: "outOfTune",
  belowTarget: "outOfTune",
};

/** Returns the newest result of each tool that has one for `guitar`. */
export function useToolStatuses(guitar: Guitar): ToolStatuses {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { formatLength, formatTension } = useUnits();
  const summarizeResult = useResultSummary();
  const entries = useAppSelector((state) => selectLogEntries(state, guitar.id));
  const setupResult = useAppSelector((state) => state.fullSetups[guitar.id]?.after);
  const reliefTarget = useAppSelector((state) => selectReliefTarget(state, guitar));
  const results: ToolResult[] = setupResult ? [setupResult, ...entries] : entries;

  const mapEntry = entries.find((entry) => entry.intonationMap !== undefined);
  const { saddles, pickups, map } = summarizeResult({
    saddleMoves: entries.find((entry) => entry.saddleMoves.length > 0)?.saddleMoves,
    pickupLevels: entries.find((entry) => entry.pickupLevels)?.pickupLevels,
    intonationMap: mapEntry?.intonationMap,
    ...setupResult,
  });

  function getReliefStatus(): MeasurementSummary | undefined {
    const { reliefMm = null, reliefMethod = "feelerGauge" } =
      results.find((result) => typeof result.reliefMm === "number") ?? {};
    if (reliefMm === null) return undefined;

    const verdict = getReliefVerdict({ method: reliefMethod, reliefMm }, reliefTarget);
    return {
      text: t(`workshop.status.${verdict}`, { length: formatLength(reliefMm) }),
      color: RELIEF_COLORS[verdict],
    };
  }

  function getMapStatus(): MeasurementSummary | undefined {
    if (!mapEntry || setupResult?.intonationMap || map?.color === "outOfTune") return map;
    return { text: t("workshop.status.checked", { date: formatRelativeDate(mapEntry.date) }) };
  }

  function getTensionStatus(): MeasurementSummary {
    const stringing = createStringing(guitar);
    return calculateTensions(stringing).some(({ status }) => status === "mayBreak")
      ? { text: t("workshop.status.mayBreak"), color: "outOfTune" }
      : {
          text: t("workshop.status.totalTension", {
            tension: formatTension(calculateTotalTensionKg(stringing)),
          }),
        };
  }

  const notChecked = { text: t("workshop.status.notChecked") };
  return {
    NeckRelief: getReliefStatus() ?? notChecked,
    Saddles: saddles ?? notChecked,
    IntonationMap: getMapStatus() ?? notChecked,
    PickupBalance:
      guitar.pickupPositions.length === 0
        ? { text: t("workshop.status.noPickups") }
        : (pickups ?? notChecked),
    StringTension: getTensionStatus(),
    SetupLog: {
      text:
        entries.length === 0
          ? t("workshop.status.noEntries")
          : t("workshop.status.entries", { count: entries.length }),
    },
  };
}
