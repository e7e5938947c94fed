import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { TileGrid } from "@/components/ui";

import { RecentChords } from "./RecentChords";
import { ReferenceTiles } from "./ReferenceTiles";
import { RemindersButton } from "./RemindersButton";
import { StreakCard } from "./StreakCard";
import { ToneTile } from "./ToneTile";

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen
      title={t("tabs.Practice")}
      headerActions={
        <TourTarget name="reminders">
          <RemindersButton />
        </TourTarget>
      }
      tour={{ id: "Practice", steps: t("practice.tour", { returnObjects: true }) }}
    >
      <TourTarget name="streak" style={styles.streak}>
        <StreakCard />
      </TourTarget>
      <TourTarget name="tools">
        <TileGrid>
          <ToneTile tool="toneGenerator" />
          <ToneTile tool="drone" />
          <ReferenceTiles />
        </TileGrid>
      </TourTarget>
      <RecentChords />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  streak: { flexGrow: 1 },
});
