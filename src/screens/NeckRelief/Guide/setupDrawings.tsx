import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path, Rect } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import type { Rect as Bounds } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { getFretPosition } from "@/lib/neck/fretGeometry";
import { applyOpacity, usePalette } from "@/themes";

const BODY_PATH =
  "M 206 68 C 206 44 216 32 234 32 C 250 32 254 41 264 41 C 274 41 280 22 302 22 C 326 22 336 44 336 68 " +
  "C 336 92 326 114 302 114 C 280 114 274 95 264 95 C 254 95 250 104 234 104 C 216 104 206 92 206 68 Z";
const NECK_PATH = "M 8 57 H 36 L 46 61 L 232 59 V 77 L 46 75 L 36 79 H 8 Q 3 68 8 57 Z";
const PEGS_PATH = [13, 22, 31].map((x) => `M ${x} 53 V 83`).join(" ");
const FRETS_PATH = createRange(0, 21)
  .map((fret) => `M ${46 + 252 * getFretPosition(fret)} 61 v 14`)
  .join(" ");
const STRINGS_PATH = [-1, -0.6, -0.2, 0.2, 0.6, 1]
  .map((offset) => `M 46 ${68 + 5 * offset} L 298 ${68 + 8 * offset}`)
  .join(" ");

function Backdrop({ raysPath, ...bounds }: Bounds & { raysPath: string }): ReactElement {
  const palette = usePalette();

  return (
    <>
      <Rect {...bounds} rx={2.5} fill={palette.thumb} stroke={palette.metal} />
      <Path
        d={raysPath}
        stroke={applyOpacity(palette.warning, 0.6)}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
}

export function TopViewDrawing({ distance }: { distance: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const raysPath = createRange(0, 9)
    .map((index) => `M ${56 + 16.5 * index} 33 v 11`)
    .join(" ");

  return (
    <HandedCanvas
      height={180}
      labels={[
        { text: t("neck.guide.backdrop"), x: 122, y: 10, color: "label" },
        { text: distance, x: 122, y: 104, fontSize: 13, color: "inTune" },
        { text: t("neck.guide.topView"), x: 298, y: 168 },
      ]}
    >
      <Backdrop x={44} y={22} width={156} height={5} raysPath={raysPath} />
      <Path d="M 122 146 L 50 76 H 194 Z" fill={applyOpacity(palette.inTune, 0.14)} />
      <Path
        d="M 50 76 L 122 146 L 194 76"
        fill="none"
        stroke={palette.inTune}
        strokeDasharray="3 4"
      />

      <Path d={BODY_PATH} fill={palette.wood} stroke={palette.track} />
      <Circle
        cx={248}
        cy={68}
        r={14}
        fill={palette.woodShade}
        stroke={palette.track}
        strokeWidth={2}
      />
      <Rect x={294} y={50} width={9} height={36} rx={3} fill={palette.track} />
      <Path d={PEGS_PATH} stroke={palette.metal} strokeWidth={4} strokeLinecap="round" />
      <Path d={NECK_PATH} fill={palette.wood} stroke={palette.track} />
      <Path d={FRETS_PATH} stroke={palette.metal} />
      <Path d={STRINGS_PATH} stroke={palette.metalHighlight} strokeWidth={0.4} />

      <Path d="M 122 165 h 16" stroke={palette.metal} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={112} cy={165} r={12} fill={palette.fill} stroke={palette.metal} strokeWidth={2} />
      <Rect x={84} y={145} width={46} height={7} rx={3} fill={palette.label} />
      <Circle cx={122} cy={145} r={3.5} fill={palette.inTune} />
    </HandedCanvas>
  );
}

export function SideViewDrawing(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const raysPath = createRange(0, 3)
    .map((index) => `M 313 ${12 + 12 * index} h 11`)
    .join(" ");

  return (
    <HandedCanvas
      height={106}
      labels={[
        { text: t("neck.guide.lean"), x: 142, y: 23, color: "inTune" },
        { text: t("neck.guide.sideView"), x: 298, y: 99 },
      ]}
    >
      <Backdrop x={330} y={4} width={5} height={80} raysPath={raysPath} />

      <Rect
        x={180}
        y={45}
        width={132}
        height={39}
        rx={9}
        fill={palette.wood}
        stroke={palette.track}
      />
      <Path
        d="M 226 39 Q 246 36 266 39 C 266 66 226 66 226 39 Z"
        fill={palette.track}
        stroke={palette.metal}
      />
      {createRange(0, 6).map((index) => (
        <Circle
          key={index}
          cx={230 + 6.4 * index}
          cy={33}
          r={1.8 - 0.15 * index}
          fill={palette.label}
        />
      ))}

      <Path d="M 24 46 C 4 44 4 72 24 70" fill="none" stroke={palette.metal} strokeWidth={3.5} />
      <Path
        d="M 24 36 H 60 V 76 q 0 7 -7 7 H 31 q -7 0 -7 -7 Z"
        fill={palette.fill}
        stroke={palette.metal}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M 71 80 L 64 32" stroke={palette.label} strokeWidth={7} strokeLinecap="round" />
      <Path
        d="M 72 54 L 226 33.5"
        stroke={palette.inTune}
        strokeWidth={1.2}
        strokeDasharray="3 4"
      />
      <Circle cx={71} cy={54} r={3.5} fill={palette.inTune} />
      <Path d="M 2 85 H 338" stroke={palette.track} strokeWidth={2} strokeLinecap="round" />
    </HandedCanvas>
  );
}
