import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Size } from "@/hooks/useLayoutSize";

/** Fills its parent's width. `width` and `height` are in the drawing's own units. */
export function PreviewCanvas({ width, height, children }: PropsWithChildren<Size>): ReactElement {
  return (
    <View style={{ aspectRatio: width / height }}>
      <Svg
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}
