import { calculateChangeover, findRetuneIndexes } from "../changeover";

/** Calculates the retune between two tunings, each given as its courses. */
function calculateRetune(fromCourses, toCourses) {
  const [from, to] = [fromCourses, toCourses].map((courses) => ({
    capo: 0,
    tuning: {
      instrumentId: "baglama",
      notes: courses.flatMap((course) => course.split(" ")),
      courseSizes: courses.map((course) => course.split(" ").length),
    },
  }));
  return calculateChangeover([from], to).retune;
}

it("reports one shift for a course whose strings move together", () => {
  expect(calculateRetune(["G2 G3", "D3 D3"], ["A2 A3", "D3 D3"])).toMatchObject({
    shifts: [{ semitones: 2 }, { semitones: 0 }],
  });
});

it("reports a full retune when one string of a course moves alone", () => {
  expect(calculateRetune(["G2 G3", "D3 D3"], ["G2 G3", "D3 D4"]).type).toBe("full");
});

it("reports a full retune when the string count differs", () => {
  expect(calculateRetune(["G2", "D3"], ["G2", "D3", "A3"]).type).toBe("full");
});

it("reports no retune between two spellings of the same pitches", () => {
  expect(calculateRetune(["F#2", "D3"], ["Gb2", "D3"]).type).toBe("none");
});

it("finds retunes against each instrument's own last tuning", () => {
  const setups = [
    ["guitar", "E2"],
    ["bass", "E1"],
    ["guitar", "E2"],
    ["bass", "D1"],
  ].map(([instrumentId, note]) => ({
    capo: 0,
    tuning: { instrumentId, notes: [note], courseSizes: [1] },
  }));

  expect(findRetuneIndexes(setups)).toEqual(new Set([3]));
});
