import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/themes";

import type { StringSelectorProps } from "../types";
import { useActiveColor, useActiveMidi } from "../useStringState";
import type { HeadLayout, PegLayout } from "./geometry";
import { HeadBody } from "./HeadBody";

export function HeadDrawing({ layout }: { layout: HeadLayout }): ReactElement {
  const palette = usePalette();

  return (
    <Svg viewBox={layout.viewBox} style={StyleSheet.absoluteFill}>
      <HeadBody layout={layout} />
      {layout.pegs.map((peg) => (
        <StringAndKey
          key={peg.stringIndex}
          layout={layout}
          peg={peg}
          color={palette.metal}
          postColor={palette.metalHighlight}
        />
      ))}
    </Svg>
  );
}

/** Draws the sounding or locked strings, and the keys to turn, over the head. */
export function ActiveStrings({
  layout,
  ...props
}: StringSelectorProps & { layout: HeadLayout }): ReactElement {
  const activeMidi = useActiveMidi(props);
  const color = useActiveColor(props);

  return (
    <Svg viewBox={layout.viewBox} style={StyleSheet.absoluteFill}>
      {layout.pegs
        .filter((peg) => peg.midi === activeMidi)
        .map((peg) => (
          <G key={peg.stringIndex}>
            <Path
              d={createStringPath(layout, peg)}
              fill="none"
              stroke={color}
              strokeOpacity={0.18}
              strokeWidth={peg.stringWidth + 5}
            />
            <StringAndKey layout={layout} peg={peg} color={color} postColor={color} />
          </G>
        ))}
    </Svg>
  );
}

interface StringAndKeyProps {
  layout: HeadLayout;
  peg: PegLayout;
  color: string;
  postColor: string;
}

function StringAndKey({ layout, peg, color, postColor }: StringAndKeyProps): ReactElement {
  const { keyX, keyWidth } = layout;
  const { side, y, keyHeight } = peg;
  const isGeared = layout.shape === "headstock";

  return (
    <G>
      {isGeared ? (
        <Rect
          x={side * keyX - keyWidth / 2}
          y={y - keyHeight / 2}
          width={keyWidth}
          height={keyHeight}
          rx={0.44 * keyWidth}
          fill={color}
        />
      ) : (
        <Path d={createFrictionKeyPath(layout, peg)} fill={color} />
      )}
      <Path
        d={createStringPath(layout, peg)}
        fill="none"
        stroke={color}
        strokeWidth={peg.stringWidth}
      />
      <Circle cx={peg.postX} cy={y} r={keyHeight / (isGeared ? 6 : 9)} fill={postColor} />
    </G>
  );
}

/** A pear shape whose narrow end meets the peg's shaft. */
function createFrictionKeyPath(
  { keyX, keyWidth }: HeadLayout,
  { side, y, keyHeight }: PegLayout,
): string {
  const innerX = side * (keyX - 0.6 * keyWidth);
  const middleX = side * keyX;
  const outerX = side * (keyX + keyWidth / 2);
  const bulge = 0.72 * keyHeight;
  return `M${innerX} ${y}C${middleX} ${y - bulge} ${outerX} ${y - bulge} ${outerX} ${y}S${middleX} ${y + bulge} ${innerX} ${y}Z`;
}

function createStringPath({ nutY, height }: HeadLayout, { postX, y, nutX }: PegLayout): string {
  return `M${postX} ${y}L${nutX} ${nutY}V${height}`;
}
