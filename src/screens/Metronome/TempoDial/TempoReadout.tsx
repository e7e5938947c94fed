import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text, Touchable } from "@/components/ui";
import { getTempoMarking } from "@/lib/metronome/tempo";
import { CORNERS, createStylesHook } from "@/themes";

/** Sizes relative to the dial's diameter. */
const RATIO = { disc: 0.66, digits: 0.29, caption: 0.048 };
const MIN_CAPTION_FONT_SIZE = 12;

interface TempoReadoutProps {
  bpm: number;
  dialDiameter: number;
  onPress: () => void;
}

/** Covers the dial's centre, so that a drag there scrolls the screen and only the ring turns. */
export function TempoReadout({ bpm, dialDiameter, onPress }: TempoReadoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = dialDiameter * RATIO.disc;
  const offset = (dialDiameter - size) / 2;
  const fontSize = dialDiameter * RATIO.digits;

  return (
    <Touchable
      accessibilityLabel={t("metronome.tempo.type")}
      onPress={onPress}
      style={[styles.disc, { top: offset, left: offset, width: size, height: size }]}
    >
      <Text
        variant="display"
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.1, letterSpacing: -0.03 * fontSize }}
      >
        {bpm}
      </Text>
      <Text
        variant="calloutStrong"
        color="secondaryLabel"
        maxFontSizeMultiplier={1}
        style={{ fontSize: Math.max(MIN_CAPTION_FONT_SIZE, dialDiameter * RATIO.caption) }}
      >
        {`${t("metronome.bpm")} · ${getTempoMarking(bpm)}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  disc: {
    ...CORNERS.full,
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    // On Android, gesture handlers receive touches through a view that has no background.
    backgroundColor: palette.background,
  },
}));
