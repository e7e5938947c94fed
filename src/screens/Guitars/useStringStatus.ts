import { useTranslation } from "react-i18next";

import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import { useStringLife } from "@/components/workshop/useStringLife";
import type { Guitar } from "@/store/profiles/selectors";

interface StringStatus extends MeasurementSummary {
  /** The remaining days divided by `stringLifeDays`; 0 when due or without a date. */
  remainingRatio: number;
}

export function useStringStatus(guitar: Guitar): StringStatus {
  const { t } = useTranslation();
  const stringLife = useStringLife(guitar);
  if (stringLife === null)
    return { text: t("guitars.status.noDate"), color: "secondaryLabel", remainingRatio: 0 };
  if (stringLife.isDue)
    return { text: t("guitars.status.due"), color: "outOfTune", remainingRatio: 0 };

  return {
    text: t("guitars.status.daysLeft", { count: stringLife.remainingDays }),
    remainingRatio: stringLife.remainingDays / guitar.stringLifeDays,
  };
}
