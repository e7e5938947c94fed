import type { AccessibilityProps } from "react-native";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Returns the props of a view that a screen reader adjusts. `sign` is 1 for an increment. */
export function createAdjustableProps(onStep: (sign: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    // On iOS, `role="slider"` does not enable VoiceOver's adjust gesture.
    accessibilityRole: "adjustable",
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
