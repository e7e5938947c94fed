import { getPolarPoint } from "../../geometry";
import { calculateTurnedBpm } from "../dial";

function turnDial(bpm, fromDeg, toDeg, radius = 120) {
  const [from, to] = [fromDeg, toDeg].map((angleDeg) =>
    getPolarPoint({ x: 0, y: 0 }, radius, angleDeg),
  );
  return calculateTurnedBpm(bpm, from, to);
}

it("adds one BPM per degree clockwise, wherever the finger is", () => {
  expect(turnDial(100, 90, 100)).toBeCloseTo(110);
});

it("does not jump when the finger crosses the bottom", () => {
  expect(turnDial(100, 175, -175)).toBeCloseTo(110);
});

it("stops at the end of the range", () => {
  expect(turnDial(25, 0, -30)).toBe(20);
});

it("ignores movement near the centre", () => {
  expect(turnDial(100, 0, 170, 10)).toBe(100);
});
