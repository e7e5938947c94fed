import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { VoicingDiagram } from "@/components/chords/VoicingDiagram";
import { TERM_DRAWINGS } from "@/components/glossary/drawings";
import { TourTarget } from "@/components/tour";
import type { TermId } from "@/data/glossary/terms";
import { SPACING } from "@/themes";

import { PictureCard } from "./PictureCard";

/** Leaves the edge of the next card visible on the narrowest phone. */
const CARD_WIDTH = 272;

interface TermCarouselProps {
  termIds: readonly TermId[];
  onOpenTerm: (termId: TermId) => void;
}

/** A card for each of `termIds` that has a drawing. */
export function TermCarousel({ termIds, onOpenTerm }: TermCarouselProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TourTarget name="pictures" style={styles.carousel}>
      <FlatList
        horizontal
        data={termIds.filter((termId) => termId in TERM_DRAWINGS)}
        keyExtractor={(termId) => termId}
        renderItem={({ item: termId }) => (
          <PictureCard
            picture={<FittedTermDrawing termId={termId} />}
            title={t(`glossary.terms.${termId}.name`)}
            subtitle={t(`glossary.terms.${termId}.summary`)}
            onPress={() => onOpenTerm(termId)}
            style={styles.card}
          />
        )}
        initialNumToRender={3}
        snapToInterval={CARD_WIDTH + SPACING.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </TourTarget>
  );
}

/** A chord diagram is taller than a card's picture, and every other drawing fits. */
function FittedTermDrawing({ termId }: { termId: TermId }): ReactElement {
  const drawing = TERM_DRAWINGS[termId];
  return <View style={drawing?.type === VoicingDiagram && styles.chordDiagram}>{drawing}</View>;
}

const styles = StyleSheet.create({
  carousel: { marginTop: SPACING.sm, marginHorizontal: -SPACING.lg },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  chordDiagram: { transform: [{ scale: 0.75 }] },
  card: { width: CARD_WIDTH, marginRight: SPACING.md },
});
