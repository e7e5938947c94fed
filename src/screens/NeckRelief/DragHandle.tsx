import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { createAdjustableProps } from "@/components/ui";
import { MIN_TARGET_SIZE } from "@/themes";

interface DragHandleProps {
  axis: "x" | "y";
  accessibilityLabel: string;
  accessibilityValue: string;
  /** The distance that the "increment" accessibility action moves the handle. */
  stepDistance: number;
  onMove: (distance: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An absolutely positioned touch target that is centred on its `left`. Distances are in points. */
export function DragHandle({
  axis,
  accessibilityLabel,
  accessibilityValue,
  stepDistance,
  onMove,
  style,
  children,
}: DragHandleProps): ReactElement {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => onMove(axis === "x" ? changeX : changeY));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        {...createAdjustableProps((sign) => onMove(sign * stepDistance))}
        aria-label={accessibilityLabel}
        aria-valuetext={accessibilityValue}
        style={[styles.handle, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginLeft: -MIN_TARGET_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
