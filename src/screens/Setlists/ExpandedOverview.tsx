import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { HStack, Text, VStack } from "@/components/ui";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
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
  const isWideScreen = useIsWideScreen();
  const { formatTuningAndCapo } = useSongFormat();
  const { entries, currentIndex } = overview;
  const nextEntries = entries.slice(currentIndex, currentIndex + maxSongCount);
  const laterCount = entries.length - currentIndex - nextEntries.length;
  const capoFrets = listCapoFrets(overview);
  const laterLabel = laterCount > 0 && (
    <Text variant="caption" color="secondaryLabel" {...TEXT_PROPS}>
      {t("setlists.overview.laterSongs", { total: laterCount })}
    </Text>
  );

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
      <VStack gap={isWideScreen ? "xl" : "sm"} style={styles.songs}>
        {nextEntries.map((entry, offset) => {
          const isResumePoint = currentIndex > 0 && offset === 0;
          return (
            <HStack key={entry.id}>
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
                variant={isWideScreen ? "bodyStrong" : "calloutStrong"}
                color={isResumePoint ? "inTune" : "label"}
                numberOfLines={1}
                style={styles.title}
                {...TEXT_PROPS}
              >
                {entry.song.title}
              </Text>
              {isWideScreen && (
                <Text
                  variant="callout"
                  color={
                    overview.retuneIndexes.has(currentIndex + offset) ? "warning" : "secondaryLabel"
                  }
                  {...TEXT_PROPS}
                >
                  {formatTuningAndCapo(entry)}
                </Text>
              )}
              {!isWideScreen && offset === nextEntries.length - 1 && laterLabel}
            </HStack>
          );
        })}
        {isWideScreen && laterLabel}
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
