import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";

import { HStack, Text, Touchable } from "@/components/ui";
import { TOOL_VOICE_IDS, type ToolVoiceId, type VoiceId } from "@/data/voices";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

/** Outlines around the origin of a 32-unit square. */
const ICONS: Record<ToolVoiceId, { path: string; angleDeg: number }> = {
  piano: {
    angleDeg: 0,
    path: "M-11 4V-7Q-11 -12 -5 -12C2 -12 0 -4 7 -3Q11 -2.5 11 2V10q0 2 -2 2H-9q-2 0 -2 -2V4H11M-6.6 4v4M-2.2 4v4M2.2 4v4M6.6 4v4",
  },
  guitar: {
    angleDeg: 45,
    path: "M0 2V-12M-1.5 -17h3v5h-3zM0 -3C-7 -3 -6 2 -5 4C-10 9 -8 15 0 15S10 9 5 4C6 2 7 -3 0 -3M0 2a2.3 2.3 0 1 0 0.1 0M-2.5 10.5h5",
  },
  violin: {
    angleDeg: 30,
    path: "M-3 5V-12a1.6 1.6 0 1 0 -0.1 0M-3 -4C-9 -4 -9 0 -8 2Q-4.5 4.5 -8.5 7C-11 12 -7 15 -3 15S5 12 2.5 7Q-1.5 4.5 2 2C3 0 3 -4 -3 -4M-4.5 8.5h3M-3 12v3M9 -14V11h-1.5",
  },
  flute: {
    angleDeg: 45,
    path: "M-2.5 -16h5v32h-5zM-2.5 -7h5M-2.5 12h5M0 -12.5v1.5M0 -2.5h4.5M0 1h4.5M0 4.5h4.5M0 8h4.5",
  },
  brass: {
    angleDeg: -20,
    path: "M-14 -3.5v4M-14 -1.5H4Q10 -1.5 14 -8V5Q10 -1.5 4 -1.5M-6 -1.5a4 4 0 0 0 0 8H2a4 4 0 0 0 0 -8M-6 -6V6.5M-2 -6V6.5M2 -6V6.5",
  },
  organ: {
    angleDeg: 0,
    path: "M-12.5 8V-3h5M-7.5 8V-8h5M-2.5 8V-13h5V8M7.5 8V-8h-5M12.5 8V-3h-5M-13.5 8h27v4h-27zM0 1v0.5M-5 2.5v0.5M5 2.5v0.5M-10 4v0.5M10 4v0.5",
  },
};

interface VoicePickerProps {
  value: VoiceId;
  onChange: (voiceId: ToolVoiceId) => void;
}

export function VoicePicker({ value, onChange }: VoicePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <HStack role="radiogroup" gap="xs">
      {TOOL_VOICE_IDS.map((voiceId) => {
        const isSelected = voiceId === value;
        const color = isSelected ? "background" : "label";
        const name = t(`tones.voices.${voiceId}`);
        return (
          <Touchable
            key={voiceId}
            role="radio"
            accessibilityLabel={name}
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(voiceId)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Svg width={28} height={28} viewBox="-16 -16 32 32">
              <Path
                d={ICONS[voiceId].path}
                transform={`rotate(${ICONS[voiceId].angleDeg})`}
                fill="none"
                stroke={palette[color]}
                strokeWidth={1.7}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.name}
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: {
    ...CORNERS.md,
    flex: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  name: { fontSize: 11 },
  selected: { borderColor: palette.label, backgroundColor: palette.label },
}));
