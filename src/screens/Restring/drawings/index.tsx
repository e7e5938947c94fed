import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useSetting } from "@/hooks/useAppStore";
import type { GuitarKind } from "@/lib/setup/guitar";
import type { RestringStep } from "@/lib/setup/restringSteps";
import { CORNERS, createStylesHook } from "@/themes";

import * as bridge from "./bridgeDrawings";
import * as headstock from "./headstockDrawings";
import * as neck from "./neckDrawings";
import { DRAWING_SIZE, type DrawingProps } from "./parts";

/** Screws turn, and a tuner reads, the same way on a left-handed guitar. */
const UNMIRRORED_STEPS: RestringStep[] = ["unlockNut", "lockNut", "tune"];

const DRAWINGS: Record<RestringStep, ComponentType<DrawingProps>> = {
  prepare: neck.PrepareDrawing,
  blockTremolo: bridge.BlockTremoloDrawing,
  unlockNut: headstock.UnlockNutDrawing,
  loosen: headstock.LoosenDrawing,
  cutOut: neck.CutOutDrawing,
  unclamp: bridge.UnclampDrawing,
  pullPin: bridge.PullPinDrawing,
  untie: bridge.UntieDrawing,
  clean: neck.CleanDrawing,
  threadBridge: bridge.ThreadBridgeDrawing,
  threadTailpiece: bridge.ThreadTailpieceDrawing,
  clampSaddle: bridge.ClampSaddleDrawing,
  seatPin: bridge.SeatPinDrawing,
  tieBridge: bridge.TieBridgeDrawing,
  measureSlack: headstock.MeasureSlackDrawing,
  cutToLength: headstock.CutToLengthDrawing,
  tieRoller: headstock.TieRollerDrawing,
  wind: headstock.WindDrawing,
  stretch: neck.StretchDrawing,
  trim: headstock.TrimDrawing,
  repeat: neck.RepeatDrawing,
  levelTremolo: bridge.LevelTremoloDrawing,
  lockNut: headstock.LockNutDrawing,
  tune: neck.TuneDrawing,
};

export function StepDrawing({
  step,
  guitar,
}: {
  step: RestringStep;
  guitar: GuitarKind;
}): ReactElement {
  const styles = useStyles();
  const isLeftHanded = useSetting("isLeftHanded");
  const isMirrored = isLeftHanded && !UNMIRRORED_STEPS.includes(step);
  const Drawing = DRAWINGS[step];

  return (
    <View aria-hidden style={[styles.frame, isMirrored && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}>
        <Drawing
          stringCount={guitar.type === "bass" ? 4 : 6}
          hasSoundHole={guitar.style !== "electric"}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    ...CORNERS.md,
    width: "100%",
    aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height,
    overflow: "hidden",
    backgroundColor: palette.sheet,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
