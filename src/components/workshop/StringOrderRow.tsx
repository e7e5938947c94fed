import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useSetting } from "@/hooks/useAppStore";

import { HStack } from "../ui";

/** A row that starts at the bass side, which is on the right for a left-handed player. */
export function StringOrderRow({
  style,
  ...stackProps
}: ComponentProps<typeof HStack>): ReactElement {
  const isMirrored = useSetting("isLeftHanded");
  return <HStack style={[isMirrored && styles.mirrored, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: "row-reverse" },
});
