import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { Body } from "./Body";
import { type DrawnGuitar, getNutX, GUITAR_SIZE, MAX_NUT_X } from "./geometry";
import { Neck } from "./Neck";

const { width: LENGTH, height: BREADTH } = GUITAR_SIZE;
const MIRROR_TRANSFORM = ` translate(0 ${BREADTH}) scale(1 -1)`;
const OUTLINE_WIDTHS = { small: 1.1, large: 0.7 };

/** A `thumbnail` shows the body alone, upright, in a square. */
type Framing = "horizontal" | "upright" | "thumbnail";

function getViewBox(guitar: DrawnGuitar, framing: Framing): string {
  const margin = (MAX_NUT_X - getNutX(guitar)) / 2;
  switch (framing) {
    case "horizontal":
      return `${-margin} 0 ${LENGTH} ${BREADTH}`;
    case "upright":
      return `0 ${margin - LENGTH} ${BREADTH} ${LENGTH}`;
    case "thumbnail":
      return "-18 -120 120 120";
  }
}

interface GuitarSvgProps {
  guitar: DrawnGuitar;
  framing: Framing;
  outlineWidth: number;
}

/** Fills its parent, and keeps the guitar's proportions. */
const GuitarSvg = memo(function GuitarSvgView({
  guitar,
  framing,
  outlineWidth,
}: GuitarSvgProps): ReactElement {
  const isLeftHanded = useSetting("isLeftHanded");
  const rotation = `rotate(${framing === "horizontal" ? 0 : -90})`;

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={getViewBox(guitar, framing)}>
      <G
        transform={isLeftHanded ? rotation + MIRROR_TRANSFORM : rotation}
        strokeWidth={outlineWidth}
      >
        <Body guitar={guitar} />
        <Neck guitar={guitar} />
      </G>
    </Svg>
  );
});

interface GuitarDrawingProps {
  guitar: DrawnGuitar;
  width: number;
  isThumbnail?: boolean;
}

export function GuitarDrawing({ guitar, width, isThumbnail }: GuitarDrawingProps): ReactElement {
  return (
    <View style={{ width, height: isThumbnail ? width : (width * BREADTH) / LENGTH }}>
      <GuitarSvg
        guitar={guitar}
        framing={isThumbnail ? "thumbnail" : "horizontal"}
        outlineWidth={OUTLINE_WIDTHS.small}
      />
    </View>
  );
}

/** Takes the height that its siblings leave, and stands upright in a space higher than it is wide. */
export function FittedGuitarDrawing({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <GuitarSvg
          guitar={guitar}
          framing={height > width ? "upright" : "horizontal"}
          outlineWidth={OUTLINE_WIDTHS.large}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: BREADTH, pointerEvents: "none" },
});
