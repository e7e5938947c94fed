import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, HStack, SectionLabel, Text, VStack } from "../../ui";
import type { MeasurementSummary, ResultSummary } from "../useResultSummary";

interface ResultCardProps extends PropsWithChildren {
  name: keyof ResultSummary;
  summary: ResultSummary;
  /** Shown where it differs from `summary`. */
  previousSummary: ResultSummary;
  /** For a measurement whose summary is a bare value. */
  verdict?: Required<MeasurementSummary>;
}

/** One measurement in words, over its drawing. Renders nothing when `summary` lacks it. */
export function ResultCard({
  name,
  summary,
  previousSummary,
  verdict,
  children,
}: ResultCardProps): ReactElement | null {
  const { t } = useTranslation();
  const value = summary[name];
  if (!value) return null;

  const title = t(`workshop.measurements.${name}`);
  const previousText = previousSummary[name]?.text ?? value.text;
  return (
    <Card>
      <VStack accessible gap="xxs">
        <SectionLabel>{verdict ? `${title} · ${verdict.text}` : title}</SectionLabel>
        <HStack align="baseline" isWrapping style={styles.valueLine}>
          <Text variant="largeTitle" color={verdict?.color ?? value.color}>
            {value.text}
          </Text>
          {previousText !== value.text && (
            <Text variant="callout" color="secondaryLabel">
              {t("workshop.before", { value: previousText })}
            </Text>
          )}
        </HStack>
      </VStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  valueLine: { rowGap: 0 },
});
