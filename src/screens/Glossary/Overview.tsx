import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { HasCanvasLabelsContext } from "@/components/drawing/Canvas";
import { TERM_DRAWINGS } from "@/components/glossary/drawings";
import { TourTarget } from "@/components/tour";
import { ScreenScrollView, Section, TileGrid, useBottomClearance } from "@/components/ui";
import { TERM_IDS_BY_TOPIC, type TermId, type Topic, TOPICS } from "@/data/glossary/terms";
import { SPACING } from "@/themes";

import { GuitarMap } from "./GuitarMap";
import { PictureCard } from "./PictureCard";

/** The term whose drawing stands for the topic. */
const COVER_TERM_IDS: Record<Topic, TermId> = {
  pitch: "cent",
  harmony: "chord",
  parts: "pickup",
  strings: "woundString",
  setup: "trussRod",
  rhythm: "subdivision",
  temperaments: "pureInterval",
  playing: "pluck",
};

interface OverviewProps {
  onOpenTerm: (termId: TermId) => void;
  onOpenTopic: (topic: Topic) => void;
}

export function Overview({ onOpenTerm, onOpenTopic }: OverviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenScrollView
      bottomClearance={useBottomClearance()}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <TourTarget name="guitar">
        <GuitarMap onOpenTerm={onOpenTerm} />
      </TourTarget>
      <Section title={t("glossary.byTopic")}>
        <HasCanvasLabelsContext value={false}>
          <TileGrid>
            {TOPICS.map((topic) => (
              <TourTarget key={topic} name={`${topic}Topic`} style={styles.cell}>
                <PictureCard
                  picture={TERM_DRAWINGS[COVER_TERM_IDS[topic]]}
                  title={t(`glossary.topics.${topic}`)}
                  subtitle={t("glossary.termCount", { total: TERM_IDS_BY_TOPIC[topic].length })}
                  isCompact
                  onPress={() => onOpenTopic(topic)}
                  style={styles.card}
                />
              </TourTarget>
            ))}
          </TileGrid>
        </HasCanvasLabelsContext>
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  // A basis over a third of the row gives two columns.
  cell: { flexBasis: "40%", flexGrow: 1 },
  card: { flexGrow: 1 },
});
