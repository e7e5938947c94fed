import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { TourTarget } from "@/components/tour";
import { Button, HStack, SegmentedControl } from "@/components/ui";
import { ListeningScreen } from "@/components/workshop/ListeningScreen";
import { ToolMenu } from "@/components/workshop/ToolMenu";
import { usePluckListener } from "@/components/workshop/usePluckListener";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import { isPickupMeasured, normalizePickupLevels } from "@/lib/setup/pickupBalance";
import type { Guitar } from "@/store/profiles/selectors";

import { CableNotice } from "./CableNotice";
import { LevelCard } from "./LevelCard";
import { PickupAdvice } from "./PickupAdvice";
import { usePickupLevels } from "./usePickupLevels";

export function PickupChecker({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const levels = usePickupLevels(guitar);
  const status = usePluckListener(levels.applyPluck);
  const { saveLabel, saveResult } = useSaveToolResult(guitar.id, "pickupBalance");
  const { levelsDb, pickups } = levels;
  const nextPosition = guitar.pickupPositions.find(
    (position) =>
      position !== levels.position && pickups.every((pickup) => pickup.position !== position),
  );
  const title = t("workshop.tools.PickupBalance");

  function saveLevels(): void {
    saveResult(
      { pickupLevels: normalizePickupLevels(pickups) },
      { pickupLevels: normalizePickupLevels(levels.firstPickups) },
    );
    levels.clearLevels();
  }

  const footer = (
    <HStack align="stretch">
      <Button
        variant="secondary"
        label={t("pluck.measureAgain")}
        isFlexible
        isDisabled={
          levelsDb.every((levelDb) => levelDb === null) && levels.check.levelsDb.length === 0
        }
        onPress={levels.clearPickup}
      />
      {nextPosition && isPickupMeasured(levelsDb) ? (
        <Button
          label={t("pickups.next")}
          isFlexible
          onPress={() => levels.selectPosition(nextPosition)}
        />
      ) : (
        <Button
          label={saveLabel}
          isFlexible
          isDisabled={pickups.length === 0}
          onPress={saveLevels}
        />
      )}
    </HStack>
  );
  const menuActions =
    pickups.length > 0 ? [{ label: saveLabel, icon: NotebookPenIcon, onPress: saveLevels }] : [];

  return (
    <ListeningScreen
      title={title}
      status={status}
      tour={{ id: "PickupBalance", steps: t("pickups.tour", { returnObjects: true }) }}
      headerActions={
        <ToolMenu title={title} actions={menuActions} onStartOver={levels.clearLevels} />
      }
      footer={footer}
    >
      {guitar.pickupPositions.length > 1 && (
        <TourTarget name="positions">
          <SegmentedControl
            options={guitar.pickupPositions.map((value) => ({
              value,
              label: t(`pickups.positions.${value}`),
            }))}
            value={levels.position}
            onChange={levels.selectPosition}
          />
        </TourTarget>
      )}
      <TourTarget name="chart" style={styles.chart}>
        <LevelCard guitar={guitar} levels={levels} status={status} />
      </TourTarget>
      {isPickupMeasured(levelsDb) ? (
        <PickupAdvice levelsDb={levelsDb} pickups={pickups} />
      ) : (
        <CableNotice />
      )}
      <GlossaryLinks termIds={["pickup", "decibel", "audioInterface"]} />
    </ListeningScreen>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
});
