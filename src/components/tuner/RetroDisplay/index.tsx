import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, VStack } from "@/components/ui";
import type { Size } from "@/hooks/useLayoutSize";
import { SPACING } from "@/themes";

import type { ReadoutProps } from "../displayLayout";
import { LevelMeter, OffsetMeter } from "./meters";
import { TubePanel } from "./TubePanel";

/** In a wider space the tubes and the meter are larger side by side than stacked. */
const MAX_STACKED_ASPECT_RATIO = 1.05;

interface RetroDisplayProps extends ReadoutProps {
  size: Size;
  guidance: ReactNode;
}

export function RetroDisplay({
  tuner,
  lockedTarget,
  size,
  guidance,
}: RetroDisplayProps): ReactElement {
  const isSideBySide = size.width > MAX_STACKED_ASPECT_RATIO * size.height;

  return (
    <>
      <View style={[styles.instruments, isSideBySide && styles.sideBySide]}>
        <TubePanel tuner={tuner} lockedTarget={lockedTarget} />
        <Card style={styles.bezel}>
          <OffsetMeter tuner={tuner} />
        </Card>
      </View>
      <Card style={styles.footer}>
        <View
          style={[styles.levelMeter, { width: Math.min(0.24 * size.width, 0.34 * size.height) }]}
        >
          <LevelMeter />
        </View>
        <VStack isFlexible>{guidance}</VStack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  instruments: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: "row" },
  bezel: { flex: 1, padding: SPACING.sm },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
  levelMeter: { aspectRatio: 1.6 },
});
