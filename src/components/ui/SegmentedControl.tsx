import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import { selectionAsync } from "expo-haptics";
import { type ReactElement, useState } from "react";
import { Platform, type StyleProp, useWindowDimensions, type ViewStyle } from "react-native";

import { CORNERS, createStylesHook, MIN_TARGET_SIZE, TYPOGRAPHY, usePalette } from "@/themes";

import type { SingleChoiceProps } from "./Chip";

declare module "@react-native-segmented-control/segmented-control" {
  interface SegmentedControlProps {
    /** Missing from the library's types. On Android it supplies the accessibility labels. */
    testIDS?: string[];
    /** Also missing, and so spelled. The default is English: "1 out of 3". */
    accessibilityHintSeperator?: string;
  }
}

interface Props<Value> extends SingleChoiceProps<Value> {
  /** The control has no intrinsic width, and fills its parent unless this sets one. */
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const [lastTap, setLastTap] = useState({ index: selectedIndex, count: 0 });

  // UISegmentedControl ignores the system's text size. The Android control must too, or it clips.
  const fontSize = TYPOGRAPHY.calloutStrong.fontSize / (Platform.OS === "ios" ? 1 : fontScale);
  const font = { ...TYPOGRAPHY.calloutStrong, fontSize };

  function selectSegment(index: number): void {
    void selectionAsync();
    setLastTap({ index, count: lastTap.count + 1 });
    onChange(options[index].value);
  }

  return (
    <NativeSegmentedControl
      // UISegmentedControl moves by itself, so it is remounted when `onChange` refuses a tap.
      key={lastTap.index === selectedIndex ? 0 : lastTap.count}
      values={labels}
      testIDS={labels}
      accessibilityHintSeperator="/"
      selectedIndex={selectedIndex}
      onChange={(event) => selectSegment(event.nativeEvent.selectedSegmentIndex)}
      appearance={palette.colorScheme}
      backgroundColor={palette.fill}
      tintColor={palette.background}
      fontStyle={{ ...font, color: palette.secondaryLabel }}
      activeFontStyle={{ ...font, color: palette.label }}
      sliderStyle={styles.slider}
      style={[styles.control, style]}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  control: { width: "100%", height: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
  slider: { ...CORNERS.full, borderColor: palette.separator, shadowOpacity: 0.08, elevation: 0 },
}));
