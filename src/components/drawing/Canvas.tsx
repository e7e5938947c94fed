import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { ColorName } from "@/themes";

/** Every picture is drawn in these units. */
export const CANVAS = { width: 340, height: 116 };
export const CANVAS_CENTER = { x: CANVAS.width / 2, y: CANVAS.height / 2 };

/** False around a thumbnail, whose labels would be too small to read. */
export const HasCanvasLabelsContext = createContext(true);

export interface CanvasLabel {
  text: string;
  /** The text's centre, or its left edge with `isLeftAligned`. */
  x: number;
  y: number;
  fontSize?: number;
  color?: ColorName;
  isLeftAligned?: boolean;
}

interface CanvasProps {
  height?: number;
  labels?: CanvasLabel[];
  children: ReactNode;
}

export function Canvas({
  height = CANVAS.height,
  labels = [],
  children,
}: CanvasProps): ReactElement {
  const [size, handleLayout] = useLayoutSize(CANVAS);
  const visibleLabels = use(HasCanvasLabelsContext) ? labels : [];

  return (
    <View onLayout={handleLayout} style={[styles.canvas, { aspectRatio: CANVAS.width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${height}`}>
        {children}
      </Svg>
      {visibleLabels.map((label) => (
        <Label key={`${label.x},${label.y}`} {...label} scale={size.width / CANVAS.width} />
      ))}
    </View>
  );
}

function Label({
  text,
  x,
  y,
  fontSize = 11,
  color = "secondaryLabel",
  isLeftAligned,
  scale,
}: CanvasLabel & { scale: number }): ReactElement {
  const width = CANVAS.width * scale;
  const lineHeight = 1.3 * fontSize * scale;
  const layout = {
    left: x * scale - (isLeftAligned ? 0 : width / 2),
    top: y * scale - lineHeight / 2,
    width,
    lineHeight,
    fontSize: fontSize * scale,
  };

  return (
    <Text
      variant="captionStrong"
      color={color}
      isCentered={!isLeftAligned}
      maxFontSizeMultiplier={1}
      style={[styles.label, layout]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  canvas: { width: "100%" },
  label: { position: "absolute" },
});
