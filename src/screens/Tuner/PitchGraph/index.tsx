import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSampledReading } from "@/components/tuner/useSampledReading";
import type { TunerProps } from "@/components/tuner/useTunerSelectors";
import { Card, HStack, SectionLabel, Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { HISTORY_DURATION_MS } from "@/lib/tuner/pitchHistory";
import { applyOpacity, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { PitchTrace } from "./PitchTrace";

/** The graph's range as a multiple of the tolerance, so that the band keeps its height. */
const RANGE_RATIO = 10;

const INITIAL_PLOT_SIZE = { width: 300, height: 64 };

export function PitchGraph({ tuner }: TunerProps): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const styles = useStyles();
  const [plotSize, handleLayout] = useLayoutSize(INITIAL_PLOT_SIZE);
  const rangeCents = RANGE_RATIO * useObservableSelector(tuner, (state) => state.toleranceCents);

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
          <View style={styles.band} />
          <View style={styles.gridLine} />
          <PitchTrace tuner={tuner} size={plotSize} rangeCents={rangeCents} />
        </View>
        <View style={styles.axis}>
          {[rangeCents, 0, -rangeCents].map((cents) => (
            <Text
              key={cents}
              color="secondaryLabel"
              isTabular
              maxFontSizeMultiplier={1}
              style={styles.axisLabel}
            >
              {formatSigned(cents)}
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
  band: {
    height: `${100 / RANGE_RATIO}%`,
    borderRadius: 3,
    backgroundColor: applyOpacity(palette.inTune, 0.16),
  },
  axis: { minWidth: 22, alignItems: "flex-end", justifyContent: "space-between" },
  axisLabel: { fontSize: 10 },
}));
