import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { TourTarget } from "@/components/tour";
import { Button, HStack, RowGroup } from "@/components/ui";
import { ListeningScreen } from "@/components/workshop/ListeningScreen";
import { ToolMenu } from "@/components/workshop/ToolMenu";
import { usePluckListener } from "@/components/workshop/usePluckListener";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import type { Guitar } from "@/store/profiles/selectors";
import type { ToolResult } from "@/store/setupLog/schema";
import type { HistoryPoint } from "@/store/toolDrafts/slice";

import { HeightAdvice, MoveAdvice } from "./advice";
import { HeightRow } from "./HeightRow";
import { HeightSheet } from "./HeightSheet";
import { PitchRows } from "./PitchRows";
import { SaddleCard } from "./SaddleCard";
import { StringPicker } from "./StringPicker";
import { useSaddleChecks } from "./useSaddleChecks";
import { useStringHeights } from "./useStringHeights";

export function SaddleChecker({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const checks = useSaddleChecks(guitar);
  const heights = useStringHeights(guitar);
  const status = usePluckListener(checks.applyPluck);
  const { setupStep, saveLabel, saveResult } = useSaveToolResult(guitar.id, "saddles");
  const [editedStringIndex, setEditedStringIndex] = useState<number | null>(null);
  const { stringIndex, check, movesMm } = checks;
  const moveMm = check.frettedCents === null ? null : movesMm[stringIndex];
  // A Full setup has its own step for the heights.
  const hasHeights = setupStep === undefined;
  const canSave = movesMm.some((mm) => mm !== null) || (hasHeights && heights.hasMeasurement);
  const isComplete = !movesMm.includes(null);
  const title = t("workshop.tools.Saddles");

  function getResult(point: HistoryPoint): ToolResult {
    return { ...checks.getResult(point), ...(hasHeights && heights.getResult(point)) };
  }

  function clearMeasurements(): void {
    checks.clearChecks();
    if (hasHeights) heights.clearHeights();
  }

  function saveMeasurements(): void {
    saveResult(getResult("latest"), getResult("first"));
    clearMeasurements();
  }

  const saveAction = { label: saveLabel, onPress: saveMeasurements };
  const nextAction = { label: t("saddles.nextString"), onPress: checks.selectNextString };
  const restartAction = {
    label: t("saddles.checkAgain"),
    isDisabled: check.harmonicCents === null,
    onPress: checks.restartCheck,
  };
  const isSaveSecondary = restartAction.isDisabled && canSave && !isComplete;
  const footer = (
    <HStack align="stretch">
      <Button variant="secondary" isFlexible {...(isSaveSecondary ? saveAction : restartAction)} />
      <Button isFlexible {...(isComplete ? saveAction : nextAction)} />
    </HStack>
  );
  const menu = (
    <ToolMenu
      title={title}
      actions={[{ ...saveAction, icon: NotebookPenIcon }]}
      isDisabled={!canSave}
      onStartOver={clearMeasurements}
    />
  );

  return (
    <ListeningScreen
      title={title}
      status={status}
      tour={{ id: "Saddles", steps: t("saddles.tour", { returnObjects: true }) }}
      headerActions={menu}
      footer={footer}
    >
      <TourTarget name="strings">
        <StringPicker notes={guitar.notes} checks={checks} />
      </TourTarget>
      <TourTarget name="bridge" style={styles.bridge}>
        <SaddleCard guitar={guitar} checks={checks} moveMm={moveMm} status={status} />
      </TourTarget>
      <MoveAdvice bridgeType={guitar.bridgeType} moveMm={moveMm} />
      <RowGroup>
        <PitchRows check={check} isSaddleFine={moveMm === 0} />
        {hasHeights && (
          <TourTarget name="height">
            <HeightRow
              title={t("saddles.height.atOctaveFret")}
              height={heights.strings[stringIndex]}
              onPress={() => setEditedStringIndex(stringIndex)}
            />
          </TourTarget>
        )}
      </RowGroup>
      {hasHeights && (
        <HeightAdvice bridgeType={guitar.bridgeType} heights={[heights.strings[stringIndex]]} />
      )}
      <GlossaryLinks termIds={["saddle", "harmonic", "intonation"]} />
      <HeightSheet
        guitar={guitar}
        heights={heights}
        stringIndex={editedStringIndex}
        onClose={() => setEditedStringIndex(null)}
      />
    </ListeningScreen>
  );
}

const styles = StyleSheet.create({
  bridge: { flexGrow: 1 },
});
