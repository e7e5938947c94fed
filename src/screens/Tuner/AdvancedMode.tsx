import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { StringRow } from "@/components/tuner/strings/StringRow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectMakamScale } from "@/store/scale/selectors";

import { AdjustmentStrip } from "./adjustments/AdjustmentStrip";
import { DisplayControls } from "./DisplayControls";
import { DisplayFrame } from "./DisplayFrame";
import { MakamLadder } from "./MakamLadder";
import { PitchGraph } from "./PitchGraph";
import type { ModeProps } from "./types";

export function AdvancedMode({ session, onOpenAdjustment }: ModeProps): ReactElement {
  const makamScale = useAppSelector(selectMakamScale);
  const graph = (
    <TourTarget name="graph" style={styles.graph}>
      <PitchGraph tuner={session.tuner} />
    </TourTarget>
  );

  return (
    <>
      <DisplayFrame session={session} isFlexible={makamScale !== null} />
      <StringRow {...session} />
      {makamScale ? <MakamLadder tuner={session.tuner} scale={makamScale} /> : graph}
      <TourTarget name="adjustments">
        <AdjustmentStrip onOpen={onOpenAdjustment} />
      </TourTarget>
      <TourTarget name="displays">
        <DisplayControls />
      </TourTarget>
      {makamScale && graph}
    </>
  );
}

const styles = StyleSheet.create({
  graph: { flexGrow: 1 },
});
