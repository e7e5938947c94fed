import { useEffect, useState } from "react";
import { Animated } from "react-native";

import { useReducedMotion } from "./useReducedMotion";

export function useAnimatedValue(initialValue: number): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  return animatedValue;
}

/** Returns a value that follows `toValue` with a short spring on the native driver. */
export function useSpringValue(toValue: number, initialValue = toValue): Animated.Value {
  const animatedValue = useAnimatedValue(initialValue);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) animatedValue.setValue(toValue);
    else
      Animated.spring(animatedValue, {
        toValue,
        speed: 20,
        bounciness: 4,
        useNativeDriver: true,
      }).start();
  }, [animatedValue, toValue, isMotionReduced]);

  return animatedValue;
}
