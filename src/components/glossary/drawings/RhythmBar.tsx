import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Canvas, CANVAS } from "@/components/drawing/Canvas";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const HEIGHT = 96;
const CENTER_Y = 38;
const MARGIN = 14;

const TICK_STYLES = {
  accent: { radius: 14, color: "inTune" },
  beat: { radius: 10, color: "label" },
  subdivision: { radius: 5, color: "secondaryLabel" },
} as const;

interface RhythmBarProps {
  /** The number of beats in each group. A group starts with an accent. */
  groupSizes: number[];
  ticksPerBeat?: number;
}

/** One bar between its bar lines, with the count under each beat. */
export function RhythmBar({ groupSizes, ticksPerBeat = 1 }: RhythmBarProps): ReactElement {
  const palette = usePalette();
  const beatNumbers = groupSizes.flatMap((size) => createRange(1, size + 1));
  const ticks = beatNumbers.flatMap((number) => [
    number === 1 ? TICK_STYLES.accent : TICK_STYLES.beat,
    ...createRange(1, ticksPerBeat).map(() => TICK_STYLES.subdivision),
  ]);
  const getTickX = (index: number): number =>
    MARGIN + ((index + 0.5) * (CANVAS.width - 2 * MARGIN)) / ticks.length;
  const labels = beatNumbers.map((number, index) => ({
    text: String(number),
    x: getTickX(index * ticksPerBeat),
    y: 78,
    fontSize: 15,
  }));

  return (
    <Canvas height={HEIGHT} labels={labels}>
      <Path
        d={`M4 ${CENTER_Y - 24}v48m0 -24H${CANVAS.width - 4}m0 -24v48`}
        fill="none"
        stroke={palette.track}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {ticks.map(({ radius, color }, index) => (
        <Circle key={index} cx={getTickX(index)} cy={CENTER_Y} r={radius} fill={palette[color]} />
      ))}
    </Canvas>
  );
}
