import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useServices } from "@/hooks/useServices";
import { calculateDeflection } from "@/lib/tuner/deflection";
import { CORNERS, METER_COLORS, SPACING } from "@/themes";

import { useScaleLabelFormat } from "../useScaleLabelFormat";
import { type TunerProps, useDirection, useOffsetUnit } from "../useTunerSelectors";
import { AnalogMeter, type MeterZone } from "./AnalogMeter";

/** Left of the scale, because a needle at rest in the centre would read as in tune. */
const REST_DEFLECTION = -1.1;

const LABEL_DEFLECTIONS = { cent: [-1, -0.5, 0, 0.5, 1], comma: [-0.8, -0.4, 0, 0.4, 0.8] };
const OFFSET_ZONES: MeterZone[] = [
  { range: [-1, -0.5], color: METER_COLORS.warningZone },
  { range: [-0.05, 0.05], color: METER_COLORS.targetZone },
  { range: [0.5, 1], color: METER_COLORS.warningZone },
];
const LEVEL_ZONES: MeterZone[] = [{ range: [0.7, 1], color: METER_COLORS.warningZone }];

export function OffsetMeter({ tuner }: TunerProps): ReactElement {
  const { t } = useTranslation();
  const offsetUnit = useOffsetUnit(tuner);
  const formatScaleLabel = useScaleLabelFormat(tuner);
  const needleDeflection = useLiveAnimatedValue(tuner, (state) =>
    state.reading ? calculateDeflection(state) : REST_DEFLECTION,
  );
  const labels = LABEL_DEFLECTIONS[offsetUnit].map((deflection) => ({
    deflection,
    text: formatScaleLabel(deflection),
  }));

  return (
    <AnalogMeter
      deflection={needleDeflection}
      caption={t(`tuner.meters.${offsetUnit}`)}
      zones={OFFSET_ZONES}
      labels={labels}
    >
      <InTuneLamp tuner={tuner} />
    </AnalogMeter>
  );
}

function InTuneLamp({ tuner }: TunerProps): ReactElement {
  const isLit = useDirection(tuner) === "inTune";
  return <View style={[styles.lamp, isLit && styles.litLamp]} />;
}

export function LevelMeter(): ReactElement {
  const { t } = useTranslation();
  const deflection = useLiveAnimatedValue(useServices().microphone.level, (level) => 2 * level - 1);
  return (
    <AnalogMeter deflection={deflection} zones={LEVEL_ZONES}>
      <Text variant="sectionLabel" maxFontSizeMultiplier={1} style={styles.levelCaption}>
        {t("tuner.meters.level")}
      </Text>
    </AnalogMeter>
  );
}

const styles = StyleSheet.create({
  // Above the scale, because on a face this small the needle would hide a letter.
  levelCaption: { marginTop: SPACING.xxs, color: METER_COLORS.ink, fontSize: 9 },
  lamp: {
    ...CORNERS.full,
    position: "absolute",
    right: SPACING.md,
    bottom: SPACING.md,
    width: "7%",
    minWidth: 14,
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: METER_COLORS.ink,
    backgroundColor: METER_COLORS.lampOff,
  },
  litLamp: {
    backgroundColor: METER_COLORS.lampOn,
    boxShadow: `0 0 12px 3px ${METER_COLORS.lampOn}`,
  },
});
