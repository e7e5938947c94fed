import { impactAsync, selectionAsync } from "expo-haptics";
import { Animated } from "react-native";

import { clamp } from "@/lib/math";
import { createObservable, type Observable } from "@/lib/observable";
import { calculateEdgeScrollSpeed, type Move } from "@/lib/setlists/reorder";

export interface Drag extends Move {
  cellHeight: number;
}

/** The list that a drag acts on. Cell positions are measured from the top of its content. */
interface DragSurface {
  cellCount: number;
  viewportHeight: number;
  scrollOffset: number;
  getCellLayout: (index: number) => { y: number; height: number } | undefined;
  scrollTo: (offset: number) => void;
}

/** Each `pointerY` is measured from the top of the viewport. */
interface DragController {
  /** Changes only when the dragged row reaches another index. */
  drag: Observable<Drag | null>;
  /** The top of the dragged cell in the viewport. It follows the pointer without a render. */
  cellTop: Animated.Value;
  /** Starts to drag the cell at the pointer's last position. */
  startDrag: (surface: DragSurface) => void;
  movePointer: (pointerY: number) => void;
  /** Returns the drag that ended, or null if the gesture began below the last row. */
  endDrag: () => Drag | null;
}

interface DragSession extends DragSurface {
  startPointerY: number;
  /** The pointer's distance from the top of the dragged cell. */
  grabOffset: number;
}

function getCellBottom(surface: DragSurface, index: number): number {
  const layout = surface.getCellLayout(index);
  return layout ? layout.y + layout.height : 0;
}

/** Returns `surface.cellCount` for a pointer below the last cell. */
function findCellIndex(surface: DragSurface, pointerY: number): number {
  const contentY = surface.scrollOffset + clamp(pointerY, 0, surface.viewportHeight);
  let index = 0;
  while (index < surface.cellCount && getCellBottom(surface, index) <= contentY) index += 1;
  return index;
}

export function createDragController(): DragController {
  const drag = createObservable<Drag | null>(null);
  const cellTop = new Animated.Value(0);
  let session: DragSession | null = null;
  let lastPointerY = 0;
  let frameId = 0;

  function updateTarget(): void {
    const current = drag.getValue();
    if (!session || !current) return;
    const toIndex = Math.min(findCellIndex(session, lastPointerY), session.cellCount - 1);
    if (toIndex === current.toIndex) return;
    void selectionAsync();
    drag.setValue({ ...current, toIndex });
  }

  function scrollAtEdge(elapsedMs: number): void {
    if (!session) return;
    const { startPointerY, viewportHeight, cellCount } = session;
    const speed = calculateEdgeScrollSpeed(lastPointerY, viewportHeight);
    // A row that starts near an edge and moves away from it must not scroll the list.
    if (speed * (lastPointerY - startPointerY) <= 0) return;

    const maxOffset = Math.max(0, getCellBottom(session, cellCount - 1) - viewportHeight);
    session.scrollOffset = clamp(session.scrollOffset + (speed * elapsedMs) / 1000, 0, maxOffset);
    session.scrollTo(session.scrollOffset);
    updateTarget();
  }

  function scheduleFrame(): void {
    const scheduledAtMs = performance.now();
    frameId = requestAnimationFrame(() => {
      scheduleFrame();
      scrollAtEdge(performance.now() - scheduledAtMs);
    });
  }

  return {
    drag,
    cellTop,
    startDrag(surface) {
      const index = findCellIndex(surface, lastPointerY);
      const layout = surface.getCellLayout(index);
      if (!layout) return;

      const top = layout.y - surface.scrollOffset;
      session = { ...surface, startPointerY: lastPointerY, grabOffset: lastPointerY - top };
      cellTop.setValue(top);
      drag.setValue({ fromIndex: index, toIndex: index, cellHeight: layout.height });
      void impactAsync();
      scheduleFrame();
    },
    movePointer(pointerY) {
      lastPointerY = pointerY;
      if (!session) return;
      cellTop.setValue(clamp(pointerY, 0, session.viewportHeight) - session.grabOffset);
      updateTarget();
    },
    endDrag() {
      const endedDrag = drag.getValue();
      cancelAnimationFrame(frameId);
      session = null;
      drag.setValue(null);
      return endedDrag;
    },
  };
}
