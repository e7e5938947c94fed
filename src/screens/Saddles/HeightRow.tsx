import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";

import type { StringHeight } from "./useStringHeights";

interface HeightRowProps {
  title: string;
  height: StringHeight;
  onPress: () => void;
}

/** A string's height at fret 12, with the saddle height that it suggests. */
export function HeightRow({
  height: { targetMm, measurement },
  ...rowProps
}: HeightRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  if (measurement === null)
    return <ActionRow {...rowProps} value={t("saddles.height.add")} hasChevron />;

  const { heightMm, raiseMm } = measurement;
  const direction = raiseMm > 0 ? "raise" : "lower";
  const suggestion = t(`saddles.height.${raiseMm === 0 ? "fine" : direction}`, {
    length: formatLength(Math.abs(raiseMm)),
    target: formatLength(targetMm),
  });
  return (
    <ActionRow {...rowProps} value={formatLength(heightMm)} subtitle={suggestion} hasChevron />
  );
}
