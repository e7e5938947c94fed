import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MissingSetlistScreen } from "@/components/setlists/MissingSetlistScreen";
import { TourHost, useTour } from "@/components/tour";
import { useAppSelector } from "@/hooks/useAppStore";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import type { PedalAction } from "@/store/pedal/slice";
import type { Setlist } from "@/store/setlists/schema";
import { selectEntries, selectSetlist } from "@/store/setlists/selectors";
import type { RootStackParamList } from "@/types/routes";

import { DarkTheme } from "./DarkTheme";
import { InterruptionGuard } from "./InterruptionGuard";
import { Pedal } from "./Pedal";
import { SongButtons } from "./SongButtons";
import { SongPanel } from "./SongPanel";
import { StageHeader } from "./StageHeader";
import { StageLayout } from "./StageLayout";
import { StageTuner } from "./StageTuner";
import { useSetPosition } from "./useSetPosition";

export function StageModeScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, "StageMode">): ReactElement {
  const setlist = useAppSelector((state) => selectSetlist(state, route.params.setlistId));
  const hasSongs = useAppSelector((state) => setlist && selectEntries(state, setlist).length > 0);
  if (!setlist || !hasSongs) return <MissingSetlistScreen />;

  // The navigator's own tour host is outside the theme, and would draw a light callout.
  return (
    <DarkTheme>
      <TourHost>
        <Stage key={setlist.id} setlist={setlist} />
      </TourHost>
    </DarkTheme>
  );
}

function Stage({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsScreenFocused();
  const { entries, index, earlierEntries, stepSong } = useSetPosition(setlist);
  const tour = useTour({ id: "StageMode", steps: t("stage.tour", { returnObjects: true }) });
  const [isPedalSheetOpen, setIsPedalSheetOpen] = useState(false);

  function handlePedalAction(action: PedalAction): void {
    tour.endTour();
    stepSong(action);
  }

  return (
    <>
      {isFocused && <InterruptionGuard />}
      <StageLayout
        isCovered={isPedalSheetOpen}
        header={
          <StageHeader
            name={setlist.name}
            index={index}
            songCount={entries.length}
            onOpenPedalSheet={() => setIsPedalSheetOpen(true)}
          />
        }
        song={<SongPanel entry={entries[index]} earlierEntries={earlierEntries} />}
        tuner={<StageTuner entry={entries[index]} />}
        buttons={<SongButtons entries={entries} index={index} onStep={stepSong} />}
      />
      <Pedal
        isSheetOpen={isPedalSheetOpen}
        onAction={handlePedalAction}
        onReplayTour={tour.replayTour}
        onCloseSheet={() => setIsPedalSheetOpen(false)}
      />
    </>
  );
}
