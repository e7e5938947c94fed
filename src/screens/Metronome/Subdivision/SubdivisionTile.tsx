import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProBadge, Text, useProHint } from "@/components/ui";
import type { Subdivision } from "@/lib/metronome/pattern";
import type { BeatUnit } from "@/lib/metronome/timeSignature";
import { MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

import { getSubdivisionName } from "../labels";
import { OptionTile } from "../OptionTile";
import { NoteGroup } from "./NoteGroup";

interface SubdivisionTileProps {
  unit: BeatUnit;
  subdivision: Subdivision;
  isSelected: boolean;
  hasProBadge: boolean;
  onPress: () => void;
}

export function SubdivisionTile({
  unit,
  subdivision,
  hasProBadge,
  ...tileProps
}: SubdivisionTileProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const proHint = useProHint(hasProBadge);
  const name = getSubdivisionName(t, unit, subdivision);
  const color = tileProps.isSelected ? "background" : "label";

  return (
    <OptionTile
      accessibilityLabel={name}
      accessibilityHint={proHint}
      flexBasis="45%"
      {...tileProps}
    >
      <NoteGroup unit={unit} noteCount={subdivision} color={palette[color]} />
      <Text variant="bodyStrong" color={color} isCentered>
        {name}
      </Text>
      <Text
        variant="caption"
        color={tileProps.isSelected ? color : "secondaryLabel"}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {t("metronome.subdivision.tickCount", { count: subdivision })}
      </Text>
      {hasProBadge && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
