import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useServices } from "@/hooks/useServices";
import { type ColorName, usePalette } from "@/themes";

const BAR_HEIGHT_RATIOS = [0.35, 0.7, 1, 0.6, 0.4];
const SILENT_SCALE = 0.55;

interface LevelBarsProps {
  height: number;
  color: ColorName;
}

/** Bars that grow with the input's level. */
export function LevelBars({ height, color }: LevelBarsProps): ReactElement {
  const palette = usePalette();
  const level = useLiveAnimatedValue(useServices().microphone.level, (value) => value);
  const scaleY = level.interpolate({ inputRange: [0, 1], outputRange: [SILENT_SCALE, 1.3] });
  const width = height / 7;

  return (
    <Animated.View style={[styles.bars, { height, gap: 0.8 * width, transform: [{ scaleY }] }]}>
      {BAR_HEIGHT_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={{
            width,
            height: ratio * height,
            borderRadius: width,
            backgroundColor: palette[color],
          }}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "center" },
});
