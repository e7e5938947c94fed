import { type ReactElement, useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { createStylesHook } from "@/themes";

import { CalloutContent } from "./CalloutContent";
import type { ActiveTour } from "./context";
import { Spotlight } from "./Spotlight";
import { useTargetLayout } from "./useTargetLayout";

export function TourOverlay({ steps, onEnd }: ActiveTour): ReactElement {
  const styles = useStyles();
  const overlayRef = useRef<View>(null);
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A target can unmount during the tour, which shortens `steps`.
  const stepIndex = Math.min(requestedIndex, steps.length - 1);
  const { target, ...text } = steps[stepIndex];
  const layout = useTargetLayout(target, overlayRef);

  const handleEnd = useLatestCallback(() => {
    steps[0].target.scrollIntoView();
    onEnd();
  });

  useEffect(() => Keyboard.dismiss(), []);

  useAndroidBackButton(handleEnd);

  return (
    <View
      ref={overlayRef}
      collapsable={false}
      onAccessibilityEscape={handleEnd}
      style={[styles.overlay, layout === null && styles.backdrop]}
    >
      {layout && (
        <Spotlight targetRect={layout.targetRect} frame={layout.frame}>
          <CalloutContent
            {...text}
            stepIndex={stepIndex}
            stepCount={steps.length}
            onNext={() => setRequestedIndex(stepIndex + 1)}
            onEnd={handleEnd}
          />
        </Spotlight>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  overlay: { position: "absolute", inset: 0 },
  backdrop: { backgroundColor: palette.backdrop },
}));
