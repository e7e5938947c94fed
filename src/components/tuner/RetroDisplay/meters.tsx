import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { calculateDeflection, getRangeCents } from "@/lib/tuner/deflection";
import { CORNERS, METER_COLORS, SPACING } from "@/themes";

import { type TunerProps, useDirection } from "../useTunerSelectors";
import { AnalogMeter, type MeterZone } from "./AnalogMeter";

/** Left of the scale, because a needle at rest in the centre would read as in tune. */
const REST_DEFLECTION = -1.1;

const LABEL_DEFLECTIONS = [-1, -0.5, 0, 0.5, 1];
const CENTS_ZONES: MeterZone[] = [
  { range: [-1, -0.5], color: METER_COLORS.warningZone },
  { range: [-0.05, 0.05], color: METER_COLORS.targetZone },
  { range: [0.5, 1], color: METER_COLORS.warningZone },
];
const LEVEL_ZONES: MeterZone[] = [{ range: [0.7, 1], color: METER_COLORS.warningZone }];

export function CentsMeter({ tuner }: TunerProps): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const rangeCents = useObservableSelector(tuner, getRangeCents);
  const needleDeflection = useLiveAnimatedValue(tuner, (state) =>
    state.reading ? calculateDeflection(state) : REST_DEFLECTION,
  );
  const labels = LABEL_DEFLECTIONS.map((deflection) => ({
    deflection,
    text: formatSigned(deflection * rangeCents),
  }));

  return (
    <AnalogMeter
      deflection={needleDeflection}
      caption={t("tuner.meters.cents")}
      zones={CENTS_ZONES}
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
    <AnalogMeter deflection={deflection} caption={t("tuner.meters.level")} zones={LEVEL_ZONES} />
  );
}

const styles = StyleSheet.create({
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
