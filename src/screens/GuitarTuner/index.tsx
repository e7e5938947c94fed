import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MicrophoneGate } from "@/components/MicrophoneGate";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { StringSelector } from "@/components/tuner/strings";
import { TUNER_DISPLAY_ASPECT_RATIO, TunerDisplay } from "@/components/tuner/TunerDisplay";
import { TunerFeedback } from "@/components/tuner/TunerFeedback";
import { useStringTuner } from "@/components/tuner/useStringTuner";
import { Button } from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { TEMPERAMENT_OFFSETS_CENTS } from "@/data/temperaments";
import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { IN_TUNE_TOLERANCE_CENTS } from "@/lib/tuner/tunerState";
import { recordSetupStep } from "@/store/fullSetups/slice";
import type { Guitar } from "@/store/profiles/selectors";
import type { RootStackParamList } from "@/types/routes";

type ScreenProps = NativeStackScreenProps<RootStackParamList, "GuitarTuner">;

/** Tunes the open strings in equal temperament, which the setup tools assume, whatever the Tuner tab is set to. */
export function GuitarTunerScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GuitarGate title={t("fullSetup.tuner.title")}>
      {(guitar) => <GuitarTuner {...props} guitar={guitar} />}
    </GuitarGate>
  );
}

function GuitarTuner({
  guitar,
  navigation,
  route,
}: ScreenProps & { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const referenceHz = useSetting("refHz");
  const pitchSystem = useMemo(
    () => ({ referenceHz, centsOffsets: TEMPERAMENT_OFFSETS_CENTS.equal, rootPitchClass: 0 }),
    [referenceHz],
  );
  const session = useStringTuner({
    tuning: guitar.tuning,
    notes: guitar.notes,
    pitchSystem,
    toleranceCents: IN_TUNE_TOLERANCE_CENTS,
  });
  const { tuner, lockedTarget, prompt } = session;

  function finishTuning(): void {
    if (!navigation.isFocused()) return;
    const step = route.params?.setupStep;
    if (step) dispatch(recordSetupStep({ profileId: guitar.id, step, result: {} }));
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t("fullSetup.tuner.title")}
      tour={{ id: "GuitarTuner", steps: t("fullSetup.tuner.tour", { returnObjects: true }) }}
      footer={<Button label={t("common.done")} onPress={finishTuning} />}
    >
      <MicrophoneGate>
        <TourTarget name="display" style={styles.display}>
          <TunerDisplay tuner={tuner} lockedTarget={lockedTarget} prompt={prompt} />
        </TourTarget>
        <TourTarget name="strings" style={styles.strings}>
          <StringSelector {...session} />
        </TourTarget>
        <TunerFeedback tuner={tuner} />
      </MicrophoneGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  display: { width: "100%", aspectRatio: TUNER_DISPLAY_ASPECT_RATIO },
  strings: { flexGrow: 1 },
});
