import { Animated } from "react-native";

import { useAnimatedValue } from "@/hooks/useAnimatedValue";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useObservable, useObservableListener, useObservableSelector } from "@/hooks/useObservable";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useServices } from "@/hooks/useServices";
import type { Beat } from "@/lib/metronome/timeline";
import { DURATION_MS } from "@/themes";

const ONSET_SCALE = 1.06;

interface BeatPulse {
  isSounding: boolean;
  /** Jumps at each onset, which is the only visible change in a bar of one beat. */
  scale: Animated.Value;
}

/** Follows the beat at `beatIndex` while the screen is visible. */
export function useBeatPulse(beatIndex: number): BeatPulse {
  const { metronome, system } = useServices();
  const isFocused = useIsScreenFocused();
  const isInForeground = useObservable(system.isInForeground);
  const isMotionReduced = useReducedMotion();
  const scale = useAnimatedValue(1);

  function isOwnBeat(beat: Beat | null): boolean {
    return isFocused && isInForeground && beat?.indexInBar === beatIndex;
  }

  useObservableListener(metronome.beat, (beat) => {
    if (isMotionReduced || !isOwnBeat(beat)) return;
    scale.setValue(ONSET_SCALE);
    Animated.timing(scale, {
      toValue: 1,
      duration: DURATION_MS.short,
      useNativeDriver: true,
    }).start();
  });

  return { isSounding: useObservableSelector(metronome.beat, isOwnBeat), scale };
}
