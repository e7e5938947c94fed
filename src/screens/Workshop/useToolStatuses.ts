import { useTranslation } from "react-i18next";

import { useLatestResults } from "@/components/workshop/useLatestResults";
import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import { createStringing } from "@/data/strings/unitWeights";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnits } from "@/hooks/useUnits";
import { calculateTensions, calculateTotalTensionKg } from "@/lib/strings/tension";
import type { Guitar } from "@/store/profiles/selectors";
import { selectLogEntries } from "@/store/setupLog/selectors";

import type { ToolStatuses } from "./ToolGrid";

/** Returns the newest result of each tool that has one for `guitar`. */
export function useToolStatuses(guitar: Guitar): ToolStatuses {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { formatTension } = useUnits();
  const entries = useAppSelector((state) => selectLogEntries(state, guitar.id));
  const setupResult = useAppSelector((state) => state.fullSetups[guitar.id]?.after);
  const { relief, saddles, pickups, map } = useLatestResults(guitar);
  const mapEntry = entries.find((entry) => entry.intonationMap !== undefined);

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
    NeckRelief: relief ?? notChecked,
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
