import { useEffect } from "react";
import { Animated } from "react-native";

import { useAnimatedValue } from "@/hooks/useAnimatedValue";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { DURATION_MS } from "@/themes";

/** Returns a value that swings across `outputRange` while `isActive`, and rests at its start. */
export function useOscillation(
  isActive: boolean,
  periodMs: number,
  outputRange: [number, number],
): Animated.AnimatedInterpolation<number> {
  const progress = useAnimatedValue(0);
  const isMoving = !useReducedMotion() && isActive;

  useEffect(() => {
    function createTiming(toValue: number, duration: number): Animated.CompositeAnimation {
      return Animated.timing(progress, { toValue, duration, useNativeDriver: true });
    }

    const animation = isMoving
      ? Animated.loop(
          Animated.sequence([createTiming(1, periodMs / 2), createTiming(0, periodMs / 2)]),
        )
      : createTiming(0, DURATION_MS.long);
    animation.start();
    return () => animation.stop();
  }, [progress, isMoving, periodMs]);

  return progress.interpolate({ inputRange: [0, 1], outputRange });
}
