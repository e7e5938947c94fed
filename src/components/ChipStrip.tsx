import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/themes";

import { TourTarget } from "./tour";

interface ChipStripProps {
  tourTargetName: string;
  children: ReactNode;
}

/** One line of filters above a list, which scrolls to the edges of the screen. */
export function ChipStrip({ tourTargetName, children }: ChipStripProps): ReactElement {
  return (
    <TourTarget name={tourTargetName} style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </TourTarget>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  content: {
    alignItems: "center",
    gap: SPACING.sm - 2,
    paddingVertical: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
  },
});
