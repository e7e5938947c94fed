import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/themes";

import { type BodyProps, createEdgePath, STRING_AREAS } from "./geometry";

const { harp } = STRING_AREAS;

const SOUNDBOX_PATH = "M52 194L298 71Q314 66 317 82Q240 156 132 206H52Z";
const SOUNDBOARD_PATH = "M52 194L298 71L305 78L86 206H52Z";
const NECK_CURVE = createEdgePath(harp, (trebleRatio) => harp.getTopY(trebleRatio) - 3);
const NECK_PATH = `M44 28L${NECK_CURVE.slice(1)}Q310 46 306 72`;
const NECK_PLATE_PATH = createEdgePath(harp, (trebleRatio) => harp.getTopY(trebleRatio) + 1);
const PILLAR_PATH = "M31 44H49V180Q56 190 56 204H24Q24 190 31 180Z";
const FLUTING_PATH = "M35.5 54V172M40 54V172M44.5 54V172";
const CROWN_PATH = "M19 3L30 8L40 1L50 8L61 3L57 18Q61 34 49 45H31Q19 34 23 18Z";
const CROWN_CARVING_PATH = "M40 40Q33 31 40 23Q47 31 40 40M34 39Q26 33 28 24M46 39Q54 33 52 24";
const RINGS_PATH = "M23 18H57M29 46H51M29 180H51";

export function HarpBody({ layouts, woodFill }: BodyProps): ReactElement {
  const palette = usePalette();
  const pinsPath = layouts
    .map(({ x, topY, bottomY }) => `M${x} ${topY - 9}v0.1M${x} ${bottomY}v0.1`)
    .join("");

  return (
    <G fill={woodFill}>
      <Path d={SOUNDBOX_PATH} />
      <Path d={SOUNDBOARD_PATH} fill={palette.track} fillOpacity={0.6} />
      <G fill="none">
        <Path d={NECK_PATH} strokeWidth={24} />
        <Path d={NECK_PATH} stroke={palette.wood} strokeWidth={22} />
        <Path d={NECK_PLATE_PATH} strokeWidth={9} />
      </G>
      <Path d={PILLAR_PATH} />
      <Path d={CROWN_PATH} fill={palette.wood} />
      <Rect x={14} y={203} width={134} height={14} rx={6} />
      <Path d={FLUTING_PATH} strokeWidth={1.5} />
      <G fill="none" stroke={palette.metal}>
        <Path d={CROWN_CARVING_PATH} />
        <Path d={pinsPath} strokeWidth={2.4} />
        <Path d={RINGS_PATH} stroke={palette.metalHighlight} strokeWidth={3} />
      </G>
    </G>
  );
}
