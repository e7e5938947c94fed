import { useTranslation } from "react-i18next";

import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import { useStringLife } from "@/components/workshop/useStringLife";
import type { Guitar } from "@/store/profiles/selectors";

interface StringStatus extends MeasurementSummary {
  /** The strings' age over their life. */
  ageRatio: number;
}

export function useStringStatus(guitar: Guitar): StringStatus {
  const { t } = useTranslation();
  const stringLife = useStringLife(guitar);
  if (stringLife === null)
    return { text: t("guitars.status.noDate"), color: "secondaryLabel", ageRatio: 0 };

  const ageRatio = stringLife.ageDays / guitar.stringLifeDays;
  return stringLife.isDue
    ? { text: t("guitars.status.due"), color: "outOfTune", ageRatio }
    : { text: t("guitars.status.daysLeft", { count: stringLife.remainingDays }), ageRatio };
}
