import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, HStack, ProgressBar, Text } from "@/components/ui";
import { FittedGuitarDrawing } from "@/components/workshop/GuitarDrawing";
import type { Guitar } from "@/store/profiles/selectors";

interface ProgressCardProps {
  guitar: Guitar;
  finishedCount: number;
  stepCount: number;
}

export function ProgressCard({
  guitar,
  finishedCount,
  stepCount,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <FittedGuitarDrawing guitar={guitar} />
      <HStack align="baseline" justify="space-between" isWrapping>
        <Text variant="headline">{guitar.name}</Text>
        <Text variant="callout" color="secondaryLabel" isTabular>
          {t("fullSetup.progress", { finishedCount, stepCount })}
        </Text>
      </HStack>
      <ProgressBar ratio={finishedCount / stepCount} accessibilityLabel={t("restring.progress")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
