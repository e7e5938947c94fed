import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";

import { MAX_FONT_SCALE, SPACING } from "@/themes";

import { Button, HStack, Text } from "../ui";
import type { StepText } from "./context";

interface CalloutContentProps extends StepText {
  stepIndex: number;
  stepCount: number;
  onNext: () => void;
  onEnd: () => void;
}

export function CalloutContent({
  title,
  message,
  stepIndex,
  stepCount,
  onNext,
  onEnd,
}: CalloutContentProps): ReactElement {
  const { t } = useTranslation();
  const isLastStep = stepIndex === stepCount - 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="secondaryLabel">{message}</Text>
      </ScrollView>
      <HStack gap="xs">
        <Text
          variant="calloutStrong"
          color="secondaryLabel"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.progress}
        >
          {t("tour.progress", { number: stepIndex + 1, total: stepCount })}
        </Text>
        {!isLastStep && <Button variant="plain" isCompact label={t("tour.skip")} onPress={onEnd} />}
        <View style={styles.mainAction}>
          <Button
            isCompact
            label={isLastStep ? t("tour.finish") : t("tour.next")}
            onPress={isLastStep ? onEnd : onNext}
          />
        </View>
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
  progress: { flexGrow: 1 },
  mainAction: { minWidth: 88 },
});
