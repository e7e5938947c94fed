import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { FittedDrawing } from "@/components/drawing/FittedDrawing";
import { useAppSelector } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { clamp } from "@/lib/math";
import { selectDisplay, selectIsRetroDisplay } from "@/store/scale/selectors";
import { SPACING } from "@/themes";

import { DISPLAY_SIZE, type ReadoutProps } from "./displayLayout";
import { LedDisplay } from "./LedDisplay";
import { NeedleDisplay } from "./NeedleDisplay";
import { RetroDisplay } from "./RetroDisplay";
import { GUIDANCE_HEIGHT, TuningGuidance } from "./TuningGuidance";
import { WaveDisplay } from "./WaveDisplay";

const DISPLAYS = { needle: NeedleDisplay, led: LedDisplay, wave: WaveDisplay };

const NATURAL_SIZE = {
  width: DISPLAY_SIZE.width,
  height: DISPLAY_SIZE.height + SPACING.sm + GUIDANCE_HEIGHT,
};

/** The shape that a display and its guidance fill without margins. */
export const TUNER_DISPLAY_ASPECT_RATIO = NATURAL_SIZE.width / NATURAL_SIZE.height;

const GUIDANCE_SCALE = { minimum: 0.85, maximum: 1.6 };

interface TunerDisplayProps extends ReadoutProps {
  /** Shown while no note sounds. */
  prompt: string;
  style?: StyleProp<ViewStyle>;
}

/** The chosen display with its guidance. It has no size of its own, and fills its parent. */
export function TunerDisplay({ prompt, style, ...readoutProps }: TunerDisplayProps): ReactElement {
  const Display = DISPLAYS[useAppSelector(selectDisplay)];
  const isRetro = useAppSelector(selectIsRetroDisplay);
  const [size, handleLayout] = useLayoutSize(NATURAL_SIZE);
  const sizeRatio = Math.min(size.width / NATURAL_SIZE.width, size.height / NATURAL_SIZE.height);
  const guidance = (
    <TuningGuidance
      tuner={readoutProps.tuner}
      prompt={prompt}
      scale={clamp(sizeRatio, GUIDANCE_SCALE.minimum, GUIDANCE_SCALE.maximum)}
    />
  );

  return (
    <View onLayout={handleLayout} style={[styles.container, style]}>
      {isRetro ? (
        <RetroDisplay {...readoutProps} size={size} guidance={guidance} />
      ) : (
        <>
          <FittedDrawing
            size={DISPLAY_SIZE}
            style={{ maxHeight: (size.width * DISPLAY_SIZE.height) / DISPLAY_SIZE.width }}
          >
            {(scale) => <Display {...readoutProps} scale={scale} />}
          </FittedDrawing>
          {guidance}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
