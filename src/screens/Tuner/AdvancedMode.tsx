import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { StringRow } from "@/components/tuner/strings/StringRow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectMakamScale } from "@/store/scale/selectors";

import { AdjustmentStrip } from "./adjustments/AdjustmentStrip";
import { DisplayControls } from "./DisplayControls";
import { DisplayFrame } from "./DisplayFrame";
import { HorizontalLadder } from "./MakamLadder/HorizontalLadder";
import { PitchGraph } from "./PitchGraph";
import { StrumCard } from "./strum/StrumCard";
import { StrumCell } from "./strum/StrumCell";
import type { ModeProps } from "./types";

export function AdvancedMode({ session, strum, onOpenAdjustment }: ModeProps): ReactElement {
  const makamScale = useAppSelector(selectMakamScale);
  // The key keeps the strip mounted, and a screen reader's focus on it, when Strum is toggled.
  const strip = (
    <TourTarget key="strip" name="adjustments">
      <AdjustmentStrip onOpen={onOpenAdjustment}>
        <StrumCell {...strum} />
      </AdjustmentStrip>
    </TourTarget>
  );

  if (strum.isOn) {
    return (
      <>
        <StrumCard readings={strum.readings} strings={session.strings} />
        {strip}
      </>
    );
  }

  return (
    <>
      <DisplayFrame session={session} />
      <StringRow {...session} />
      {makamScale && <HorizontalLadder tuner={session.tuner} scale={makamScale} />}
      <TourTarget name="graph" style={styles.flexible}>
        <PitchGraph tuner={session.tuner} />
      </TourTarget>
      {strip}
      <TourTarget name="displays">
        <DisplayControls />
      </TourTarget>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
});
