import { createRange } from "@/lib/math";
import type { Course } from "@/lib/music/courses";

export type SoundboardShape = "harp" | "zither" | "longZither" | "bridgedZither" | "lute";

/** The drawing's own units. */
export const SOUNDBOARD_VIEW_BOX = "0 0 344 220";

const MAX_COURSE_STRING_GAP = 3;

/** Where strings run. `trebleRatio` is 0 at the bass edge and 1 at the treble edge. */
interface StringArea {
  /** Swaps x and y, so that the strings run across the screen. */
  isHorizontal?: boolean;
  bassX: number;
  trebleX: number;
  /** The strings of a course end at pins in separate rows, this far apart. */
  pinRowGap: number;
  getTopY: (trebleRatio: number) => number;
  getBottomY: (trebleRatio: number) => number;
}

const LONG_ZITHER_AREA: StringArea = {
  isHorizontal: true,
  bassX: 48,
  trebleX: 172,
  pinRowGap: 0,
  getTopY: () => 34,
  getBottomY: () => 302,
};

export const STRING_AREAS: Record<SoundboardShape, StringArea> = {
  harp: {
    bassX: 64,
    trebleX: 292,
    pinRowGap: 0,
    getTopY: (trebleRatio) => 44 - 22 * Math.cos(Math.PI * (1.5 * trebleRatio - 0.2)),
    getBottomY: (trebleRatio) => 194 - 115 * trebleRatio,
  },
  zither: {
    bassX: 24,
    trebleX: 320,
    pinRowGap: 6,
    getTopY: (trebleRatio) => 24 + 100 * trebleRatio,
    getBottomY: () => 211,
  },
  longZither: LONG_ZITHER_AREA,
  bridgedZither: LONG_ZITHER_AREA,
  lute: { bassX: 104, trebleX: 240, pinRowGap: 0, getTopY: () => 8, getBottomY: () => 184 },
};

export interface StringLayout {
  stringIndex: number;
  indexInCourse: number;
  midi: number;
  x: number;
  topY: number;
  bottomY: number;
  width: number;
}

export interface BodyProps {
  layouts: StringLayout[];
  woodFill: string;
}

export function layOutStrings(shape: SoundboardShape, courses: Course[]): StringLayout[] {
  const { bassX, trebleX, pinRowGap, getTopY, getBottomY } = STRING_AREAS[shape];
  const courseGap = (trebleX - bassX) / courses.length;

  return courses.flatMap((course, courseIndex) => {
    const courseSize = course.stringIndexes.length;
    const stringGap = Math.min(MAX_COURSE_STRING_GAP, (0.6 * courseGap) / courseSize);
    const firstX = bassX + (courseIndex + 0.5) * courseGap - ((courseSize - 1) * stringGap) / 2;

    return course.unisons.flatMap(({ note: { midi }, stringIndexes }) =>
      stringIndexes.map((stringIndex) => {
        const indexInCourse = course.stringIndexes.indexOf(stringIndex);
        const x = firstX + indexInCourse * stringGap;
        const trebleRatio = (x - bassX) / (trebleX - bassX);
        const width = (1.7 - 0.8 * trebleRatio) * (courseSize > 1 ? 0.55 : 1);
        return {
          stringIndex,
          indexInCourse,
          midi,
          x,
          topY: getTopY(trebleRatio) - indexInCourse * pinRowGap,
          bottomY: getBottomY(trebleRatio),
          width,
        };
      }),
    );
  });
}

/** Returns a path along the upper or lower ends of the strings. */
export function createEdgePath(
  { bassX, trebleX }: StringArea,
  getY: (trebleRatio: number) => number,
): string {
  const segmentCount = 32;
  const points = createRange(0, segmentCount + 1).map((index) => {
    const trebleRatio = index / segmentCount;
    return `${bassX + trebleRatio * (trebleX - bassX)} ${getY(trebleRatio)}`;
  });
  return `M${points.join("L")}`;
}
