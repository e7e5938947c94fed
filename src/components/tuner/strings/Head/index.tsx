import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { clamp } from "@/lib/math";
import { applyOpacity, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { CourseButtons } from "../CourseButtons";
import { StringRow } from "../StringRow";
import type { StringSelectorProps } from "../types";
import { getCourses } from "../useStringState";
import { BUTTON_SIZE, HEAD_WIDTH, type HeadShape, layOutHead } from "./geometry";
import { ActiveStrings, HeadDrawing } from "./HeadDrawing";

/** On a short screen the drawing is cropped to the pegs, so that its buttons stay large enough. */
const MIN_SCALE = MIN_TARGET_SIZE / BUTTON_SIZE;

/** Keeps the outer buttons' badges inside the cropping container. */
const BADGE_CLEARANCE = SPACING.sm;
const ROW_HALF_HEIGHT = BUTTON_SIZE / 2 + 5;

/** One row of pegs always fits. `StringRow` is higher, so the two layouts would alternate endlessly. */
const MIN_DRAWING_HEIGHT = Math.ceil(2 * ROW_HALF_HEIGHT * MIN_SCALE);

/** A headstock with a button at each peg. In a height that cuts a button off, the buttons form a row. */
export function Head({
  shape,
  ...props
}: StringSelectorProps & { shape: HeadShape }): ReactElement {
  const palette = usePalette();
  const layout = layOutHead(shape, getCourses(props), useSetting("isLeftHanded"));
  const [size, handleLayout] = useLayoutSize({ width: HEAD_WIDTH, height: layout.height });
  const scale = Math.max(
    MIN_SCALE,
    Math.min((size.width - 2 * BADGE_CLEARANCE) / HEAD_WIDTH, size.height / layout.height),
  );
  const buttonSize = BUTTON_SIZE * scale;
  const sideMargin = size.width / 2 - layout.buttonsX * scale;
  const rowYs = layout.courses.map(({ y }) => y);
  const buttonsTopY = Math.min(...rowYs) - ROW_HALF_HEIGHT;
  const buttonsBottomY = Math.max(...rowYs) + ROW_HALF_HEIGHT;
  const minHeight = Math.floor((buttonsBottomY - buttonsTopY) * MIN_SCALE);
  const topCrop = clamp(buttonsBottomY * scale - size.height, 0, buttonsTopY * scale);
  const transparent = applyOpacity(palette.background, 0);

  if (size.height < minHeight) {
    return (
      <View onLayout={handleLayout} style={[styles.container, styles.rowContainer]}>
        <StringRow {...props} />
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={[styles.container, styles.drawingContainer]}>
      <View
        style={[
          styles.layer,
          { top: -topCrop, width: HEAD_WIDTH * scale, height: layout.height * scale },
        ]}
      >
        <HeadDrawing layout={layout} />
        <ActiveStrings {...props} layout={layout} />
      </View>
      <LinearGradient
        colors={[
          topCrop > 0 ? palette.background : transparent,
          transparent,
          transparent,
          palette.background,
        ]}
        locations={[0, 0.08, 0.88, 1]}
        style={[
          styles.layer,
          { width: size.width, height: Math.min(size.height, layout.height * scale) + 1 },
        ]}
      />
      {layout.courses.map(({ course, side, y }) => (
        <View
          key={course.courseNumber}
          style={[
            styles.layer,
            { top: y * scale - buttonSize / 2 - topCrop },
            side < 0 ? { left: sideMargin } : { right: sideMargin },
          ]}
        >
          <CourseButtons {...props} course={course} buttonSize={buttonSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, marginHorizontal: -BADGE_CLEARANCE },
  rowContainer: { justifyContent: "center", paddingHorizontal: BADGE_CLEARANCE },
  drawingContainer: { minHeight: MIN_DRAWING_HEIGHT, alignItems: "center", overflow: "hidden" },
  layer: { position: "absolute" },
});
