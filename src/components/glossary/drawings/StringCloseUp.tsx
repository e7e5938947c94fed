import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Canvas } from "@/components/drawing/Canvas";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

type StringPart = "ballEnd" | "core" | "winding";

const HEIGHT = 72;
const TWIST_PATH = createRange(0, 5)
  .map((index) => `M${52 + 8 * index} 41l6 -10`)
  .join("");
const WINDING_PATH = createRange(0, 24)
  .map((index) => `M${104 + 7.5 * index} 46l4 -20`)
  .join("");

/** The end of a string. It is a plain string, unless the winding is the highlighted part. */
export function StringCloseUp({ part }: { part: StringPart }): ReactElement {
  const palette = usePalette();
  const getColor = (drawnPart: StringPart): string =>
    drawnPart === part ? palette.inTune : palette.metal;

  return (
    <Canvas height={HEIGHT}>
      <Path
        d={`M46 36H332${TWIST_PATH}`}
        stroke={getColor("core")}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={28} cy={36} r={14} fill="none" stroke={getColor("ballEnd")} strokeWidth={10} />
      {part === "winding" && (
        <Path d={WINDING_PATH} stroke={palette.inTune} strokeWidth={5.5} strokeLinecap="round" />
      )}
    </Canvas>
  );
}
