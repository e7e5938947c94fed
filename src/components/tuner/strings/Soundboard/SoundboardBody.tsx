import { type ReactElement, useId } from "react";
import { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/themes";

import { WoodGradient } from "../WoodGradient";
import { createEdgePath, type SoundboardShape, STRING_AREAS } from "./geometry";

const { harp, zither } = STRING_AREAS;

/** The soundbox, the neck and the pillar, in drawing order. */
const HARP_MEMBERS = [
  { path: "M52 207L302 68", width: 20 },
  { path: `M38 25L${createEdgePath(harp, harp.getTopY).slice(1)}Q312 46 304 64`, width: 17 },
  { path: "M38 14Q22 110 46 209", width: 16 },
];

/** The wooden frame, which no reading changes. */
export function SoundboardBody({ shape }: { shape: SoundboardShape }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();

  if (shape === "harp") {
    return (
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {HARP_MEMBERS.map(({ path, width }) => (
          <Path key={path} d={path} stroke={palette.track} strokeWidth={width + 2} />
        ))}
        {HARP_MEMBERS.map(({ path, width }) => (
          <Path key={path} d={path} stroke={palette.wood} strokeWidth={width} />
        ))}
      </G>
    );
  }

  return (
    <G stroke={palette.track} strokeLinecap="round">
      <WoodGradient id={gradientId} />
      {shape === "zither" ? (
        <G>
          <Path
            d="M6 14Q6 -2 21 3L328 107Q338 110 338 121V206Q338 218 326 218H18Q6 218 6 206Z"
            fill={`url(#${gradientId})`}
          />
          <Rosette x={84} y={128} radius={30} />
          <Rosette x={178} y={144} radius={22} />
          <Rosette x={258} y={158} radius={15} />
          <Path
            d={createEdgePath(zither, (trebleRatio) => zither.getTopY(trebleRatio) + 16)}
            fill="none"
            strokeWidth={4}
          />
          <Path d="M22 200H322" stroke={palette.metal} strokeWidth={5} />
        </G>
      ) : (
        <G>
          <Path
            d="M104 1H240C252 1 300 62 300 128C300 190 244 219 172 219S44 190 44 128C44 62 92 1 104 1Z"
            fill={`url(#${gradientId})`}
          />
          <Rosette x={172} y={92} radius={48} />
          <Path d="M96 184H248" stroke={palette.metal} strokeWidth={7} />
        </G>
      )}
    </G>
  );
}

function Rosette({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  const palette = usePalette();

  return (
    <G>
      <Circle cx={x} cy={y} r={radius + 4} fill="none" />
      <Circle cx={x} cy={y} r={radius} fill={palette.background} fillOpacity={0.8} />
    </G>
  );
}
