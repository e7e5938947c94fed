import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { createRange } from "@/lib/math";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import { type ColorName, usePalette } from "@/themes";

type GuitarPart =
  | "headstock"
  | "pegs"
  | "nut"
  | "neck"
  | "frets"
  | "body"
  | "pickups"
  | "bridge"
  | "saddles"
  | "capo"
  | "scaleLength";

export const GUITAR_HEIGHT = 132;
const NUT_X = 56;
const SADDLE_X = 292;
const FRET_COUNT = 20;

const BODY_PATH =
  "M212 54C212 32 222 21 238 21C253 21 256 30 266 30C277 30 281 10 303 10C327 10 338 38 338 66C338 94 327 122 303 122C281 122 277 102 266 102C256 102 253 111 238 111C226 111 214 106 215 99C216 94 230 96 230 86C230 80 224 78 212 78Z";
const HEADSTOCK_PATH =
  "M56 55C50 55 49 49 44 49L7 47Q2 47 3 54Q5 66 3 78Q2 85 7 85L44 83C49 83 50 77 56 77Z";
const NECK_PATH = "M56 55L224 53V79L56 77Z";

const FRETS_PATH = createRange(1, FRET_COUNT + 1)
  .map((fret) => `M${SADDLE_X - (SADDLE_X - NUT_X) / 2 ** (fret / SEMITONES_PER_OCTAVE)} 54.5v23`)
  .join("");
const PEGS_PATH = [13, 26, 39]
  .map((x) => `M${x - 2} 42h4M${x - 2} 90h4M${x} 56v0.1M${x} 76v0.1`)
  .join("");
const STRINGS_PATH = [39, 26, 13, 13, 26, 39]
  .map(
    (postX, index) =>
      `M${postX} ${index < 3 ? 58 : 74}L${NUT_X} ${57.5 + 3.4 * index}L${SADDLE_X + 8} ${54.5 + 4.6 * index}`,
  )
  .join("");
const SADDLES_PATH = createRange(0, 6)
  .map((index) => `M${SADDLE_X - 4 + (index % 3)} ${54.5 + 4.6 * index}h8`)
  .join("");

/** An electric guitar from the front, with one part highlighted. */
export function GuitarParts({ part }: { part: GuitarPart }): ReactElement {
  return (
    <HandedCanvas height={GUITAR_HEIGHT} labels={[]}>
      <GuitarShapes part={part} />
    </HandedCanvas>
  );
}

/** The guitar's SVG elements, for a canvas of `GUITAR_HEIGHT`. */
export function GuitarShapes({ part }: { part?: GuitarPart }): ReactElement {
  const palette = usePalette();
  const getColor = (drawnPart: GuitarPart, color: ColorName): string =>
    palette[drawnPart === part ? "inTune" : color];

  return (
    <>
      <Path d={BODY_PATH} fill={getColor("body", "wood")} stroke={palette.track} />
      <Path d={HEADSTOCK_PATH} fill={getColor("headstock", "wood")} stroke={palette.track} />
      <Path d={NECK_PATH} fill={getColor("neck", "woodShade")} stroke={palette.track} />
      <Path
        d={FRETS_PATH}
        stroke={getColor("frets", "metal")}
        strokeWidth={part === "frets" ? 2 : 0.8}
      />
      <Path
        d={PEGS_PATH}
        stroke={getColor("pegs", "metal")}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect
        x={NUT_X - 3}
        y={53.5}
        width={5}
        height={25}
        rx={1.5}
        fill={getColor("nut", "metalHighlight")}
      />
      {[230, 264].map((x) => (
        <Rect
          key={x}
          x={x}
          y={49}
          width={14}
          height={34}
          rx={3}
          fill={getColor("pickups", "track")}
        />
      ))}
      <Rect
        x={SADDLE_X - 8}
        y={47}
        width={20}
        height={38}
        rx={3}
        fill={getColor("bridge", "track")}
      />
      <Path d={SADDLES_PATH} stroke={getColor("saddles", "metal")} strokeWidth={3.8} />
      <Circle cx={298} cy={102} r={4.5} fill={palette.track} />
      <Circle cx={314} cy={95} r={4.5} fill={palette.track} />
      <Path d={STRINGS_PATH} fill="none" stroke={palette.metalHighlight} strokeWidth={0.5} />
      {part === "capo" && (
        <Rect x={73} y={48} width={7} height={36} rx={3.5} fill={palette.inTune} />
      )}
      {(part === "nut" || part === "saddles") && (
        <Circle
          cx={part === "nut" ? NUT_X : SADDLE_X + 1}
          cy={66}
          r={24}
          fill="none"
          stroke={palette.inTune}
          strokeWidth={1.5}
        />
      )}
      {part === "scaleLength" && (
        <Path
          d={`M${NUT_X} 32v16m0 -8H${SADDLE_X}m0 -8v16`}
          fill="none"
          stroke={palette.inTune}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
