import type { ReactElement } from "react";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";

import { useSetting } from "@/hooks/useAppStore";
import { createRange } from "@/lib/math";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import type { BridgeType, GuitarKind, PickupPosition } from "@/lib/setup/guitar";
import { usePalette } from "@/themes";

interface DrawnGuitar extends GuitarKind {
  bridgeType: BridgeType;
  pickupPositions: PickupPosition[];
}

const SIZE = { width: 240, height: 84 };
const BRIDGE_X = 34;
const MIRROR_TRANSFORM = ` translate(0 ${SIZE.height}) scale(1 -1)`;

const BODY_PATHS = {
  doubleCutaway:
    "M92 36C86 34 85 26 92 24C99 22 108 24 107 18C106 12 92 11 82 14C72 17 66 19 58 15C50 11 42 6 30 6C12 6 4 22 4 42C4 62 12 78 28 78C42 78 48 72 56 68C64 64 70 69 80 70C90 71 98 68 98 64C98 61 90 62 86 59C82 56 84 50 90 48Z",
  singleCutaway:
    "M98 36C98 22 90 15 80 15C70 15 66 21 59 19C52 16 46 6 32 6C14 6 4 22 4 42C4 62 14 78 32 78C46 78 52 68 59 65C66 63 70 69 80 69C88 69 95 66 95 62C86 62 82 54 88 48Z",
  hollow:
    "M104 42C104 22 99 12 86 12C75 12 71 18 63 16C55 13 48 3 32 3C11 3 3 19 3 42C3 65 11 81 32 81C48 81 55 71 63 68C71 66 75 72 86 72C99 72 104 62 104 42Z",
};

/** Relative to the nut. */
const HEADSTOCKS = {
  inline: {
    path: "M0 38L4 36L29 40C35 42 35 50 29 50C25 50 24 47 21 48L9 51C6 48 4 46 0 46Z",
    pegs: [
      [8, 33],
      [14, 34],
      [20, 35],
      [26, 36],
    ],
  },
  symmetric: {
    path: "M0 38L6 35L31 34Q34 42 31 50L6 49L0 46Z",
    pegs: [
      [10, 31],
      [18, 31],
      [26, 31],
      [10, 53],
      [18, 53],
      [26, 53],
    ],
  },
};

const PICKUP_X: Record<PickupPosition, number> = { bridge: 44, middle: 56, neck: 68 };

function getBodyShape({ type, style, bridgeType }: DrawnGuitar): keyof typeof BODY_PATHS {
  if (style !== "electric" || bridgeType === "archtop") return "hollow";
  const hasFixedBridge = bridgeType === "fixed" || bridgeType === "tuneOMatic";
  return hasFixedBridge && type !== "bass" ? "singleCutaway" : "doubleCutaway";
}

interface GuitarDrawingProps {
  guitar: DrawnGuitar;
  width: number;
  /** Shows the body alone, upright, in a square. */
  isThumbnail?: boolean;
}

export function GuitarDrawing({ guitar, width, isThumbnail }: GuitarDrawingProps): ReactElement {
  const palette = usePalette();
  const isLeftHanded = useSetting("isLeftHanded");
  const shape = getBodyShape(guitar);
  const nutX = guitar.type === "bass" ? 204 : 186;
  const isSymmetric = shape === "hollow" || guitar.bridgeType === "tuneOMatic";
  const headstock = HEADSTOCKS[isSymmetric ? "symmetric" : "inline"];
  const wood = { fill: palette.wood, stroke: palette.metal, strokeWidth: 1.2 };
  const frame = isThumbnail
    ? { height: width, viewBox: "-18 -120 120 120" }
    : {
        height: (width * SIZE.height) / SIZE.width,
        viewBox: `${(nutX - 204) / 2} 0 ${SIZE.width} ${SIZE.height}`,
      };

  return (
    <Svg aria-hidden width={width} {...frame}>
      <G transform={`rotate(${isThumbnail ? -90 : 0})${isLeftHanded ? MIRROR_TRANSFORM : ""}`}>
        <Path d={BODY_PATHS[shape]} {...wood} />
        <G transform={`translate(${nutX} 0)`}>
          {headstock.pegs.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={2.2} fill={palette.metalHighlight} />
          ))}
          <Path d={headstock.path} {...wood} />
          {guitar.style === "classical" && (
            <Path
              d="M9 39H26M9 45H26"
              stroke={palette.metal}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          )}
        </G>
        {guitar.style === "steelString" && (
          <Path d="M76 53C74 64 58 68 52 61C48 56 54 50 58 46Z" fill={palette.metal} />
        )}
        {guitar.style !== "electric" && (
          <>
            <Circle
              cx={70}
              cy={42}
              r={13}
              {...wood}
              strokeWidth={guitar.style === "classical" ? 3 : 1}
            />
            <Circle cx={70} cy={42} r={10} fill={palette.woodShade} stroke={palette.metal} />
          </>
        )}
        {guitar.bridgeType === "archtop" && (
          <Path
            d="M24 19C32 13 44 30 56 25M24 65C32 71 44 54 56 59"
            fill="none"
            stroke={palette.metal}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        )}
        <Path d={`M79 36.5L${nutX} 38V46L79 47.5Z`} {...wood} fill={palette.woodShade} />
        {createRange(1, 19).map((fret) => {
          const x = BRIDGE_X + (nutX - BRIDGE_X) * 2 ** (-fret / SEMITONES_PER_OCTAVE);
          return (
            <Line
              key={fret}
              x1={x}
              x2={x}
              y1={37.5}
              y2={46.5}
              stroke={palette.metal}
              strokeWidth={0.7}
            />
          );
        })}
        {guitar.style === "electric" &&
          guitar.pickupPositions.map((position) => (
            <Rect
              key={position}
              x={PICKUP_X[position]}
              y={33}
              width={5.5}
              height={18}
              rx={2.5}
              fill={palette.metal}
            />
          ))}
        <Rect x={BRIDGE_X - 6} y={30} width={8} height={24} rx={2} fill={palette.metalHighlight} />
        {[-3, -1, 1, 3].map((offset) => (
          <Line
            key={offset}
            x1={BRIDGE_X}
            x2={nutX}
            y1={42 + 1.6 * offset}
            y2={42 + offset}
            stroke={palette.metalHighlight}
            strokeWidth={0.4}
          />
        ))}
      </G>
    </Svg>
  );
}
