import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { getPolarPoint } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { METER_COLORS, type Palette } from "@/themes";

/** The units of both dials. */
export const DIAL_SIZE = { width: 100, height: 68 };

const PIVOT = { x: 50, y: 62 };
const TICK_ANGLES_DEG = createRange(-6, 7).map((tickIndex) => tickIndex * 8);
const WARNING_ANGLES_DEG = TICK_ANGLES_DEG.filter((angleDeg) => Math.abs(angleDeg) > 30);
const LETTER_A_PATH = "M42 57L50 37L58 57M45 51H55";

function createRadialPath(anglesDeg: number[], innerRadius: number, outerRadius: number): string {
  const segments = anglesDeg.map((angleDeg) => {
    const inner = getPolarPoint(PIVOT, innerRadius, angleDeg);
    const outer = getPolarPoint(PIVOT, outerRadius, angleDeg);
    return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
  });
  return segments.join("");
}

export function NeedleDial({ palette }: { palette: Palette }): ReactElement {
  return (
    <>
      <Path
        d={createRadialPath(TICK_ANGLES_DEG, 45, 51)}
        stroke={palette.secondaryLabel}
        strokeWidth={1.6}
      />
      <Path d={createRadialPath([0], 34, 52)} stroke={palette.inTune} strokeWidth={3.2} />
      <Path d={LETTER_A_PATH} stroke={palette.label} strokeWidth={4} />
    </>
  );
}

export function RetroDial(): ReactElement {
  const { faceMiddle, ink, warningZone } = METER_COLORS;

  return (
    <>
      <Rect x={8} y={8} width={84} height={52} rx={6} fill={faceMiddle} />
      <Path d={createRadialPath(TICK_ANGLES_DEG, 39, 45)} stroke={ink} strokeWidth={1.4} />
      <Path
        d={createRadialPath(WARNING_ANGLES_DEG, 39, 45)}
        stroke={warningZone}
        strokeWidth={2.4}
      />
      <Path d={createRadialPath([12], 8, 46)} stroke={ink} strokeWidth={1.8} />
      <Path d="M37 60A15 15 0 0 1 63 60Z" fill={ink} />
    </>
  );
}
