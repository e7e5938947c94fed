import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import MetronomeIcon from "lucide-react-native/icons/metronome";
import { useTranslation } from "react-i18next";

import { useToneSummary } from "@/components/tones/useToneSummary";
import { useAppSelector } from "@/hooks/useAppStore";
import { useMetronomeBpm } from "@/hooks/useMetronomeTempo";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { formatTimeSignature } from "@/lib/metronome/timeSignature";
import type { NowPlayingInfo } from "@/services/mediaControls/MediaControlsService";
import { selectPattern } from "@/store/metronome/selectors";
import type { TabParamList } from "@/types/routes";
import type { ToneTool } from "@/types/toneTools";

export interface PlayingSource extends NowPlayingInfo {
  /** Replaces the title and the detail in a capsule of half width. */
  shortDetail: string;
  icon: LucideIcon;
  /** The tab that has the source's own controls, and so needs no bar. */
  tabName?: keyof TabParamList;
  open: () => void;
  stop: () => void;
}

function useMetronomeSource(): PlayingSource | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { metronome } = useServices();
  const isPlaying = useObservable(metronome.isPlaying);
  const bpm = useMetronomeBpm();
  const signature = useAppSelector((state) => formatTimeSignature(selectPattern(state)));
  if (!isPlaying) return null;

  const tempo = t("metronome.bpmValue", { bpm });
  return {
    title: t("tabs.Metronome"),
    detail: `${tempo} · ${signature}`,
    shortDetail: tempo,
    icon: MetronomeIcon,
    tabName: "Metronome",
    open: () => navigation.navigate("Tabs", { screen: "Metronome" }),
    stop: metronome.stop,
  };
}

function useToneSource(tool: ToneTool): PlayingSource | null {
  const navigation = useNavigation();
  const { toneSampler } = useServices();
  const { isPlaying, routeName, ...summary } = useToneSummary(tool);
  if (!isPlaying) return null;

  return { ...summary, open: () => navigation.navigate(routeName), stop: toneSampler.stop };
}

/** Returns every sound that is playing. Each source is a hook that returns null while it is silent. */
export function usePlayingSources(): PlayingSource[] {
  return [useMetronomeSource(), useToneSource("toneGenerator"), useToneSource("drone")].filter(
    (source) => source !== null,
  );
}
