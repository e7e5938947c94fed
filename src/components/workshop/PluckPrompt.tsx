import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useObservableSelector } from "@/hooks/useObservable";
import type { Guitar } from "@/store/profiles/selectors";
import { MAX_FONT_SCALE } from "@/themes";

import { LevelBars } from "../tuner/LevelBars";
import { HStack, Text, VStack } from "../ui";
import type { PluckStatusProps } from "./usePluckListener";

interface PluckPromptProps extends PluckStatusProps {
  guitar: Guitar;
  title: string;
  hint: string;
  /** Why the last pluck was not enough. It replaces `hint`. */
  feedback: string | null;
  trailing?: ReactNode;
}

/** Says what to play, and shows that the note is being heard. */
export function PluckPrompt({
  status,
  guitar,
  title,
  hint,
  feedback,
  trailing,
}: PluckPromptProps): ReactElement {
  const { t } = useTranslation();
  const isMeasuring = useObservableSelector(status, (value) => value.isMeasuring);
  const hasCourses = guitar.tuning.courseSizes.some((size) => size > 1);
  const message = feedback ?? (hasCourses ? t("pluck.courseHint") : hint);
  const messageColor = feedback === null ? "secondaryLabel" : "warning";
  const color = isMeasuring ? "inTune" : messageColor;

  useAnnouncement(feedback ?? title);

  return (
    <HStack gap="md" style={styles.prompt}>
      <VStack accessible gap="xs" isFlexible>
        <Text variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {title}
        </Text>
        <HStack>
          <LevelBars height={12} color={color} />
          <Text variant="callout" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {isMeasuring ? t("pluck.measuring") : message}
          </Text>
        </HStack>
      </VStack>
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Holds a message of two lines, so that the content below stays still between plucks.
  prompt: { minHeight: 60 },
});
