import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING } from "@/themes";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function VStack({
  gap = "md",
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface HStackProps extends StackProps {
  isWrapping?: boolean;
}

export function HStack({
  gap = "sm",
  align = "center",
  isWrapping,
  style,
  ...stackProps
}: HStackProps): ReactElement {
  return (
    <VStack
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
