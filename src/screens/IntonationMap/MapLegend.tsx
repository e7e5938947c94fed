import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HStack, Text } from "@/components/ui";
import { useCellColors } from "@/components/workshop/useCellColors";
import type { Verdict } from "@/lib/setup/intonation/map";
import { SPACING } from "@/themes";

const VERDICTS: Verdict[] = ["ok", "minor", "bad", "dead"];

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  const colors = useCellColors();

  return (
    <HStack gap="md" justify="center" isWrapping style={styles.legend}>
      {VERDICTS.map((verdict) => {
        const { fill, outline } = colors[verdict];
        return (
          <HStack key={verdict} gap="xs">
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]} />
            <Text variant="caption" color="secondaryLabel">
              {t(`intonation.legend.${verdict}`)}
            </Text>
          </HStack>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: SPACING.md },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
