import { type ReactElement, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { useSpringValue } from "@/hooks/useAnimatedValue";
import { usePalette } from "@/themes";

import type { DisplayProps } from "./displayLayout";
import { LevelBars } from "./LevelBars";
import { TargetLabel } from "./TargetLabel";
import { useDirection, useTarget } from "./useTunerSelectors";

const NOTE = { fontSize: 102, glowSize: 220, levelHeight: 64 };

/** The sounding note's large name, or the input's level while there is none. */
export function LiveNote({ tuner, scale, lockedTarget }: DisplayProps): ReactElement {
  const target = useTarget(tuner) ?? lockedTarget;
  const direction = useDirection(tuner);
  const soundingColor = direction === "inTune" ? "inTune" : "label";

  return (
    <View testID="tuner-note" style={styles.note}>
      <InTuneGlow isVisible={direction === "inTune"} size={NOTE.glowSize * scale} />
      {target ? (
        <TargetLabel
          target={target}
          fontSize={NOTE.fontSize * scale}
          color={direction ? soundingColor : "secondaryLabel"}
        />
      ) : (
        <LevelBars height={NOTE.levelHeight * scale} color="secondaryLabel" />
      )}
    </View>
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
  note: { flex: 1, alignItems: "center", justifyContent: "center" },
  glow: { position: "absolute" },
});
