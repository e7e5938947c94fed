import type { LucideIcon } from "lucide-react-native";
import AudioWaveformIcon from "lucide-react-native/icons/audio-waveform";
import CableIcon from "lucide-react-native/icons/cable";
import GaugeIcon from "lucide-react-native/icons/gauge";
import GuitarIcon from "lucide-react-native/icons/guitar";
import MetronomeIcon from "lucide-react-native/icons/metronome";
import MusicIcon from "lucide-react-native/icons/music";
import SplineIcon from "lucide-react-native/icons/spline";
import WrenchIcon from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList } from "@/components/GroupedList";
import { NoSearchResults } from "@/components/NoSearchResults";
import { IconWell } from "@/components/ui";
import { TERM_IDS_BY_TOPIC, type TermId, type Topic, TOPICS } from "@/data/glossary/terms";

import { TermRow } from "./TermRow";

const TOPIC_ICONS: Record<Topic, LucideIcon> = {
  pitch: GaugeIcon,
  harmony: MusicIcon,
  parts: GuitarIcon,
  strings: SplineIcon,
  setup: WrenchIcon,
  rhythm: MetronomeIcon,
  temperaments: AudioWaveformIcon,
  playing: CableIcon,
};

const ICONS_BY_TERM_ID = Object.fromEntries(
  TOPICS.flatMap((topic) =>
    TERM_IDS_BY_TOPIC[topic].map((id) => [id, TOPIC_ICONS[topic]] as const),
  ),
);

interface SearchResultsProps {
  termIds: TermId[];
  onOpenTerm: (termId: TermId) => void;
  onClear: () => void;
}

/** Shows each topic's icon and no drawings, because the rows change with every keystroke. */
export function SearchResults({ termIds, onOpenTerm, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <GroupedList
      groups={[{ title: t("glossary.search.results"), items: termIds.map((id) => ({ id })) }]}
      renderRow={({ id }) => (
        <TermRow
          termId={id}
          picture={<IconWell icon={ICONS_BY_TERM_ID[id]} size={40} />}
          onOpenTerm={onOpenTerm}
        />
      )}
      emptyState={
        <NoSearchResults
          {...t("glossary.search.empty", { returnObjects: true })}
          onClear={onClear}
        />
      }
    />
  );
}
