import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/themes";

/** The adjuster as the player faces it. The direction is the same on a left-handed guitar. */
export function TurnDrawing({ isClockwise }: { isClockwise: boolean }): ReactElement {
  const palette = usePalette();

  return (
    <Svg width={88} height={88} viewBox="-48 -48 96 96">
      <Circle r={37} fill="none" stroke={palette.fill} strokeWidth={8} />
      <Circle r={21} fill={palette.metal} />
      <Path d="M 0 -12 L 10.4 -6 V 6 L 0 12 L -10.4 6 V -6 Z" fill={palette.card} />
      <G transform={`scale(${isClockwise ? 1 : -1} 1)`}>
        <Path
          d="M 0 -37 A 37 37 0 0 1 37 -2"
          fill="none"
          stroke={palette.inTune}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path d="M 27 -4 H 47 L 37 11 Z" fill={palette.inTune} />
      </G>
    </Svg>
  );
}
