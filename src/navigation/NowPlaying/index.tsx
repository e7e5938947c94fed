import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { HStack } from "@/components/ui";

import { SourceCapsule } from "./SourceCapsule";
import { useLockScreenInfo } from "./useLockScreenInfo";
import { usePlayingSources } from "./usePlayingSources";

/** Shows what is playing, with Stop: above the tabs, and on the lock screen. */
export function NowPlaying({ focusedTabName }: { focusedTabName: string }): ReactElement | null {
  const sources = usePlayingSources();
  useLockScreenInfo(sources);

  const visibleSources = sources.filter((source) => source.tabName !== focusedTabName);
  if (visibleSources.length === 0) return null;

  return (
    <HStack justify="center" style={styles.row}>
      {visibleSources.map((source) => (
        <SourceCapsule key={source.title} {...source} isCompact={visibleSources.length > 1} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: "box-none" },
});
