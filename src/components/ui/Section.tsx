import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { VStack } from "./layout";
import { Text } from "./Text";

interface SectionLabelProps {
  children: string;
  maxFontSizeMultiplier?: number;
}

export function SectionLabel({ children, ...textProps }: SectionLabelProps): ReactElement {
  const { i18n } = useTranslation();

  // `textTransform` follows the phone's locale, and would miss the Turkish İ in the app's own.
  return (
    <Text variant="sectionLabel" color="secondaryLabel" {...textProps}>
      {children.toLocaleUpperCase(i18n.language)}
    </Text>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <VStack gap="sm">
      <View accessible role="heading" style={styles.heading}>
        <SectionLabel>{title}</SectionLabel>
      </View>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
