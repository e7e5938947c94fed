import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createCardSurface, createSelectedOutline, HStack, Touchable } from "@/components/ui";
import type { Voicing } from "@/lib/chords/voicing";
import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING } from "@/themes";

import { VoicingDiagram } from "../VoicingDiagram";

interface VoicingPickerProps {
  voicings: Voicing[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function VoicingPicker({
  voicings,
  selectedIndex,
  onSelect,
}: VoicingPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <HStack role="radiogroup" justify="center">
      {voicings.map((voicing, index) => (
        <Touchable
          key={index}
          role="radio"
          accessibilityLabel={t("chords.voicing", { number: index + 1, total: voicings.length })}
          aria-checked={index === selectedIndex}
          hasHaptic
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
        >
          <VoicingDiagram variant="compact" voicing={voicing} />
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: {
    ...createCardSurface(palette),
    ...CORNERS.md,
    flex: 1,
    maxWidth: 112,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm + 2,
    paddingBottom: SPACING.sm,
  },
  selected: createSelectedOutline(palette),
}));
