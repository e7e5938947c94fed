import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { createCardSurface, createSelectedOutline, Text, Touchable } from "@/components/ui";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { GUITAR_PRESET_IDS, GUITAR_PRESETS, type GuitarPresetId } from "@/data/guitarPresets";
import { createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

/** Created once, so that a keystroke in the form does not render eleven drawings again. */
const DRAWINGS = GUITAR_PRESET_IDS.map((id) => (
  <GuitarDrawing key={id} guitar={GUITAR_PRESETS[id]} width={108} />
));

interface PresetStripProps {
  presetId: GuitarPresetId | null;
  onSelect: (presetId: GuitarPresetId) => void;
}

export function PresetStrip({ presetId, onSelect }: PresetStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {GUITAR_PRESET_IDS.map((id, index) => (
        <Touchable
          key={id}
          role="radio"
          accessibilityLabel={t(`guitars.presets.${id}`)}
          aria-checked={id === presetId}
          hasHaptic
          onPress={() => onSelect(id)}
          style={[styles.preset, id === presetId && styles.selectedPreset]}
        >
          {DRAWINGS[index]}
          <Text variant="calloutStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {t(`guitars.presets.${id}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  preset: {
    ...createCardSurface(palette),
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  selectedPreset: createSelectedOutline(palette),
}));
