import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { type Tour, TourTarget } from "@/components/tour";
import { VStack } from "@/components/ui";
import { updateTool } from "@/store/tones/slice";

import { Keyboard } from "./Keyboard";
import { OctaveStrip } from "./Keyboard/OctaveStrip";
import { MissingSample } from "./MissingSample";
import { Transport } from "./Transport";
import { useIsShortScreen } from "./useIsShortScreen";
import type { TonePlayback } from "./useTonePlayback";
import { VoicePicker } from "./VoicePicker";

interface ToneScreenProps {
  playback: TonePlayback;
  tour: Tour;
  children: ReactNode;
}

/** The keyboard is in the footer, because its keys sound on touch and so must not begin a scroll. */
export function ToneScreen({ playback, tour, children }: ToneScreenProps): ReactElement {
  const { t } = useTranslation();
  const { sound, isPlaying, isSampleMissing, playSound, changeSound } = playback;
  const { tool, tones, rootRange } = sound;
  const isShortScreen = useIsShortScreen();
  const hasRoomForDisplay = !isShortScreen || !isSampleMissing;

  function playNote(midi: number): void {
    changeSound(updateTool({ tool, midi }));
    if (!isPlaying) playSound();
  }

  const footer = (
    <VStack>
      <TourTarget name="keyboard">
        <VStack gap="sm">
          <OctaveStrip
            selectedMidi={tones[0].midi}
            range={rootRange}
            onSelect={(midi) => changeSound(updateTool({ tool, midi }))}
          />
          <Keyboard tones={tones} range={rootRange} isPlaying={isPlaying} onKeyPress={playNote} />
        </VStack>
      </TourTarget>
      <Transport playback={playback} />
    </VStack>
  );

  return (
    <StackScreen title={t(`tones.${tool}.title`)} tour={tour} footer={footer}>
      <TourTarget name="voices">
        <VoicePicker
          value={sound.voiceId}
          onChange={(voiceId) => changeSound(updateTool({ tool, voiceId }))}
        />
      </TourTarget>
      {isSampleMissing && <MissingSample voiceId={sound.voiceId} onRetry={playSound} />}
      {hasRoomForDisplay && children}
    </StackScreen>
  );
}
