import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MIN_TARGET_SIZE } from "@/themes";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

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
        accessible
        // On iOS, `role="slider"` does not enable VoiceOver's adjust gesture.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={accessibilityValue}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "increment" ? stepDistance : -stepDistance)
        }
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
