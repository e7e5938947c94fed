import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type NativeGesture } from "react-native-gesture-handler";

import { FadingScrollView } from "@/components/ui";
import type { Move } from "@/lib/setlists/reorder";

import { CellSeparator, DraggedCell, ShiftingCell } from "./cells";
import { createDragController } from "./dragController";

/** The strip at the right of the list in which the rows draw their handles. */
const HANDLE_COLUMN_WIDTH = 52;
/** A vertical movement of this length starts a drag. */
const DRAG_THRESHOLD = 3;
/** A horizontal movement of this length is a row's swipe. */
const SWIPE_THRESHOLD = 8;

/**
 * Has the options of the library's own `ScrollView`. Without them, Android ends a scroll when the
 * finger leaves the list, or drifts far enough sideways to start a row's swipe.
 */
function createScrollGesture(): NativeGesture {
  return Gesture.Native().disallowInterruption(true).shouldCancelWhenOutside(false);
}

interface ReorderableListProps<Item> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  /** Drawn above the row, and not dragged with it. */
  renderSeparator: (item: Item, index: number) => ReactNode;
  onMove: (move: Move) => void;
}

/** The drag gesture belongs to the list, because a row's own would end when the row is recycled. */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderRow,
  renderSeparator,
  onMove,
}: ReorderableListProps<Item>): ReactElement {
  const [list, setList] = useState<FlashListRef<Item> | null>(null);
  const [{ drag, cellTop, startDrag, movePointer, endDrag }] = useState(createDragController);
  useEffect(() => () => void endDrag(), [endDrag]);

  const [scrollGesture] = useState(createScrollGesture);
  // FlashList mounts a new scroll view whenever this function changes.
  const renderScrollView = useCallback(
    (props: ScrollViewProps) => <FadingScrollView {...props} gesture={scrollGesture} />,
    [scrollGesture],
  );

  const dragGesture = Gesture.Pan()
    // Otherwise the scroll view can win on iOS, when one touch event passes both thresholds.
    .blocksExternalGesture(scrollGesture)
    .runOnJS(true)
    .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .maxPointers(1)
    .onBegin(({ y }) => movePointer(y))
    .onStart(() => {
      if (list === null) return;
      startDrag({
        cellCount: items.length,
        viewportHeight: list.getWindowSize().height,
        scrollOffset: list.getAbsoluteLastScrollOffset(),
        getCellLayout: list.getLayout,
        scrollTo: (offset) => list.scrollToOffset({ offset, animated: false }),
      });
    })
    .onUpdate(({ y }) => movePointer(y))
    .onEnd((_event, isCompleted) => {
      const move = endDrag();
      if (isCompleted && move && move.fromIndex !== move.toIndex) onMove(move);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.viewport}>
        <FlashList
          ref={setList}
          data={items}
          keyExtractor={(item) => item.id}
          renderScrollComponent={renderScrollView}
          // By default the list would scroll after its first visible row when that row moves.
          maintainVisibleContentPosition={{ disabled: true }}
          // iOS lets a finger drag the indicator, which lies over the handles.
          showsVerticalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <ShiftingCell drag={drag} index={index}>
              <CellSeparator drag={drag}>{renderSeparator(item, index)}</CellSeparator>
              {renderRow(item, index)}
            </ShiftingCell>
          )}
        />
        <DraggedCell
          drag={drag}
          top={cellTop}
          renderRow={(index) => renderRow(items[index], index)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
