import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { HStack, SegmentedControl, Text, VStack } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { INTERVAL_TUNINGS } from "@/lib/tones/drone";
import type { Tone } from "@/lib/tones/voice";
import { updateIntervals } from "@/store/tones/slice";
import { MAX_FONT_SCALE } from "@/themes";

import { PitchSystemChip } from "../PitchSystemChip";
import { useIsShortScreen } from "../useIsShortScreen";
import { IntervalRing } from "./IntervalRing";

interface TuningPanelProps {
  tones: Tone[];
  isPlaying: boolean;
}

/** The drone's ring and frequencies, and the controls that retune them. */
export function TuningPanel({ tones, isPlaying }: TuningPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const isShortScreen = useIsShortScreen();
  const frequencies = t("tuner.frequency", {
    value: tones.map((tone) => formatNumber(tone.frequencyHz, 1)).join(" · "),
  });

  if (isShortScreen) {
    return (
      <HStack align="stretch" style={styles.panel}>
        <IntervalRing tones={tones} isPlaying={isPlaying} />
        <VStack gap="xs" justify="center" style={styles.sideColumn}>
          <Text
            variant="captionStrong"
            isCentered
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {frequencies}
          </Text>
          <IntervalTuningControl />
          <PitchSystemChip />
        </VStack>
      </HStack>
    );
  }
  return (
    <VStack gap="sm" style={styles.panel}>
      <View style={styles.ring}>
        <IntervalRing tones={tones} isPlaying={isPlaying} />
      </View>
      <Text
        variant="calloutStrong"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {frequencies}
      </Text>
      <HStack>
        <VStack isFlexible>
          <IntervalTuningControl />
        </VStack>
        <PitchSystemChip />
      </HStack>
    </VStack>
  );
}

function IntervalTuningControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTuning = useAppSelector((state) => state.tones.drone.intervalTuning);

  return (
    <TourTarget name="intervals">
      <SegmentedControl
        options={INTERVAL_TUNINGS.map((value) => ({
          value,
          label: t(`tones.drone.intervals.${value}`),
        }))}
        value={selectedTuning}
        onChange={(intervalTuning) => dispatch(updateIntervals({ intervalTuning }))}
      />
    </TourTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  ring: { flexGrow: 1, minHeight: 120 },
  sideColumn: { width: 172 },
});
