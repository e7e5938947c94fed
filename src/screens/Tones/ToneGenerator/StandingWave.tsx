import { memo, type ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createSinePath } from "@/components/drawing/sinePath";
import { usePalette } from "@/themes";

import { useOscillation } from "../useOscillation";

const WIDTH = 358;
const HEIGHT = 130;
const AMPLITUDE = 46;
const PERIOD_MS = 2200;
/** The string at several instants, as fractions of its amplitude. The last is drawn boldest. */
const DISPLACEMENTS = [-1, -0.66, -0.33, 0.33, 0.66, 1];

interface StandingWaveProps {
  frequencyHz: number;
  isPlaying: boolean;
}

export const StandingWave = memo(function StandingWave({
  frequencyHz,
  isPlaying,
}: StandingWaveProps): ReactElement {
  const palette = usePalette();
  const scaleY = useOscillation(isPlaying, PERIOD_MS, [1, 0.45]);
  // The square root keeps five octaves legible: from 1.6 to 9 cycles.
  const cycleCount = Math.sqrt(frequencyHz) / 5;

  return (
    <Animated.View style={[styles.wave, { transform: [{ scaleY }] }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {DISPLACEMENTS.map((displacement) => (
          <Path
            key={displacement}
            d={createSinePath({
              startX: 2,
              endX: WIDTH - 2,
              centerY: HEIGHT / 2,
              amplitude: AMPLITUDE * displacement,
              cycleCount,
            })}
            fill="none"
            stroke={isPlaying ? palette.inTune : palette.metal}
            strokeOpacity={displacement === 1 ? 1 : 0.32 + 0.16 * displacement}
            strokeWidth={displacement === 1 ? 2.5 : 1.2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  wave: { flex: 1 },
});
