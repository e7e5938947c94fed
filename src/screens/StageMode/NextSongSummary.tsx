import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { VStack } from "@/components/ui";
import { getTuningInstrument } from "@/data/instruments";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import type { SetlistEntry } from "@/store/setlists/selectors";

import { StageText } from "./StageText";

interface NextSongSummaryProps {
  currentEntry: SetlistEntry;
  nextEntry: SetlistEntry;
}

/** The caption names a different instrument, so that the last line has room for the capo. */
export function NextSongSummary({ currentEntry, nextEntry }: NextSongSummaryProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatTuningAndCapo } = useSongFormat();
  const { getInstrumentName } = useInstrumentNames();
  const instrument = getTuningInstrument(nextEntry.tuning);
  const caption =
    instrument.id === currentEntry.tuning.instrumentId
      ? t("stage.nextCaption")
      : `${t("stage.nextCaption")} · ${getInstrumentName(instrument)}`;

  return (
    <VStack gap="xxs" isFlexible>
      <StageText variant="sectionLabel" fontSize={12} color="secondaryLabel" numberOfLines={1}>
        {caption.toLocaleUpperCase(i18n.language)}
      </StageText>
      <StageText fontSize={20} numberOfLines={1}>
        {nextEntry.song.title}
      </StageText>
      <StageText variant="calloutStrong" fontSize={16} color="secondaryLabel" numberOfLines={1}>
        {formatTuningAndCapo(nextEntry)}
      </StageText>
    </VStack>
  );
}
