import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { usePalette } from "@/themes";

const RADIUS = 100;
const INTACT_STRINGS = [
  { x: -45, width: 3.2 },
  { x: -27, width: 2.7 },
  { x: -9, width: 2.2 },
  { x: 9, width: 1.8 },
  { x: 27, width: 1.4 },
];
const BROKEN_STRING_PATH =
  "M45 -89 V-56 C45 -28 56 -14 67 -19 C78 -25 68 -39 59 -30 C53 -23 56 -12 62 -7 " +
  "M45 89 V58 C45 38 47 24 58 20 C66 17 73 22 74 29";

/** A sound hole whose first string has snapped. */
export function BrokenStringDrawing(): ReactElement {
  const palette = usePalette();

  return (
    <View aria-hidden>
      <Svg width={204} height={204} viewBox="-102 -102 204 204" fill="none">
        <Circle r={RADIUS} fill={palette.fill} stroke={palette.separator} />
        <Circle r={88} stroke={palette.track} />
        <Circle r={82} stroke={palette.track} strokeWidth={4} strokeDasharray="2 4" />
        <Circle r={76} fill={palette.background} stroke={palette.track} />
        {INTACT_STRINGS.map(({ x, width }) => {
          const y = Math.sqrt(RADIUS ** 2 - x ** 2);
          return (
            <Line key={x} x1={x} y1={-y} x2={x} y2={y} stroke={palette.metal} strokeWidth={width} />
          );
        })}
        <Path
          d={BROKEN_STRING_PATH}
          stroke={palette.outOfTune}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
