import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LiveStringButton, type StringSelectorProps } from "@/components/tuner/LiveStringButton";
import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { applyOpacity, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { HEADSTOCK, layOutPegs } from "./geometry";
import { ActiveString, HeadstockDrawing } from "./HeadstockDrawing";

/** On a short screen the drawing is cropped below the pegs, so that its buttons stay large enough. */
const MIN_SCALE = MIN_TARGET_SIZE / HEADSTOCK.buttonSize;

export function Headstock(props: StringSelectorProps): ReactElement {
  const palette = usePalette();
  const pegs = layOutPegs(props.strings.length, useSetting("isLeftHanded"));
  const [size, handleLayout] = useLayoutSize(HEADSTOCK);
  const scale = Math.max(
    MIN_SCALE,
    Math.min(size.width / HEADSTOCK.width, size.height / HEADSTOCK.height),
  );
  const buttonSize = HEADSTOCK.buttonSize * scale;
  const minHeight =
    (Math.max(...pegs.map((peg) => peg.y)) + HEADSTOCK.pegSpacing * 0.6) * MIN_SCALE;

  return (
    <View onLayout={handleLayout} style={[styles.container, { minHeight }]}>
      <View
        style={[styles.layer, { width: HEADSTOCK.width * scale, height: HEADSTOCK.height * scale }]}
      >
        <HeadstockDrawing pegs={pegs} />
        <ActiveString tuner={props.tuner} pegs={pegs} lockedStringIndex={props.lockedStringIndex} />
      </View>
      <LinearGradient
        colors={[applyOpacity(palette.background, 0), palette.background]}
        locations={[0.87, 1]}
        style={[
          styles.layer,
          { width: size.width, height: Math.min(size.height, HEADSTOCK.height * scale) + 1 },
        ]}
      />
      {pegs.map(({ stringIndex, side, y }) => (
        <View
          key={stringIndex}
          style={[
            styles.layer,
            {
              top: y * scale - buttonSize / 2,
              left: (size.width - buttonSize) / 2 + side * HEADSTOCK.buttonX * scale,
            },
          ]}
        >
          <LiveStringButton {...props} stringIndex={stringIndex} size={buttonSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    marginHorizontal: -SPACING.xs,
    overflow: "hidden",
  },
  layer: { position: "absolute" },
});
