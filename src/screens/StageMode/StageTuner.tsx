import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { MicrophoneGate } from "@/components/MicrophoneGate";
import { StringRow } from "@/components/tuner/strings";
import { TunerDisplay } from "@/components/tuner/TunerDisplay";
import { TunerFeedback } from "@/components/tuner/TunerFeedback";
import { getSoundingNotes } from "@/data/instruments/soundingNotes";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePitchReading } from "@/hooks/usePitchReading";
import { createTargetSet } from "@/lib/tuner/targets";
import {
  selectPitchSystem,
  selectTemperamentId,
  selectToleranceCents,
} from "@/store/scale/selectors";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { SPACING } from "@/themes";

import { PitchSystemCaption } from "./PitchSystemCaption";

/** Takes its targets from `entry`, and never the Tuner tab's tuning, transposition, capo or makam. */
export function StageTuner({ entry }: { entry: SetlistEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  // Read once, because these selectors fall back to their free values when Pro lapses.
  const [pitchSystem] = useState(useAppSelector(selectPitchSystem));
  const [temperamentId] = useState(useAppSelector(selectTemperamentId));
  const [toleranceCents] = useState(useAppSelector(selectToleranceCents));
  const targets = useMemo(
    () => createTargetSet(getSoundingNotes(entry.tuning, { capo: entry.capo }), pitchSystem),
    [entry, pitchSystem],
  );
  // A lock holds for one song, since no hand is free to release it in the next.
  const [lock, setLock] = useState<{ targets: typeof targets; stringIndex: number | null }>();
  const lockedStringIndex = lock?.targets === targets ? lock.stringIndex : null;
  const tuner = usePitchReading({ targets, lockedStringIndex, toleranceCents });

  const lockedTarget = targets.strings.find((target) => target.stringIndex === lockedStringIndex);
  const unlockedPrompt = t(
    targets.strings.length > 0 ? "tuner.playAnyString" : "tuner.playAnyNote",
  );
  const prompt = lockedTarget
    ? t("tuner.playLockedString", { note: formatNote(lockedTarget.note) })
    : unlockedPrompt;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <MicrophoneGate hasPicture={false}>
        <PitchSystemCaption referenceHz={pitchSystem.referenceHz} temperamentId={temperamentId} />
        <TunerDisplay tuner={tuner} lockedTarget={lockedTarget} prompt={prompt} />
        <StringRow
          tuner={tuner}
          tuning={entry.tuning}
          strings={targets.strings}
          lockedStringIndex={lockedStringIndex}
          onLockChange={(stringIndex) => setLock({ targets, stringIndex })}
        />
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
