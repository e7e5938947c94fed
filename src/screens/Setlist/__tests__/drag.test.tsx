import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Text } from "react-native";

import { createRange } from "@/lib/math";

import { CellSeparator, ShiftingCell } from "../ReorderableList/cells";
import { createDragController } from "../ReorderableList/dragController";

/** Starts a drag in a viewport 600 high, whose cells are 100 high. */
function startDrag(pointerY, { cellCount = 200, scrollOffset = 0 } = {}) {
  const controller = createDragController();
  const scrollTo = jest.fn();
  controller.movePointer(pointerY);
  controller.startDrag({
    cellCount,
    viewportHeight: 600,
    scrollOffset,
    getCellLayout: (index) => (index < cellCount ? { y: index * 100, height: 100 } : undefined),
    scrollTo,
  });
  return { ...controller, scrollTo };
}

it("targets the cell under the pointer in a scrolled list", () => {
  const { movePointer, endDrag } = startDrag(150, { scrollOffset: 1000 });

  movePointer(420);

  expect(endDrag()).toMatchObject({ fromIndex: 11, toIndex: 14 });
});

it("starts no drag below the last cell", () => {
  expect(startDrag(450, { cellCount: 3 }).endDrag()).toBeNull();
});

it("scrolls to the last of 200 cells and no further", () => {
  const { movePointer, endDrag, scrollTo } = startDrag(50);

  movePointer(650);
  jest.advanceTimersByTime(12_000);

  expect(scrollTo).toHaveBeenLastCalledWith(19_400);
  expect(endDrag().toIndex).toBe(199);
});

it("does not scroll while a row moves away from its edge", () => {
  const { movePointer, scrollTo } = startDrag(10, { scrollOffset: 1000 });

  movePointer(30);
  jest.advanceTimersByTime(100);

  expect(scrollTo).not.toHaveBeenCalled();
});

it("renders only the cell that the dragged row passes", () => {
  const { drag, movePointer } = startDrag(150);
  const renderedIds = new Set();
  render(
    <>
      {createRange(0, 200).map((index) => (
        <Profiler key={index} id={String(index)} onRender={(id) => renderedIds.add(id)}>
          <ShiftingCell drag={drag} index={index} />
        </Profiler>
      ))}
    </>,
  );
  renderedIds.clear();

  for (const pointerY of createRange(150, 250)) act(() => movePointer(pointerY));

  expect([...renderedIds]).toEqual(["2"]);
});

it("hides a separator until the drag ends", () => {
  const { drag, endDrag } = startDrag(150);
  render(
    <CellSeparator drag={drag}>
      <Text>Capo off</Text>
    </CellSeparator>,
  );
  expect(screen.getByText("Capo off")).not.toBeVisible();

  act(() => void endDrag());

  expect(screen.getByText("Capo off")).toBeVisible();
});
