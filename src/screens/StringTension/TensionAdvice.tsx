import LightbulbIcon from "lucide-react-native/icons/lightbulb";
import WrenchIcon from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import type { GuitarString } from "@/lib/strings/gauge";
import { formatGaugeSet } from "@/lib/strings/gaugeSet";
import {
  calculateTensions,
  calculateTotalTensionKg,
  type Stringing,
  suggestStrings,
} from "@/lib/strings/tension";

/** Less than one step between common sets, which is known to move a neck. */
const NOTABLE_CHANGE_PERCENT = 10;

interface TensionAdviceProps {
  current: Stringing;
  trial: Stringing;
}

export function LoadNotice({
  current,
  trial,
  direction,
}: TensionAdviceProps & { direction: "higher" | "lower" }): ReactElement | null {
  const { t } = useTranslation();
  const percent = Math.round(
    100 * (calculateTotalTensionKg(trial) / calculateTotalTensionKg(current) - 1),
  );
  if ((direction === "higher" ? percent : -percent) < NOTABLE_CHANGE_PERCENT) return null;

  return (
    <Notice
      icon={WrenchIcon}
      title={t(`tension.load.${direction}.title`, { percent: Math.abs(percent) })}
      message={t(`tension.load.${direction}.message`)}
    />
  );
}

export function GaugeSuggestion({
  current,
  trial,
  onTry,
}: TensionAdviceProps & { onTry: (strings: GuitarString[]) => void }): ReactElement | null {
  const { t } = useTranslation();
  const strings = suggestStrings(current, trial.notes);
  const text = formatGaugeSet(strings, trial);
  const isKnown = [current, trial].some(
    (stringing) => formatGaugeSet(stringing.strings, trial) === text,
  );
  const mayBreak = calculateTensions({ ...trial, strings }).some(
    ({ status }) => status === "mayBreak",
  );
  if (isKnown || mayBreak) return null;

  return (
    <Notice
      icon={LightbulbIcon}
      iconColor="inTune"
      title={t("tension.suggestion")}
      message={text}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t("tension.trySuggestion")}
          onPress={() => onTry(strings)}
        />
      }
    />
  );
}
