import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { type ColorName, SPACING, usePalette } from "@/themes";

import { Card } from "./Card";
import { HStack, VStack } from "./layout";
import { Text } from "./Text";

/** With less width for the icon and text at the default text size, `trailing` moves below them. */
const MIN_CONTENT_WIDTH = 190;

interface NoticeProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  trailing?: ReactNode;
}

/** A message that stays in the content until its cause is gone. */
export function Notice({
  icon: Icon,
  iconColor = "warning",
  title,
  message,
  trailing,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);

  return (
    <Card style={styles.notice}>
      <HStack gap="md" style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon size={20} color={palette[iconColor]} />
        <VStack accessible gap="xxs" isFlexible>
          <Text variant="calloutStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="callout" color="secondaryLabel">
              {message}
            </Text>
          )}
        </VStack>
      </HStack>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingVertical: SPACING.md,
  },
});
