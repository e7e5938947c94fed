import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { TourTarget } from "@/components/tour";
import { TUNER_DISPLAY_ASPECT_RATIO, TunerDisplay } from "@/components/tuner/TunerDisplay";
import type { TunerSession } from "@/components/tuner/useStringTuner";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { SPACING } from "@/themes";

/** Below these heights the screen scrolls instead. The retro meters need the regular one. */
const MIN_HEIGHT = { regular: 184, compact: 148 };

interface DisplayFrameProps {
  session: TunerSession;
  /** Shares the screen's free height, instead of stopping at the height that its width gives. */
  isFlexible?: boolean;
  isCompact?: boolean;
}

export function DisplayFrame({
  session: { tuner, lockedTarget, prompt },
  isFlexible,
  isCompact,
}: DisplayFrameProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize(useSafeAreaFrame());
  const height = isCompact ? MIN_HEIGHT.compact : MIN_HEIGHT.regular;
  const maxHeight = isFlexible ? undefined : width / TUNER_DISPLAY_ASPECT_RATIO;

  return (
    <View
      onLayout={handleLayout}
      style={[isFlexible ? styles.flexible : styles.bounded, { height, maxHeight }]}
    >
      <TourTarget name="display" style={styles.target}>
        <TunerDisplay tuner={tuner} lockedTarget={lockedTarget} prompt={prompt} />
      </TourTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  // The display reaches its `maxHeight` before a sibling grows.
  bounded: { flexGrow: 1000, marginBottom: -SPACING.xs },
  flexible: { flexGrow: 3 },
  target: { flex: 1 },
});
