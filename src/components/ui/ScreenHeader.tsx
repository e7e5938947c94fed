import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from "@/themes";

import { HStack } from "./layout";
import { Text } from "./Text";

interface LargeTitleHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeTitleHeader({ title, trailing }: LargeTitleHeaderProps): ReactElement {
  return (
    <HStack justify="space-between" style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.largeTitle}
      >
        {title}
      </Text>
      <HStack style={styles.actions}>{trailing}</HStack>
    </HStack>
  );
}

interface ScreenHeaderProps extends LargeTitleHeaderProps {
  leading: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <HStack style={styles.header}>
      <HStack style={styles.side}>{leading}</HStack>
      <Text
        role="heading"
        variant="headline"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        style={styles.title}
      >
        {title}
      </Text>
      <HStack justify="flex-end" style={styles.side}>
        {trailing}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE + 2 * SPACING.sm, paddingVertical: SPACING.sm },
  largeTitle: { flexShrink: 0 },
  actions: { flexShrink: 1 },
  side: { minWidth: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
