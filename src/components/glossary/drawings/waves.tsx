import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import { Canvas, CANVAS, CANVAS_CENTER } from "@/components/drawing/Canvas";
import { clamp, createRange } from "@/lib/math";
import { type ColorName, usePalette } from "@/themes";

const MARGIN = 8;
const SEGMENT_COUNT = 320;

interface WaveProps {
  /** Returns the height above `centerY`, for a `ratio` from 0 at the left to 1 at the right. */
  getHeight: (ratio: number) => number;
  centerY?: number;
  startX?: number;
  color?: ColorName;
}

function calculateSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

function Wave({
  getHeight,
  centerY = CANVAS_CENTER.y,
  startX = MARGIN,
  color = "inTune",
}: WaveProps): ReactElement {
  const palette = usePalette();
  const points = createRange(0, SEGMENT_COUNT + 1).map((index) => {
    const ratio = index / SEGMENT_COUNT;
    const x = startX + ratio * (CANVAS.width - MARGIN - startX);
    return `${x.toFixed(1)} ${(centerY - getHeight(ratio)).toFixed(1)}`;
  });

  return (
    <Path
      d={`M${points.join("L")}`}
      fill="none"
      stroke={palette[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function LowAndHighWaves(): ReactElement {
  const { t } = useTranslation();
  const labels = [
    { text: t("glossary.drawings.high"), x: 22, y: 28, fontSize: 13 },
    { text: t("glossary.drawings.low"), x: 22, y: 88, fontSize: 13 },
  ];

  return (
    <Canvas labels={labels}>
      <Wave startX={52} centerY={28} getHeight={(ratio) => 20 * calculateSine(9 * ratio)} />
      <Wave
        startX={52}
        centerY={88}
        color="label"
        getHeight={(ratio) => 20 * calculateSine(3 * ratio)}
      />
    </Canvas>
  );
}

export function BeatingWave(): ReactElement {
  return (
    <Canvas>
      <Wave getHeight={(ratio) => 23 * (calculateSine(24 * ratio) - calculateSine(21 * ratio))} />
    </Canvas>
  );
}

export function DecayingWave(): ReactElement {
  return (
    <Canvas>
      <Wave getHeight={(ratio) => 52 * Math.exp(-3 * ratio) * calculateSine(20 * ratio)} />
    </Canvas>
  );
}

export function ClippedWave(): ReactElement {
  const getHeight = (ratio: number): number => 50 * calculateSine(3 * ratio);

  return (
    <Canvas>
      <Wave color="track" getHeight={getHeight} />
      <Wave color="outOfTune" getHeight={(ratio) => clamp(getHeight(ratio), -30, 30)} />
    </Canvas>
  );
}

export function AmplifiedWave(): ReactElement {
  return (
    <Canvas>
      <Wave color="secondaryLabel" getHeight={(ratio) => 16 * calculateSine(3 * ratio)} />
      <Wave getHeight={(ratio) => 50 * calculateSine(3 * ratio)} />
    </Canvas>
  );
}

/** Two frequencies in the ratio 3 to 2, whose cycles meet at regular intervals. */
export function PureFifthWaves(): ReactElement {
  return (
    <Canvas>
      <Wave color="label" getHeight={(ratio) => 40 * calculateSine(4 * ratio)} />
      <Wave getHeight={(ratio) => 40 * calculateSine(6 * ratio)} />
    </Canvas>
  );
}

export function HarmonicString(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { x, y } = CANVAS_CENTER;

  return (
    <Canvas labels={[{ text: t("neck.fret", { fret: 12 }), x, y: y + 42, fontSize: 13 }]}>
      <Wave color="track" getHeight={(ratio) => -30 * calculateSine(ratio)} />
      <Wave getHeight={(ratio) => 30 * calculateSine(ratio)} />
      <Path
        d={`M${MARGIN} ${y - 16}v32M${CANVAS.width - MARGIN} ${y - 16}v32`}
        stroke={palette.metal}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={7} fill={palette.label} />
    </Canvas>
  );
}
