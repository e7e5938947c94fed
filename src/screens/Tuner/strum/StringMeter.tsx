import { type ReactElement, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, Line, RadialGradient, Rect, Stop } from "react-native-svg";

import { useLayoutSize, type Size } from "@/hooks/useLayoutSize";
import { clamp } from "@/lib/math";
import { IN_TUNE_TOLERANCE_CENTS } from "@/lib/tuner/tunerState";
import { usePalette } from "@/themes";

const RANGE_CENTS = 50;
/** The scale is about linear below this offset and compressed above it, so that 3 cents show. */
const COMPRESSION_CENTS = 45;
const TICKS_CENTS = [-30, -20, -10, 10, 20, 30];
const MARKER = { height: 9, glowHeight: 34, widthRatio: 0.74 };
const STEM = { width: 4, opacity: 0.45 };

/** Returns the marker's position, from −1 at the bottom to 1 at the top. */
export function calculateMeterPosition(offsetCents: number): number {
  const compress = (cents: number): number => cents / (Math.abs(cents) + COMPRESSION_CENTS);
  return clamp(compress(offsetCents) / compress(RANGE_CENTS), -1, 1);
}

/** Returns the distance from the centre to position 1, which keeps the marker inside the round end. */
function calculateTravel({ width, height }: Size): number {
  return Math.max(0, height / 2 - 0.42 * width);
}

interface TrackProps {
  outline: "none" | "solid" | "dashed";
}

interface StringMeterProps extends TrackProps {
  position: Animated.Value;
  /** The meter has no marker without it. */
  markerColor?: string;
}

export function StringMeter({ position, markerColor, outline }: StringMeterProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.meter}>
      {size.width > 0 && <Track {...size} outline={outline} />}
      {size.width > 0 && markerColor && (
        <Marker {...size} position={position} color={markerColor} />
      )}
    </View>
  );
}

function Track({ width, height, outline }: Size & TrackProps): ReactElement {
  const palette = usePalette();
  const calculateY = (cents: number): number =>
    height / 2 - calculateMeterPosition(cents) * calculateTravel({ width, height });
  const bandTop = calculateY(IN_TUNE_TOLERANCE_CENTS);
  const strokeByOutline = { none: "none", solid: palette.label, dashed: palette.secondaryLabel };

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <Rect
        width={width}
        height={height}
        rx={width / 2}
        fill={palette.colorScheme === "dark" ? palette.background : palette.fill}
      />
      <Rect
        y={bandTop}
        width={width}
        height={height - 2 * bandTop}
        fill={palette.inTune}
        fillOpacity={0.17}
      />
      {TICKS_CENTS.map((cents) => (
        <Line
          key={cents}
          x1={0.34 * width}
          x2={0.66 * width}
          y1={calculateY(cents)}
          y2={calculateY(cents)}
          stroke={palette.track}
          strokeOpacity={0.7}
          strokeLinecap="round"
        />
      ))}
      <Rect
        x={0.75}
        y={0.75}
        width={width - 1.5}
        height={height - 1.5}
        rx={width / 2 - 0.75}
        fill="none"
        stroke={strokeByOutline[outline]}
        strokeWidth={1.5}
        strokeDasharray={outline === "dashed" ? [3, 6] : undefined}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface MarkerProps extends Size {
  position: Animated.Value;
  color: string;
}

function Marker({ width, height, position, color }: MarkerProps): ReactElement {
  const glowId = useId();
  const travel = calculateTravel({ width, height });
  const markerWidth = MARKER.widthRatio * width;
  const centerY = MARKER.glowHeight / 2;
  const stemTransform = [
    { translateY: Animated.multiply(position, -travel / 2) },
    { scaleY: position },
  ];
  const bandEdge = calculateMeterPosition(IN_TUNE_TOLERANCE_CENTS);
  const stemOpacity = position.interpolate({
    inputRange: [-2 * bandEdge, -bandEdge, bandEdge, 2 * bandEdge],
    outputRange: [STEM.opacity, 0, 0, STEM.opacity],
    extrapolate: "clamp",
  });
  const markerTransform = [{ translateY: Animated.multiply(position, -travel) }];

  return (
    <>
      <Animated.View
        style={[
          styles.stem,
          {
            height: travel,
            backgroundColor: color,
            opacity: stemOpacity,
            transform: stemTransform,
          },
        ]}
      />
      <Animated.View style={[styles.layer, { transform: markerTransform }]}>
        <Svg width={width} height={MARKER.glowHeight}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.3} stopColor={color} stopOpacity={0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse
            cx={width / 2}
            cy={centerY}
            rx={width / 2}
            ry={centerY}
            fill={`url(#${glowId})`}
          />
          <Rect
            x={(width - markerWidth) / 2}
            y={centerY - MARKER.height / 2}
            width={markerWidth}
            height={MARKER.height}
            rx={MARKER.height / 2}
            fill={color}
          />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: {
    width: "76%",
    maxWidth: 52,
    minHeight: 110,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  layer: { position: "absolute" },
  stem: { position: "absolute", width: STEM.width },
});
