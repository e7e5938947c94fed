import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import type { Size } from "@/hooks/useLayoutSize";
import { getPolarPoint } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { calculateDialAngleDeg } from "@/lib/metronome/dial";
import { BPM_RANGE } from "@/lib/metronome/tempo";
import { usePalette } from "@/themes";

const VIEW_WIDTH = 310;
const CENTER = { x: VIEW_WIDTH / 2, y: VIEW_WIDTH / 2 };
const RADIUS = { outer: 141, minorMark: 129, majorMark: 122, knob: 133 };
const MARK_STEP_BPM = { minor: 4, major: 20 };

const MARKS = createRange(BPM_RANGE.minimum, BPM_RANGE.maximum + 1)
  .filter((bpm) => bpm % MARK_STEP_BPM.minor === 0)
  .map((bpm) => {
    const angleDeg = calculateDialAngleDeg(bpm);
    const innerRadius = bpm % MARK_STEP_BPM.major === 0 ? RADIUS.majorMark : RADIUS.minorMark;
    const [inner, outer] = [innerRadius, RADIUS.outer]
      .map((radius) => getPolarPoint(CENTER, radius, angleDeg))
      .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
    return { bpm, path: `M${inner}L${outer}` };
  });

function joinPaths(marks: typeof MARKS): string {
  return marks.map((mark) => mark.path).join("");
}

interface DialScaleProps extends Size {
  bpm: number;
  isTurning: boolean;
}

export function DialScale({ bpm, isTurning, width, height }: DialScaleProps): ReactElement {
  const palette = usePalette();
  const knob = getPolarPoint(CENTER, RADIUS.knob, calculateDialAngleDeg(bpm));

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${(VIEW_WIDTH * height) / width}`}
    >
      <Path
        d={joinPaths(MARKS.filter((mark) => mark.bpm >= bpm))}
        stroke={palette.track}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d={joinPaths(MARKS.filter((mark) => mark.bpm <= bpm))}
        stroke={palette.inTune}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      {isTurning && <Circle cx={knob.x} cy={knob.y} r={22} fill={palette.inTune} opacity={0.3} />}
      <Circle cx={knob.x} cy={knob.y} r={13} fill={palette.label} />
    </Svg>
  );
}
