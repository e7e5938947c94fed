import { useTranslation } from "react-i18next";

import { listOmittedSteps } from "@/components/workshop/omittedSteps";
import { useLatestResults } from "@/components/workshop/useLatestResults";
import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import type { Guitar } from "@/store/profiles/selectors";
import type { ColorName } from "@/themes";

const CHECK_NAMES = ["relief", "saddles", "map", "pickups"] as const;

interface SetupStatus extends MeasurementSummary {
  /** One for each check that applies to the guitar. */
  checkColors: ColorName[];
}

export function useSetupStatus(guitar: Guitar): SetupStatus {
  const { t } = useTranslation();
  const results = useLatestResults(guitar);
  const omittedNames: string[] = listOmittedSteps(guitar);
  const checks = CHECK_NAMES.filter((name) => name in results || !omittedNames.includes(name)).map(
    (name) => results[name],
  );
  const checkedCount = checks.filter(Boolean).length;
  const faultCount = checks.filter((check) => check?.color === "outOfTune").length;

  function getSummary(): MeasurementSummary {
    if (faultCount > 0)
      return { text: t("guitars.status.needsWork", { count: faultCount }), color: "outOfTune" };
    if (checkedCount === 0)
      return { text: t("guitars.status.notChecked"), color: "secondaryLabel" };
    if (checkedCount < checks.length)
      return { text: t("guitars.status.partlyChecked", { checkedCount, total: checks.length }) };
    return { text: t("guitars.status.allGood") };
  }

  return { ...getSummary(), checkColors: checks.map((check) => check?.color ?? "highlight") };
}
