import type { ReactElement } from "react";
import { Circle, Ellipse, G } from "react-native-svg";

import { usePalette } from "@/themes";

const PETAL_ANGLES_DEG = [0, 30, 60, 90, 120, 150];

/** A sound hole with its fretwork. */
export function Rosette({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  const palette = usePalette();

  return (
    <G transform={`translate(${x} ${y})`} fill="none" stroke={palette.metal}>
      <Circle r={radius + 4} strokeOpacity={0.5} />
      <Circle r={radius} fill={palette.background} strokeWidth={1.5} />
      {PETAL_ANGLES_DEG.map((angleDeg) => (
        <Ellipse key={angleDeg} rx={radius} ry={radius / 3} transform={`rotate(${angleDeg})`} />
      ))}
    </G>
  );
}
