import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import {
  DIAGRAM_FRET_COUNT,
  getBaseFret,
  listFingerPositions,
  MUTED_FRET,
  type Voicing,
} from "@/lib/chords/voicing";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

import type { DiagramGeometry } from "./geometry";

interface DiagramShapesProps {
  voicing: Voicing;
  geometry: DiagramGeometry;
}

export function DiagramShapes({ voicing, geometry }: DiagramShapesProps): ReactElement {
  const palette = usePalette();
  const { width, height, dotRadius, lineWidth, getFretX, getStringY } = geometry;
  const baseFret = getBaseFret(voicing);
  const fretPaths = createRange(0, DIAGRAM_FRET_COUNT + 1).map(
    (fretOffset) =>
      `M${getFretX(fretOffset)} ${getStringY(0)}V${getStringY(voicing.frets.length - 1)}`,
  );
  const stringPaths = voicing.frets.map(
    (_, stringIndex) =>
      `M${getFretX(0)} ${getStringY(stringIndex)}H${getFretX(DIAGRAM_FRET_COUNT)}`,
  );

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={[...fretPaths, ...stringPaths].join("")}
        stroke={palette.track}
        strokeWidth={lineWidth}
        strokeLinecap="square"
      />
      {baseFret === 1 && (
        <Path
          d={fretPaths[0]}
          stroke={palette.label}
          strokeWidth={3 * lineWidth}
          strokeLinecap="round"
        />
      )}
      {voicing.frets.map((fret, stringIndex) => (
        <StringMark key={stringIndex} fret={fret} y={getStringY(stringIndex)} geometry={geometry} />
      ))}
      {listFingerPositions(voicing).map(({ finger, fret, firstStringIndex, lastStringIndex }) => (
        <Rect
          key={finger}
          x={getFretX(fret - baseFret + 0.5) - dotRadius}
          y={getStringY(lastStringIndex) - dotRadius}
          width={2 * dotRadius}
          height={getStringY(firstStringIndex) - getStringY(lastStringIndex) + 2 * dotRadius}
          rx={dotRadius}
          fill={palette.label}
        />
      ))}
    </Svg>
  );
}

interface StringMarkProps {
  fret: number;
  y: number;
  geometry: DiagramGeometry;
}

/** A ring for an open string, and a cross for a muted one. */
function StringMark({ fret, y, geometry }: StringMarkProps): ReactElement | null {
  const palette = usePalette();
  const { markX, dotRadius, lineWidth } = geometry;
  const stroke = { stroke: palette.secondaryLabel, strokeWidth: 1.1 * lineWidth };
  if (fret === 0) return <Circle cx={markX} cy={y} r={0.55 * dotRadius} fill="none" {...stroke} />;
  if (fret !== MUTED_FRET) return null;

  const size = 0.9 * dotRadius;
  const path = `M${markX - size / 2} ${y - size / 2}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  return <Path d={path} strokeLinecap="round" {...stroke} />;
}
