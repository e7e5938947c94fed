import UndoIcon from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RELATED_TERM_IDS } from "@/data/glossary/relatedTerms";
import type { TermId } from "@/data/glossary/terms";
import { SPACING } from "@/themes";

import { Card, Chip, HStack, IconButton, Section, Sheet, SheetBody, Text, VStack } from "../ui";
import { TERM_DRAWINGS } from "./drawings";

interface TermSheetProps {
  /** The terms that the player has followed. The last one shows, and none closes the sheet. */
  history: TermId[];
  onHistoryChange: (history: TermId[]) => void;
}

export function TermSheet({ history, onHistoryChange }: TermSheetProps): ReactElement {
  const { t } = useTranslation();
  const termId: TermId | undefined = history[history.length - 1];
  const previousTermId: TermId | undefined = history[history.length - 2];

  const backButton = previousTermId && (
    <IconButton
      icon={UndoIcon}
      accessibilityLabel={t("glossary.backTo", {
        name: t(`glossary.terms.${previousTermId}.name`),
      })}
      onPress={() => onHistoryChange(history.slice(0, -1))}
    />
  );

  return (
    <Sheet
      isOpen={termId !== undefined}
      title={termId ? t(`glossary.terms.${termId}.name`) : ""}
      headerAction={backButton}
      onClose={() => onHistoryChange([])}
    >
      {termId && (
        <Definition
          key={termId}
          termId={termId}
          onOpenTerm={(relatedId) => onHistoryChange([...history, relatedId])}
        />
      )}
    </Sheet>
  );
}

interface DefinitionProps {
  termId: TermId;
  onOpenTerm: (termId: TermId) => void;
}

function Definition({ termId, onOpenTerm }: DefinitionProps): ReactElement {
  const { t } = useTranslation();
  const drawing = TERM_DRAWINGS[termId];

  return (
    <SheetBody>
      {drawing && (
        <Card aria-hidden>
          <View style={styles.drawing}>{drawing}</View>
        </Card>
      )}
      <VStack gap="sm" style={styles.text}>
        <Text variant="title">{t(`glossary.terms.${termId}.summary`)}</Text>
        <Text color="secondaryLabel" style={styles.detail}>
          {t(`glossary.terms.${termId}.detail`)}
        </Text>
      </VStack>
      <Section title={t("glossary.related")}>
        <HStack isWrapping>
          {RELATED_TERM_IDS[termId].map((relatedId) => (
            <Chip
              key={relatedId}
              label={t(`glossary.terms.${relatedId}.name`)}
              onPress={() => onOpenTerm(relatedId)}
            />
          ))}
        </HStack>
      </Section>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  drawing: { width: "100%", maxWidth: 440, alignSelf: "center", overflow: "hidden" },
  text: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  detail: { lineHeight: 23 },
});
