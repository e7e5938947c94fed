import type { ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";

import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { calculateDeflection } from "@/lib/tuner/deflection";
import { applyOpacity, CORNERS, usePalette } from "@/themes";

import { getDirectionColor, type TunerProps, useDirection } from "../useTunerSelectors";
import { GAUGE, MAX_ANGLE_DEG } from "./geometry";

/** The tip ends with the ticks, clear of the labels outside them. */
const NEEDLE = { width: 5.5, length: 63, top: GAUGE.pivot.y - GAUGE.radius - 1 };

export function Needle({ tuner, scale }: TunerProps & { scale: number }): ReactElement {
  const palette = usePalette();
  const direction = useDirection(tuner);
  const deflection = useLiveAnimatedValue(tuner, calculateDeflection);

  const color = palette[getDirectionColor(direction)];
  const rotate = deflection.interpolate({
    inputRange: [0, 1],
    outputRange: ["0deg", `${MAX_ANGLE_DEG}deg`],
  });
  const pivotDistance = (GAUGE.pivot.y - NEEDLE.top - NEEDLE.length / 2) * scale;
  const appearance = {
    top: NEEDLE.top * scale,
    width: NEEDLE.width * scale,
    height: NEEDLE.length * scale,
    backgroundColor: color,
    boxShadow: `0 0 12px ${applyOpacity(color, 0.7)}`,
    // A needle at rest in the centre would read as in tune.
    opacity: direction ? 1 : 0,
    transform: [{ translateY: pivotDistance }, { rotate }, { translateY: -pivotDistance }],
  };

  return <Animated.View testID="needle" style={[styles.needle, appearance]} />;
}

const styles = StyleSheet.create({
  needle: { ...CORNERS.full, position: "absolute", alignSelf: "center" },
});
