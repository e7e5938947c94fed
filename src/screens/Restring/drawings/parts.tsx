import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { createRange } from "@/lib/math";
import { type ColorName, usePalette } from "@/themes";

/** Every drawing is in these units, with the headstock to the right. */
export const DRAWING_SIZE = { width: 320, height: 180 };

export interface DrawingProps {
  stringCount: number;
  hasSoundHole: boolean;
}

type Coordinates = [x: number, y: number];

const MATERIALS = {
  wood: { fill: "wood", stroke: "metal" },
  darkWood: { fill: "woodShade", stroke: "metal" },
  metal: { fill: "track", stroke: "metalHighlight" },
  bone: { fill: "thumb", stroke: "metal" },
  hole: { fill: "background", stroke: "metal" },
  accent: { fill: "inTune", stroke: "card" },
} satisfies Record<string, { fill: ColorName; stroke: ColorName }>;

interface MaterialProps {
  material: keyof typeof MATERIALS;
}

function useMaterial(material: MaterialProps["material"]): {
  fill: string;
  stroke: string;
  strokeWidth: number;
} {
  const palette = usePalette();
  const { fill, stroke } = MATERIALS[material];
  return { fill: palette[fill], stroke: palette[stroke], strokeWidth: 1.2 };
}

export function Shape({ d, material }: MaterialProps & { d: string }): ReactElement {
  return <Path d={d} strokeLinejoin="round" {...useMaterial(material)} />;
}

interface BoxProps extends MaterialProps {
  bounds: [x: number, y: number, width: number, height: number];
  radius?: number;
}

export function Box({
  bounds: [x, y, width, height],
  radius = 3,
  material,
}: BoxProps): ReactElement {
  return <Rect x={x} y={y} width={width} height={height} rx={radius} {...useMaterial(material)} />;
}

export function Disc({
  center: [x, y],
  radius,
  material,
}: MaterialProps & { center: Coordinates; radius: number }): ReactElement {
  return <Circle cx={x} cy={y} r={radius} {...useMaterial(material)} />;
}

interface StrokeProps {
  d: string;
  color?: ColorName;
  width?: number;
  isDashed?: boolean;
}

export function Stroke({ d, color = "metal", width = 1.4, isDashed }: StrokeProps): ReactElement {
  const palette = usePalette();
  return (
    <Path
      d={d}
      fill="none"
      stroke={palette[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [2 * width, 2.5 * width] : undefined}
    />
  );
}

/** The string being changed. Its outline shows which part lies on top where it crosses itself. */
export function ActiveString({
  d,
  isOld,
  width = 3.5,
}: {
  d: string;
  isOld?: boolean;
  width?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Path
        d={d}
        fill="none"
        stroke={palette.wood}
        strokeWidth={width + 2.5}
        strokeLinejoin="round"
      />
      <Stroke d={d} color={isOld ? "outOfTune" : "inTune"} width={width} />
    </>
  );
}

export function BallEnd({ center }: { center: Coordinates }): ReactElement {
  return (
    <>
      <Disc center={center} radius={7} material="accent" />
      <Disc center={center} radius={2.5} material="hole" />
    </>
  );
}

interface ArrowProps {
  from: Coordinates;
  to: Coordinates;
  /** The control point of a curved arrow. */
  via?: Coordinates;
}

export function Arrow({ from, to, via = from }: ArrowProps): ReactElement {
  const angleDeg = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <>
      <Stroke d={`M${from}Q${via} ${to}`} color="label" width={2.4} />
      <G transform={`translate(${to}) rotate(${angleDeg})`}>
        <Stroke d="M-7 -6L0 0L-7 6" color="label" width={2.4} />
      </G>
    </>
  );
}

/** The jaws point up from the origin of `transform`. */
export function Cutters({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke d="M-6 8C-17 26 -19 48 -13 66M6 8C17 26 19 48 13 66" color="label" width={8} />
      <Shape d="M0 -6L-5 -30C-16 -22 -16 -4 -9 8H9C16 -4 16 -22 5 -30Z" material="metal" />
      <Disc center={[0, 1]} radius={3.5} material="hole" />
    </G>
  );
}

/** Returns the y of each string from the bass side, spread over `span` around the centre line. */
export function getStringRows(stringCount: number, span: number): number[] {
  return createRange(0, stringCount).map(
    (index) => DRAWING_SIZE.height / 2 + span * (index / (stringCount - 1) - 0.5),
  );
}
