import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useMemo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createRange } from "@/lib/math";
import { applyOpacity, usePalette } from "@/themes";

import { DISPLAY_SIZE, type DisplayProps } from "../displayLayout";
import { NoteReadout } from "../NoteReadout";
import { getDirectionColor, useDirection } from "../useTunerSelectors";
import { useWavePhase } from "./useWavePhase";

const WAVELENGTH = 90;

/** One wavelength wider than the display, so that a shift by up to a cycle shows no end. */
const STRIP = { width: DISPLAY_SIZE.width + WAVELENGTH, height: 84 };
const STRIP_VIEW_BOX = `0 0 ${STRIP.width} ${STRIP.height}`;
const SEGMENT_WIDTH = 2;

function createWavePath(amplitude: number): string {
  const points = createRange(0, STRIP.width / SEGMENT_WIDTH + 1).map((index) => {
    const x = index * SEGMENT_WIDTH;
    const y = STRIP.height / 2 - amplitude * Math.cos((2 * Math.PI * x) / WAVELENGTH);
    return `${x} ${y.toFixed(2)}`;
  });
  return `M${points.join("L")}`;
}

const MAIN_PATH = createWavePath(30);
const INNER_PATH = createWavePath(20) + createWavePath(10);

export function WaveDisplay({ tuner, lockedTarget, scale }: DisplayProps): ReactElement {
  const palette = usePalette();
  const transparent = applyOpacity(palette.background, 0);

  return (
    <>
      <View style={[styles.window, { height: STRIP.height * scale }]}>
        <Svg width={STRIP.width * scale} height={STRIP.height * scale} viewBox={STRIP_VIEW_BOX}>
          <Path
            d={MAIN_PATH}
            fill="none"
            stroke={palette.track}
            strokeWidth={2}
            strokeDasharray="0.1 5"
            strokeLinecap="round"
          />
        </Svg>
        <DriftingWave tuner={tuner} scale={scale} />
        <LinearGradient
          colors={[palette.background, transparent, transparent, palette.background]}
          locations={[0, 0.22, 0.78, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <NoteReadout tuner={tuner} lockedTarget={lockedTarget} scale={scale} top={-4} />
    </>
  );
}

/** Drifts left when flat and right when sharp, and covers the dotted wave when in tune. */
function DriftingWave({ tuner, scale }: DisplayProps): ReactElement {
  const direction = useDirection(tuner);
  const color = usePalette()[getDirectionColor(direction)];
  const phase = useWavePhase(tuner);
  const translateX = useMemo(
    () =>
      Animated.modulo(phase, 1).interpolate({
        inputRange: [0, 1],
        outputRange: [-WAVELENGTH * scale, 0],
      }),
    [phase, scale],
  );

  return (
    <Animated.View
      testID="wave"
      style={[styles.strip, { opacity: direction ? 1 : 0, transform: [{ translateX }] }]}
    >
      <Svg
        width={STRIP.width * scale}
        height={STRIP.height * scale}
        viewBox={STRIP_VIEW_BOX}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
      >
        <Path d={INNER_PATH} strokeWidth={1.5} strokeOpacity={0.35} />
        <Path d={MAIN_PATH} strokeWidth={17} strokeOpacity={0.06} />
        <Path d={MAIN_PATH} strokeWidth={10} strokeOpacity={0.14} />
        <Path d={MAIN_PATH} strokeWidth={4.5} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", left: 0, right: 0, bottom: 0, overflow: "hidden" },
  strip: { position: "absolute", left: 0 },
});
