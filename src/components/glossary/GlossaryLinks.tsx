import BookOpenIcon from "lucide-react-native/icons/book-open";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TermId } from "@/data/glossary/terms";
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { HStack, Text, Touchable } from "../ui";
import { TermSheet } from "./TermSheet";

/** A line of terms, each of which opens its definition over the current screen. */
export function GlossaryLinks({ termIds }: { termIds: TermId[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [history, setHistory] = useState<TermId[]>([]);

  return (
    <HStack gap="xxs" justify="center" isWrapping>
      <BookOpenIcon size={16} color={palette.secondaryLabel} />
      {termIds.map((termId) => {
        const name = t(`glossary.terms.${termId}.name`);
        return (
          <Touchable
            key={termId}
            accessibilityLabel={t("glossary.linkLabel", { name })}
            onPress={() => setHistory([termId])}
            style={styles.link}
          >
            <Text
              variant="callout"
              color="secondaryLabel"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              style={styles.name}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
      <TermSheet history={history} onHistoryChange={setHistory} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm - 2,
  },
  name: { textDecorationLine: "underline" },
});
