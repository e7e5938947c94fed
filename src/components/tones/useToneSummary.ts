import type { LucideIcon } from "lucide-react-native";
import AudioWaveformIcon from "lucide-react-native/icons/audio-waveform";
import PianoIcon from "lucide-react-native/icons/piano";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { selectToolSound } from "@/store/tones/selectors";
import type { ToneTool } from "@/types/toneTools";

const TOOLS = {
  toneGenerator: { icon: PianoIcon, routeName: "ToneGenerator" },
  drone: { icon: AudioWaveformIcon, routeName: "Drone" },
} as const;

interface ToneSummary {
  title: string;
  /** `Piano · A4`, `D · Fifth`. */
  detail: string;
  /** The selected note: `A4`. */
  shortDetail: string;
  icon: LucideIcon;
  routeName: "ToneGenerator" | "Drone";
  isPlaying: boolean;
}

export function useToneSummary(tool: ToneTool): ToneSummary {
  const { t } = useTranslation();
  const { formatNote, formatPitchClass } = useNoteNames();
  const { toneSampler } = useServices();
  const { voiceId, tones } = useAppSelector((state) => selectToolSound(state, tool));
  const droneType = useAppSelector((state) => state.tones.drone.type);
  const isPlaying = useObservableSelector(toneSampler.sound, (sound) => sound?.tool === tool);
  const shortDetail = formatNote(tones[0]);
  const detail =
    tool === "drone"
      ? `${formatPitchClass(tones[0])} · ${t(`tones.drone.types.${droneType}`)}`
      : `${t(`tones.voices.${voiceId}`)} · ${shortDetail}`;

  return { ...TOOLS[tool], title: t(`tones.${tool}.title`), detail, shortDetail, isPlaying };
}
