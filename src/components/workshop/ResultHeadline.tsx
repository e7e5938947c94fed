import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ColorName } from "@/themes";

import { HStack, SectionLabel, Text, VStack } from "../ui";

interface ResultHeadlineProps {
  label: string;
  value: string;
  color: ColorName;
  detail: string;
}

/** A tool's result as one large value. */
export function ResultHeadline({ label, value, color, detail }: ResultHeadlineProps): ReactElement {
  useAnnouncement(`${label}: ${value}, ${detail}`);

  return (
    <VStack accessible gap="xxs">
      <SectionLabel>{label}</SectionLabel>
      <HStack align="baseline" isWrapping style={styles.valueLine}>
        <Text variant="display" color={color}>
          {value}
        </Text>
        <Text variant="headline">{detail}</Text>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  valueLine: { rowGap: 0 },
});
