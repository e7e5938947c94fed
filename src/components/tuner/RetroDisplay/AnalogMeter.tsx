import { type ReactElement, type ReactNode, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getPolarPoint, type Point } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { applyOpacity, CORNERS, METER_COLORS } from "@/themes";

const DIAL = { width: 336, height: 176, pivot: { x: 168, y: 200 }, radius: 146, maxAngleDeg: 52 };
const NEEDLE_LENGTH = 166;
const HUB_RADIUS = 46;
const TICKS_PER_SIDE = 10;
const TICK_INDEXES = createRange(-TICKS_PER_SIDE, TICKS_PER_SIDE + 1);
const LABEL_BOX = { width: 120, height: 40 };
const MIN_FONT_SIZE = 9;

function getDialPoint(deflection: number, radius: number): Point {
  return getPolarPoint(DIAL.pivot, radius, deflection * DIAL.maxAngleDeg);
}

function createArcPath(
  [startDeflection, endDeflection]: MeterZone["range"],
  radius: number,
): string {
  const start = getDialPoint(startDeflection, radius);
  const end = getDialPoint(endDeflection, radius);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

function createTickPath(tickIndex: number): string {
  const inner = getDialPoint(tickIndex / TICKS_PER_SIDE, DIAL.radius);
  const outer = getDialPoint(
    tickIndex / TICKS_PER_SIDE,
    DIAL.radius + (tickIndex % 5 === 0 ? 17 : 9),
  );
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

const SCALE_PATH = createArcPath([-1, 1], DIAL.radius) + TICK_INDEXES.map(createTickPath).join("");

export interface MeterZone {
  range: [startDeflection: number, endDeflection: number];
  color: string;
}

interface AnalogMeterProps {
  /** From −1 at the left end of the scale to 1 at the right. */
  deflection: Animated.Value;
  caption: string;
  zones: MeterZone[];
  labels?: { deflection: number; text: string }[];
  /** Laid over the face. */
  children?: ReactNode;
}

/** A backlit moving-coil meter. The face fills its parent, and the dial stands on its lower edge. */
export function AnalogMeter({
  deflection,
  caption,
  zones,
  labels = [],
  children,
}: AnalogMeterProps): ReactElement {
  const [size, handleLayout] = useLayoutSize(DIAL);
  const scale = Math.min(size.width / DIAL.width, size.height / DIAL.height);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.face}>
      <Backlight />
      <View style={{ width: DIAL.width * scale, height: DIAL.height * scale }}>
        <Svg
          viewBox={`0 0 ${DIAL.width} ${DIAL.height}`}
          style={StyleSheet.absoluteFill}
          fill="none"
        >
          {zones.map(({ range, color }) => (
            <Path
              key={range[0]}
              d={createArcPath(range, DIAL.radius - 5)}
              stroke={color}
              strokeWidth={10}
            />
          ))}
          <Path
            d={SCALE_PATH}
            stroke={METER_COLORS.ink}
            strokeWidth={scale < 0.6 ? 3 : 2}
            strokeLinecap="round"
          />
        </Svg>
        {labels.map((label) => (
          <DialLabel key={label.deflection} {...label} radius={DIAL.radius + 31} scale={scale} />
        ))}
        <DialLabel text={caption} deflection={0} radius={88} scale={scale} />
        <MeterNeedle deflection={deflection} scale={scale} />
      </View>
      {children}
    </View>
  );
}

function Backlight(): ReactElement {
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={85} r={95} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={METER_COLORS.faceCenter} />
          <Stop offset={0.65} stopColor={METER_COLORS.faceMiddle} />
          <Stop offset={1} stopColor={METER_COLORS.faceEdge} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface DialLabelProps {
  text: string;
  deflection: number;
  radius: number;
  scale: number;
}

function DialLabel({ text, deflection, radius, scale }: DialLabelProps): ReactElement {
  const { x, y } = getDialPoint(deflection, radius);
  const position = {
    left: x * scale - LABEL_BOX.width / 2,
    top: y * scale - LABEL_BOX.height / 2,
    transform: [{ rotate: `${deflection * DIAL.maxAngleDeg}deg` }],
  };

  return (
    <View style={[styles.labelBox, position]}>
      <Text
        variant="sectionLabel"
        maxFontSizeMultiplier={1}
        style={{ color: METER_COLORS.ink, fontSize: Math.max(MIN_FONT_SIZE, 14 * scale) }}
      >
        {text}
      </Text>
    </View>
  );
}

function MeterNeedle({
  deflection,
  scale,
}: {
  deflection: Animated.Value;
  scale: number;
}): ReactElement {
  const rotate = deflection.interpolate({
    inputRange: [0, 1],
    outputRange: ["0deg", `${DIAL.maxAngleDeg}deg`],
  });
  const length = NEEDLE_LENGTH * scale;
  const needleLayout = {
    top: DIAL.pivot.y * scale - length,
    width: Math.max(1.5, 2.5 * scale),
    height: length,
    transform: [{ translateY: length / 2 }, { rotate }, { translateY: -length / 2 }],
  };
  const hubSize = 2 * HUB_RADIUS * scale;

  return (
    <>
      <Animated.View style={[styles.movement, styles.needle, needleLayout]} />
      <View
        style={[
          styles.movement,
          { top: (DIAL.pivot.y - HUB_RADIUS) * scale, width: hubSize, height: hubSize },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    ...CORNERS.md,
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  labelBox: { ...LABEL_BOX, position: "absolute", alignItems: "center", justifyContent: "center" },
  movement: {
    ...CORNERS.full,
    position: "absolute",
    alignSelf: "center",
    backgroundColor: METER_COLORS.ink,
  },
  needle: { boxShadow: `3px 2px 3px ${applyOpacity(METER_COLORS.ink, 0.35)}` },
});
