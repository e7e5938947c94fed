import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Text, Touchable } from "@/components/ui";
import { StepMarker } from "@/components/workshop/StepMarker";
import { createStylesHook, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

interface StepRowProps {
  number: number;
  title: string;
  isChecked: boolean;
  isCurrent: boolean;
  onCheckedChange: (isChecked: boolean) => void;
  onShow: () => void;
}

export function StepRow({
  number,
  title,
  isChecked,
  isCurrent,
  onCheckedChange,
  onShow,
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <HStack gap="xxs" align="stretch" style={styles.row}>
      <Touchable
        role="checkbox"
        accessibilityLabel={title}
        aria-checked={isChecked}
        hasHaptic
        onPress={() => onCheckedChange(!isChecked)}
        style={styles.checkbox}
      >
        <StepMarker number={number} isDone={isChecked} isCurrent={isCurrent} />
      </Touchable>
      <Touchable
        accessibilityLabel={t("restring.showStep", { number, title })}
        onPress={onShow}
        style={styles.label}
      >
        <Text
          variant={isCurrent ? "bodyStrong" : "body"}
          color={isChecked && !isCurrent ? "secondaryLabel" : "label"}
        >
          {title}
        </Text>
        <ChevronRightIcon size={18} color={palette.secondaryLabel} />
      </Touchable>
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { minHeight: 52, borderTopWidth: 1, borderTopColor: palette.separator },
  checkbox: { width: MIN_TARGET_SIZE, justifyContent: "center" },
  label: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACING.sm,
  },
}));
