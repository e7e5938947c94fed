import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { MicrophoneGate } from "@/components/MicrophoneGate";
import { StringRow } from "@/components/tuner/strings";
import { TunerDisplay } from "@/components/tuner/TunerDisplay";
import { TunerFeedback } from "@/components/tuner/TunerFeedback";
import { useStringTuner } from "@/components/tuner/useStringTuner";
import { getSoundingNotes } from "@/data/instruments/soundingNotes";
import { useAppSelector } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import {
  selectPitchSystem,
  selectTemperamentId,
  selectToleranceCents,
} from "@/store/scale/selectors";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { SPACING } from "@/themes";

import { PitchSystemCaption } from "./PitchSystemCaption";

/** Fits the microphone gate with its picture, at the default text size. */
const MIN_HEIGHT_FOR_PICTURE = 350;

/** Takes its targets from `entry`, and never the Tuner tab's tuning, transposition, capo or makam. */
export function StageTuner({ entry }: { entry: SetlistEntry }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [{ height }, handleLayout] = useLayoutSize();
  const pitchSystem = useAppSelector(selectPitchSystem);
  const temperamentId = useAppSelector(selectTemperamentId);
  const toleranceCents = useAppSelector(selectToleranceCents);
  // Each entry has its own `notes`, so a lock ends with its song: no hand is free to release it.
  const notes = useMemo(() => getSoundingNotes(entry.tuning, { capo: entry.capo }), [entry]);
  const session = useStringTuner({ tuning: entry.tuning, notes, pitchSystem, toleranceCents });
  const { tuner, lockedTarget } = session;
  // The targets include the capo: without it, a low E reads as in tune for Drop D at capo 2.
  const prompt = entry.capo > 0 && !lockedTarget ? t("stage.capoPrompt") : session.prompt;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <MicrophoneGate isCompact hasPicture={height >= MIN_HEIGHT_FOR_PICTURE * fontScale}>
        <PitchSystemCaption referenceHz={pitchSystem.referenceHz} temperamentId={temperamentId} />
        <TunerDisplay tuner={tuner} lockedTarget={lockedTarget} prompt={prompt} />
        <StringRow {...session} />
        <TunerFeedback tuner={tuner} />
      </MicrophoneGate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // `StringRow` extends into the side margins, and must not be clipped.
  viewport: { marginHorizontal: -SPACING.lg },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
