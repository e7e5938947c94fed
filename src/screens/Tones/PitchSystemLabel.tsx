import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { useAppSelector, useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { parseNote } from "@/lib/music/note";
import { selectTemperamentId } from "@/store/scale/selectors";
import { MAX_FONT_SCALE } from "@/themes";

const REFERENCE_NOTE = parseNote("A4");

export function PitchSystemLabel(): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatNumber } = useNumberFormat();
  const referenceHz = useSetting("refHz");
  const temperamentId = useAppSelector(selectTemperamentId);
  const value = formatNumber(referenceHz, Number.isInteger(referenceHz) ? 0 : 1);
  const reference = `${formatNote(REFERENCE_NOTE)} = ${t("tuner.frequency", { value })}`;

  return (
    <Text variant="caption" color="secondaryLabel" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
      {`${reference} · ${t(`scale.temperaments.${temperamentId}.shortName`)}`}
    </Text>
  );
}
