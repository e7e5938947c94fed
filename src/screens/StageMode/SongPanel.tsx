import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { TourTarget } from "@/components/tour";
import { HStack } from "@/components/ui";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { CORNERS, createStylesHook, SPACING } from "@/themes";

import { StageScaleContext, StageText } from "./StageText";

/** Holds a two-line title and a changeover, so that the tuner keeps its size from song to song. */
const MIN_HEIGHT = 190;

/** A longer changeover takes two lines or more, for which the title must shrink. */
const MAX_SHORT_CHANGEOVER_LENGTH = 48;

/** Returns the largest size at which `title` fits two lines, or three for the longest. */
function getTitleFontSize(title: string, changeover: string): number {
  if (title.length <= 11) return 56;
  if (title.length <= 26 && changeover.length <= MAX_SHORT_CHANGEOVER_LENGTH) return 44;
  return title.length <= 36 ? 34 : 25;
}

/** Returns a size at which `changeover` fits three lines. */
function getChangeoverFontSize(changeover: string): number {
  return changeover.length <= 80 ? 19 : 17;
}

interface SongPanelProps {
  entry: SetlistEntry;
  earlierEntries: SetlistEntry[];
}

export function SongPanel({ entry, earlierEntries }: SongPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = use(StageScaleContext);
  const { formatChangeover, formatTuning } = useSongFormat();
  const { song, tuning, capo } = entry;
  const changeover = formatChangeover(earlierEntries, entry);
  const pillStyle = [styles.pill, { height: 44 * scale, paddingHorizontal: 20 * scale }];

  return (
    <TourTarget name="song" style={[styles.panel, { minHeight: MIN_HEIGHT * scale }]}>
      <StageText
        role="heading"
        variant="largeTitle"
        fontSize={getTitleFontSize(song.title, changeover)}
        numberOfLines={3}
        adjustsFontSizeToFit
      >
        {song.title}
      </StageText>
      <HStack>
        <View style={[pillStyle, styles.tuningPill]}>
          <StageText fontSize={24} color="background" numberOfLines={1}>
            {formatTuning(tuning)}
          </StageText>
        </View>
        {capo > 0 && (
          <View style={pillStyle}>
            <StageText fontSize={24} color="background">
              {t("stage.capo", { fret: capo })}
            </StageText>
          </View>
        )}
      </HStack>
      {changeover !== "" && (
        <StageText
          fontSize={getChangeoverFontSize(changeover)}
          color="warning"
          numberOfLines={3}
          adjustsFontSizeToFit
        >
          {changeover}
        </StageText>
      )}
    </TourTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { flexShrink: 1, justifyContent: "center", gap: SPACING.sm },
  pill: { ...CORNERS.full, justifyContent: "center", backgroundColor: palette.label },
  tuningPill: { flexShrink: 1 },
}));
