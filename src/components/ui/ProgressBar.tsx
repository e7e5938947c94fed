import type { ReactElement } from "react";
import { View } from "react-native";

import { clamp } from "@/lib/math";
import { type ColorName, CORNERS, createStylesHook, usePalette } from "@/themes";

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  color = "inTune",
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const percent = Math.round(100 * clamp(ratio, 0, 1));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { ...CORNERS.full, height: 6, backgroundColor: palette.highlight },
  bar: { ...CORNERS.full, height: "100%" },
}));
