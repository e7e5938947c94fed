import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";

import type { OverlayProps } from "./types";

/** Covers its parent view, in the same native window. */
export function InlineOverlay({ children, onRequestClose }: OverlayProps): ReactElement {
  useAndroidBackButton(onRequestClose);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
