import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { StringRow } from "@/components/tuner/strings/StringRow";
import { StringSelector } from "@/components/tuner/strings/StringSelector";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsRetroDisplay, selectMakamScale } from "@/store/scale/selectors";

import { ActiveAdjustments } from "./adjustments/ActiveAdjustments";
import { DisplayFrame } from "./DisplayFrame";
import { MakamLadder } from "./MakamLadder";
import { HorizontalLadder } from "./MakamLadder/HorizontalLadder";
import type { ModeProps } from "./types";

export function SimpleMode({ session, onOpenAdjustment }: ModeProps): ReactElement {
  const makamScale = useAppSelector(selectMakamScale);
  const isRetro = useAppSelector(selectIsRetroDisplay);
  // The ladder and the retro meters take the space of the instrument's drawing.
  const hasDrawing = !makamScale && !isRetro;
  const Ladder = isRetro ? HorizontalLadder : MakamLadder;

  return (
    <>
      <ActiveAdjustments onOpen={onOpenAdjustment} />
      <DisplayFrame session={session} isFlexible={!hasDrawing} />
      {makamScale && <Ladder tuner={session.tuner} scale={makamScale} />}
      <TourTarget name="strings" style={hasDrawing && styles.drawing}>
        {hasDrawing ? <StringSelector {...session} /> : <StringRow {...session} />}
      </TourTarget>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1 },
});
