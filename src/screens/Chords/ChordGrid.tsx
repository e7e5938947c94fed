import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ChordCard } from "@/components/chords/ChordCard";
import { TourTarget } from "@/components/tour";
import { FadingScrollView, SectionLabel, useBottomClearance } from "@/components/ui";
import type { ChordInstrument } from "@/data/chords/instruments";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { type Chord, getChordKey } from "@/lib/chords/chord";
import { SPACING } from "@/themes";

import type { ChordSection } from "./useChordSections";

/** Gives three columns on most phones. */
const MIN_COLUMN_WIDTH = 108;
/** A tablet has a longer viewing distance, so its cards are larger. */
const MAX_COLUMN_COUNT = 3;

const CELL_PADDING = SPACING.xs;

interface ChordGridProps {
  instrument: ChordInstrument;
  /** An empty section is left out. */
  sections: ChordSection[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  emptyState: ReactElement;
  onPressChord: (chord: Chord) => void;
}

/** A section's title, or a chord. */
type GridItem = string | Chord;

export function ChordGrid({
  instrument,
  sections,
  scrollResetKey,
  emptyState,
  onPressChord,
}: ChordGridProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize({ width: 3 * MIN_COLUMN_WIDTH, height: 0 });
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const paddingBottom = useBottomClearance();
  const columnCount = Math.min(Math.floor(width / MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT);
  const items = sections.flatMap(({ title, chords }): GridItem[] =>
    chords.length === 0 ? [] : [title, ...chords],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderItem({ item, index }: { item: GridItem; index: number }): ReactElement {
    if (typeof item === "string") {
      return (
        <View
          accessible
          role="heading"
          style={[styles.heading, index === 0 && styles.firstHeading]}
        >
          <SectionLabel>{item}</SectionLabel>
        </View>
      );
    }
    const cell = (
      <View style={styles.cell}>
        <ChordCard instrument={instrument} chord={item} onPress={onPressChord} />
      </View>
    );
    return index === 1 ? <TourTarget name="chord">{cell}</TourTarget> : cell;
  }

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        renderScrollComponent={FadingScrollView}
        numColumns={columnCount}
        keyExtractor={(item) => (typeof item === "string" ? item : getChordKey(item))}
        getItemType={(item) => typeof item}
        overrideItemLayout={(layout, item) => {
          layout.span = typeof item === "string" ? columnCount : 1;
        }}
        ListEmptyComponent={emptyState}
        // By default the list follows a visible chord, and would scroll past the best search results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { flexDirection: "row", padding: CELL_PADDING },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  firstHeading: { paddingTop: SPACING.xs },
});
