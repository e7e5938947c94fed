import CornerDownRightIcon from "lucide-react-native/icons/corner-down-right";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { HStack, Text } from "@/components/ui";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { SPACING, usePalette } from "@/themes";

interface ChangeoverMarkProps {
  earlierEntries: SetlistEntry[];
  entry: SetlistEntry;
}

export function ChangeoverMark({
  earlierEntries,
  entry,
}: ChangeoverMarkProps): ReactElement | null {
  const palette = usePalette();
  const text = useSongFormat().formatChangeover(earlierEntries, entry);
  if (earlierEntries.length === 0 || text === "") return null;

  return (
    <HStack gap="md" style={styles.mark}>
      <CornerDownRightIcon size={16} color={palette.warning} />
      <Text variant="captionStrong" color="warning">
        {text}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Aligns the text with the songs' titles.
  mark: { paddingLeft: 29, paddingRight: SPACING.lg, paddingBottom: SPACING.sm },
});
