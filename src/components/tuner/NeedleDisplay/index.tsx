import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Target } from "@/lib/tuner/targets";

import type { TunerProps } from "../useTunerSelectors";
import { GaugeScale, OffsetTicks } from "./GaugeScale";
import { GAUGE } from "./geometry";
import { Needle } from "./Needle";
import { NoteReadout } from "./NoteReadout";

interface NeedleDisplayProps extends TunerProps {
  /** Shown dimmed while no note sounds. */
  lockedTarget?: Target;
}

export function NeedleDisplay({ tuner, lockedTarget }: NeedleDisplayProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize(GAUGE);
  const scale = width / GAUGE.width;

  return (
    <View onLayout={handleLayout} style={styles.gauge}>
      <NoteReadout tuner={tuner} scale={scale} lockedTarget={lockedTarget} />
      <GaugeScale scale={scale} />
      <OffsetTicks tuner={tuner} />
      <Needle tuner={tuner} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: "100%", aspectRatio: GAUGE.width / GAUGE.height, pointerEvents: "none" },
});
