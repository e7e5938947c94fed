import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { HStack } from "@/components/ui";

import { PitchSystemChip } from "../PitchSystemChip";
import { ToneScreen } from "../ToneScreen";
import { useTonePlayback } from "../useTonePlayback";
import { ToneDisplay } from "./ToneDisplay";

export function ToneGeneratorScreen(): ReactElement {
  const { t } = useTranslation();
  const playback = useTonePlayback("toneGenerator");

  return (
    <ToneScreen
      playback={playback}
      tour={{ id: "ToneGenerator", steps: t("tones.toneGenerator.tour", { returnObjects: true }) }}
    >
      <TourTarget name="display" style={styles.display}>
        <ToneDisplay tone={playback.sound.tones[0]} isPlaying={playback.isPlaying} />
      </TourTarget>
      <HStack justify="center">
        <PitchSystemChip />
      </HStack>
    </ToneScreen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, minHeight: 104 },
});
