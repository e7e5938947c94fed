import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Canvas, CANVAS, type CanvasLabel } from "@/components/drawing/Canvas";
import { useNoteNames } from "@/hooks/useNoteNames";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const MARGIN = 28;

interface PitchRulerProps {
  /** The length of the ruler, which starts at C. */
  semitoneCount: number;
  stepCount: number;
  unitsPerStep: number;
}

/** The distance between two notes, divided into numbered steps. */
export function PitchRuler({
  semitoneCount,
  stepCount,
  unitsPerStep,
}: PitchRulerProps): ReactElement {
  const palette = usePalette();
  const { formatPitchClass } = useNoteNames();
  const getStepX = (step: number): number =>
    MARGIN + (step * (CANVAS.width - 2 * MARGIN)) / stepCount;
  const noteLabel = { y: 18, fontSize: 20, color: "label" } as const;
  const labels: CanvasLabel[] = [
    { text: formatPitchClass({ midi: 0 }), x: getStepX(0), ...noteLabel },
    { text: formatPitchClass({ midi: semitoneCount }), x: getStepX(stepCount), ...noteLabel },
    ...createRange(0, stepCount + 1).map((step) => ({
      text: String(step * unitsPerStep),
      x: getStepX(step),
      y: 102,
      fontSize: 12,
    })),
  ];
  const stepsPath = createRange(1, stepCount)
    .map((step) => `M${getStepX(step)} 52v22`)
    .join("");

  return (
    <Canvas labels={labels}>
      <Path
        d={`M${getStepX(0)} 63H${getStepX(stepCount)}`}
        stroke={palette.track}
        strokeWidth={2}
      />
      <Path d={stepsPath} stroke={palette.inTune} strokeWidth={3} strokeLinecap="round" />
      <Path
        d={`M${getStepX(0)} 41v44M${getStepX(stepCount)} 41v44`}
        stroke={palette.label}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Canvas>
  );
}
