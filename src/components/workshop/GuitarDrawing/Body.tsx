import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import type { PickupPosition } from "@/lib/setup/guitar";
import { usePalette } from "@/themes";

import { type BodyShape, BRIDGE_X, CENTER_Y, type DrawnGuitar, getBodyShape } from "./geometry";

const BODY_PATHS: Record<BodyShape, string> = {
  doubleCutaway:
    "M92 36C86 34 85 26 92 24C99 22 108 24 107 18C106 12 92 11 82 14C72 17 66 19 58 15C50 11 42 6 30 6C12 6 4 22 4 42C4 62 12 78 28 78C42 78 48 72 56 68C64 64 70 69 80 70C90 71 98 68 98 64C98 61 90 62 86 59C82 56 84 50 90 48Z",
  singleCutaway:
    "M98 36C98 22 90 15 80 15C70 15 66 21 59 19C52 16 46 6 32 6C14 6 4 22 4 42C4 62 14 78 32 78C46 78 52 68 59 65C66 63 70 69 80 69C88 69 95 66 95 62C86 62 82 54 88 48Z",
  hollow:
    "M104 42C104 22 99 12 86 12C75 12 71 18 63 16C55 13 48 3 32 3C11 3 3 19 3 42C3 65 11 81 32 81C48 81 55 71 63 68C71 66 75 72 86 72C99 72 104 62 104 42Z",
};

const PICKGUARD_PATHS: Record<BodyShape, string> = {
  doubleCutaway:
    "M84 36C83 30 82 25 76 25C70 25 66 28 58 27C50 26 44 24 40 27L39 55C32 56 23 60 21 66C22 72 34 70 44 65C54 60 60 60 68 63C76 66 86 68 92 65C86 65 80 60 81 54C81 51 82 49 84 48Z",
  singleCutaway: "M46 54H77C78 58 73 59 66 59C58 60 53 65 48 64Q45 61 46 54Z",
  hollow: "M80 50C79 63 60 68 53 62C48 57 53 51 58 47Z",
};

const KNOB_CENTERS = [
  [42, 58.5],
  [34.5, 62],
  [27, 65.5],
];

const PICKUP_X: Record<PickupPosition, number> = { bridge: 46, middle: 58.5, neck: 71 };
const SOUND_HOLE = { cx: 68, cy: CENTER_Y };

export function Body({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const palette = usePalette();
  const Top = guitar.style === "electric" ? ElectricTop : AcousticTop;

  return (
    <>
      <Path d={BODY_PATHS[getBodyShape(guitar)]} fill={palette.wood} stroke={palette.metal} />
      <Top guitar={guitar} />
    </>
  );
}

function ElectricTop({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const palette = usePalette();
  const hasSingleCoils = guitar.bridgeType === "tremolo" || guitar.bridgeType === "fixed";
  const pickupWidth = hasSingleCoils ? 4.5 : 9;
  const isArchtop = guitar.bridgeType === "archtop";

  return (
    <>
      {isArchtop ? (
        <Path
          d="M24 19C32 13 44 30 56 25M24 65C32 71 44 54 56 59"
          fill="none"
          stroke={palette.metal}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      ) : (
        <>
          <Path d={PICKGUARD_PATHS[getBodyShape(guitar)]} fill={palette.woodShade} />
          {KNOB_CENTERS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={2.3} fill={palette.metalHighlight} />
          ))}
        </>
      )}
      {guitar.pickupPositions.map((position) => (
        <Rect
          key={position}
          x={PICKUP_X[position] - pickupWidth / 2}
          y={33}
          width={pickupWidth}
          height={18}
          rx={2.2}
          fill={palette.metal}
        />
      ))}
      <Rect x={BRIDGE_X - 8} y={31.5} width={11} height={21} rx={2} fill={palette.metal} />
      <Rect x={BRIDGE_X - 3} y={34} width={4} height={16} rx={1} fill={palette.metalHighlight} />
    </>
  );
}

function AcousticTop({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const palette = usePalette();
  const isClassical = guitar.style === "classical";

  return (
    <>
      {!isClassical && <Path d={PICKGUARD_PATHS.hollow} fill={palette.woodShade} />}
      <Circle {...SOUND_HOLE} r={13} fill={palette.wood} stroke={palette.metal} />
      {isClassical && (
        <Circle
          {...SOUND_HOLE}
          r={13}
          fill="none"
          stroke={palette.metal}
          strokeWidth={3}
          strokeDasharray="1 0.7"
        />
      )}
      <Circle {...SOUND_HOLE} r={10} fill={palette.woodShade} stroke={palette.metal} />
      <Rect
        x={BRIDGE_X - 7}
        y={24}
        width={10}
        height={36}
        rx={isClassical ? 1 : 4}
        fill={palette.woodShade}
        stroke={palette.metal}
      />
      <Rect
        x={BRIDGE_X - 1}
        y={34}
        width={1.6}
        height={16}
        rx={0.8}
        fill={palette.metalHighlight}
      />
    </>
  );
}
