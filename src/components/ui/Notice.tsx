import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, SPACING, usePalette } from "@/themes";

import { Card } from "./Card";
import { VStack } from "./layout";
import { Text } from "./Text";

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

  return (
    <Card style={styles.notice}>
      <Icon size={20} color={palette[iconColor]} />
      <VStack accessible aria-live="polite" gap="xxs" isFlexible>
        <Text variant="calloutStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="callout" color="secondaryLabel">
            {message}
          </Text>
        )}
      </VStack>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
});
