import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel, Text, VStack } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { calculateOffsetCents, PITCH_CLASSES } from "@/lib/music/pitchSystem";
import { selectPitchSystem } from "@/store/scale/selectors";
import { createStylesHook } from "@/themes";

const MAX_BAR_HEIGHT = 22;
const MIN_BAR_HEIGHT = 2;

/** Keeps a mild temperament from looking as uneven as a strong one. */
const MIN_RANGE_CENTS = 12;

/** Each note's distance from equal temperament. */
export function OffsetChart(): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const { formatSigned } = useNumberFormat();
  const styles = useStyles();
  const pitchSystem = useAppSelector(selectPitchSystem);
  const offsetsCents = PITCH_CLASSES.map((midi) => calculateOffsetCents(midi, pitchSystem));
  const rangeCents = Math.max(MIN_RANGE_CENTS, ...offsetsCents.map(Math.abs));

  function renderColumn(cents: number, pitchClass: number): ReactElement {
    const barLength = (MAX_BAR_HEIGHT * cents) / rangeCents;
    const barLayout = {
      height: MIN_BAR_HEIGHT + Math.abs(barLength),
      top: MAX_BAR_HEIGHT - Math.max(0, barLength),
    };

    return (
      <VStack key={pitchClass} accessible gap="xxs" align="center" isFlexible>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {formatPitchClass({ midi: pitchClass })}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              pitchClass === pitchSystem.rootPitchClass && styles.rootBar,
              barLayout,
            ]}
          />
        </View>
        <Text
          variant="caption"
          color="secondaryLabel"
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {formatSigned(cents)}
        </Text>
      </VStack>
    );
  }

  return (
    <VStack gap="sm">
      <SectionLabel>{t("scale.offsetsTitle")}</SectionLabel>
      <View style={styles.columns}>{offsetsCents.map(renderColumn)}</View>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  columns: { flexDirection: "row" },
  label: { fontSize: 10.5 },
  track: {
    width: 12,
    height: 2 * MAX_BAR_HEIGHT + MIN_BAR_HEIGHT,
    borderRadius: 4,
    backgroundColor: palette.fill,
  },
  bar: { borderRadius: 3, backgroundColor: palette.secondaryLabel },
  rootBar: { backgroundColor: palette.label },
}));
