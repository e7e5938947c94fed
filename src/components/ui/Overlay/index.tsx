import type { ReactElement } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { OverlayProps } from "./types";

/** Covers the whole window. An Android modal is its own window, so gestures need their own root. */
export function Overlay({ children, onRequestClose }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
