import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { LengthRange } from "@/lib/units/parseLength";
import { applyOpacity, usePalette } from "@/themes";

export interface Reading {
  date: string;
  lengthMm: number;
}

const HEIGHT = 110;

/** Room for the outermost dots. */
const INSET = 8;

interface HistoryChartProps {
  /** Oldest first, and at least one. */
  readings: Reading[];
  target: LengthRange;
}

export function HistoryChart({ readings, target }: HistoryChartProps): ReactElement {
  const palette = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const timesMs = readings.map(({ date }) => parseISO(date).getTime());
  const spanMs = timesMs[timesMs.length - 1] - timesMs[0];
  const lengthsMm = readings.map(({ lengthMm }) => lengthMm);
  const marginMm = (target.maximumMm - target.minimumMm) / 4;
  const topMm = Math.max(target.maximumMm + marginMm, ...lengthsMm);
  const bottomMm = Math.min(target.minimumMm - marginMm, ...lengthsMm);
  const getY = (lengthMm: number): number =>
    INSET + ((HEIGHT - 2 * INSET) * (topMm - lengthMm)) / (topMm - bottomMm);

  const points = timesMs.map((timeMs, index) => ({
    x: INSET + (width - 2 * INSET) * (spanMs === 0 ? 0.5 : (timeMs - timesMs[0]) / spanMs),
    y: getY(lengthsMm[index]),
  }));

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          y={getY(target.maximumMm)}
          width={width}
          height={getY(target.minimumMm) - getY(target.maximumMm)}
          rx={6}
          fill={applyOpacity(palette.inTune, 0.16)}
        />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={palette.label}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={index === points.length - 1 ? palette.label : palette.card}
            stroke={palette.label}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
