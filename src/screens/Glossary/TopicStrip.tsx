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

import { ChipStrip } from "@/components/ChipStrip";
import { Chip } from "@/components/ui";
import { type Topic, TOPICS } from "@/data/glossary/terms";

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

interface TopicStripProps {
  /** Null selects all topics. */
  selectedTopic: Topic | null;
  onSelect: (topic: Topic | null) => void;
}

export function TopicStrip({ selectedTopic, onSelect }: TopicStripProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipStrip tourTargetName="topics">
      <Chip
        label={t("glossary.allTopics")}
        isSelected={selectedTopic === null}
        onPress={() => onSelect(null)}
      />
      {TOPICS.map((topic) => (
        <Chip
          key={topic}
          icon={TOPIC_ICONS[topic]}
          label={t(`glossary.topics.${topic}`)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipStrip>
  );
}
