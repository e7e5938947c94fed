import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Animated, View } from "react-native";

import { useAnimatedValue } from "@/hooks/useAnimatedValue";
import { useObservableSelector } from "@/hooks/useObservable";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { Observable } from "@/lib/observable";
import { getIndexAfterMove } from "@/lib/setlists/reorder";
import { CORNERS, createStylesHook, DURATION_MS, SPACING } from "@/themes";

import type { Drag } from "./dragController";

interface ShiftingCellProps {
  drag: Observable<Drag | null>;
  index: number;
  children: ReactNode;
}

/** A cell of the list, which moves aside for the dragged row. `children` does not render again. */
export function ShiftingCell({ drag, index, children }: ShiftingCellProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const translateY = useAnimatedValue(0);
  const isDragged = useObservableSelector(drag, (value) => value?.fromIndex === index);
  const shift = useObservableSelector(drag, (value) =>
    value === null || value.fromIndex === index
      ? 0
      : (getIndexAfterMove(index, value) - index) * value.cellHeight,
  );

  useLayoutEffect(() => {
    // After a drop, the list itself lays the cell out where the shift had moved it.
    if (isMotionReduced || drag.getValue() === null) translateY.setValue(shift);
    else
      Animated.timing(translateY, {
        toValue: shift,
        duration: DURATION_MS.short,
        useNativeDriver: true,
      }).start();
  }, [translateY, shift, drag, isMotionReduced]);

  return (
    <Animated.View
      style={[styles.cell, { opacity: isDragged ? 0 : 1, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}

interface CellSeparatorProps {
  drag: Observable<Drag | null>;
  children: ReactNode;
}

/** Describes the order before a drag, so it is invisible during one. It keeps its height. */
export function CellSeparator({ drag, children }: CellSeparatorProps): ReactElement {
  const isDragging = useObservableSelector(drag, (value) => value !== null);
  return <View style={{ opacity: isDragging ? 0 : 1 }}>{children}</View>;
}

interface DraggedCellProps {
  drag: Observable<Drag | null>;
  top: Animated.Value;
  renderRow: (index: number) => ReactNode;
}

/** A copy of the dragged row above the list, which recycles the original once it scrolls away. */
export function DraggedCell({ drag, top, renderRow }: DraggedCellProps): ReactElement {
  const styles = useStyles();
  const index = useObservableSelector(drag, (value) => value?.fromIndex);
  const height = useObservableSelector(drag, (value) => value?.cellHeight);

  return (
    <Animated.View
      aria-hidden
      style={[styles.cell, styles.draggedCell, { height, transform: [{ translateY: top }] }]}
    >
      {index !== undefined && <View style={styles.draggedRow}>{renderRow(index)}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { paddingBottom: SPACING.sm },
  draggedCell: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  draggedRow: {
    ...CORNERS.lg,
    boxShadow: `0 0 0 1px ${palette.secondaryLabel}, 0 8px 24px ${palette.backdrop}`,
    transform: [{ scale: 1.02 }],
  },
}));
