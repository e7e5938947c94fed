import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { TUNER_DISPLAY_ASPECT_RATIO, TunerDisplay } from "@/components/tuner/TunerDisplay";
import { SPACING } from "@/themes";

import type { TunerSession } from "./useTunerSession";

interface DisplayFrameProps {
  session: TunerSession;
  /** Takes the screen's free height, instead of a height that follows its width. */
  isFlexible: boolean;
}

export function DisplayFrame({
  session: { tuner, lockedTarget, prompt },
  isFlexible,
}: DisplayFrameProps): ReactElement {
  return (
    <TourTarget name="display" style={isFlexible ? styles.flexible : styles.fixed}>
      <TunerDisplay tuner={tuner} lockedTarget={lockedTarget} prompt={prompt} />
    </TourTarget>
  );
}

const styles = StyleSheet.create({
  fixed: { width: "100%", aspectRatio: TUNER_DISPLAY_ASPECT_RATIO, marginBottom: -SPACING.xs },
  flexible: { flexGrow: 3, minHeight: 208 },
});
