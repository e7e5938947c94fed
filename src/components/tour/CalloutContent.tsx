import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { MAX_FONT_SCALE, SPACING } from "@/themes";

import { Button, HStack, Text } from "../ui";
import type { StepText } from "./context";

/** The callout fades in, and a transparent view cannot take the focus. */
const FOCUS_DELAY_MS = 200;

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
  const { screenReader } = useServices();
  const textRef = useRef<View>(null);
  const isLastStep = stepIndex === stepCount - 1;

  // Each step mounts a new callout, so the screen reader loses its cursor.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) screenReader.moveFocus(textRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <View ref={textRef} accessible style={styles.text}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="secondaryLabel">{message}</Text>
        </View>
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
