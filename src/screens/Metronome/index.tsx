import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KeepAwake } from "@/components/KeepAwake";
import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useObservable } from "@/hooks/useObservable";
import { useSafeAreaHeight } from "@/hooks/useSafeAreaHeight";
import { useServices } from "@/hooks/useServices";
import { SPACING } from "@/themes";

import { BeatDisplay } from "./BeatDisplay";
import { CELL_PADDING } from "./BeatDisplay/BeatCell";
import { PresetsControl } from "./Presets";
import { SignatureControl } from "./Signature";
import { SubdivisionControl } from "./Subdivision";
import { TapTempoChip } from "./TapTempoChip";
import { TempoDial } from "./TempoDial";
import { TrainerControl } from "./Trainer";
import { Transport } from "./Transport";

/** The safe area's height that fits the transport below the dial, with two rows of beats and a tone playing. */
const MIN_TALL_SCREEN_HEIGHT = 660;

export function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useObservable(useServices().metronome.isPlaying);
  const isFocused = useIsScreenFocused();
  const isShortScreen = useSafeAreaHeight() < MIN_TALL_SCREEN_HEIGHT;

  return (
    <TabScreen
      title={t("tabs.Metronome")}
      headerActions={<PresetsControl />}
      tour={{ id: "Metronome", steps: t("metronome.tour", { returnObjects: true }) }}
    >
      {isPlaying && isFocused && <KeepAwake />}
      <TourTarget name="beats" style={styles.beats}>
        <BeatDisplay />
      </TourTarget>
      <View style={[styles.tempo, isShortScreen && styles.tempoRow]}>
        <TourTarget name="dial" style={styles.growing}>
          <TempoDial />
        </TourTarget>
        <TourTarget name="transport" style={styles.transport}>
          <Transport orientation={isShortScreen ? "vertical" : "horizontal"} />
        </TourTarget>
      </View>
      <TourTarget name="options" style={styles.options}>
        <View style={styles.growing}>
          <SignatureControl />
        </View>
        <View style={styles.growing}>
          <SubdivisionControl />
        </View>
        <View style={styles.growing}>
          <TapTempoChip />
        </View>
      </TourTarget>
      <TrainerControl />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  beats: { marginHorizontal: -CELL_PADDING, marginTop: SPACING.sm, marginBottom: -SPACING.md },
  tempo: { flexGrow: 1, gap: SPACING.md, marginBottom: SPACING.xs },
  tempoRow: { flexDirection: "row", marginBottom: 0 },
  transport: { alignSelf: "center" },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
