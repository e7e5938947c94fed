import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import type { Accent } from "@/lib/metronome/pattern";
import { applyOpacity, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import type { BeatLayout } from "./layout";
import { useBeatPulse } from "./useBeatPulse";

export const CELL_PADDING = SPACING.xs;

const BLOCK_GAP = 3;

interface BeatCellProps {
  beatIndex: number;
  accent: Accent;
  layout: BeatLayout;
  onPress: () => void;
}

/** Two filled blocks are a strong beat, one is a normal beat, and none is a muted beat. */
export function BeatCell({ beatIndex, accent, layout, onPress }: BeatCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSounding, scale } = useBeatPulse(beatIndex);

  const number = beatIndex + 1;
  const accentName = t(`metronome.beat.${accent}`);
  const height = layout.zoneHeight - BLOCK_GAP;
  const radius = height * 0.45;
  const emptyStyle = isSounding ? styles.soundingEmpty : styles.empty;
  const filledStyle = isSounding ? styles.soundingFilled : styles.filled;

  return (
    <Touchable
      accessibilityLabel={t("metronome.beat.label", { number, accent: accentName })}
      accessibilityHint={t("metronome.beat.hint")}
      testID={isSounding ? "sounding-beat" : undefined}
      hasHaptic
      onPress={onPress}
      style={[styles.cell, { width: layout.cellWidth, height: 3 * layout.zoneHeight }]}
    >
      <Animated.View style={[styles.blocks, { transform: [{ scale }] }]}>
        <View
          style={[
            styles.block,
            { height, borderTopLeftRadius: radius, borderTopRightRadius: radius },
            accent === "strong" ? filledStyle : emptyStyle,
          ]}
        />
        <View
          style={[
            styles.block,
            { height, borderBottomLeftRadius: radius, borderBottomRightRadius: radius },
            accent === "mute" ? emptyStyle : filledStyle,
          ]}
        />
      </Animated.View>
      <Text
        variant="captionStrong"
        color={isSounding ? "inTune" : "secondaryLabel"}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {accent === "mute" ? accentName : number}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { gap: BLOCK_GAP, paddingHorizontal: CELL_PADDING },
  blocks: { gap: BLOCK_GAP },
  block: { borderRadius: 5, borderCurve: "continuous" },
  empty: { backgroundColor: applyOpacity(palette.label, 0.09) },
  filled: { backgroundColor: applyOpacity(palette.secondaryLabel, 0.72) },
  soundingEmpty: { backgroundColor: applyOpacity(palette.inTune, 0.18) },
  soundingFilled: {
    backgroundColor: palette.inTune,
    boxShadow: `0 0 12px ${applyOpacity(palette.inTune, 0.4)}`,
  },
}));
