import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomClearance } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useOrientationLock } from "@/hooks/useOrientationLock";
import { clamp } from "@/lib/math";
import { createStylesHook, MIN_TARGET_SIZE, SPACING } from "@/themes";

import { StageScaleContext } from "./StageText";

const REFERENCE_SIZE = { shortSide: 390, longSide: 844 };
const SCALE_RANGE = { minimum: 0.74, maximum: 1.7 };
/** Fits six string buttons and their gaps. */
const MIN_TUNER_WIDTH = 6 * MIN_TARGET_SIZE + 5 * SPACING.xs;

interface StageLayoutProps {
  /** Hides the content from screen readers, which an inline sheet cannot do on Android. */
  isCovered: boolean;
  header: ReactNode;
  song: ReactNode;
  tuner: ReactNode;
  buttons: ReactNode;
}

/** One column in portrait. In landscape, the song and the buttons stand beside the tuner. */
export function StageLayout({
  isCovered,
  header,
  song,
  tuner,
  buttons,
}: StageLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [{ width, height }, handleLayout] = useLayoutSize(useSafeAreaFrame());
  useOrientationLock("any");

  const isLandscape = width > height;
  const sizeRatio = Math.min(
    Math.min(width, height) / REFERENCE_SIZE.shortSide,
    Math.max(width, height) / REFERENCE_SIZE.longSide,
  );
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: useBottomClearance(),
    paddingLeft: Math.max(insets.left, SPACING.lg),
    paddingRight: Math.max(insets.right, SPACING.lg),
  };

  // `tuner` has one position in the tree, so that a rotation does not restart the microphone.
  return (
    <StageScaleContext value={clamp(sizeRatio, SCALE_RANGE.minimum, SCALE_RANGE.maximum)}>
      <View
        testID="stage"
        aria-hidden={isCovered}
        onLayout={handleLayout}
        style={[styles.screen, safeArea]}
      >
        {header}
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          <View style={isLandscape && styles.songColumn}>
            <View style={isLandscape && styles.centeredSong}>{song}</View>
            {isLandscape && buttons}
          </View>
          <View style={styles.tuner}>{tuner}</View>
          {!isLandscape && buttons}
        </View>
      </View>
    </StageScaleContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1, gap: SPACING.md, paddingTop: SPACING.md },
  landscapeBody: { flexDirection: "row", gap: SPACING.lg, paddingTop: SPACING.sm },
  songColumn: { flex: 1, gap: SPACING.sm },
  centeredSong: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  tuner: { flex: 1, minWidth: MIN_TUNER_WIDTH },
}));
