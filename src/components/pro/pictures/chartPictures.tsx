import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Path, Polyline, Rect } from "react-native-svg";

import { Canvas, type CanvasLabel } from "@/components/drawing/Canvas";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";
import { FULL_SETUP_STEPS } from "@/types/fullSetupSteps";

const PICKUP_BAR_HEIGHTS = [66, 70, 67, 36, 69, 65];
const WEAK_STRING_INDEX = 3;

export function PickupBalancePicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      {[26, 54].map((x) => (
        <G key={x}>
          <Rect x={x} y={12} width={26} height={92} rx={13} fill={palette.wood} />
          {createRange(0, 6).map((index) => (
            <Circle
              key={index}
              cx={x + 13}
              cy={25 + index * 13.2}
              r={4}
              fill={index === WEAK_STRING_INDEX ? palette.outOfTune : palette.metal}
            />
          ))}
        </G>
      ))}
      <Path d="M108 33H322" stroke={palette.secondaryLabel} strokeDasharray="3 4" />
      {PICKUP_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={118 + index * 34}
          y={100 - height}
          width={24}
          height={height}
          rx={7}
          fill={index === WEAK_STRING_INDEX ? palette.outOfTune : palette.inTune}
        />
      ))}
    </Canvas>
  );
}

const TENSION_ROWS = [7.4, 7, 7.5, 8.3, 8.8, 7.9].map((tensionKg, index) => ({
  tensionKg,
  y: 18 + index * 16,
  stringWidth: 0.8 + index * 0.45,
}));

export function StringTensionPicture(): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useNumberFormat();
  const labels = TENSION_ROWS.map<CanvasLabel>(({ tensionKg, y }) => ({
    text: `${formatNumber(tensionKg, 1)} kg`,
    x: 284,
    y,
    color: "label",
    isLeftAligned: true,
  }));

  return (
    <Canvas labels={labels}>
      {TENSION_ROWS.map(({ tensionKg, y, stringWidth }) => (
        <G key={y}>
          <Circle cx={24} cy={y} r={3.6} fill="none" stroke={palette.metal} strokeWidth={2.2} />
          <Path d={`M28 ${y}H274`} stroke={palette.track} strokeWidth={stringWidth} />
          <Rect x={40} y={y - 4} width={tensionKg * 24} height={8} rx={4} fill={palette.inTune} />
        </G>
      ))}
    </Canvas>
  );
}

const LOG_POINTS = [0.48, 0.4, 0.43, 0.28, 0.25].map((reliefMm, index) => ({
  reliefMm,
  x: 42 + index * 64,
  y: 142 - reliefMm * 220,
  isInRange: reliefMm < 0.3,
}));

export function SetupLogPicture(): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useNumberFormat();
  const labels = LOG_POINTS.map<CanvasLabel>(({ reliefMm, x, y, isInRange }) => ({
    text: formatNumber(reliefMm, 2),
    x,
    y: isInRange ? 59 : y - 17,
    color: isInRange ? "inTune" : "secondaryLabel",
  }));

  return (
    <Canvas labels={labels}>
      <Rect x={14} y={70} width={312} height={32} rx={9} fill={palette.inTune} opacity={0.14} />
      <Polyline
        points={LOG_POINTS.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={palette.metal}
        strokeWidth={2}
      />
      {LOG_POINTS.map(({ x, y, isInRange }) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={isInRange ? palette.inTune : palette.outOfTune} />
      ))}
    </Canvas>
  );
}

const CURRENT_STEP_INDEX = 3;

export function FullSetupPicture(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const labels = FULL_SETUP_STEPS.map<CanvasLabel>((step, index) => ({
    text: t(`pro.pictures.steps.${step}`),
    x: 32.5 + index * 55,
    y: 84,
    fontSize: 10,
    color: index === CURRENT_STEP_INDEX ? "label" : "secondaryLabel",
  }));

  return (
    <Canvas labels={labels}>
      {labels.map(({ x }, index) => {
        const isDone = index < CURRENT_STEP_INDEX;
        const color = index <= CURRENT_STEP_INDEX ? palette.inTune : palette.track;
        return (
          <G key={x} fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            {index > 0 && <Path d={`M${x - 32} 48h9`} stroke={color} />}
            <Circle cx={x} cy={48} r={17} fill={isDone ? color : "none"} stroke={color} />
            {isDone && <Path d={`M${x - 7} 48l5 5l9-10`} stroke={palette.background} />}
            {index === CURRENT_STEP_INDEX && <Circle cx={x} cy={48} r={7} fill={color} />}
          </G>
        );
      })}
    </Canvas>
  );
}
