import { CATALOG_TUNINGS } from "@/data/instruments";
import { groupCourses } from "@/lib/music/courses";
import { parseNote } from "@/lib/music/note";

import { BUTTON_SIZE, canLayOutHead, layOutHead } from "../Head/geometry";

function getTuningCourses({ notes, courseSizes }) {
  return groupCourses(notes.map(parseNote), courseSizes);
}

const VIOLIN_COURSES = getTuningCourses(CATALOG_TUNINGS.find(({ id }) => id === "violin-standard"));

describe.each(["headstock", "pegbox", "scroll"])(
  "a %s, for every catalog tuning that fits",
  (shape) => {
    const layouts = CATALOG_TUNINGS.map(getTuningCourses)
      .filter((courses) => courses.length > 0 && canLayOutHead(courses))
      .map((courses) => layOutHead(shape, courses, false));

    it("keeps the buttons of one side apart", () => {
      const gaps = layouts.flatMap(({ courses }) =>
        courses.flatMap(({ side, y }, index) =>
          side === courses[index + 1]?.side ? [Math.abs(y - courses[index + 1].y)] : [],
        ),
      );

      expect(Math.min(...gaps)).toBeGreaterThan(BUTTON_SIZE);
    });

    it("keeps the buttons clear of the keys", () => {
      const clearances = layouts.flatMap(({ courses, buttonsX, keyX, keyWidth }) =>
        courses.map(
          ({ course }) => buttonsX - course.unisons.length * BUTTON_SIZE - (keyX + keyWidth / 2),
        ),
      );

      expect(Math.min(...clearances)).toBeGreaterThan(0);
    });
  },
);

it("orders a violin's pegs G, E, D, A from the nut", () => {
  const pegs = layOutHead("scroll", VIOLIN_COURSES, false).pegs.toSorted(
    (first, second) => second.y - first.y,
  );

  expect(pegs.map(({ stringIndex }) => "GDAE"[stringIndex])).toEqual(["G", "E", "D", "A"]);
});

it("mirrors the pegs for a left-handed player", () => {
  const { pegs } = layOutHead("scroll", VIOLIN_COURSES, false);

  expect(layOutHead("scroll", VIOLIN_COURSES, true).pegs).toEqual(
    pegs.map((peg) => ({ ...peg, side: -peg.side, postX: -peg.postX, nutX: -peg.nutX })),
  );
});
