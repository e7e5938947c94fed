import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import type { OverlayProps } from "./types";

/** Covers the whole window. UIKit would drop a `Modal` that opens while a sibling is closing. */
export function Overlay({ children, onRequestClose }: OverlayProps): ReactElement {
  return (
    <FullWindowOverlay>
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
