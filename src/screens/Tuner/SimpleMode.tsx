import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { StringRow } from "@/components/tuner/strings/StringRow";
import { StringSelector } from "@/components/tuner/strings/StringSelector";
import { useAppSelector } from "@/hooks/useAppStore";
import { useSafeAreaHeight } from "@/hooks/useSafeAreaHeight";
import { selectIsRetroDisplay, selectMakamScale } from "@/store/scale/selectors";
import { SPACING } from "@/themes";

import { ActiveAdjustments } from "./adjustments/ActiveAdjustments";
import { DisplayFrame } from "./DisplayFrame";
import { MakamLadder } from "./MakamLadder";
import { HorizontalLadder } from "./MakamLadder/HorizontalLadder";
import type { ModeProps } from "./types";

/** The safe area's height that holds the display, the upright ladder and the strings. */
const MIN_UPRIGHT_LADDER_SCREEN_HEIGHT = 720;

export function SimpleMode({ session, onOpenAdjustment }: ModeProps): ReactElement {
  const makamScale = useAppSelector(selectMakamScale);
  const isRetro = useAppSelector(selectIsRetroDisplay);
  // The ladder and the retro meters take the space of the instrument's drawing.
  const hasDrawing = !makamScale && !isRetro;
  const isShortScreen = useSafeAreaHeight() < MIN_UPRIGHT_LADDER_SCREEN_HEIGHT;
  const Ladder = isRetro || isShortScreen ? HorizontalLadder : MakamLadder;

  return (
    <>
      <ActiveAdjustments onOpen={onOpenAdjustment} />
      <DisplayFrame session={session} isFlexible={!hasDrawing} isCompact={!isRetro} />
      {makamScale && <Ladder tuner={session.tuner} scale={makamScale} />}
      <TourTarget name="strings" style={hasDrawing && styles.drawing}>
        {hasDrawing ? <StringSelector {...session} /> : <StringRow {...session} />}
      </TourTarget>
    </>
  );
}

const styles = StyleSheet.create({
  // Without the gap above it, three rows of buttons fit a 568-point screen.
  drawing: { flexGrow: 1, marginTop: -SPACING.sm },
});
