import NativeSlider, { type SliderProps } from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, usePalette } from "@/themes";

type RequiredPropName =
  | "accessibilityLabel"
  | "value"
  | "minimumValue"
  | "maximumValue"
  | "onValueChange";

type Props = Required<Pick<SliderProps, RequiredPropName>> & Pick<SliderProps, "step">;

export function Slider(props: Props): ReactElement {
  const palette = usePalette();

  return (
    <NativeSlider
      minimumTrackTintColor={palette.label}
      maximumTrackTintColor={palette.track}
      thumbTintColor={palette.label}
      tapToSeek
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A native slider has no intrinsic width in a row, and `flexGrow` must not stretch it in a column.
  slider: { flexGrow: 1, minWidth: 150, height: MIN_TARGET_SIZE, maxHeight: MIN_TARGET_SIZE },
});
