import VolumeOffIcon from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { useShowToast } from "@/components/ui";
import type { ChordInstrument } from "@/data/chords/instruments";
import { useSetting } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { calculateNoteHz } from "@/lib/music/note";

const STRUM_INTERVAL_MS = 45;

/**
 * Returns a stable function that strums `midiNotes`, in their order, on `instrument`. Frets
 * are equal-tempered, so it follows the reference pitch and not the temperament.
 */
export function usePlayChord(instrument: ChordInstrument): (midiNotes: readonly number[]) => void {
  const { t } = useTranslation();
  const { chordSampler } = useServices();
  const referenceHz = useSetting("refHz");
  const showToast = useShowToast();

  return useLatestCallback(async (midiNotes: readonly number[]) => {
    const result = await chordSampler.play({
      voiceId: instrument,
      tones: midiNotes.map((midi) => ({ midi, frequencyHz: calculateNoteHz(midi, referenceHz) })),
      volume: 1,
      strumIntervalMs: STRUM_INTERVAL_MS,
    });
    if (result === "outputUnavailable")
      showToast({ icon: VolumeOffIcon, message: t("tones.playFailed") });
    if (result === "sampleMissing") {
      const message = t("tones.missingSample.title", {
        voice: t(`tones.voices.${instrument}`),
      });
      showToast({ icon: VolumeOffIcon, message });
    }
  });
}
