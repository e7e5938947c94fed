import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useObservableSelector } from "@/hooks/useObservable";
import { createRange } from "@/lib/math";
import { calculateLedIndex, LEDS_PER_SIDE } from "@/lib/tuner/deflection";
import { applyOpacity, CORNERS, PaletteContext, useDarkPalette, usePalette } from "@/themes";

import type { DisplayProps } from "./displayLayout";
import { LiveNote } from "./LiveNote";
import { getDirectionColor, useDirection } from "./useTunerSelectors";

const LED_INDEXES = createRange(-LEDS_PER_SIDE, LEDS_PER_SIDE + 1);
const SIDE_LED = { width: 21, height: 42 };
const CENTER_LED = { width: 40, height: 54 };
const ARROW = {
  width: 30,
  height: 44,
  rightPath: "M4 5L26 22L4 39Z",
  leftPath: "M26 5L4 22L26 39Z",
};
const PANEL_PADDING = 16;

/** A stage pedal's panel. It is dark in every theme, because an LED needs a dark background. */
export function LedDisplay(props: DisplayProps): ReactElement {
  const palette = useDarkPalette();

  return (
    <PaletteContext value={palette}>
      <LedPanel {...props} />
    </PaletteContext>
  );
}

function LedPanel({ tuner, lockedTarget, scale }: DisplayProps): ReactElement {
  const palette = usePalette();
  const direction = useDirection(tuner);
  const isInTune = direction === "inTune";
  const litColor = palette[getDirectionColor(direction)];
  const appearance = {
    paddingTop: PANEL_PADDING * scale,
    paddingHorizontal: PANEL_PADDING * scale,
    borderColor: isInTune ? palette.inTune : palette.separator,
    backgroundColor: palette.sheet,
  };

  return (
    <View style={[styles.panel, appearance]}>
      <LedRow tuner={tuner} scale={scale} />
      <View style={styles.readout}>
        <Arrow
          path={ARROW.rightPath}
          color={isInTune || direction === "up" ? litColor : palette.fill}
          scale={scale}
        />
        <LiveNote tuner={tuner} lockedTarget={lockedTarget} scale={0.96 * scale} />
        <Arrow
          path={ARROW.leftPath}
          color={isInTune || direction === "down" ? litColor : palette.fill}
          scale={scale}
        />
      </View>
    </View>
  );
}

/** Lights a bar from the centre to the offset, which reads from further away than one LED. */
function LedRow({ tuner, scale }: DisplayProps): ReactElement {
  const palette = usePalette();
  const isInTune = useDirection(tuner) === "inTune";
  const outerLedIndex = useObservableSelector(tuner, calculateLedIndex);

  function renderLed(ledIndex: number): ReactElement {
    const isCenter = ledIndex === 0;
    const isLit = isCenter
      ? isInTune
      : ledIndex >= Math.min(0, outerLedIndex) && ledIndex <= Math.max(0, outerLedIndex);
    const color = isCenter ? palette.inTune : palette.outOfTune;
    const { width, height } = isCenter ? CENTER_LED : SIDE_LED;
    const appearance = {
      width: width * scale,
      height: height * scale,
      borderRadius: 0.36 * width * scale,
      backgroundColor: applyOpacity(color, isLit ? 1 : 0.13),
    };
    const glow = { boxShadow: `0 0 ${16 * scale}px ${applyOpacity(color, 0.8)}` };
    return (
      <View
        key={ledIndex}
        testID={isLit ? "lit-led" : undefined}
        style={[appearance, isLit && glow]}
      />
    );
  }

  return <View style={styles.row}>{LED_INDEXES.map(renderLed)}</View>;
}

function Arrow({
  path,
  color,
  scale,
}: {
  path: string;
  color: string;
  scale: number;
}): ReactElement {
  return (
    <Svg
      width={ARROW.width * scale}
      height={ARROW.height * scale}
      viewBox={`0 0 ${ARROW.width} ${ARROW.height}`}
    >
      <Path d={path} fill={color} stroke={color} strokeWidth={6} strokeLinejoin="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  panel: { ...CORNERS.xl, flex: 1, borderWidth: 1.5, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  readout: { flex: 1, flexDirection: "row", alignItems: "center" },
});
