import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { Card, HStack, SectionLabel, Text } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";
import { calculateTensions, calculateTotalTensionKg, type Stringing } from "@/lib/strings/tension";

import { TensionBars } from "./TensionBars";
import { useTensionDifference } from "./useTensionDifference";

interface TensionCardProps {
  stringing: Stringing;
  /** Today's strings and tuning, while `stringing` differs from them. */
  baseline?: Stringing;
}

export function TensionCard({ stringing, baseline }: TensionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTension } = useUnits();
  const formatDifference = useTensionDifference();
  const totalKg = calculateTotalTensionKg(stringing);
  const difference = baseline
    ? formatDifference(totalKg - calculateTotalTensionKg(baseline))
    : null;

  return (
    <Card style={styles.card}>
      <TourTarget name="total">
        <SectionLabel>{t("tension.total")}</SectionLabel>
        <HStack align="baseline" isWrapping>
          <Text variant="display">{formatTension(totalKg)}</Text>
          {difference !== null && (
            <Text variant="headline" color="secondaryLabel">
              {difference}
            </Text>
          )}
        </HStack>
      </TourTarget>
      <TensionBars
        tensions={calculateTensions(stringing)}
        baseline={baseline && calculateTensions(baseline)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
