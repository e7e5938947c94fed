import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSampledReading } from "@/components/tuner/useSampledReading";
import { useScaleLabelFormat } from "@/components/tuner/useScaleLabelFormat";
import type { TunerProps } from "@/components/tuner/useTunerSelectors";
import { Card, HStack, SectionLabel, Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { getRangeCents } from "@/lib/tuner/deflection";
import { HISTORY_DURATION_MS } from "@/lib/tuner/pitchHistory";
import { applyOpacity, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { PitchTrace } from "./PitchTrace";

/** The graph magnifies this part of the display's scale: ±20 cents, or ±1 comma. */
const MAX_DEFLECTION = 0.4;

const INITIAL_PLOT_SIZE = { width: 300, height: 44 };

export function PitchGraph({ tuner }: TunerProps): ReactElement {
  const { t } = useTranslation();
  const formatScaleLabel = useScaleLabelFormat(tuner);
  const styles = useStyles();
  const [plotSize, handleLayout] = useLayoutSize(INITIAL_PLOT_SIZE);
  const rangeCents = MAX_DEFLECTION * useObservableSelector(tuner, getRangeCents);
  const toleranceCents = useObservableSelector(tuner, (state) => state.toleranceCents);

  return (
    <Card style={styles.card}>
      <HStack justify="space-between">
        <SectionLabel maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {t("advanced.graph.title", { count: HISTORY_DURATION_MS / 1000 })}
        </SectionLabel>
        <FrequencyReadout tuner={tuner} />
      </HStack>
      <HStack aria-hidden gap="xs" align="stretch" style={styles.body}>
        <View onLayout={handleLayout} style={styles.plot}>
          <View style={styles.gridLine} />
          <View style={[styles.band, { height: `${(100 * toleranceCents) / rangeCents}%` }]} />
          <View style={styles.gridLine} />
          <PitchTrace tuner={tuner} size={plotSize} rangeCents={rangeCents} />
        </View>
        <View style={styles.axis}>
          {[MAX_DEFLECTION, 0, -MAX_DEFLECTION].map((deflection) => (
            <Text
              key={deflection}
              color="secondaryLabel"
              isTabular
              maxFontSizeMultiplier={1}
              style={styles.axisLabel}
            >
              {formatScaleLabel(deflection)}
            </Text>
          ))}
        </View>
      </HStack>
    </Card>
  );
}

function FrequencyReadout({ tuner }: TunerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const reading = useSampledReading(tuner);

  return (
    <Text
      variant="calloutStrong"
      color={reading ? "label" : "secondaryLabel"}
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
    >
      {t("tuner.frequency", { value: reading ? formatNumber(reading.frequencyHz, 2) : "–" })}
    </Text>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
  body: { flexGrow: 1, minHeight: INITIAL_PLOT_SIZE.height },
  plot: { flex: 1, justifyContent: "space-between", paddingVertical: SPACING.xs },
  gridLine: { height: 1, backgroundColor: palette.separator },
  band: { borderRadius: 3, backgroundColor: applyOpacity(palette.inTune, 0.16) },
  axis: { minWidth: 22, alignItems: "flex-end", justifyContent: "space-between" },
  axisLabel: { fontSize: 10 },
}));
