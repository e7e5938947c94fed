import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { VStack } from "./layout";
import { RecordCard, type RecordProps } from "./RecordCard";
import { Text } from "./Text";

interface ListRowProps extends RecordProps {
  subtitle: string;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

/** A `RecordCard` with a title and a subtitle. */
export function ListRow({
  subtitle,
  leading,
  trailing,
  ...recordProps
}: ListRowProps): ReactElement {
  return (
    <RecordCard
      {...recordProps}
      accessibilityLabel={`${recordProps.title}, ${subtitle}`}
      contentStyle={styles.content}
      control={trailing && <View style={styles.trailing}>{trailing}</View>}
    >
      {leading}
      <VStack gap="xxs" isFlexible>
        <Text variant="bodyStrong" numberOfLines={3}>
          {recordProps.title}
        </Text>
        <Text variant="callout" color="secondaryLabel" numberOfLines={3}>
          {subtitle}
        </Text>
      </VStack>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.md },
});
