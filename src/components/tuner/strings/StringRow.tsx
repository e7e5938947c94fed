import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useObservableListener } from "@/hooks/useObservable";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { clamp } from "@/lib/math";
import { MIN_TARGET_SIZE, SPACING } from "@/themes";

import { CourseButtons } from "./CourseButtons";
import { OctaveKeyboard } from "./OctaveKeyboard";
import type { StringSelectorProps } from "./types";
import { getCourses } from "./useStringState";

const MAX_BUTTON_SIZE = 54;
const COURSE_GAP = SPACING.xs;

/** The strings in one line. A line that does not fit scrolls to the sounding string. */
export function StringRow(props: StringSelectorProps): ReactElement {
  if (props.strings.length === 0) return <OctaveKeyboard tuner={props.tuner} isCompact />;
  return <ScrollingRow key={props.tuning.instrumentId} {...props} />;
}

function ScrollingRow(props: StringSelectorProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const soundingPositionRef = useRef(-1);
  const isAnimated = !useReducedMotion();
  const [{ width }, handleLayout] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const courses = useSetting("isLeftHanded") ? getCourses(props).reverse() : getCourses(props);

  const buttonCount = courses.flatMap((course) => course.unisons).length;
  const freeWidth = width - 2 * SPACING.lg - (courses.length - 1) * COURSE_GAP;
  const buttonSize = clamp(Math.floor(freeWidth / buttonCount), MIN_TARGET_SIZE, MAX_BUTTON_SIZE);

  useObservableListener(props.tuner, ({ reading }) => {
    const isScrollable = width > 0 && contentWidth > width;
    if (!isScrollable) return;

    const position = courses.findIndex(({ stringIndexes }) =>
      stringIndexes.some((stringIndex) => stringIndex === reading?.target.stringIndex),
    );
    if (position === soundingPositionRef.current) return;
    soundingPositionRef.current = position;
    if (position === -1) return;

    const centerX = (contentWidth * (position + 0.5)) / courses.length;
    scrollViewRef.current?.scrollTo({
      x: clamp(centerX - width / 2, 0, contentWidth - width),
      animated: isAnimated,
    });
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      onContentSizeChange={(nextWidth) => setContentWidth(nextWidth)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {courses.map((course) => (
        <CourseButtons
          key={course.courseNumber}
          {...props}
          course={course}
          buttonSize={buttonSize}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margins let the row scroll to the screen's edges, and leave the badges unclipped.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: COURSE_GAP,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
