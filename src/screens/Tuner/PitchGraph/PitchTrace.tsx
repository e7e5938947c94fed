import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import type { TunerProps } from "@/components/tuner/useTunerSelectors";
import type { Size } from "@/hooks/useLayoutSize";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useThrottledListener } from "@/hooks/useThrottledListener";
import {
  advanceHistory,
  createTrace,
  EMPTY_HISTORY,
  SAMPLE_INTERVAL_MS,
} from "@/lib/tuner/pitchHistory";
import { usePalette } from "@/themes";

/** With reduced motion the graph advances in steps instead of scrolling. */
const REDUCED_MOTION_REDRAW_INTERVAL_MS = 1000;

const HEAD_RADIUS = 4.5;

interface PitchTraceProps extends TunerProps {
  size: Size;
  rangeCents: number;
}

export function PitchTrace({ tuner, size, rangeCents }: PitchTraceProps): ReactElement {
  const palette = usePalette();
  const historyRef = useRef(EMPTY_HISTORY);
  const [drawnHistory, setDrawnHistory] = useState(EMPTY_HISTORY);
  const redrawIntervalMs = useReducedMotion()
    ? REDUCED_MOTION_REDRAW_INTERVAL_MS
    : SAMPLE_INTERVAL_MS;

  useThrottledListener(tuner, SAMPLE_INTERVAL_MS, ({ reading }, timeMs) => {
    historyRef.current = advanceHistory(historyRef.current, timeMs, reading);
  });
  useThrottledListener(tuner, redrawIntervalMs, () => setDrawnHistory(historyRef.current));

  const { inTunePath, outOfTunePath, head } = createTrace(drawnHistory, {
    width: size.width - 2 * HEAD_RADIUS,
    height: size.height - 2 * HEAD_RADIUS,
    rangeCents,
  });

  return (
    <Svg
      {...size}
      viewBox={`${-HEAD_RADIUS} ${-HEAD_RADIUS} ${size.width} ${size.height}`}
      strokeWidth={2.5}
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}
    >
      <Path d={outOfTunePath} stroke={palette.outOfTune} />
      <Path testID="in-tune-trace" d={inTunePath} stroke={palette.inTune} />
      {head && (
        <Circle
          cx={head.x}
          cy={head.y}
          r={HEAD_RADIUS}
          fill={head.isInTune ? palette.inTune : palette.outOfTune}
        />
      )}
    </Svg>
  );
}
