import { clamp } from "@/lib/math";
import type { Course } from "@/lib/music/courses";

export type HeadShape = "headstock" | "pegbox" | "scroll";

// All lengths are in the drawing's own units, with x = 0 on the neck's centre line.
export const HEAD_WIDTH = 344;
export const BUTTON_SIZE = 52;
const MIN_HEIGHT = 304;
const MIN_NECK_LENGTH = 46;
const MAX_KEY_TO_BUTTON_GAP = 22;

/** The outer strings stand this far inside the ends of the nut. */
const NUT_MARGIN = 7;
const COURSE_STRING_GAP = 3.2;

/** More courses, or more buttons in one course, do not fit beside a head on a phone. */
const MAX_COURSE_COUNT = 10;
const MAX_BUTTON_COLUMN_COUNT = 2;

/** The wood above the first row of pegs, and between the last row and the nut. */
const MARGINS: Record<HeadShape, { top: number; bottom: number }> = {
  headstock: { top: 29, bottom: 49 },
  pegbox: { top: 44, bottom: 22 },
  scroll: { top: 76, bottom: 10 },
};

export interface CourseLayout {
  course: Course;
  /** −1 is the left side, 1 the right. */
  side: number;
  y: number;
}

export interface PegLayout {
  stringIndex: number;
  midi: number;
  side: number;
  y: number;
  /** Where the string is wound. */
  postX: number;
  nutX: number;
  keyHeight: number;
  stringWidth: number;
}

export interface HeadLayout {
  shape: HeadShape;
  viewBox: string;
  height: number;
  topY: number;
  nutY: number;
  halfWidth: number;
  nutHalfWidth: number;
  keyX: number;
  keyWidth: number;
  /** The outer edge of the buttons. */
  buttonsX: number;
  courses: CourseLayout[];
  pegs: PegLayout[];
}

type HeadWidths = Pick<HeadLayout, "halfWidth" | "nutHalfWidth" | "keyX" | "keyWidth">;

export function canLayOutHead(courses: Course[]): boolean {
  return (
    courses.length <= MAX_COURSE_COUNT &&
    courses.every((course) => course.unisons.length <= MAX_BUTTON_COLUMN_COUNT)
  );
}

/** Lays the courses out clockwise from the bass side, or counter-clockwise when `isMirrored`. */
export function layOutHead(shape: HeadShape, courses: Course[], isMirrored: boolean): HeadLayout {
  const widths = calculateWidths(shape, courses);
  const mirrorSign = isMirrored ? -1 : 1;
  const rowCount = Math.ceil(courses.length / 2);
  const rowHeight = shape === "scroll" && rowCount > 1 ? 60 : clamp(164 / rowCount, 56, 84);
  const topY = MARGINS[shape].top;
  const hasEqualSides = courses.length % 2 === 0;
  // Friction pegs pass through the pegbox, so those of opposite sides must alternate.
  const maxCourseSize = Math.max(...courses.map((course) => course.stringIndexes.length));
  const bassOffset =
    shape !== "headstock" && hasEqualSides ? (0.42 * rowHeight) / maxCourseSize : 0;
  const trebleOffset = hasEqualSides ? 0 : rowHeight / 2;
  const nutY = topY + rowCount * rowHeight + bassOffset + MARGINS[shape].bottom;
  const height = Math.max(MIN_HEIGHT, nutY + MIN_NECK_LENGTH);
  const courseGap = (2 * (widths.nutHalfWidth - NUT_MARGIN)) / Math.max(courses.length - 1, 1.5);

  const columnCount = Math.max(...courses.map((course) => course.unisons.length));
  const keyEdgeX = widths.keyX + widths.keyWidth / 2;

  const courseLayouts = courses.map((course, index): CourseLayout =>
    index < rowCount
      ? { course, side: -mirrorSign, y: topY + bassOffset + (rowCount - index - 0.5) * rowHeight }
      : { course, side: mirrorSign, y: topY + trebleOffset + (index - rowCount + 0.5) * rowHeight },
  );

  function layOutPegs(
    { course, side, y: courseY }: CourseLayout,
    courseIndex: number,
  ): PegLayout[] {
    const pegGap = rowHeight / course.stringIndexes.length;
    const courseX = getCenterOffset(courseIndex, courses.length) * courseGap;

    return course.unisons.flatMap(({ note: { midi }, stringIndexes }) =>
      stringIndexes.map((stringIndex) => {
        const offset = getCenterOffset(
          course.stringIndexes.indexOf(stringIndex),
          course.stringIndexes.length,
        );
        const y = courseY + side * mirrorSign * offset * pegGap;
        // In a pegbox, a string to a farther peg runs nearer the centre line, so that none cross.
        const postRatio = shape === "headstock" ? 0.6 : (0.56 * (y - topY)) / (nutY - topY);
        return {
          stringIndex,
          midi,
          side,
          y,
          postX: side * postRatio * widths.halfWidth,
          nutX: mirrorSign * (courseX + offset * COURSE_STRING_GAP),
          keyHeight: Math.min(30, 0.78 * (rowHeight / maxCourseSize)),
          stringWidth: calculateStringWidth(midi) * (maxCourseSize > 1 ? 0.6 : 1),
        };
      }),
    );
  }

  return {
    ...widths,
    shape,
    viewBox: `${-HEAD_WIDTH / 2} 0 ${HEAD_WIDTH} ${height}`,
    height,
    topY,
    nutY,
    buttonsX: Math.min(
      HEAD_WIDTH / 2,
      keyEdgeX + MAX_KEY_TO_BUTTON_GAP + columnCount * BUTTON_SIZE,
    ),
    courses: courseLayouts,
    pegs: courseLayouts.flatMap(layOutPegs),
  };
}

function calculateWidths(shape: HeadShape, courses: Course[]): HeadWidths {
  const isNarrow = courses.some((course) => course.unisons.length > 1);
  const stringCount = courses.flatMap((course) => course.stringIndexes).length;

  if (shape === "headstock") {
    if (isNarrow) return { halfWidth: 41, nutHalfWidth: 31, keyX: 56, keyWidth: 13 };
    const nutHalfWidth = clamp(5 * courses.length + 10, 24, 46);
    return { halfWidth: nutHalfWidth + 26, nutHalfWidth, keyX: nutHalfWidth + 46, keyWidth: 18 };
  }
  if (isNarrow) return { halfWidth: 26, nutHalfWidth: 26, keyX: 50, keyWidth: 22 };
  const halfWidth = clamp(2 * stringCount + 19, 22, 38);
  return { halfWidth, nutHalfWidth: halfWidth, keyX: halfWidth + 42, keyWidth: 32 };
}

function getCenterOffset(index: number, count: number): number {
  return index - (count - 1) / 2;
}

/** A guitar's low E is 2.8 wide, and its high E 1.2. */
function calculateStringWidth(midi: number): number {
  return clamp(2.8 - (midi - 40) / 15, 1.2, 3.8);
}
