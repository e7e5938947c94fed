import { calculateTilt, getTiltStatus } from "../tilt";

it.each([
  ["left", { x: 0.999, y: 0.035, z: 0 }],
  ["right", { x: -0.999, y: -0.035, z: 0 }],
])("returns a clockwise roll of 2° for a phone on its %s edge", (_, up) => {
  expect(calculateTilt(up).rollDeg).toBeCloseTo(2, 1);
});

it("returns a pitch of −90° for a phone that lies on its back", () => {
  expect(calculateTilt({ x: 0, y: 0, z: 1 })).toEqual({ pitchDeg: -90, rollDeg: 0 });
});

it.each([
  ["level", 6, 1],
  ["pitchTooLow", 1, 0],
  ["pitchTooHigh", 14, 0],
  ["rolled", 6, -5],
  ["notOnLongEdge", 6, 88],
  ["notOnLongEdge", -90, 0],
])("returns %s for a pitch of %d° and a roll of %d°", (expectedStatus, pitchDeg, rollDeg) => {
  expect(getTiltStatus({ pitchDeg, rollDeg })).toBe(expectedStatus);
});
