import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Card, Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import {
  calculateTrainerDurationS,
  listTrainerTempos,
  type Trainer,
} from "@/lib/metronome/trainer";
import { usePalette } from "@/themes";

const CHART = { height: 84, fastestY: 2, slowestY: 72 };

/** Returns a step line with one level per tempo of `trainer`. */
function createStepPath(trainer: Trainer, width: number): string {
  const tempos = listTrainerTempos(trainer);
  const fastestBpm = Math.max(trainer.start, trainer.end);
  const rangeBpm = Math.max(1, Math.abs(trainer.end - trainer.start));

  return tempos
    .map((bpm, index) => {
      const y =
        CHART.fastestY + ((fastestBpm - bpm) / rangeBpm) * (CHART.slowestY - CHART.fastestY);
      return `${index === 0 ? "M0 " : "V"}${y}H${((index + 1) * width) / tempos.length}`;
    })
    .join("");
}

function formatDuration(t: TFunction, durationS: number): string {
  const roundedS = Math.ceil(durationS);
  const parts = { minutes: Math.floor(roundedS / 60), seconds: roundedS % 60 };
  return parts.minutes > 0
    ? t("metronome.trainer.minutes", parts)
    : t("metronome.trainer.seconds", parts);
}

interface TrainerChartProps {
  trainer: Trainer;
  beatsPerBar: number;
  /** The form has an invalid field, so `trainer` is an earlier value. */
  isStale: boolean;
}

export function TrainerChart({ trainer, beatsPerBar, isStale }: TrainerChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const stepPath = createStepPath(trainer, width);
  const duration = formatDuration(t, calculateTrainerDurationS(trainer, beatsPerBar));

  return (
    <Card aria-hidden={isStale} style={isStale && styles.stale}>
      <View onLayout={handleLayout}>
        <Svg width={width} height={CHART.height}>
          <Path d={`${stepPath}V${CHART.height}H0Z`} fill={palette.inTune} fillOpacity={0.14} />
          <Path
            d={stepPath}
            fill="none"
            stroke={palette.inTune}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="callout" color="secondaryLabel">
        {t("metronome.trainer.duration", { bpm: trainer.end, duration })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.35 },
});
