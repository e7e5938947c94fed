import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, HStack, Sheet, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { roundReading } from "@/lib/neck/relief";
import { getTrussRodAdvice } from "@/lib/neck/trussRod";
import type { Guitar } from "@/store/profiles/selectors";
import { selectReliefTarget } from "@/store/reliefTargets/selectors";
import { SPACING, usePalette } from "@/themes";

import type { ReadingUpdater, ReliefSession } from "../useReliefSession";
import { DetailRows } from "./DetailRows";
import { FitCard } from "./FitCard";
import { ReliefCard } from "./ReliefCard";
import { TargetForm } from "./TargetForm";
import { TrussRodCard } from "./TrussRodCard";

interface ResultProps {
  guitar: Guitar;
  session: ReliefSession;
  saveLabel: string;
  onChange: (updateReading: ReadingUpdater) => void;
  /** `quarterTurns` is what the player has just turned the truss rod. */
  onMeasureAgain: (quarterTurns: number) => void;
  onSave: () => void;
}

export function Result({
  guitar,
  session,
  saveLabel,
  onChange,
  onMeasureAgain,
  onSave,
}: ResultProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isTargetFormOpen, setIsTargetFormOpen] = useState(false);
  const { readings, recentReadings, quarterTurnsToday } = session;
  const { hasTrussRod } = guitar;
  const { fit, ...lastReading } = readings[readings.length - 1];
  const reading = roundReading(lastReading);
  const target = useAppSelector((state) => selectReliefTarget(state, guitar));
  const rateMm = session.result.reliefMmPerQuarterTurn;
  const advice = getTrussRodAdvice({
    readings: recentReadings,
    target,
    hasTrussRod,
    rateMm,
    quarterTurnsToday,
  });

  const footer = (
    <HStack align="stretch">
      <Button
        variant="secondary"
        isFlexible
        label={t("neck.result.measureAgain")}
        onPress={() => onMeasureAgain(0)}
      />
      <Button isFlexible label={saveLabel} onPress={onSave} />
    </HStack>
  );

  return (
    <StackScreen
      title={t("workshop.tools.NeckRelief")}
      tour={{ id: "NeckResult", steps: t("neck.result.tour", { returnObjects: true }) }}
      footer={footer}
    >
      <TourTarget name="relief" style={styles.relief}>
        <ReliefCard reading={reading} target={target} />
      </TourTarget>
      <TourTarget name="trussRod">
        <TrussRodCard
          advice={advice}
          rateMm={rateMm}
          isBass={guitar.type === "bass"}
          onTurned={onMeasureAgain}
        />
      </TourTarget>
      <DetailRows
        reading={reading}
        previousReading={readings[readings.length - 2]}
        hasTrussRod={hasTrussRod}
        target={target}
        onEditTarget={() => setIsTargetFormOpen(true)}
        onQuarterTurnsChange={(quarterTurns) =>
          onChange((current) => ({ ...current, quarterTurns }))
        }
      />
      {fit && (
        <>
          <FitCard fit={fit} reliefMm={reading.reliefMm} onChange={onChange} />
          <HStack style={styles.privacyNote}>
            <ShieldCheckIcon size={16} color={palette.secondaryLabel} />
            <Text variant="callout" color="secondaryLabel">
              {t("neck.result.noPictureSaved")}
            </Text>
          </HStack>
        </>
      )}
      <GlossaryLinks termIds={["relief", "trussRod", "backBow", "action"]} />
      <Sheet
        isOpen={isTargetFormOpen}
        title={t("neck.target.title")}
        onClose={() => setIsTargetFormOpen(false)}
      >
        <TargetForm
          profileId={guitar.id}
          target={target}
          onDone={() => setIsTargetFormOpen(false)}
        />
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  relief: { flexGrow: 1 },
  privacyNote: { paddingHorizontal: SPACING.xs },
});
