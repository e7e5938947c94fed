import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ToolResult } from "@/store/setupLog/schema";
import { SPACING } from "@/themes";

import { ControlRow, Text } from "../ui";
import { MEASUREMENT_NAMES, useResultSummary } from "./useResultSummary";

interface ResultRowsProps {
  result: ToolResult;
  before?: ToolResult;
}

/** One row of a `RowGroup` for each measurement, with its earlier value where that differs. */
export function ResultRows({ result, before = {} }: ResultRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const summarizeResult = useResultSummary();
  const summary = summarizeResult(result);
  const summaryBefore = summarizeResult(before);

  return MEASUREMENT_NAMES.flatMap((name) => {
    const value = summary[name];
    if (!value) return [];

    const textBefore = summaryBefore[name]?.text ?? value.text;
    const hasChanged = textBefore !== value.text;
    return (
      <ControlRow key={name} title={t(`workshop.measurements.${name}`)} color="secondaryLabel">
        <Text
          style={styles.value}
          color="secondaryLabel"
          accessibilityLabel={
            hasChanged
              ? t("workshop.beforeAndAfter", { before: textBefore, after: value.text })
              : undefined
          }
        >
          {hasChanged && `${textBefore} → `}
          <Text variant="bodyStrong" color={value.color}>
            {value.text}
          </Text>
        </Text>
      </ControlRow>
    );
  });
}

const styles = StyleSheet.create({
  value: { paddingVertical: SPACING.sm - 2 },
});
