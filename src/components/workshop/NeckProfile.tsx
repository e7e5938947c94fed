import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { createRange } from "@/lib/math";
import { interpolateQuadratic } from "@/lib/neck/curves";
import { getFretPosition } from "@/lib/neck/fretGeometry";
import { usePalette } from "@/themes";

export const STRING_Y = 40;
const NUT_X = 26;
const END_X = 338;
const SCALE_LENGTH = 520;
const FRET_HEIGHT = 4;
const NECK_DEPTH = 17;
const HEEL = { startFret: 12, bottomY: 88 };

export function getFretX(fret: number): number {
  return NUT_X + SCALE_LENGTH * getFretPosition(fret);
}

/** A neck from the side, for a `Canvas`. Fret 7 lies `bow` below a string held at frets 1 and 14. */
export function NeckProfile({ bow }: { bow: number }): ReactElement {
  const palette = usePalette();
  const getCrownY = interpolateQuadratic(
    { x: getFretX(1), y: STRING_Y + 2 },
    { x: getFretX(7), y: STRING_Y + 2 + bow },
    { x: getFretX(14), y: STRING_Y + 2 },
  );
  const getPoint = (x: number, depth: number): string => `${x} ${getCrownY(x) + depth}`;

  const fretXs = createRange(0, 16).map(getFretX);
  const top = [...fretXs, END_X].map((x) => getPoint(x, FRET_HEIGHT));
  const back = fretXs
    .slice(0, HEEL.startFret + 1)
    .map((x) => getPoint(x, FRET_HEIGHT + NECK_DEPTH))
    .reverse();
  const heel = `V ${HEEL.bottomY} H 316 Q ${getPoint(312, FRET_HEIGHT + NECK_DEPTH)} ${back[0]}`;
  const headstock = "l -24 8 v -13";

  return (
    <>
      <Path
        d={`M ${top.join(" L ")} ${heel} L ${back.join(" L ")} ${headstock} Z`}
        fill={palette.wood}
        stroke={palette.track}
        strokeLinejoin="round"
      />
      <Path
        d={fretXs
          .slice(1)
          .map((x) => `M ${getPoint(x, 1)} v ${FRET_HEIGHT - 1}`)
          .join(" ")}
        stroke={palette.metalHighlight}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d={`M ${getPoint(NUT_X, -1)} m -20 10 l 20 -10 L ${getFretX(1)} ${STRING_Y} H ${getFretX(14)} L ${getPoint(END_X, -3)}`}
        fill="none"
        stroke={palette.label}
        strokeWidth={1.6}
        strokeLinejoin="round"
        // A real string would bend over a convex neck, so there the line is only a reference.
        strokeDasharray={bow < 0 ? "4 4" : undefined}
      />
    </>
  );
}
