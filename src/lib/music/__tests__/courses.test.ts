import { groupCourses } from "../courses";
import { parseNote } from "../note";

const BAGLAMA_COURSES = groupCourses(
  ["G2", "G3", "D3", "D3", "A2", "A3", "A3"].map(parseNote),
  [2, 2, 3],
);

it("numbers courses from the treble side", () => {
  expect(BAGLAMA_COURSES.map((course) => course.courseNumber)).toEqual([3, 2, 1]);
});

it("groups unison strings and separates the octave string", () => {
  expect(BAGLAMA_COURSES[2].unisons.map((unison) => unison.stringIndexes)).toEqual([[4], [5, 6]]);
});

it("groups unison strings on both sides of an octave string", () => {
  const [course] = groupCourses(["D4", "D3", "D4"].map(parseNote), [3]);

  expect(course.unisons.map((unison) => unison.stringIndexes)).toEqual([[0, 2], [1]]);
});
