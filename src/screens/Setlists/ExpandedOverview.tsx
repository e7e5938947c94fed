import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Text, VStack } from "@/components/ui";
import { createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { RetuneCount } from "./RetuneCount";
import { TuningChart } from "./TuningChart";
import type { SetOverview } from "./useSetOverview";

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE.control };

interface ExpandedOverviewProps {
  overview: SetOverview;
  maxSongCount: number;
}

/** The whole set as a chart, and the songs that come next. */
export function ExpandedOverview({ overview, maxSongCount }: ExpandedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries, currentIndex } = overview;
  const nextEntries = entries.slice(currentIndex, currentIndex + maxSongCount);
  const laterCount = entries.length - currentIndex - nextEntries.length;
  const capoFrets = listCapoFrets(overview);

  return (
    <>
      <VStack gap="sm">
        <TuningChart overview={overview} />
        <HStack justify="space-between" isWrapping>
          <RetuneCount overview={overview} />
          {capoFrets.length > 0 && (
            <Text variant="caption" color="secondaryLabel" {...TEXT_PROPS}>
              {t("setlists.overview.capoFrets", { frets: capoFrets.join(", ") })}
            </Text>
          )}
        </HStack>
      </VStack>
      <VStack gap="sm" style={styles.songs}>
        {nextEntries.map(({ id, song }, offset) => {
          const isResumePoint = currentIndex > 0 && offset === 0;
          return (
            <HStack key={id}>
              <Text
                variant="calloutStrong"
                color={isResumePoint ? "inTune" : "secondaryLabel"}
                isTabular
                style={styles.number}
                {...TEXT_PROPS}
              >
                {currentIndex + offset + 1}
              </Text>
              <Text
                variant="calloutStrong"
                color={isResumePoint ? "inTune" : "label"}
                numberOfLines={1}
                style={styles.title}
                {...TEXT_PROPS}
              >
                {song.title}
              </Text>
              {laterCount > 0 && offset === nextEntries.length - 1 && (
                <Text variant="caption" color="secondaryLabel" {...TEXT_PROPS}>
                  {t("setlists.overview.laterSongs", { total: laterCount })}
                </Text>
              )}
            </HStack>
          );
        })}
      </VStack>
    </>
  );
}

function listCapoFrets({ entries }: SetOverview): number[] {
  const frets = new Set(entries.map(({ capo }) => capo));
  return [...frets].filter((fret) => fret > 0).sort((first, second) => first - second);
}

const useStyles = createStylesHook((palette) => ({
  songs: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.separator },
  number: { minWidth: 20, flexShrink: 0 },
  title: { flex: 1 },
}));
