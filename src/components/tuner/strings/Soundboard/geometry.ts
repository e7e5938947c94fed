import { createRange } from "@/lib/math";
import type { Course } from "@/lib/music/courses";

export type SoundboardShape = "harp" | "zither" | "lute";

/** The drawing's own units. */
export const SOUNDBOARD_VIEW_BOX = "0 0 344 220";

const MAX_COURSE_STRING_GAP = 3;

/** Where strings run. `trebleRatio` is 0 at the bass edge and 1 at the treble edge. */
interface StringArea {
  bassX: number;
  trebleX: number;
  getTopY: (trebleRatio: number) => number;
  getBottomY: (trebleRatio: number) => number;
}

export const STRING_AREAS: Record<SoundboardShape, StringArea> = {
  harp: {
    bassX: 56,
    trebleX: 296,
    getTopY: (trebleRatio) => 38 - 22 * Math.cos(Math.PI * (1.5 * trebleRatio - 0.2)),
    getBottomY: (trebleRatio) => 202 - 134 * trebleRatio,
  },
  zither: {
    bassX: 24,
    trebleX: 320,
    getTopY: (trebleRatio) => 22 + 100 * trebleRatio,
    getBottomY: () => 200,
  },
  lute: { bassX: 104, trebleX: 240, getTopY: () => 8, getBottomY: () => 184 },
};

export interface StringLayout {
  stringIndex: number;
  midi: number;
  x: number;
  topY: number;
  bottomY: number;
  width: number;
}

export function layOutStrings(shape: SoundboardShape, courses: Course[]): StringLayout[] {
  const { bassX, trebleX, getTopY, getBottomY } = STRING_AREAS[shape];
  const courseGap = (trebleX - bassX) / courses.length;

  return courses.flatMap((course, courseIndex) => {
    const courseSize = course.stringIndexes.length;
    const stringGap = Math.min(MAX_COURSE_STRING_GAP, (0.6 * courseGap) / courseSize);
    const firstX = bassX + (courseIndex + 0.5) * courseGap - ((courseSize - 1) * stringGap) / 2;

    return course.unisons.flatMap(({ note: { midi }, stringIndexes }) =>
      stringIndexes.map((stringIndex) => {
        const x = firstX + course.stringIndexes.indexOf(stringIndex) * stringGap;
        const trebleRatio = (x - bassX) / (trebleX - bassX);
        const width = (1.7 - 0.8 * trebleRatio) * (courseSize > 1 ? 0.55 : 1);
        return {
          stringIndex,
          midi,
          x,
          topY: getTopY(trebleRatio),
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
