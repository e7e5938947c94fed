import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDisplayChoice } from "@/components/tuner/useDisplayChoice";
import { SegmentedRow } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsPro } from "@/store/entitlement/selectors";

export function DisplayRow(): ReactElement {
  const { t } = useTranslation();
  const displayChoice = useDisplayChoice();
  const subtitle = useAppSelector(selectIsPro) ? undefined : t("tuner.displays.proHint");
  return <SegmentedRow title={t("tuner.displays.title")} subtitle={subtitle} {...displayChoice} />;
}
