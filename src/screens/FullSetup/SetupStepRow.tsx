import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text, Touchable, VStack } from "@/components/ui";
import { StepMarker } from "@/components/workshop/StepMarker";
import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import { createStylesHook, SPACING, usePalette } from "@/themes";
import type { FullSetupStep } from "@/types/fullSetupSteps";

interface SetupStepRowProps {
  step: FullSetupStep;
  number: number;
  status: "done" | "skipped" | undefined;
  result: MeasurementSummary | undefined;
  isCurrent: boolean;
  onPress: () => void;
}

export function SetupStepRow({
  step,
  number,
  status,
  result,
  isCurrent,
  onPress,
}: SetupStepRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const title = t(`fullSetup.steps.${step}.title`);
  const detail = status
    ? (result?.text ?? t(`fullSetup.statuses.${status}`))
    : t(`fullSetup.steps.${step}.purpose`);

  return (
    <Touchable accessibilityLabel={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <StepMarker number={number} isDone={status === "done"} isCurrent={isCurrent} />
      <VStack gap="xxs" isFlexible>
        <Text variant="bodyStrong" color={status === "skipped" ? "secondaryLabel" : "label"}>
          {title}
        </Text>
        <Text variant="callout" color={result?.color ?? "secondaryLabel"}>
          {detail}
        </Text>
      </VStack>
      <ChevronRightIcon size={18} color={palette.secondaryLabel} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.separator,
  },
}));
