import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui";
import { usePalette } from "@/themes";

const SIZE = 68;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };

export function StringAgeRing({
  ageDays,
  lifeDays,
}: {
  ageDays: number;
  lifeDays: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View
      accessible
      accessibilityLabel={t("workshop.stringAge", { count: ageDays })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={palette.fill} />
        <Circle
          {...RING}
          stroke={ageDays < lifeDays ? palette.inTune : palette.outOfTune}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * Math.min(1, ageDays / lifeDays), CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant={ageDays < 100 ? "title" : "headline"} maxFontSizeMultiplier={1}>
        {ageDays}
      </Text>
      <Text variant="caption" color="secondaryLabel" maxFontSizeMultiplier={1} style={styles.unit}>
        {t("workshop.dayUnit", { count: ageDays })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  unit: { marginTop: -3, fontSize: 11 },
});
