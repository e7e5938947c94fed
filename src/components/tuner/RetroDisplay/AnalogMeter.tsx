import { type ReactElement, type ReactNode, useId } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { applyOpacity, CORNERS, METER_COLORS } from "@/themes";

import {
  createArcPath,
  createScalePath,
  type DeflectionRange,
  DIAL,
  type Dial,
  fitDial,
  getDialPoint,
} from "./dialGeometry";

const NEEDLE_LENGTH = 166;
const HUB_RADIUS = 46;
const CAPTION_RADIUS = 80;
const LABEL_BOX = { width: 120, height: 40 };
const MIN_FONT_SIZE = 9;

export interface MeterZone {
  range: DeflectionRange;
  color: string;
}

interface AnalogMeterProps {
  /** From −1 at the left end of the scale to 1 at the right. */
  deflection: Animated.Value;
  caption?: string;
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
  const dial = fitDial(size);
  const { scale } = dial;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.face}>
      <Backlight />
      <View style={[styles.dial, { width: DIAL.width * scale, height: DIAL.height * scale }]}>
        <Svg
          viewBox={`0 0 ${DIAL.width} ${DIAL.height}`}
          style={StyleSheet.absoluteFill}
          fill="none"
        >
          {zones.map(({ range, color }) => (
            <Path
              key={range[0]}
              d={createArcPath(dial, range, DIAL.radius - 5)}
              stroke={color}
              strokeWidth={10}
            />
          ))}
          <Path
            d={createScalePath(
              dial,
              labels.map((label) => label.deflection),
            )}
            stroke={METER_COLORS.ink}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
        {labels.map((label) => (
          <DialLabel key={label.deflection} {...label} radius={DIAL.labelRadius} dial={dial} />
        ))}
        {caption && <DialLabel text={caption} deflection={0} radius={CAPTION_RADIUS} dial={dial} />}
        <MeterNeedle deflection={deflection} dial={dial} />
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
  dial: Dial;
}

function DialLabel({ text, deflection, radius, dial }: DialLabelProps): ReactElement {
  const { x, y } = getDialPoint(dial, deflection, radius);
  const position = {
    left: x * dial.scale - LABEL_BOX.width / 2,
    top: y * dial.scale - LABEL_BOX.height / 2,
    transform: [{ rotate: `${deflection * dial.maxAngleDeg}deg` }],
  };

  return (
    <View style={[styles.labelBox, position]}>
      <Text
        variant="sectionLabel"
        maxFontSizeMultiplier={1}
        style={{ color: METER_COLORS.ink, fontSize: Math.max(MIN_FONT_SIZE, 14 * dial.scale) }}
      >
        {text}
      </Text>
    </View>
  );
}

function MeterNeedle({
  deflection,
  dial,
}: {
  deflection: Animated.Value;
  dial: Dial;
}): ReactElement {
  const { scale, maxAngleDeg } = dial;
  const rotate = deflection.interpolate({
    inputRange: [0, 1],
    outputRange: ["0deg", `${maxAngleDeg}deg`],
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
    overflow: "hidden",
  },
  dial: { position: "absolute", bottom: 0 },
  labelBox: { ...LABEL_BOX, position: "absolute", alignItems: "center", justifyContent: "center" },
  movement: {
    ...CORNERS.full,
    position: "absolute",
    alignSelf: "center",
    backgroundColor: METER_COLORS.ink,
  },
  needle: { boxShadow: `3px 2px 3px ${applyOpacity(METER_COLORS.ink, 0.35)}` },
});
