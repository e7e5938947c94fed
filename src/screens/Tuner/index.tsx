import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MicrophoneGate } from "@/components/MicrophoneGate";
import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { InputBadge } from "@/components/tuner/InputBadge";
import { NeedleDisplay } from "@/components/tuner/NeedleDisplay";
import { TunerFeedback } from "@/components/tuner/TunerFeedback";
import { TuningGuidance } from "@/components/tuner/TuningGuidance";
import { Text, VStack } from "@/components/ui";
import { STANDARD_GUITAR_TUNING } from "@/data/instruments";
import { useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePitchReading } from "@/hooks/usePitchReading";
import { parseNote } from "@/lib/music/note";
import { createTargetSet } from "@/lib/tuner/targets";
import { IN_TUNE_TOLERANCE_CENTS } from "@/lib/tuner/tunerState";
import { SPACING } from "@/themes";

import { Headstock } from "./Headstock";

export function TunerScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const referenceHz = useSetting("refHz");
  const targets = useMemo(
    () => createTargetSet(STANDARD_GUITAR_TUNING.notes.map(parseNote), referenceHz),
    [referenceHz],
  );
  const [lockedStringIndex, setLockedStringIndex] = useState<number | null>(null);
  const tuner = usePitchReading({
    targets,
    lockedStringIndex,
    toleranceCents: IN_TUNE_TOLERANCE_CENTS,
  });

  const lockedTarget = targets.strings.find((target) => target.stringIndex === lockedStringIndex);
  const prompt = lockedTarget
    ? t("tuner.playLockedString", { note: formatNote(lockedTarget.note) })
    : t("tuner.playAnyString");

  return (
    <TabScreen
      title={t("tabs.Tuner")}
      headerActions={
        <TourTarget name="input" style={styles.input}>
          <InputBadge />
        </TourTarget>
      }
      tour={{ id: "Tuner", steps: t("tuner.tour", { returnObjects: true }) }}
    >
      <MicrophoneGate>
        <Text variant="calloutStrong" color="secondaryLabel">
          {t("tuner.standardGuitar")}
        </Text>
        <VStack gap="xs" isFlexible>
          <TourTarget name="display" style={styles.display}>
            <NeedleDisplay tuner={tuner} lockedTarget={lockedTarget} />
            <TuningGuidance tuner={tuner} prompt={prompt} />
          </TourTarget>
          <TourTarget name="strings" style={styles.strings}>
            <Headstock
              tuner={tuner}
              strings={targets.strings}
              lockedStringIndex={lockedStringIndex}
              onLockChange={setLockedStringIndex}
            />
          </TourTarget>
        </VStack>
        <TunerFeedback tuner={tuner} />
      </MicrophoneGate>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  input: { flexShrink: 1 },
  display: { gap: SPACING.xs },
  strings: { flexGrow: 1 },
});
