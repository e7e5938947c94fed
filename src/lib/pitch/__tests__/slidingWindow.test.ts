import { createSlidingWindow } from "../slidingWindow";

it("regroups buffers into blocks", () => {
  const window = createSlidingWindow(2, 3);
  const blocks = [];
  for (const buffer of [[1], [2, 3, 4, 5]]) {
    window.appendSamples(Float32Array.from(buffer), (block) => blocks.push([...block]));
  }
  expect(blocks).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it("returns the latest completed blocks in order", () => {
  const window = createSlidingWindow(2, 3);
  window.appendSamples(Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9), jest.fn());
  expect([...window.getLatestBlocks(2)]).toEqual([5, 6, 7, 8]);
});
