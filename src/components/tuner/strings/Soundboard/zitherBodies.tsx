import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/themes";

import { type BodyProps, createEdgePath, STRING_AREAS } from "./geometry";
import { Rosette } from "./Rosette";

const { zither } = STRING_AREAS;

const TRAPEZOID_PATH =
  "M6 14Q6 -2 21 3L328 107Q338 110 338 121V206Q338 218 326 218H18Q6 218 6 206Z";
const PEGBOARD_PATH = "M6 14Q6 -2 21 3L328 107Q338 110 338 121V137L6 25Z";
const NUT_PATH = createEdgePath(zither, (trebleRatio) => zither.getTopY(trebleRatio) + 7);
const LEVER_OFFSETS = [13, 17, 21];
const SKIN_PANEL_XS = [20, 97, 174, 251];

/** A kanun: the levers lie beside the nut, and the bridge stands on four panels of skin. */
export function TrapezoidZitherBody({ layouts, woodFill }: BodyProps): ReactElement {
  const palette = usePalette();
  const leversPath = layouts
    .filter(({ indexInCourse }) => indexInCourse === 1)
    .flatMap(({ x, topY }) =>
      LEVER_OFFSETS.map((offset) => `M${x - 3} ${topY + zither.pinRowGap + offset}h6`),
    )
    .join("");

  return (
    <G>
      <Path d={TRAPEZOID_PATH} fill={woodFill} />
      <Path d={PEGBOARD_PATH} fill={palette.woodShade} />
      <Rosette x={72} y={118} radius={30} />
      <Rosette x={156} y={136} radius={22} />
      <Rosette x={226} y={149} radius={15} />
      {SKIN_PANEL_XS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={176}
          width={73}
          height={28}
          rx={4}
          fill={palette.metal}
          fillOpacity={0.25}
        />
      ))}
      <G fill="none" stroke={palette.metalHighlight}>
        <Path d={leversPath} stroke={palette.metal} strokeWidth={2} />
        <Path d={NUT_PATH} strokeWidth={3} />
        <Path d="M22 190H322" strokeWidth={5} />
        <Path d="M22 211H322" stroke={palette.metal} strokeWidth={2} />
      </G>
    </G>
  );
}

// These paths run down the y axis, and are drawn with x and y swapped.
const LONG_BOARD_PATH =
  "M50 4Q110 -2 170 4Q180 5 181 14Q190 220 184 330Q183 340 174 340H46Q37 340 36 330Q30 220 39 14Q40 5 50 4Z";
const GRAIN_PATH =
  "M70 46Q54 170 72 298M96 46Q78 150 110 250Q142 150 124 46M150 46Q168 190 144 298";
const END_INLAY_PATH =
  "M54 17H96M124 17H166M110 10L120 17L110 24L100 17ZM50 321H96M124 321H170M110 314L120 321L110 328L100 321Z";

/** The board of a guqin. */
export function LongZitherBody({ woodFill }: BodyProps): ReactElement {
  const palette = usePalette();

  return (
    <G fill="none">
      <Path d={LONG_BOARD_PATH} fill={woodFill} />
      <Path d={GRAIN_PATH} strokeOpacity={0.4} />
      <Path d={END_INLAY_PATH} stroke={palette.metal} />
      <Path d="M47 43H173M45 302H175" stroke={palette.metalHighlight} strokeWidth={5} />
    </G>
  );
}

/** A guzheng or koto, which has a movable bridge under each string. */
export function BridgedZitherBody({ layouts, woodFill }: BodyProps): ReactElement {
  const palette = usePalette();
  const bridgesPath = layouts.map(({ x }) => `M${x - 1} ${1.5 * x}l8 -4v8z`).join("");

  return (
    <G>
      <LongZitherBody layouts={layouts} woodFill={woodFill} />
      <Path d={bridgesPath} fill={palette.metalHighlight} stroke="none" />
    </G>
  );
}
