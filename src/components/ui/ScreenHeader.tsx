import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLayoutSize } from "@/hooks/useLayoutSize";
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

/** Holds the longest word of a title. Only a phone under 360 points wide centres in less. */
const MIN_TITLE_WIDTH = 120;

interface ScreenHeaderProps extends LargeTitleHeaderProps {
  leading: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  const [headerSize, handleHeaderLayout] = useLayoutSize(useWindowDimensions());
  const [trailingSize, handleTrailingLayout] = useLayoutSize();
  const excessTrailingWidth = Math.max(0, trailingSize.width - MIN_TARGET_SIZE);
  const sideWidth = MIN_TARGET_SIZE + excessTrailingWidth + SPACING.sm;
  const maxTitleWidth = Math.max(MIN_TITLE_WIDTH, headerSize.width - 2 * sideWidth);

  return (
    <View onLayout={handleHeaderLayout} style={styles.header}>
      <HStack style={styles.side}>{leading}</HStack>
      <View style={[styles.spacer, { maxWidth: excessTrailingWidth }]} />
      <Text
        role="heading"
        variant="headline"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        style={[styles.title, { maxWidth: maxTitleWidth }]}
      >
        {title}
      </Text>
      <HStack justify="flex-end" onLayout={handleTrailingLayout} style={styles.side}>
        {trailing}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TARGET_SIZE + 2 * SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  largeTitle: { flexShrink: 0 },
  actions: { flexShrink: 1 },
  side: { minWidth: MIN_TARGET_SIZE },
  // Takes free width before the title does, which centres a short title beside a wide `trailing`.
  spacer: { flexGrow: 100 },
  title: { flexGrow: 1, marginHorizontal: SPACING.sm },
});
