import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui";
import type { BridgeType } from "@/lib/setup/guitar";
import { MAX_SADDLE_TRAVEL_MM } from "@/lib/setup/saddles";
import { MAX_SADDLE_HEIGHT_CHANGE_MM } from "@/lib/setup/stringHeight";
import { SPACING } from "@/themes";

import type { StringHeight } from "./useStringHeights";

function AdviceText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="callout" color="secondaryLabel" style={styles.advice}>
      {children}
    </Text>
  );
}

interface MoveAdviceProps {
  bridgeType: BridgeType;
  /** Null while the string is being checked. */
  moveMm: number | null;
}

export function MoveAdvice({ bridgeType, moveMm }: MoveAdviceProps): ReactElement {
  const { t } = useTranslation();

  function getAdvice(): string {
    if (moveMm === null) return t("saddles.checkAdvice");
    if (moveMm === 0) return t("saddles.fineAdvice");
    const advice = t(`saddles.moveAdvice.${bridgeType}`);
    const isTooFar = Math.abs(moveMm) > MAX_SADDLE_TRAVEL_MM && bridgeType !== "acoustic";
    return isTooFar ? `${t("saddles.longMoveAdvice")} ${advice}` : advice;
  }

  return <AdviceText>{getAdvice()}</AdviceText>;
}

interface HeightAdviceProps {
  bridgeType: BridgeType;
  heights: StringHeight[];
}

/** Shows only when one of `heights` needs a change. */
export function HeightAdvice({ bridgeType, heights }: HeightAdviceProps): ReactNode {
  const { t } = useTranslation();
  const largestChangeMm = Math.max(
    ...heights.map(({ measurement }) => Math.abs(measurement?.raiseMm ?? 0)),
  );
  if (largestChangeMm === 0) return null;

  const advice =
    largestChangeMm > MAX_SADDLE_HEIGHT_CHANGE_MM
      ? t("saddles.largeHeightChangeAdvice")
      : t(`saddles.heightAdvice.${bridgeType}`);
  return <AdviceText>{advice}</AdviceText>;
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: SPACING.xs },
});
