import type { ReactElement } from "react";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";

import { createRange } from "@/lib/math";
import type { BeatUnit } from "@/lib/metronome/timeSignature";

const SIZE = { width: 104, height: 64 };
const NOTE_SPACING = 22;
const HEAD = { y: 53, radiusX: 6.2, radiusY: 4.1 };
const STEM = { offsetX: 5, top: 19, width: 1.7 };
const BEAM = { height: 3.8, spacing: 6 };

const FLAG_PATH = "c1 6 10 7 8 17c0-6-4-9-8-10z";
const TRIPLET_DIGIT_PATH =
  "m-3 0c2-3 7-1 5.5 2c-.5 1.2-2 1.7-3.2 1.7c5 0 4 5.5 0 5.5c-1.5 0-2.5-.6-3-1.5";

interface NoteGroupProps {
  unit: BeatUnit;
  noteCount: number;
  color: string;
}

/** One beat of `unit`, divided into `noteCount` notes, in staff notation. */
export function NoteGroup({ unit, noteCount, color }: NoteGroupProps): ReactElement {
  const isTriplet = noteCount === 3;
  // A triplet is written as three notes in the time of two.
  const noteValue = unit * (isTriplet ? 2 : noteCount);
  const beamCount = Math.max(0, Math.round(Math.log2(noteValue / 4)));
  const beamTops = createRange(0, beamCount).map((index) => STEM.top + index * BEAM.spacing);
  const span = (noteCount - 1) * NOTE_SPACING;

  return (
    <Svg {...SIZE}>
      <G fill={color} transform={`translate(${(SIZE.width - span) / 2} 0)`}>
        {createRange(0, noteCount).map((noteIndex) => (
          <G key={noteIndex} transform={`translate(${noteIndex * NOTE_SPACING} 0)`}>
            <Ellipse
              rx={HEAD.radiusX}
              ry={HEAD.radiusY}
              transform={`translate(0 ${HEAD.y}) rotate(-22)`}
              fill={noteValue === 2 ? "none" : color}
              stroke={color}
              strokeWidth={1.6}
            />
            <Rect x={STEM.offsetX} y={STEM.top} width={STEM.width} height={HEAD.y - STEM.top - 1} />
          </G>
        ))}
        {beamTops.map((top) =>
          noteCount === 1 ? (
            <Path key={top} d={`M${STEM.offsetX + STEM.width} ${top}${FLAG_PATH}`} />
          ) : (
            <Rect
              key={top}
              x={STEM.offsetX}
              y={top}
              width={span + STEM.width}
              height={BEAM.height}
            />
          ),
        )}
        {isTriplet && (
          <Path
            d={`M${span / 2 + STEM.offsetX} 5${TRIPLET_DIGIT_PATH}`}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </G>
    </Svg>
  );
}
