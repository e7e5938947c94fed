import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CORNERS, createStylesHook, SPACING } from "@/themes";

import { FadingScrollView, SectionLabel } from "./ui";

export interface ListGroup<Item> {
  title: string;
  items: Item[];
}

type ListEntry<Item> =
  | { type: "heading"; key: string; title: string }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  /** An empty group is left out. */
  groups: ListGroup<Item>[];
  /** Returns a row of the kind that `RowGroup` holds. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A recycling list for a full-height sheet, which looks like titled `RowGroup`s. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === "heading") {
      return (
        <View accessible role="heading" style={styles.heading}>
          <SectionLabel>{entry.title}</SectionLabel>
        </View>
      );
    }
    return (
      <View
        style={[styles.cell, entry.isFirst && styles.firstCell, entry.isLast && styles.lastCell]}
      >
        <View style={entry.isFirst && styles.firstRow}>{renderRow(entry.item)}</View>
      </View>
    );
  }

  return (
    <FlashList
      data={groups.flatMap(listEntries)}
      renderItem={renderEntry}
      renderScrollComponent={FadingScrollView}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // By default the list follows a visible row, and would scroll past the best search results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
    />
  );
}

function listEntries<Item extends { id: string }>({
  title,
  items,
}: ListGroup<Item>): ListEntry<Item>[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): ListEntry<Item> => ({
    type: "row",
    key: `${title}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: "heading", key: title, title }, ...rows];
}

const { borderRadius } = CORNERS.lg;

const useStyles = createStylesHook((palette) => ({
  heading: {
    paddingTop: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  cell: {
    overflow: "hidden",
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderCurve: "continuous",
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: borderRadius,
    borderTopRightRadius: borderRadius,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: borderRadius,
    borderBottomRightRadius: borderRadius,
  },
  // Clips the row's own top separator.
  firstRow: { marginTop: -1 },
}));
