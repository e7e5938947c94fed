import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Size, useLayoutSize } from "@/hooks/useLayoutSize";

interface FittedDrawingProps {
  /** In the drawing's own units. */
  size: Size;
  children: (scale: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Centres a drawing in the space that its siblings leave, at the largest scale that fits. */
export function FittedDrawing({ size, children, style }: FittedDrawingProps): ReactElement {
  const [availableSize, handleLayout] = useLayoutSize(size);
  const scale = Math.min(availableSize.width / size.width, availableSize.height / size.height);

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {scale > 0 && (
        <View style={[styles.drawing, { width: size.width * scale, height: size.height * scale }]}>
          {children(scale)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  // Out of the flow, so that the drawing's size never feeds back into the frame's.
  drawing: { position: "absolute" },
});
