import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { createAdjustableProps, Sheet } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useMetronomeBpm } from "@/hooks/useMetronomeTempo";
import { setBpm } from "@/store/metronome/slice";

import { DialScale } from "./DialScale";
import { TempoForm } from "./TempoForm";
import { TempoReadout } from "./TempoReadout";
import { useDialGesture } from "./useDialGesture";

/** Keeps the option chips above the tab bar on a screen 568 points high. */
const MIN_HEIGHT = 164;
const MAX_DIAMETER = 520;

/** The scale is open at the bottom, so the dial is less high than wide. */
const HEIGHT_RATIO = 0.9;

/** The step buttons beside the dial offer single steps. */
const ACCESSIBILITY_STEP_BPM = 5;

export function TempoDial(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bpm = useMetronomeBpm();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [area, handleLayout] = useLayoutSize({ width: 288, height: MIN_HEIGHT });
  const diameter = Math.min(area.width, area.height / HEIGHT_RATIO, MAX_DIAMETER);
  const size = { width: diameter, height: diameter * HEIGHT_RATIO };
  const { gesture, isTurning } = useDialGesture(bpm, diameter);

  function stepTempo(sign: number): void {
    dispatch(setBpm(bpm + sign * ACCESSIBILITY_STEP_BPM));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.dial, size]}>
        <GestureDetector gesture={gesture}>
          <View
            {...createAdjustableProps(stepTempo)}
            accessibilityLabel={t("metronome.tempo.title")}
            aria-valuetext={t("metronome.bpmValue", { bpm })}
          >
            <DialScale bpm={bpm} isTurning={isTurning} {...size} />
          </View>
        </GestureDetector>
        <TempoReadout bpm={bpm} dialDiameter={diameter} onPress={() => setIsFormOpen(true)} />
      </View>
      <Sheet
        isOpen={isFormOpen}
        title={t("metronome.tempo.title")}
        onClose={() => setIsFormOpen(false)}
      >
        <TempoForm initialBpm={bpm} onDone={() => setIsFormOpen(false)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: "center", justifyContent: "center" },
  // The dial takes its size from the area, so it must not add to the area's height.
  dial: { position: "absolute" },
});
