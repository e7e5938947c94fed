import { type ReactElement, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import type { OverlayProps } from "./types";

/** Covers the whole window. UIKit would drop a `Modal` that opens while a sibling is closing. */
export function Overlay({ children, onRequestClose }: OverlayProps): ReactElement {
  // A field below the overlay would keep its focus, and its keyboard would cover `children`.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      <GestureHandlerRootView
        // A flattened view does not receive the escape gesture.
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
