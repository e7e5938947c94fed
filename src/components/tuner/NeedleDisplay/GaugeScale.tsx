import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/ui";
import { useObservableSelector } from "@/hooks/useObservable";
import { createRange } from "@/lib/math";
import { calculateDeflection } from "@/lib/tuner/deflection";
import { usePalette } from "@/themes";

import type { DisplayProps } from "../displayLayout";
import { useScaleLabelFormat } from "../useScaleLabelFormat";
import type { TunerProps } from "../useTunerSelectors";
import {
  createTickPath,
  GAUGE,
  GAUGE_VIEW_BOX,
  getScalePoint,
  isMajorTick,
  MAX_ANGLE_DEG,
  TICKS_PER_SIDE,
} from "./geometry";

const IN_TUNE_TICK_INDEXES = [-1, 0, 1];
const OUTER_TICK_INDEXES = createRange(-TICKS_PER_SIDE, TICKS_PER_SIDE + 1).filter(
  (tickIndex) => !IN_TUNE_TICK_INDEXES.includes(tickIndex),
);
const IN_TUNE_TICK_PATH = createTickPath(IN_TUNE_TICK_INDEXES);
const MAJOR_TICK_PATH = createTickPath(OUTER_TICK_INDEXES.filter(isMajorTick));
const MINOR_TICK_PATH = createTickPath(
  OUTER_TICK_INDEXES.filter((tickIndex) => !isMajorTick(tickIndex)),
);
const CENTER_MARKER_PATH = `M${GAUGE.pivot.x} 15l-6 -9h12z`;
const LABEL_DEFLECTIONS = [-1, -0.4, 0.4, 1];
const LABEL_BOX_SIZE = 60;

export function GaugeScale({ tuner, scale }: DisplayProps): ReactElement {
  const formatScaleLabel = useScaleLabelFormat(tuner);
  const palette = usePalette();

  return (
    <>
      <Svg viewBox={GAUGE_VIEW_BOX} style={StyleSheet.absoluteFill} strokeLinecap="round">
        <Path d={MINOR_TICK_PATH} stroke={palette.track} strokeWidth={2} />
        <Path d={MAJOR_TICK_PATH} stroke={palette.secondaryLabel} strokeWidth={2.5} />
        <Path d={IN_TUNE_TICK_PATH} stroke={palette.inTune} strokeWidth={2.5} />
        <Path d={CENTER_MARKER_PATH} fill={palette.inTune} />
      </Svg>
      {LABEL_DEFLECTIONS.map((deflection) => (
        <ScaleLabel
          key={deflection}
          deflection={deflection}
          text={formatScaleLabel(deflection)}
          scale={scale}
        />
      ))}
    </>
  );
}

interface ScaleLabelProps {
  deflection: number;
  text: string;
  scale: number;
}

function ScaleLabel({ deflection, text, scale }: ScaleLabelProps): ReactElement {
  const { x, y } = getScalePoint(deflection, GAUGE.radius + 12);
  const position = {
    left: x * scale,
    top: y * scale,
    transform: [{ rotate: `${deflection * MAX_ANGLE_DEG}deg` }],
  };

  return (
    <View aria-hidden style={[styles.labelBox, position]}>
      <Text
        variant="captionStrong"
        color="secondaryLabel"
        maxFontSizeMultiplier={1}
        style={{ fontSize: Math.max(10, 11 * scale) }}
      >
        {text}
      </Text>
    </View>
  );
}

/** Colours the ticks between the in-tune band and the needle. */
export function OffsetTicks({ tuner }: TunerProps): ReactElement {
  const palette = usePalette();
  const needleTickIndex = useObservableSelector(tuner, (state) =>
    Math.round(calculateDeflection(state) * TICKS_PER_SIDE),
  );
  const tickIndexes = OUTER_TICK_INDEXES.filter(
    (tickIndex) =>
      tickIndex >= Math.min(0, needleTickIndex) && tickIndex <= Math.max(0, needleTickIndex),
  );

  return (
    <Svg viewBox={GAUGE_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Path
        d={createTickPath(tickIndexes)}
        stroke={palette.outOfTune}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  labelBox: {
    position: "absolute",
    width: LABEL_BOX_SIZE,
    height: LABEL_BOX_SIZE / 2,
    marginLeft: -LABEL_BOX_SIZE / 2,
    marginTop: -LABEL_BOX_SIZE / 4,
    alignItems: "center",
    justifyContent: "center",
  },
});
