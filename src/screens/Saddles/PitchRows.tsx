import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ValueRow } from "@/components/ui";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import type { SaddleCheck } from "@/lib/setup/saddles";

interface PitchRowsProps {
  check: SaddleCheck;
  isSaddleFine: boolean;
}

export function PitchRows({ check, isSaddleFine }: PitchRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatPreciseCents } = usePitchFormat();
  const rows = [
    { title: t("saddles.harmonic"), cents: check.harmonicCents, color: "label" },
    {
      title: t("saddles.fretted"),
      cents: check.frettedCents,
      color: isSaddleFine ? "inTune" : "outOfTune",
    },
  ] as const;

  return rows.map(({ title, cents, color }) => (
    <ValueRow
      key={title}
      title={title}
      value={cents === null ? "–" : formatPreciseCents(cents)}
      valueColor={cents === null ? "secondaryLabel" : color}
    />
  ));
}
