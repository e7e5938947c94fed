import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FadingScrollView } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Guitar } from "@/store/profiles/selectors";
import { SPACING } from "@/themes";

import { CollectionCard } from "./CollectionCard";

/** The gap below a card and the card's outline, with a point to spare for rounding. */
const CARD_MARGIN = SPACING.md + 3;
/** The texts and bars of a card, at the default text size. */
const CARD_TEXT_HEIGHT = 150;
/** A drawing this high, relative to the list's width, spans its card. */
const DRAWING_HEIGHT_RATIO = 0.3;

interface CollectionProps {
  guitars: Guitar[];
  onDelete: (guitar: Guitar) => void;
}

/** A recycling list of guitars. When they are few, their cards share its whole height. */
export function Collection({ guitars, onDelete }: CollectionProps): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const cardHeight = Math.max(
    CARD_TEXT_HEIGHT + DRAWING_HEIGHT_RATIO * width,
    height / guitars.length - CARD_MARGIN,
  );

  function renderCard({ item: guitar, index }: ListRenderItemInfo<Guitar>): ReactElement {
    return (
      <View style={styles.row}>
        <CollectionCard
          key={guitar.id}
          guitar={guitar}
          minHeight={Math.floor(cardHeight)}
          isTourTarget={index === 0}
          onDelete={() => onDelete(guitar)}
        />
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.list}>
      <FlashList
        data={guitars}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        renderScrollComponent={FadingScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingBottom: SPACING.md },
});
