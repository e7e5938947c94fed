import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { Canvas } from "@/components/drawing/Canvas";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { createRange } from "@/lib/math";
import { INTONATION_COLORS, usePalette } from "@/themes";

type Verdict = keyof typeof INTONATION_COLORS;

/** Per string, the frets that are not "ok": a high nut, a dead note and a misplaced saddle. */
const FAULTS_BY_FRET: Partial<Record<number, Verdict>>[] = [
  {},
  { 0: "minor", 1: "minor" },
  { 5: "dead" },
  { 6: "minor", 7: "minor", 8: "minor", 9: "minor", 10: "bad", 11: "bad" },
];

export function IntonationMapPicture(): ReactElement {
  return (
    <Canvas>
      {FAULTS_BY_FRET.flatMap((faults, stringIndex) =>
        createRange(0, 12).map((fret) => (
          <Rect
            key={`${stringIndex},${fret}`}
            x={14.5 + fret * 26.2}
            y={13.5 + stringIndex * 23.2}
            width={22.5}
            height={19.5}
            rx={5.5}
            fill={INTONATION_COLORS[faults[fret] ?? "ok"].fill}
            stroke={INTONATION_COLORS[faults[fret] ?? "ok"].outline}
          />
        )),
      )}
    </Canvas>
  );
}

const SADDLE_XS = [168, 176, 166, 172, 180, 188];
const MOVED_SADDLE_INDEX = 2;

export function SaddlesPicture(): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useNumberFormat();
  const text = `${formatNumber(1.2, 1)} mm`;

  return (
    <Canvas labels={[{ text, x: 294, y: 50, fontSize: 17, color: "inTune" }]}>
      <Rect x={62} y={8} width={30} height={100} rx={15} fill={palette.wood} />
      <Rect x={146} y={7} width={104} height={102} rx={12} fill={palette.wood} />
      {SADDLE_XS.map((x, index) => {
        const y = 20 + index * 15.2;
        const color = index === MOVED_SADDLE_INDEX ? palette.inTune : palette.metal;
        return (
          <G key={y}>
            <Circle cx={77} cy={y} r={4.2} fill={palette.track} />
            <Path d={`M0 ${y}H${x}`} stroke={color} strokeWidth={0.9 + index * 0.3} />
            <Rect x={x} y={y - 5.5} width={34} height={11} rx={3.5} fill={color} />
            <Rect x={x + 14} y={y - 1.5} width={13} height={3} rx={1.5} fill={palette.wood} />
          </G>
        );
      })}
      <Path
        d="M208 50.4h30m-7-6l7 6l-7 6"
        fill="none"
        stroke={palette.inTune}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}

export function NeckReliefPicture(): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useNumberFormat();
  const text = `${formatNumber(0.25, 2)} mm`;

  return (
    <Canvas labels={[{ text, x: 170, y: 28, fontSize: 17, color: "inTune" }]}>
      <Path
        d="M14 30v-10a6 6 0 0 1 6-6h10M310 14h10a6 6 0 0 1 6 6v10M326 86v10a6 6 0 0 1-6 6h-10M30 102h-10a6 6 0 0 1-6-6v-10"
        fill="none"
        stroke={palette.label}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M30 50v6Q170 92 310 56v-6Z" fill={palette.inTune} fillOpacity={0.14} />
      {createRange(0, 15).map((fret) => {
        const ratio = 0.015 + 1.75 * (1 - 2 ** (-fret / 12));
        const y = 56 + 72 * ratio * (1 - ratio);
        return <Circle key={fret} cx={30 + 280 * ratio} cy={y} r={3.4} fill={palette.metal} />;
      })}
      <Path d="M30 56Q170 92 310 56v24Q170 114 30 75Z" fill={palette.wood} />
      <Path d="M30 56Q170 92 310 56v6Q170 98 30 62Z" fill={palette.track} />
      <Path d="M24 50H316" stroke={palette.metalHighlight} strokeWidth={2} strokeLinecap="round" />
      <Path
        d="M170 54v16m-5-16h10m-10 16h10"
        stroke={palette.inTune}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Canvas>
  );
}
