import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { Card, HStack, Text } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useObservableSelector } from "@/hooks/useObservable";
import { MAX_FONT_SCALE, SPACING } from "@/themes";

import { StringColumn } from "./StringColumn";
import { countTunedStrings, listUnclearStrings, type StrumProps } from "./strumSelectors";
import { useStrumFeedback } from "./useStrumFeedback";

/** An arrow and three digits need this width. */
const MIN_WIDE_COLUMN_WIDTH = 50;

export function StrumCard({ readings, strings }: StrumProps): ReactElement {
  const { t } = useTranslation();
  const isLeftHanded = useSetting("isLeftHanded");
  const [{ width }, handleLayout] = useLayoutSize();
  useStrumFeedback({ readings, strings });

  return (
    <Card style={styles.flexible}>
      <HStack justify="space-between">
        <Text variant="headline" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>
          {t("strum.title")}
        </Text>
        <StrumSummary readings={readings} strings={strings} />
      </HStack>
      <TourTarget name="columns" style={styles.flexible}>
        <View onLayout={handleLayout} style={[styles.columns, isLeftHanded && styles.mirrored]}>
          {strings.map(({ frequencyHz }, stringIndex) => (
            <StringColumn
              // A marker follows the readings only, so a new target needs a new column.
              key={`${stringIndex}/${frequencyHz}`}
              readings={readings}
              strings={strings}
              stringIndex={stringIndex}
              isNarrow={width / strings.length < MIN_WIDE_COLUMN_WIDTH}
            />
          ))}
        </View>
      </TourTarget>
      <TourTarget name="hint">
        <StrumHint readings={readings} strings={strings} />
      </TourTarget>
    </Card>
  );
}

function StrumSummary({ readings, strings }: StrumProps): ReactElement {
  const { t } = useTranslation();
  const hasReading = useObservableSelector(readings, (state) => state.stringsHz.length > 0);
  const tunedCount = useObservableSelector(readings, (state) => countTunedStrings(state, strings));
  const isComplete = tunedCount === strings.length;

  return (
    <Text
      variant={isComplete ? "calloutStrong" : "callout"}
      color={isComplete ? "inTune" : "secondaryLabel"}
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
    >
      {hasReading
        ? t("strum.summary", { tunedCount, stringCount: strings.length })
        : t("strum.listening")}
    </Text>
  );
}

function StrumHint({ readings, strings }: StrumProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const hint = useObservableSelector(readings, (state) => {
    const notes = listUnclearStrings(state, strings).map(({ note }) => formatNote(note));
    if (notes.length > 0)
      return `${t("strum.pluckAlone", { count: notes.length })}: ${notes.join(", ")}`;
    if (countTunedStrings(state, strings) === strings.length) return t("strum.hint.complete");
    return t(state.hasStrum ? "strum.hint.adjust" : "strum.hint.start");
  });
  const needsPluck = useObservableSelector(
    readings,
    (state) => listUnclearStrings(state, strings).length > 0,
  );

  return (
    <Text
      variant={needsPluck ? "calloutStrong" : "callout"}
      color={needsPluck ? "label" : "secondaryLabel"}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
    >
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  columns: { flexGrow: 1, flexDirection: "row", marginHorizontal: -SPACING.sm },
  mirrored: { flexDirection: "row-reverse" },
});
