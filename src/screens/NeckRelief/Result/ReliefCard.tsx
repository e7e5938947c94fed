import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, HStack, SectionLabel, Text, VStack } from "@/components/ui";
import { ReliefDrawing } from "@/components/workshop/ReliefDrawing";
import { TargetBar } from "@/components/workshop/TargetBar";
import { VERDICT_COLORS } from "@/components/workshop/verdictColors";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { useUnits } from "@/hooks/useUnits";
import {
  getNeckShape,
  getReliefVerdict,
  type Relief,
  RELIEF_TOLERANCE_MM,
} from "@/lib/neck/relief";
import type { LengthRange } from "@/lib/units/parseLength";
import { SPACING } from "@/themes";

import { ShapeLegend } from "./ShapeLegend";

export function ReliefCard({
  reading,
  target,
}: {
  reading: Relief;
  target: LengthRange;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatLengthValue } = useUnits();
  const isWideScreen = useIsWideScreen();
  const verdict = getReliefVerdict(reading, target);
  const color = VERDICT_COLORS[verdict];

  return (
    <Card style={styles.card}>
      <VStack accessible gap="xxs">
        <SectionLabel>{`${t(`neck.result.shapes.${getNeckShape(reading)}`)} · ${t(`neck.result.verdicts.${verdict}`)}`}</SectionLabel>
        <HStack align="baseline" isWrapping>
          <Text testID="relief-value" variant="display" color={color}>
            {formatLength(reading.reliefMm)}
          </Text>
          {reading.method === "camera" && (
            <Text color="secondaryLabel">
              ± {formatLengthValue(RELIEF_TOLERANCE_MM.camera, "scale")}
            </Text>
          )}
        </HStack>
      </VStack>
      <View style={styles.drawing}>
        <ReliefDrawing reliefMm={reading.reliefMm} color={color} />
      </View>
      <TargetBar measurement="relief" valueMm={reading.reliefMm} target={target} color={color} />
      {isWideScreen && <ShapeLegend activeShape={getNeckShape(reading)} color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0 },
  drawing: { flexGrow: 1, justifyContent: "center", paddingBottom: SPACING.md },
});
