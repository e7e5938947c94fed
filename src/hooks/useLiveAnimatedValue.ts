import { useEffect, useRef } from "react";
import { Animated, Easing } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { Observable } from "@/lib/observable";

import { useAnimatedValue } from "./useAnimatedValue";
import { useIsScreenFocused } from "./useIsScreenFocused";
import { useObservableListener } from "./useObservable";

/** Each animation is replaced after a few frames, which together act as a low-pass filter. */
const SMOOTHING = { duration: 140, easing: Easing.out(Easing.quad), useNativeDriver: true };

/** Under a pixel on any meter, so not worth a new animation. */
const MIN_CHANGE = 0.003;

/**
 * Follows a meter's position, from −1 to 1, on the native driver while the screen is focused.
 * The caller does not re-render. Each `Animated.View` that uses the value does, whenever an
 * animation is replaced, so a meter should have few.
 */
export function useLiveAnimatedValue<Value>(
  observable: Observable<Value>,
  selectPosition: (value: Value) => number,
): Animated.Value {
  const initialPosition = selectPosition(observable.getValue());
  const animatedValue = useAnimatedValue(initialPosition);
  const lastPositionRef = useRef(initialPosition);
  const isFocused = useIsScreenFocused();

  const animateToValue = useLatestCallback((value: Value) => {
    const toValue = selectPosition(value);
    if (!isFocused || Math.abs(toValue - lastPositionRef.current) < MIN_CHANGE) return;
    lastPositionRef.current = toValue;
    Animated.timing(animatedValue, { toValue, ...SMOOTHING }).start();
  });

  useObservableListener(observable, animateToValue);

  // `observable` may have changed while the screen was unfocused.
  useEffect(() => {
    if (isFocused) animateToValue(observable.getValue());
  }, [isFocused, observable, animateToValue]);

  return animatedValue;
}
