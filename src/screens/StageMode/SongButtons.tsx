import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { TourTarget } from "@/components/tour";
import { Touchable } from "@/components/ui";
import type { PedalAction } from "@/store/pedal/slice";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { NextSongSummary } from "./NextSongSummary";
import { StageScaleContext, StageText } from "./StageText";

const BUTTON_HEIGHT = { preferred: 108, minimum: 76 };
const PREVIOUS_BUTTON_WIDTH = 88;

interface SongButtonsProps {
  entries: SetlistEntry[];
  index: number;
  onStep: (direction: PedalAction) => void;
}

export function SongButtons({ entries, index, onStep }: SongButtonsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const scale = use(StageScaleContext);
  const { formatSetup } = useSongFormat();
  const nextEntry = entries.at(index + 1);
  const iconProps = { size: 36 * scale, strokeWidth: 2.4, color: palette.label };

  return (
    <TourTarget
      name="navigation"
      style={[
        styles.row,
        { height: BUTTON_HEIGHT.preferred * scale, minHeight: BUTTON_HEIGHT.minimum * scale },
      ]}
    >
      <Touchable
        accessibilityLabel={t("stage.previous")}
        disabled={index === 0}
        hasHaptic
        onPress={() => onStep("previous")}
        style={[styles.button, { width: PREVIOUS_BUTTON_WIDTH * scale }]}
      >
        <ChevronLeftIcon {...iconProps} />
      </Touchable>
      {nextEntry ? (
        <Touchable
          accessibilityLabel={`${t("stage.next")}, ${nextEntry.song.title}, ${formatSetup(nextEntry)}`}
          hasHaptic
          onPress={() => onStep("next")}
          style={[styles.button, styles.next]}
        >
          <NextSongSummary currentEntry={entries[index]} nextEntry={nextEntry} />
          <ChevronRightIcon {...iconProps} />
        </Touchable>
      ) : (
        <View style={[styles.button, styles.end]}>
          <StageText fontSize={21} color="secondaryLabel">
            {t("stage.end")}
          </StageText>
        </View>
      )}
    </TourTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  // In landscape the buttons shrink before the song panel does.
  row: { flexShrink: 100, flexDirection: "row", gap: SPACING.md },
  button: {
    ...CORNERS.xl,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.fill,
  },
  next: { flex: 1, paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.xs },
  end: { flex: 1, borderColor: palette.track, backgroundColor: palette.background },
}));
