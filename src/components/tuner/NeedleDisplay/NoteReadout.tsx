import { type ReactElement, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { Text } from "@/components/ui";
import { useSpringValue } from "@/hooks/useAnimatedValue";
import type { Target } from "@/lib/tuner/targets";
import { usePalette } from "@/themes";

import { LevelBars } from "../LevelBars";
import { NoteLabel } from "../NoteLabel";
import { type TunerProps, useDirection, useTarget } from "../useTunerSelectors";

const READOUT = {
  top: 82,
  height: 124,
  sidePadding: 24,
  noteFontSize: 102,
  signFontSize: 26,
  glowSize: 220,
};

interface NoteReadoutProps extends TunerProps {
  scale: number;
  lockedTarget?: Target;
}

export function NoteReadout({ tuner, scale, lockedTarget }: NoteReadoutProps): ReactElement {
  const target = useTarget(tuner) ?? lockedTarget;
  const direction = useDirection(tuner);
  const soundingColor = direction === "inTune" ? "inTune" : "label";
  const layout = {
    top: READOUT.top * scale,
    height: READOUT.height * scale,
    paddingHorizontal: READOUT.sidePadding * scale,
  };

  return (
    <View style={[styles.readout, layout]}>
      <AccidentalSign sign="♭" isLit={direction === "up"} scale={scale} />
      <View testID="tuner-note" style={styles.note}>
        <InTuneGlow isVisible={direction === "inTune"} size={READOUT.glowSize * scale} />
        {target ? (
          <NoteLabel
            note={target.note}
            fontSize={READOUT.noteFontSize * scale}
            color={direction ? soundingColor : "secondaryLabel"}
            octaveColor="secondaryLabel"
            octaveScale={0.28}
          />
        ) : (
          <LevelBars height={64 * scale} color="secondaryLabel" />
        )}
      </View>
      <AccidentalSign sign="♯" isLit={direction === "down"} scale={scale} />
    </View>
  );
}

function AccidentalSign({
  sign,
  isLit,
  scale,
}: {
  sign: string;
  isLit: boolean;
  scale: number;
}): ReactElement {
  return (
    <Text
      aria-hidden
      color={isLit ? "outOfTune" : "track"}
      maxFontSizeMultiplier={1}
      style={{ fontSize: READOUT.signFontSize * scale }}
    >
      {sign}
    </Text>
  );
}

function InTuneGlow({ isVisible, size }: { isVisible: boolean; size: number }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const opacity = useSpringValue(isVisible ? 1 : 0);

  return (
    <Animated.View style={[styles.glow, { opacity }]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={palette.inTune} stopOpacity={0.28} />
            <Stop offset={0.55} stopColor={palette.inTune} stopOpacity={0.09} />
            <Stop offset={1} stopColor={palette.inTune} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  readout: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
  note: { flex: 1, alignItems: "center", justifyContent: "center" },
  glow: { position: "absolute" },
});
