import { advanceHistory, createTrace, EMPTY_HISTORY } from "../pitchHistory";
import { getTuningDirection } from "../tunerState";

const PLOT = { width: 80, height: 40, rangeCents: 20 };

/** Records `[timeMs, cents, target]` samples. */
function createHistory(...samples) {
  return samples.reduce(
    (history, [timeMs, cents, target = "A2"]) =>
      advanceHistory(history, timeMs, { cents, target, direction: getTuningDirection(cents, 2) }),
    EMPTY_HISTORY,
  );
}

it("draws the newest sample at the right edge, with sharp upward", () => {
  expect(createTrace(createHistory([0, 10]), PLOT).head).toEqual({ x: 80, y: 10, isInTune: false });
});

it("scrolls to the left during silence", () => {
  const history = advanceHistory(createHistory([0, 10]), 4000, null);

  expect(createTrace(history, PLOT).head.x).toBe(40);
});

it("keeps a large offset inside the plot", () => {
  expect(createTrace(createHistory([0, -200]), PLOT).head.y).toBe(40);
});

it("splits the trace where it enters the tolerance", () => {
  expect(createTrace(createHistory([0, -10], [100, -5], [200, 0]), PLOT)).toMatchObject({
    outOfTunePath: "M78 30L79 25",
    inTunePath: "M79 25L80 20",
  });
});

it("draws a level line through a single-sample spike", () => {
  const history = createHistory([0, -10], [100, 15], [200, -10]);

  expect(createTrace(history, PLOT).outOfTunePath).toBe("M78 30L79 30M79 30L80 30");
});

it("does not connect samples of different targets", () => {
  expect(createTrace(createHistory([0, 0, "A2"], [100, 0, "D3"]), PLOT).inTunePath).toBe("");
});

it("does not connect samples across a pause", () => {
  expect(createTrace(createHistory([0, 0], [1000, 0]), PLOT).inTunePath).toBe("");
});

it("returns EMPTY_HISTORY after the last sample has expired", () => {
  expect(advanceHistory(createHistory([0, 0]), 8001, null)).toBe(EMPTY_HISTORY);
});
