import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { Canvas, type CanvasLabel } from "@/components/drawing/Canvas";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const STRUM_MARKERS = [0, -14, 0, 0, 11, 0].map((cents, index) => ({
  cents,
  x: 45 + index * 50,
  y: 58 - cents * 2,
  stringWidth: 3.4 - index * 0.48,
}));

export function StrumPicture(): ReactElement {
  const palette = usePalette();
  const { formatSigned } = useNumberFormat();
  const labels = STRUM_MARKERS.map<CanvasLabel>(({ cents, x, y }) => ({
    text: formatSigned(cents),
    x,
    y,
    fontSize: 12,
    color: "background",
  }));

  return (
    <Canvas labels={labels}>
      <Rect x={14} y={38} width={312} height={40} rx={20} fill={palette.inTune} opacity={0.12} />
      {STRUM_MARKERS.map(({ cents, x, y, stringWidth }) => (
        <G key={x}>
          <Path d={`M${x} 0v116`} stroke={palette.metal} strokeWidth={stringWidth} />
          <Circle cx={x} cy={y} r={15} fill={cents === 0 ? palette.inTune : palette.outOfTune} />
        </G>
      ))}
    </Canvas>
  );
}

/** Quarter-comma meantone against equal temperament, from C, with A at the reference. */
const MEANTONE_BARS = [10, -14, 3, 21, -3, 14, -10, 7, -17, 0, 17, -7].map((cents, index) => ({
  cents,
  x: 27 + index * 26,
  height: Math.max(2, Math.abs(cents) * 1.6),
}));

export function TemperamentsPicture(): ReactElement {
  const palette = usePalette();
  const { formatSigned } = useNumberFormat();
  const labels = MEANTONE_BARS.map(({ cents, x, height }) => ({
    text: formatSigned(cents),
    x,
    y: cents < 0 ? 72 + height : 50 - height,
    fontSize: 10,
  }));

  return (
    <Canvas labels={labels}>
      <Path d="M14 61H326" stroke={palette.track} />
      {MEANTONE_BARS.map(({ cents, x, height }) => (
        <Rect
          key={x}
          x={x - 8}
          y={cents < 0 ? 63 : 59 - height}
          width={16}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={cents < 0 ? palette.metal : palette.inTune}
        />
      ))}
    </Canvas>
  );
}

const RAST_DEGREES = [
  { name: "rast", comma: 0 },
  { name: "dügâh", comma: 9 },
  { name: "segâh", comma: 17 },
  { name: "çârgâh", comma: 22 },
  { name: "nevâ", comma: 31 },
];
const PLAYED_COMMA = 17;

function getCommaX(comma: number): number {
  return 30.5 + comma * 9;
}

export function MakamPicture(): ReactElement {
  const palette = usePalette();
  const labels = RAST_DEGREES.map<CanvasLabel>(({ name, comma }) =>
    comma === PLAYED_COMMA
      ? { text: name, x: getCommaX(comma), y: 24, fontSize: 22, color: "inTune" }
      : { text: name, x: getCommaX(comma), y: 99 },
  );

  return (
    <Canvas labels={labels}>
      <G strokeLinecap="round" strokeWidth={2}>
        {createRange(0, 32).map((comma) => (
          <Path key={comma} d={`M${getCommaX(comma)} 74v12`} stroke={palette.track} />
        ))}
        {RAST_DEGREES.map(({ comma }) => {
          const color = comma === PLAYED_COMMA ? palette.inTune : palette.metalHighlight;
          return (
            <G key={comma}>
              <Path d={`M${getCommaX(comma)} 58v28`} stroke={color} />
              <Circle cx={getCommaX(comma)} cy={56} r={6} fill={color} />
            </G>
          );
        })}
      </G>
      <Circle cx={getCommaX(PLAYED_COMMA)} cy={56} r={12} fill={palette.inTune} opacity={0.22} />
    </Canvas>
  );
}
